import type {Order} from '@kilau/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  DoubleTapGuard,
  IconButton,
  OrderSummary,
  Screen,
  useMemberName,
  useSheet,
} from '../../../components';
import {useFormat} from '../../../context';
import {useAppSelector} from '../../../store/hooks';
import {selectOrderSyncState} from '../../../store/orders/selectors';
import {selectIsOnline} from '../../../store/sync/selectors';
import {MessageSheet} from '../../messages/MessageSheet';
import {PaymentsCard} from '../../payments/PaymentsCard';
import {useOrderPrinting} from '../../receipt/useOrderPrinting';
import type {AdvanceStatus} from '../status/advanceStatuses';
import {useStatusFlow} from '../status/useStatusFlow';
import {CustomerCard} from './CustomerCard';
import {DetailsCard} from './DetailsCard';
import {OrderActionSheet} from './OrderActionSheet';
import {OrderFooter} from './OrderFooter';
import {OrderNotices} from './OrderNotices';
import {OtherBranchBanner} from './OtherBranchBanner';
import {SavedCard} from './SavedCard';
import {StatusTimeline} from './StatusTimeline';
import {VoidSheet} from './VoidSheet';

interface OrderDetailProps {
  order: Order;
  isNew: boolean;
  /** The change due for the payment that a new order was saved with. */
  changeAmount: number;
  /** True for an order of a branch other than the selected one. */
  isReadOnly: boolean;
}

/** Online, an upload ends so soon that a banner would only flicker. */
function PendingBanner({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const isWaiting = useAppSelector(
    state =>
      !selectIsOnline(state) &&
      selectOrderSyncState(state, orderId) === 'pending',
  );
  return isWaiting ? (
    <Banner
      fullWidth
      icon="cloud-upload-outline"
      message={t('orders.detail.pending')}
    />
  ) : null;
}

export function OrderDetail({
  order,
  isNew,
  changeAmount,
  isReadOnly,
}: OrderDetailProps) {
  const {t} = useTranslation();

  const format = useFormat();
  const navigation = useNavigation();
  const cashierName = useMemberName(order.createdBy);
  const {advanceOrders, showFollowUp, statusSheets} = useStatusFlow();
  const {printReceipt, openBagTags, printingSheets} = useOrderPrinting(order, {
    isNew,
  });
  const [messageSheet, openMessageSheet] = useSheet(MessageSheet);
  const [voidSheet, openVoidSheet] = useSheet(VoidSheet);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [initialStatus] = useState(order.status);

  const isEditable = !isReadOnly && order.status !== 'void';

  const handleAdvance = (status: AdvanceStatus) =>
    advanceOrders([order], status);
  const handleMessage = () => openMessageSheet({order});

  return (
    <Screen
      title={order.orderNumber}
      subtitle={t('orders.detail.subtitle', {
        time: format.dateTime(order.createdAt),
        name: cashierName,
      })}
      actions={
        !isReadOnly && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      banner={
        isReadOnly ? (
          <OtherBranchBanner branchId={order.branchId} />
        ) : (
          <PendingBanner orderId={order.id} />
        )
      }
      footer={
        !isReadOnly && (
          <DoubleTapGuard>
            <OrderFooter
              order={order}
              onPrint={printReceipt}
              onAdvance={handleAdvance}
            />
          </DoubleTapGuard>
        )
      }>
      {isNew && order.status === initialStatus && (
        <SavedCard order={order} changeAmount={changeAmount} />
      )}
      <OrderNotices order={order} />
      <StatusTimeline order={order} />
      <CustomerCard
        customerId={order.customerId}
        onMessage={isReadOnly ? undefined : handleMessage}
      />
      <OrderSummary order={order} />
      <PaymentsCard order={order} isReadOnly={isReadOnly} />
      <DetailsCard
        order={order}
        onEdit={
          isEditable
            ? () => navigation.navigate('OrderEdit', {orderId: order.id})
            : undefined
        }
      />
      <OrderActionSheet
        visible={isMenuOpen}
        order={order}
        onClose={() => setIsMenuOpen(false)}
        onAdvance={handleAdvance}
        onMessage={handleMessage}
        onBagTags={openBagTags}
        onVoid={() =>
          openVoidSheet({order, onVoided: () => showFollowUp([order], 'void')})
        }
      />
      {statusSheets}
      {printingSheets}
      {messageSheet}
      {voidSheet}
    </Screen>
  );
}
