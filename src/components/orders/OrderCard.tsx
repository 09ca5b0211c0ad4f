import {getShortOrderNumber, type Order} from '@kilau/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../store/hooks';
import {selectOrderSyncState} from '../../store/orders/selectors';
import {Touchable} from '../controls/Touchable';
import {Badge} from '../display/Badge';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {SyncBadge} from '../records/SyncBadge';
import {useCustomerName} from '../records/useRecordName';
import {DueCaption} from './DueCaption';
import {PaymentBadge, StatusBadge} from './OrderBadges';
import {useRetryUpload} from './useRetryUpload';

interface OrderCardProps {
  order: Order;
  onPress: () => void;
  onLongPress?: () => void;
  /** Replaces the customer's name, on a screen that already shows it. */
  title?: string;
  /** Makes the card a checkbox. */
  checked?: boolean;
  footer?: ReactNode;
}

function LineSummary({order}: {order: Order}) {
  const {tw} = useTheme();
  const format = useFormat();
  const descriptions = order.lines.map(({quantity, unit, serviceName}) =>
    unit === 'item'
      ? `${quantity} × ${serviceName}`
      : `${format.quantity(quantity, unit)} ${serviceName}`,
  );
  const suffix = descriptions.length > 1 ? ` +${descriptions.length - 1}` : '';
  return (
    <Text
      variant="small"
      color="secondaryText"
      numberOfLines={1}
      style={tw`flex-1`}>
      {`${getShortOrderNumber(order.orderNumber)} · ${descriptions[0]}${suffix}`}
    </Text>
  );
}

function RetryBadge({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const retryUpload = useRetryUpload(orderId);
  return (
    <Touchable onPress={retryUpload} style={tw`-my-3 max-w-full py-3`}>
      <Badge
        label={t('orders.card.failed')}
        tone="danger"
        icon="alert-circle"
      />
    </Touchable>
  );
}

export function OrderCard({
  order,
  onPress,
  onLongPress,
  title,
  checked,
  footer,
}: OrderCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const customerName = useCustomerName(order.customerId);
  const syncState = useAppSelector(state =>
    selectOrderSyncState(state, order.id),
  );
  const isFailed = syncState === 'failed';
  const isCheckbox = checked !== undefined;

  const badges = (
    <Row style={tw`flex-wrap gap-1.5`}>
      <StatusBadge status={order.status} />
      <PaymentBadge order={order} />
      {isFailed ? (
        <RetryBadge orderId={order.id} />
      ) : (
        <SyncBadge syncState={syncState} />
      )}
    </Row>
  );

  return (
    <Card padded={false} selected={checked}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={checked}
        onPress={onPress}
        onLongPress={onLongPress}
        style={tw.style(
          'flex-row items-center gap-3 px-3.5 pt-3',
          isFailed ? 'pb-2' : 'pb-3',
        )}>
        {isCheckbox && (
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={checked ? 'primaryText' : 'secondaryText'}
          />
        )}
        <View style={tw`flex-1`}>
          <Row>
            <Text variant="subtitle" numberOfLines={1} style={tw`flex-1`}>
              {title ?? customerName}
            </Text>
            <Text
              weight="bold"
              color={order.status === 'void' ? 'secondaryText' : 'text'}
              style={order.status === 'void' && tw`line-through`}>
              {format.rupiah(order.total)}
            </Text>
          </Row>
          <Row style={!isFailed && tw`pb-2`}>
            <LineSummary order={order} />
            {(order.status === 'received' || order.status === 'processing') && (
              <DueCaption order={order} />
            )}
            {order.status === 'done' && order.rackLocation !== null && (
              <Text
                variant="small"
                color="secondaryText"
                numberOfLines={1}
                style={tw`max-w-1/2`}>
                {t('orders.rackNamed', {rack: order.rackLocation})}
              </Text>
            )}
          </Row>
          {!isFailed && badges}
        </View>
      </Touchable>
      {/* A screen reader cannot reach a button inside another button. */}
      {isFailed && <View style={tw`px-3.5 pb-3`}>{badges}</View>}
      {footer}
    </Card>
  );
}
