import {normalizeSearchText} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  AmountText,
  Button,
  IconButton,
  List,
  Row,
  SearchField,
  Text,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {selectServices} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {contentWidths} from '../../../theme';
import {useCashier} from '../CashierContext';
import {StepLayout} from '../StepLayout';
import {useDraftTotals} from '../useDraftTotals';
import {NoServices} from './NoServices';
import {RepeatBar} from './RepeatBar';
import {ServiceTile} from './ServiceTile';

const MIN_TILE_WIDTH = 190;

export function ServicesStep() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {width} = useWindowDimensions();
  const {goToStep} = useCashier();
  const {lines, subtotal} = useDraftTotals().pricedOrder;
  // A service taken off sale keeps its tile while the order has a line of it.
  const services = useAppSelector(selectServices).filter(
    service =>
      service.active || lines.some(line => line.serviceId === service.id),
  );
  const [searchText, setSearchText] = useState<string | null>(null);

  const normalizedText = normalizeSearchText(searchText ?? '');
  const matches = services.filter(service =>
    normalizeSearchText(service.name).includes(normalizedText),
  );
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, contentWidths.wide) / MIN_TILE_WIDTH),
  );

  if (services.length === 0 && lines.length === 0) {
    return (
      <StepLayout>
        <NoServices />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      wide
      scrollable={false}
      action={
        <IconButton
          icon={searchText === null ? 'magnify' : 'magnify-close'}
          label={
            searchText === null
              ? t('cashier.services.search')
              : t('common.close')
          }
          onPress={() => setSearchText(searchText === null ? '' : null)}
        />
      }
      footer={
        <Row>
          <View aria-live="polite" style={tw`flex-1`}>
            <Text variant="small" color="secondaryText">
              {t('cashier.serviceCount', {count: lines.length})}
            </Text>
            <AmountText variant="heading">{format.rupiah(subtotal)}</AmountText>
          </View>
          <Button
            title={t('cashier.step.review')}
            trailingIcon="arrow-right"
            disabled={lines.length === 0}
            onPress={() => goToStep('review')}
            style={tw`max-w-64 flex-1`}
          />
        </Row>
      }>
      {searchText !== null && (
        <View style={tw`px-4 pt-4`}>
          <SearchField
            autoFocus
            surface="card"
            placeholder={t('cashier.services.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <List
        data={matches}
        numColumns={columnCount}
        keyExtractor={service => service.id}
        contentContainerStyle={tw`p-[11px]`}
        ListHeaderComponent={searchText === null ? <RepeatBar /> : null}
        ListEmptyComponent={
          searchText ? (
            <Text
              variant="detail"
              color="secondaryText"
              align="center"
              style={tw`p-6`}>
              {t('cashier.services.noMatch', {text: searchText})}
            </Text>
          ) : null
        }
        renderItem={({item}) => (
          <ServiceTile
            service={item}
            lines={lines.filter(line => line.serviceId === item.id)}
          />
        )}
      />
    </StepLayout>
  );
}
