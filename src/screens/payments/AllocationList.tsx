import {
  allocateOldestFirst,
  getBalance,
  getShortOrderNumber,
  type Order,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {AmountRow, Card, Text} from '../../components';
import {useFormat} from '../../context';

/** Shows how `amount` is divided between `orders`, which are oldest first. */
export function AllocationList({
  orders,
  amount,
}: {
  orders: Order[];
  amount: number;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const allocations = allocateOldestFirst(orders, amount);
  return (
    <Card>
      <Text variant="label" color="secondaryText">
        {t('payments.oldestFirst')}
      </Text>
      {orders.map(order => {
        const orderAmount =
          allocations.find(({orderId}) => orderId === order.id)?.amount ?? 0;
        const remainingAmount = getBalance(order) - orderAmount;
        return (
          <AmountRow
            key={order.id}
            variant="item"
            label={`${getShortOrderNumber(order.orderNumber)} · ${format.relativeDate(order.businessDate)}`}
            detail={
              remainingAmount > 0
                ? t('orders.card.amountLeft', {
                    amount: format.rupiah(remainingAmount),
                  })
                : t('payments.paidInFull')
            }
            value={format.rupiah(orderAmount)}
          />
        );
      })}
    </Card>
  );
}
