import {
  getTakenAmount,
  parseRupiah,
  validateAmount,
  validateReason,
  type Order,
  type Payment,
  type PaymentMethod,
} from '@kilau/domain';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  MoneyField,
  PickerField,
  SwitchField,
  TextField,
  useSheetDiscardGuard,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {createId, saveMutation} from '../../store/outbox/thunks';
import {useMutationId} from '../../store/outbox/useMutationId';
import {useMethodOptions} from './useMethodOptions';

interface ReversalSheetProps extends SheetProps {
  order: Order;
  payment: Payment;
}

interface ReversalValues {
  reason: string;
  isReplaced: boolean;
  method: PaymentMethod;
  amount: string;
}

export function ReversalSheet({
  order,
  payment,
  visible,
  onClose,
}: ReversalSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const methodOptions = useMethodOptions();
  const id = useMutationId();
  const takenAmount = getTakenAmount(payment);
  const {control, handleSubmit, setError, formState} = useForm<ReversalValues>({
    mode: 'onTouched',
    defaultValues: {
      reason: '',
      isReplaced: false,
      // The usual mistake is the method, so the replacement starts with another one.
      method: payment.method === 'cash' ? 'transfer' : 'cash',
      amount: format.number(takenAmount),
    },
  });
  const isReplaced = useWatch({control, name: 'isReplaced'});
  const {requestClose, discardSheet} = useSheetDiscardGuard(
    formState.isDirty,
    onClose,
  );

  const handleSave = handleSubmit(({reason, method, amount}) => {
    const replacement = isReplaced
      ? {id: dispatch(createId()), amount: parseRupiah(amount) ?? 0, method}
      : null;
    const result = dispatch(
      saveMutation({
        id,
        type: 'payment.reverse',
        payload: {
          orderId: order.id,
          paymentId: payment.id,
          reason: reason.trim(),
          replacement,
        },
      }),
    );
    if (!result.saved) {
      setError('root', {message: getErrorMessage(result.errorCode)});
      return;
    }
    onClose();
    showToast(t('payments.reversal.saved'));
  });

  return (
    <>
      <BottomSheet
        visible={visible}
        onClose={requestClose}
        title={t('payments.reversal.title')}
        subtitle={[
          format.rupiah(takenAmount),
          t(`common.method.${payment.method}`),
          format.dateTime(payment.paidAt),
        ].join(' · ')}
        footer={
          <>
            <FormError control={control} />
            <Button
              variant="danger"
              title={t(
                isReplaced
                  ? 'payments.reversal.saveReplacement'
                  : 'payments.reversal.save',
              )}
              onPress={handleSave}
            />
          </>
        }>
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          placeholder={t('payments.reversal.reasonPlaceholder')}
          hint={t('payments.reversal.hint')}
          validate={validateReason}
        />
        <SwitchField
          control={control}
          name="isReplaced"
          label={t('payments.reversal.replace')}
        />
        {isReplaced && (
          <>
            <PickerField
              control={control}
              name="method"
              label={t('common.paymentMethod')}
              options={methodOptions}
            />
            <MoneyField
              control={control}
              name="amount"
              label={t('common.amount')}
              validate={amount =>
                validateAmount(amount, 1, Math.max(order.total, takenAmount))
              }
            />
          </>
        )}
      </BottomSheet>
      {discardSheet}
    </>
  );
}
