import {
  getActivePayments,
  getRefundDue,
  parseRupiah,
  validateAmount,
  type Order,
} from '@kilau/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  MoneyField,
  PickerField,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {saveMutation} from '../../store/outbox/thunks';
import {useMutationId} from '../../store/outbox/useMutationId';
import {useMethodOptions} from './useMethodOptions';

export function RefundSheet({
  order,
  ...sheetProps
}: SheetProps & {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const methodOptions = useMethodOptions();
  const id = useMutationId();
  const refundDue = getRefundDue(order);
  const payments = getActivePayments(order);
  const {control, handleSubmit, setError} = useForm({
    mode: 'onTouched',
    defaultValues: {
      amount: format.number(refundDue),
      method: payments[payments.length - 1]?.method ?? 'cash',
    },
  });

  const handleSave = handleSubmit(({amount, method}) => {
    const result = dispatch(
      saveMutation({
        id,
        type: 'refund.create',
        payload: {orderId: order.id, amount: parseRupiah(amount) ?? 0, method},
      }),
    );
    if (!result.saved) {
      setError('root', {message: getErrorMessage(result.errorCode)});
      return;
    }
    sheetProps.onClose();
    showToast(t('payments.refund.saved'));
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('payments.refund.title')}
      subtitle={`${t('payments.refundDue')} ${format.rupiah(refundDue)}`}
      footer={
        <>
          <FormError control={control} />
          <Button title={t('payments.refund.save')} onPress={handleSave} />
        </>
      }>
      <PickerField
        control={control}
        name="method"
        label={t('payments.refund.method')}
        options={methodOptions}
      />
      <MoneyField
        large
        control={control}
        name="amount"
        label={t('payments.refund.amount')}
        validate={amount => validateAmount(amount, 1, refundDue)}
      />
    </BottomSheet>
  );
}
