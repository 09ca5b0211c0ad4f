import {normalizeSearchText, type Service} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  IconButton,
  List,
  ListGroupItem,
  Screen,
  SearchField,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectServices} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {DeleteServiceSheet} from './DeleteServiceSheet';
import {ServiceRow} from './ServiceRow';

/** A shorter list fits on one screen. */
const SEARCHABLE_SERVICE_COUNT = 8;

function filterServices(services: Service[], searchText: string): Service[] {
  const query = normalizeSearchText(searchText);
  const matches = services.filter(({name}) =>
    normalizeSearchText(name).includes(query),
  );
  return [
    ...matches.filter(service => service.active),
    ...matches.filter(service => !service.active),
  ];
}

export function ServiceListScreen({navigation}: ScreenProps<'ServiceList'>) {
  const {t} = useTranslation();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const services = useAppSelector(selectServices);
  const [searchText, setSearchText] = useState('');
  const [serviceToDelete, setServiceToDelete] = useState<Service>();

  const matches = filterServices(services, searchText);
  const isSearchable =
    services.length >= SEARCHABLE_SERVICE_COUNT || searchText !== '';
  const openStarterList = () => navigation.navigate('StarterServices');

  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon="tag-outline"
        title={t('catalog.emptyTitle')}
        message={t('catalog.emptyMessage')}
        action={{label: t('catalog.starter.open'), onPress: openStarterList}}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('common.noResults')}
        action={{
          label: t('common.clearSearch'),
          onPress: () => setSearchText(''),
        }}
      />
    );

  return (
    <Screen
      title={t('catalog.title')}
      scrollable={false}
      banner={<ConnectionBanner />}
      actions={
        services.length > 0 && (
          <IconButton
            icon="playlist-plus"
            label={t('catalog.starter.open')}
            onPress={openStarterList}
          />
        )
      }
      headerContent={
        isSearchable ? (
          <SearchField
            value={searchText}
            placeholder={t('catalog.search')}
            onChangeText={setSearchText}
          />
        ) : undefined
      }
      footer={
        <Button
          icon="plus"
          title={t('catalog.add')}
          onPress={() => navigation.navigate('ServiceForm')}
        />
      }>
      <List
        data={matches}
        keyExtractor={service => service.id}
        ListEmptyComponent={emptyState}
        onRefresh={syncNow}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}>
            <ServiceRow service={item} onDelete={setServiceToDelete} />
          </ListGroupItem>
        )}
      />
      <DeleteServiceSheet
        service={serviceToDelete}
        onClose={() => setServiceToDelete(undefined)}
        onDeleted={showToast}
      />
    </Screen>
  );
}
