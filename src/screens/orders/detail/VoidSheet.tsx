import {getHeldAmount, validateReason, type Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  ConfirmSheet,
  FormError,
  TextField,
  useMutationForm,
  useSheetDiscardGuard,
  type SheetProps,
} from '../../../components';
import {useFormat} from '../../../context';
import {useLatestOrder} from '../../../store/orders/useOrders';

interface VoidSheetProps extends SheetProps {
  order: Order;
  onVoided: () => void;
}

export function VoidSheet({order, onVoided, visible, onClose}: VoidSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {control, isDirty, handleSave} = useMutationForm({
    defaultValues: {reason: ''},
    toMutation: ({reason}) => ({
      type: 'order.void',
      payload: {orderId: order.id, reason: reason.trim()},
    }),
    onSaved() {
      onClose();
      onVoided();
    },
  });
  const {requestClose, discardSheet} = useSheetDiscardGuard(isDirty, onClose);
  const heldAmount = getHeldAmount(useLatestOrder(order));

  return (
    <>
      <ConfirmSheet
        visible={visible}
        onClose={requestClose}
        tone="danger"
        icon="cancel"
        title={t('orders.void.title')}
        message={
          heldAmount > 0
            ? t('orders.void.messageWithRefund', {
                amount: format.rupiah(heldAmount),
              })
            : t('orders.void.message')
        }
        confirmLabel={t('orders.void.confirm')}
        cancelLabel={t('orders.void.cancel')}
        onConfirm={handleSave}>
        <FormError control={control} />
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          placeholder={t('orders.void.reasonPlaceholder')}
          validate={validateReason}
        />
      </ConfirmSheet>
      {discardSheet}
    </>
  );
}
