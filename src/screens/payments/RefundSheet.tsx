import {
  getActivePayments,
  getRefundDue,
  parseRupiah,
  validateAmount,
  type Order,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  Button,
  FormError,
  MoneyField,
  PickerField,
  useMethodOptions,
  useMutationForm,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {useLatestOrder} from '../../store/orders/useOrders';

export function RefundSheet({
  order,
  ...sheetProps
}: SheetProps & {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const methodOptions = useMethodOptions();
  const refundDue = getRefundDue(order);
  const latestRefundDue = getRefundDue(useLatestOrder(order));
  const payments = getActivePayments(order);
  const {control, handleSave} = useMutationForm({
    defaultValues: {
      amount: format.number(refundDue),
      method: payments[payments.length - 1]?.method ?? 'cash',
    },
    toMutation: ({amount, method}) => ({
      type: 'refund.create',
      payload: {orderId: order.id, amount: parseRupiah(amount) ?? 0, method},
    }),
    onSaved() {
      sheetProps.onClose();
      showToast(t('payments.refund.saved'));
    },
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('payments.refund.title')}
      subtitle={`${t('payments.refundDue')} ${format.rupiah(latestRefundDue)}`}
      footer={
        <>
          {/* Saving stays possible, because the money may have left already. */}
          {latestRefundDue < refundDue && (
            <Banner message={t('payments.refund.changed')} />
          )}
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
