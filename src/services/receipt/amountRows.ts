import {
  findReversal,
  getBalance,
  getRefundDue,
  getTakenAmount,
  type Order,
  type OrderLine,
  type PaymentMethod,
} from '@kilau/domain';

import {
  formatDiscountLabel,
  formatLineMeasurement,
  formatLinePrice,
} from '../../utils/orderText';
import type {PaperRow} from '../printing/PaperDocument';
import type {PaperLocale} from './ReceiptSource';

export function buildLineRow(line: OrderLine, {format}: PaperLocale): PaperRow {
  const measurement = formatLineMeasurement(line, format);
  const price = formatLinePrice(line, format);
  return {
    kind: 'item',
    label: line.serviceName,
    value: format.rupiah(line.lineTotal),
    details: measurement ? [measurement, price] : [price],
  };
}

/** Reads the order's stored totals and never recalculates them. */
export function buildTotalRows(
  order: Order,
  {t, format}: PaperLocale,
): PaperRow[] {
  const rows: PaperRow[] = [
    {
      kind: 'amount',
      label: t('common.subtotal'),
      value: format.rupiah(order.subtotal),
    },
  ];
  if (order.discountAmount > 0) {
    const label = formatDiscountLabel(order.discount, format);
    rows.push({
      kind: 'amount',
      label,
      value: format.rupiah(-order.discountAmount),
    });
  }
  if (order.roundingAdjustment !== 0) {
    rows.push({
      kind: 'amount',
      label: t('common.rounding'),
      value: format.signedRupiah(order.roundingAdjustment),
    });
  }
  rows.push({
    kind: 'total',
    label: t('common.total'),
    value: format.rupiah(order.total),
  });
  return rows;
}

export function buildPaymentRows(
  order: Order,
  {t, format}: PaperLocale,
): PaperRow[] {
  const rows: PaperRow[] = [];
  function addRow(
    kind: 'payment' | 'reversal' | 'refund',
    method: PaymentMethod,
    amount: number,
  ) {
    const label = t(`receipt.paper.${kind}`, {
      method: t(`common.method.${method}`),
    });
    rows.push({kind: 'amount', label, value: format.rupiah(amount)});
  }

  for (const payment of order.payments) {
    addRow('payment', payment.method, getTakenAmount(payment));
    if (findReversal(order, payment.id)) {
      addRow('reversal', payment.method, -getTakenAmount(payment));
    }
  }
  order.refunds.forEach(refund =>
    addRow('refund', refund.method, -refund.amount),
  );
  if (order.carriedAmount > 0) {
    rows.push({
      kind: 'amount',
      label: t('receipt.paper.carried'),
      value: format.rupiah(-order.carriedAmount),
    });
  }
  return rows;
}

export function buildBalanceRows(
  order: Order,
  {t, format}: PaperLocale,
): PaperRow[] {
  const rows: PaperRow[] = [];
  if (order.status !== 'void') {
    const details =
      order.paymentState === 'paid' ? [t('receipt.paper.paidInFull')] : [];
    rows.push({
      kind: 'balance',
      label: t('common.balance'),
      value: format.rupiah(getBalance(order)),
      details,
    });
  }
  const refundDue = getRefundDue(order);
  if (refundDue > 0) {
    rows.push({
      kind: 'balance',
      label: t('receipt.paper.refundDue'),
      value: format.rupiah(refundDue),
    });
  }
  return rows;
}
