import {compareText, getBalance, LIMITS, sumBy} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Banner,
  BottomSheet,
  Button,
  ChangeDue,
  DoubleTapGuard,
  ErrorBanner,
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
  const [changeAmount, setChangeAmount] = useState(0);
  const [errorCode, setErrorCode] = useState<string>();

  const orders = useOrders(orderIds)
    .filter(order => getBalance(order) > 0)
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .slice(0, LIMITS.splitPaymentOrderCount);
  const balance = sumBy(orders, getBalance);
  const [initialBalance] = useState(balance);
  const tender = useTender({balance});
  const isFullPayment = tender.result?.amount === balance;

  function handleSave() {
    if (!tender.result) {
      // The field shows its error once it has lost focus.
      Keyboard.dismiss();
      return;
    }
    const {amount, change} = tender.result;
    const result = dispatch(
      payOrders(orders, {id, amount, method: tender.method}),
    );
    if (!result.saved) {
      setErrorCode(result.errorCode);
      return;
    }
    if (change > 0) {
      setChangeAmount(change);
    } else {
      sheetProps.onClose();
      showToast(t('payments.saved'));
    }
    if (isFullPayment) {
      onPaidInFull?.();
    }
  }

  // The figure stays until the cashier has counted the change out.
  if (changeAmount > 0) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t('payments.saved')}
        footer={
          <DoubleTapGuard>
            <Button title={t('common.done')} onPress={sheetProps.onClose} />
          </DoubleTapGuard>
        }>
        <ChangeDue amount={changeAmount} />
      </BottomSheet>
    );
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
          <ErrorBanner message={errorCode && getErrorMessage(errorCode)} />
          {balance !== initialBalance && (
            <Banner message={t('payments.balanceChanged')} />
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
        value={tender.method}
        onChange={tender.selectMethod}
      />
      <TenderInput tender={tender} />
      {orders.length > 1 && (
        <AllocationList orders={orders} amount={tender.result?.amount ?? 0} />
      )}
    </BottomSheet>
  );
}
