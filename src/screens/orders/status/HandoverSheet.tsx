import {
  getBalance,
  getRefundDue,
  isOpenStatus,
  LIMITS,
  sumBy,
  validateText,
  type Order,
} from '@kilau/domain';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ConfirmSheet,
  FormError,
  TextField,
  useCustomerName,
  useSheet,
  type SheetProps,
} from '../../../components';
import {useFormat} from '../../../context';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCustomerOrders} from '../../../store/orders/selectors';
import {useOrders} from '../../../store/orders/useOrders';
import {changeStatuses} from '../../../store/orderStatus/thunks';
import {PaymentSheet} from '../../payments/PaymentSheet';
import {HandoverOrders} from './HandoverOrders';

interface HandoverSheetProps extends SheetProps {
  orderIds: string[];
  onHandedOver: () => void;
}

export function HandoverSheet({
  orderIds,
  onHandedOver,
  visible,
  onClose,
}: HandoverSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [paymentSheet, openPaymentSheet] = useSheet(PaymentSheet);
  const {control, handleSubmit, setError} = useForm({
    mode: 'onChange',
    defaultValues: {collectorName: ''},
  });

  const orders = useOrders(orderIds).filter(order =>
    isOpenStatus(order.status),
  );
  const count = orders.length;
  const balance = sumBy(orders, getBalance);
  const refundDue = sumBy(orders, getRefundDue);
  const customerId = orders[0]?.customerId ?? '';
  const hasOneCustomer = orders.every(order => order.customerId === customerId);
  const name = useCustomerName(customerId);
  const unpaidOrders = useAppSelector(state =>
    selectCustomerOrders(state, customerId),
  ).filter(order => getBalance(order) > 0);
  const otherUnpaidOrders = unpaidOrders.filter(
    order => !orderIds.includes(order.id),
  );

  // Another phone can void or hand over the orders while the sheet is open.
  useEffect(() => {
    if (count === 0 && visible) {
      onClose();
    }
  }, [count, onClose, visible]);

  const handleHandover = handleSubmit(({collectorName}) => {
    const errorCode = dispatch(
      changeStatuses(orders, {
        toStatus: 'delivered',
        collectorName: collectorName.trim() || null,
      }),
    );
    if (errorCode) {
      setError('root', {message: getErrorMessage(errorCode)});
      return;
    }
    onClose();
    onHandedOver();
  });

  // After a part payment this sheet returns, with the remaining balance.
  function takePayment(payableOrders: Order[]) {
    openPaymentSheet({
      orderIds: payableOrders.map(order => order.id),
      fullPaymentLabel: t('orders.handover.saveAndHandOver'),
      onPaidInFull: handleHandover,
    });
  }

  const question = hasOneCustomer
    ? t('orders.handover.question', {count, name})
    : t('orders.handover.questionMany', {count});
  const handOverAction = {
    label: t(
      balance > 0
        ? 'orders.handover.handOverUnpaid'
        : 'orders.handover.confirm',
    ),
    onPress: () => handleHandover(),
  };
  const canTakePayment = balance > 0 && hasOneCustomer;

  return (
    <>
      <ConfirmSheet
        visible={visible}
        onClose={onClose}
        tone={balance > 0 ? 'warning' : 'success'}
        icon={balance > 0 ? 'cash-clock' : 'hand-extended-outline'}
        title={
          balance > 0
            ? t('orders.handover.unpaidTitle', {amount: format.rupiah(balance)})
            : question
        }
        message={balance > 0 ? question : t('orders.handover.paidMessage')}
        confirmLabel={
          canTakePayment
            ? t('orders.handover.takePayment')
            : handOverAction.label
        }
        onConfirm={
          canTakePayment ? () => takePayment(orders) : handOverAction.onPress
        }
        secondaryAction={canTakePayment ? handOverAction : undefined}>
        <FormError control={control} />
        <HandoverOrders orders={orders} />
        {refundDue > 0 && (
          <Banner
            icon="cash-refund"
            message={t('orders.handover.refundDue', {
              amount: format.rupiah(refundDue),
            })}
          />
        )}
        {hasOneCustomer && otherUnpaidOrders.length > 0 && (
          <Banner
            icon="cash-multiple"
            message={t('orders.handover.otherBalance', {
              count: otherUnpaidOrders.length,
              amount: format.rupiah(sumBy(otherUnpaidOrders, getBalance)),
            })}
            action={{
              label: t('orders.handover.payAll'),
              onPress: () => takePayment(unpaidOrders),
            }}
          />
        )}
        {hasOneCustomer && (
          <TextField
            control={control}
            name="collectorName"
            label={t('orders.collectedBy')}
            placeholder={t('orders.handover.collectorPlaceholder')}
            autoCapitalize="words"
            validate={text => validateText(text, LIMITS.nameLength)}
          />
        )}
      </ConfirmSheet>
      {paymentSheet}
    </>
  );
}
