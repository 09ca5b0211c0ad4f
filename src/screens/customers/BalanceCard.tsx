import {getBalance, sumBy, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, Button, Card, Text, useSheet} from '../../components';
import {useFormat, useTheme} from '../../context';
import {selectCurrentBranch} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {PaymentSheet} from '../payments/PaymentSheet';

/** What the customer owes on `orders`, with one payment for all of them. */
export function BalanceCard({orders}: {orders: readonly Order[]}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const branch = useAppSelector(selectCurrentBranch);
  const [paymentSheet, openPaymentSheet] = useSheet(PaymentSheet);
  const unpaidOrders = orders.filter(order => getBalance(order) > 0);
  const balance = sumBy(unpaidOrders, getBalance);

  return (
    <Card style={tw`flex-row items-center`}>
      <View style={tw`flex-1`}>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {t('customers.detail.owedIn', {branch: branch.name})}
        </Text>
        <AmountText
          variant="heading"
          color={balance > 0 ? 'warningText' : 'text'}>
          {format.rupiah(balance)}
        </AmountText>
      </View>
      {balance > 0 && (
        <Button
          size="compact"
          variant="secondary"
          title={t('customers.detail.takePayment')}
          onPress={() =>
            openPaymentSheet({orderIds: unpaidOrders.map(order => order.id)})
          }
        />
      )}
      {paymentSheet}
    </Card>
  );
}
