import {
  getTakenAmount,
  parseRupiah,
  validateAmount,
  validateReason,
  type Order,
  type Payment,
  type PaymentMethod,
} from '@kilau/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  MoneyField,
  PickerField,
  SwitchField,
  TextField,
  useMethodOptions,
  useMutationForm,
  useSheetDiscardGuard,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {useMutationId} from '../../store/outbox/useMutationId';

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
  const showToast = useToast();
  const methodOptions = useMethodOptions();
  const replacementId = useMutationId();
  const takenAmount = getTakenAmount(payment);
  const {control, isDirty, handleSave} = useMutationForm<ReversalValues>({
    defaultValues: {
      reason: '',
      isReplaced: false,
      // The usual mistake is the method, so the replacement starts with another one.
      method: payment.method === 'cash' ? 'transfer' : 'cash',
      amount: format.number(takenAmount),
    },
    toMutation: values => ({
      type: 'payment.reverse',
      payload: {
        orderId: order.id,
        paymentId: payment.id,
        reason: values.reason.trim(),
        replacement: values.isReplaced
          ? {
              id: replacementId,
              amount: parseRupiah(values.amount) ?? 0,
              method: values.method,
            }
          : null,
      },
    }),
    onSaved() {
      onClose();
      showToast(t('payments.reversal.saved'));
    },
  });
  const isReplaced = useWatch({control, name: 'isReplaced'});
  const {requestClose, discardSheet} = useSheetDiscardGuard(isDirty, onClose);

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
