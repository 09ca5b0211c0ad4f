import {canCorrectOrder, isOpenStatus, type Order} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  STATUS_APPEARANCE,
  type SheetProps,
} from '../../../components';
import {selectBusiness} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrentMember} from '../../../store/session/selectors';
import {
  getAdvanceStatuses,
  type AdvanceStatus,
} from '../status/advanceStatuses';

interface OrderActionSheetProps extends SheetProps {
  order: Order;
  onAdvance: (status: AdvanceStatus) => void;
  onMessage: () => void;
  onBagTags: () => void;
  onVoid: () => void;
}

export function OrderActionSheet({
  order,
  onAdvance,
  onMessage,
  onBagTags,
  onVoid,
  ...sheetProps
}: OrderActionSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useAppSelector(selectCurrentMember);
  const business = useAppSelector(selectBusiness);
  const isOpen = isOpenStatus(order.status);
  // The footer has the next status.
  const skipStatuses = getAdvanceStatuses(order.status).slice(1);

  return (
    <ActionSheet
      {...sheetProps}
      title={order.orderNumber}
      actions={[
        ...skipStatuses.map(status => ({
          label: t(`orders.advance.${status}`),
          icon: STATUS_APPEARANCE[status].icon,
          onPress: () => onAdvance(status),
        })),
        {
          label: t('messages.title'),
          icon: 'message-text-outline',
          onPress: onMessage,
        },
        isOpen && {
          label: t('receipt.tags.title'),
          icon: 'tag-outline',
          onPress: onBagTags,
        },
        order.status !== 'void' && {
          label: t('orders.edit.title'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('OrderEdit', {orderId: order.id}),
        },
        isOpen &&
          canCorrectOrder(member, order, business) && {
            label: t('orders.detail.correct'),
            description: t('orders.detail.correctHint'),
            icon: 'file-replace-outline',
            onPress: () =>
              navigation.navigate('NewOrder', {correctOrderId: order.id}),
          },
        isOpen &&
          member.role === 'owner' && {
            label: t('orders.void.confirm'),
            icon: 'cancel',
            destructive: true,
            onPress: onVoid,
          },
      ]}
    />
  );
}
