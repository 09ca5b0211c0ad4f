import {getHeldAmount, validateReason, type Order} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ConfirmSheet,
  FormError,
  TextField,
  useSheetDiscardGuard,
  type SheetProps,
} from '../../../components';
import {useFormat} from '../../../context';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppDispatch} from '../../../store/hooks';
import {saveMutation} from '../../../store/outbox/thunks';
import {useMutationId} from '../../../store/outbox/useMutationId';

interface VoidSheetProps extends SheetProps {
  order: Order;
  onVoided: () => void;
}

export function VoidSheet({order, onVoided, visible, onClose}: VoidSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const id = useMutationId();
  const {control, handleSubmit, setError, formState} = useForm({
    mode: 'onTouched',
    defaultValues: {reason: ''},
  });
  const {requestClose, discardSheet} = useSheetDiscardGuard(
    formState.isDirty,
    onClose,
  );
  const heldAmount = getHeldAmount(order);

  const handleVoid = handleSubmit(({reason}) => {
    const result = dispatch(
      saveMutation({
        id,
        type: 'order.void',
        payload: {orderId: order.id, reason: reason.trim()},
      }),
    );
    if (!result.saved) {
      setError('root', {message: getErrorMessage(result.errorCode)});
      return;
    }
    onClose();
    onVoided();
  });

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
        onConfirm={handleVoid}>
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
