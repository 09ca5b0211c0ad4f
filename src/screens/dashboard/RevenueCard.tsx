import type {Dashboard} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, Row, Text, Touchable} from '../../components';
import {useFormat, useTheme} from '../../context';
import {useOpenOrderList} from './useOpenOrderList';

function FigureTile({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}) {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={tw`flex-1 justify-between rounded-input bg-heroInset px-3 py-2.5`}>
      <Text variant="small" color="onFill">
        {label}
      </Text>
      <AmountText variant="title" color="onFill">
        {value}
      </AmountText>
    </Touchable>
  );
}

export function RevenueCard({dashboard}: {dashboard: Dashboard}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const openOrderList = useOpenOrderList();
  const revenue = format.rupiah(dashboard.revenueReceived);
  return (
    <View style={tw`gap-2.5 rounded-card bg-hero p-4`}>
      <Touchable
        aria-label={`${t('dashboard.revenueToday')}: ${revenue}`}
        onPress={() => openOrderList({attention: 'paidToday'})}
        style={tw`gap-1`}>
        <Row style={tw`justify-between`}>
          <Text variant="caption" color="onFill" style={tw`shrink`}>
            {t('dashboard.revenueToday')}
          </Text>
          <Text variant="caption" color="onFill">
            {format.date(format.today)}
          </Text>
        </Row>
        <AmountText color="onFill">{revenue}</AmountText>
      </Touchable>
      <View style={tw`flex-row gap-2.5`}>
        <FigureTile
          label={t('dashboard.ordersToday')}
          value={format.number(dashboard.orderCount)}
          onPress={() => openOrderList({from: format.today, to: format.today})}
        />
        <FigureTile
          label={t('common.paymentState.outstanding')}
          value={format.rupiah(dashboard.outstandingAmount)}
          onPress={() => openOrderList({paymentState: 'outstanding'})}
        />
      </View>
    </View>
  );
}
