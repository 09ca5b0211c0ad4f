import {isOpenStatus, type Order, type TemplateStatus} from '@kilau/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  OrderCard,
  STATUS_APPEARANCE,
  SwipeRow,
  type SwipeAction,
} from '../../../components';
import {useTheme} from '../../../context';
import {ReminderRow} from '../../messages/ReminderRow';
import {
  getAdvanceStatuses,
  type AdvanceStatus,
} from '../status/advanceStatuses';

interface OrderRowProps {
  order: Order;
  /** `undefined` outside selection mode. */
  checked: boolean | undefined;
  /** The template that the row opens in one tap. */
  reminderStatus: TemplateStatus | undefined;
  onOpen: (orderId: string) => void;
  onToggle: (orderId: string) => void;
  onAdvance: (orders: Order[], toStatus: AdvanceStatus) => void;
}

/** Its props are stable, so a change to one order renders only that order's row. */
export const OrderRow = memo(function OrderRowContent({
  order,
  checked,
  reminderStatus,
  onOpen,
  onToggle,
  onAdvance,
}: OrderRowProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isSelecting = checked !== undefined;
  const isSelectable = isOpenStatus(order.status);
  const swipeActions = getAdvanceStatuses(order.status)
    .slice(0, isSelecting ? 0 : 1)
    .map((status): SwipeAction => ({
      ...STATUS_APPEARANCE[status],
      label: t(`orders.advanceShort.${status}`),
      onPress: () => onAdvance([order], status),
    }));

  return (
    <View style={tw`pb-2`}>
      <SwipeRow itemKey={order.id} actions={swipeActions}>
        <OrderCard
          order={order}
          checked={isSelectable ? checked : undefined}
          onPress={() =>
            isSelecting && isSelectable ? onToggle(order.id) : onOpen(order.id)
          }
          onLongPress={isSelectable ? () => onToggle(order.id) : undefined}
          footer={
            reminderStatus &&
            !isSelecting && (
              <View style={tw`border-t border-border`}>
                <ReminderRow order={order} status={reminderStatus} />
              </View>
            )
          }
        />
      </SwipeRow>
    </View>
  );
});
