import type {Customer} from '@kilau/domain';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  List,
  ListGroupItem,
  Row,
  SearchField,
  SwipeRow,
  TabScreen,
  type SwipeAction,
} from '../../components';
import {useTheme} from '../../context';
import type {TabScreenProps} from '../../navigation/types';
import {selectCustomers} from '../../store/customers/selectors';
import {useAppSelector} from '../../store/hooks';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {CustomerRow} from './CustomerRow';
import {useSetArchived} from './useSetArchived';

export function CustomerListScreen({navigation}: TabScreenProps<'Customers'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const syncNow = useSyncNow();
  const setArchived = useSetArchived();
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const customers = useAppSelector(state =>
    selectCustomers(state, searchText, isArchived),
  );

  const handleAdd = () => navigation.navigate('CustomerForm');
  const handleOpen = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', {customerId}),
    [navigation],
  );

  function getSwipeActions({id, archived}: Customer): SwipeAction[] {
    return [
      {
        label: t('common.edit'),
        icon: 'pencil-outline',
        tone: 'primary',
        onPress: () => navigation.navigate('CustomerForm', {customerId: id}),
      },
      {
        label: archived ? t('customers.restore') : t('customers.archive'),
        icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
        tone: 'neutral',
        onPress: () => setArchived(id, !archived),
      },
    ];
  }

  function renderEmptyState() {
    const addAction = {label: t('customers.add'), onPress: handleAdd};
    if (searchText.trim() !== '') {
      const message = t('customers.empty.noMatch', {text: searchText.trim()});
      return (
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={t('common.noResults')}
          message={message}
          action={addAction}
        />
      );
    }
    return isArchived ? (
      <EmptyState
        icon="archive-outline"
        tone="neutral"
        title={t('customers.empty.archivedTitle')}
        message={t('customers.empty.archivedMessage')}
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={t('customers.empty.title')}
        message={t('customers.empty.message')}
        action={addAction}
      />
    );
  }

  return (
    <TabScreen
      scrollable={false}
      headerContent={
        <>
          <Row>
            <View style={tw`flex-1`}>
              <SearchField
                placeholder={t('customers.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
            <IconButton
              tone="primary"
              icon="account-plus-outline"
              label={t('customers.add')}
              onPress={handleAdd}
            />
          </Row>
          <ChipRow>
            <Chip
              label={t('common.active')}
              selected={!isArchived}
              onPress={() => setIsArchived(false)}
            />
            <Chip
              label={t('customers.archived')}
              selected={isArchived}
              onPress={() => setIsArchived(true)}
            />
          </ChipRow>
        </>
      }>
      <List
        data={customers}
        keyExtractor={customer => customer.id}
        onRefresh={syncNow}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === customers.length - 1}>
            <SwipeRow
              variant="row"
              itemKey={item.id}
              actions={getSwipeActions(item)}>
              <CustomerRow customer={item} onPress={handleOpen} />
            </SwipeRow>
          </ListGroupItem>
        )}
      />
    </TabScreen>
  );
}
