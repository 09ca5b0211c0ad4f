import {
  getBalance,
  getRefundDue,
  type Order,
  type OrderStatus,
} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {Badge} from '../display/Badge';
import {
  PAYMENT_STATE_TONES,
  STATUS_APPEARANCE,
} from '../display/orderAppearance';

export function StatusBadge({status}: {status: OrderStatus}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`common.status.${status}`)}
      tone={STATUS_APPEARANCE[status].tone}
    />
  );
}

export function PaymentBadge({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (getRefundDue(order) > 0) {
    return (
      <Badge
        label={t('payments.refundDue')}
        tone="warning"
        icon="cash-refund"
      />
    );
  }
  if (order.status === 'void') {
    return null;
  }
  const label =
    order.paymentState === 'partial'
      ? t('orders.card.amountLeft', {amount: format.rupiah(getBalance(order))})
      : t(`common.paymentState.${order.paymentState}`);
  return <Badge label={label} tone={PAYMENT_STATE_TONES[order.paymentState]} />;
}
