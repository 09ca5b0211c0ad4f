import {getBalance, getShortOrderNumber, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  ListGroup,
  ListRow,
  Row,
  Text,
  useCustomerName,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';

function OrderFacts({order}: {order: Order}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  if (order.rackLocation === null && order.pieceCount === null) {
    return null;
  }
  return (
    <Row style={tw`flex-wrap justify-center`}>
      {order.rackLocation !== null && (
        <Badge
          tone="primary"
          icon="bookshelf"
          label={t('orders.rackNamed', {rack: order.rackLocation})}
        />
      )}
      {order.pieceCount !== null && (
        <Badge
          icon="tshirt-crew-outline"
          label={t('orders.pieceCount', {count: order.pieceCount})}
        />
      )}
    </Row>
  );
}

function HandoverRow({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const customerName = useCustomerName(order.customerId);
  const balance = getBalance(order);
  const rack =
    order.rackLocation && t('orders.rackNamed', {rack: order.rackLocation});
  return (
    <ListRow
      title={customerName}
      subtitle={[getShortOrderNumber(order.orderNumber), rack]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text
          variant="label"
          weight="bold"
          color={balance > 0 ? 'warningText' : 'successText'}>
          {balance > 0 ? format.rupiah(balance) : t('common.paymentState.paid')}
        </Text>
      }
    />
  );
}

/** What the cashier checks before the bags leave the counter. */
export function HandoverOrders({orders}: {orders: Order[]}) {
  const [firstOrder] = orders;
  if (firstOrder && orders.length === 1) {
    return <OrderFacts order={firstOrder} />;
  }
  return (
    <ListGroup>
      {orders.map(order => (
        <HandoverRow key={order.id} order={order} />
      ))}
    </ListGroup>
  );
}
