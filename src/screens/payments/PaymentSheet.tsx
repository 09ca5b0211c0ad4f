import {
  compareText,
  getBalance,
  LIMITS,
  sumBy,
  type PaymentMethod,
} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  PickerInput,
  TenderInput,
  TenderOutcome,
  useMethodOptions,
  useTender,
  useToast,
  type SheetProps,
} from '../../components';
import {useFormat} from '../../context';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {useOrders} from '../../store/orders/useOrders';
import {useMutationId} from '../../store/outbox/useMutationId';
import {payOrders} from '../../store/payments/thunks';
import {AllocationList} from './AllocationList';

interface PaymentSheetProps extends SheetProps {
  /** One order, or several orders of one customer. */
  orderIds: string[];
  /** Replaces the button's title while the amount covers the whole balance. */
  fullPaymentLabel?: string;
  onPaidInFull?: () => void;
}

/** Open it with `useSheet`, so that each payment gets its own id. */
export function PaymentSheet({
  orderIds,
  fullPaymentLabel,
  onPaidInFull,
  ...sheetProps
}: PaymentSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const methodOptions = useMethodOptions();
  const id = useMutationId();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [errorCode, setErrorCode] = useState<string>();

  const orders = useOrders(orderIds)
    .filter(order => getBalance(order) > 0)
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .slice(0, LIMITS.splitPaymentOrderCount);
  const balance = sumBy(orders, getBalance);
  const tender = useTender({balance, method});
  const isFullPayment = tender.result?.amount === balance;

  function handleSave() {
    if (!tender.result) {
      // The field shows its error once it has lost focus.
      Keyboard.dismiss();
      return;
    }
    const {amount, change} = tender.result;
    const result = dispatch(payOrders(orders, {id, amount, method}));
    if (!result.saved) {
      setErrorCode(result.errorCode);
      return;
    }
    sheetProps.onClose();
    showToast(
      change > 0
        ? t('payments.savedWithChange', {change: format.rupiah(change)})
        : t('payments.saved'),
    );
    if (isFullPayment) {
      onPaidInFull?.();
    }
  }

  // Another phone's payment can arrive while the sheet is open.
  if (balance === 0) {
    return (
      <BottomSheet {...sheetProps} title={t('payments.add')}>
        <Banner tone="success" message={t('payments.nothingToPay')} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={
        orders.length > 1
          ? t('payments.payOrders', {count: orders.length})
          : t('payments.add')
      }
      subtitle={`${t('common.balance')} ${format.rupiah(balance)}`}
      footer={
        <>
          {errorCode && (
            <Banner tone="danger" message={getErrorMessage(errorCode)} />
          )}
          <TenderOutcome tender={tender} />
          <Button
            title={(isFullPayment && fullPaymentLabel) || t('payments.save')}
            onPress={handleSave}
          />
        </>
      }>
      <PickerInput
        label={t('common.paymentMethod')}
        options={methodOptions}
        value={method}
        onChange={setMethod}
      />
      <TenderInput tender={tender} />
      {orders.length > 1 && (
        <AllocationList orders={orders} amount={tender.result?.amount ?? 0} />
      )}
    </BottomSheet>
  );
}
