import {sumBy} from '../money/arithmetic';
import {getPaymentState} from '../money/totals';
import type {Order, Payment, PaymentReversal} from '../types/order';
import {isOpenStatus} from './status';

type PaymentHistory = Pick<Order, 'payments' | 'reversals'>;

/** The money that changed hands, whether or not the order needed all of it. */
export function getTakenAmount(payment: Payment): number {
  return payment.amount + payment.excessAmount;
}

export function findReversal(
  order: Pick<Order, 'reversals'>,
  paymentId: string,
): PaymentReversal | undefined {
  return order.reversals.find(reversal => reversal.paymentId === paymentId);
}

/** The payments that have not been reversed. */
export function getActivePayments(order: PaymentHistory): Payment[] {
  return order.reversals.length === 0
    ? order.payments
    : order.payments.filter(payment => !findReversal(order, payment.id));
}

/**
 * Divides `paidAmount` between the active payments, earliest first, and marks
 * the rest of each as excess. A reversed payment has no excess.
 */
export function allocatePayments(
  order: PaymentHistory & {paidAmount: number},
): Payment[] {
  let unallocatedAmount = order.paidAmount;
  return order.payments.map(payment => {
    const takenAmount = getTakenAmount(payment);
    if (findReversal(order, payment.id)) {
      return {...payment, amount: takenAmount, excessAmount: 0};
    }
    const amount = Math.min(takenAmount, unallocatedAmount);
    unallocatedAmount -= amount;
    return {...payment, amount, excessAmount: takenAmount - amount};
  });
}

/** Recalculates the payment fields after a payment or reversal was appended. */
export function settleOrder(order: Order): Order {
  // A void order accepts nothing beyond what it had when it was voided.
  const capacity = order.status === 'void' ? order.paidAmount : order.total;
  const paidAmount = Math.min(
    sumBy(getActivePayments(order), getTakenAmount),
    capacity,
  );
  return {
    ...order,
    paidAmount,
    paymentState: getPaymentState({total: order.total, paidAmount}),
    payments: allocatePayments({...order, paidAmount}),
  };
}

/** What the customer still owes. */
export function getBalance(
  order: Pick<Order, 'status' | 'total' | 'paidAmount'>,
): number {
  return order.status === 'void' ? 0 : order.total - order.paidAmount;
}

/** Money taken for the order and neither refunded nor carried to another. */
export function getHeldAmount(order: Order): number {
  return (
    sumBy(getActivePayments(order), getTakenAmount) -
    sumBy(order.refunds, refund => refund.amount) -
    order.carriedAmount
  );
}

function getSurplusAmount(order: Order): number {
  return (
    getHeldAmount(order) - (order.status === 'void' ? 0 : order.paidAmount)
  );
}

export function getRefundDue(order: Order): number {
  return Math.max(0, getSurplusAmount(order));
}

/** Money refunded beyond what was due, as when two phones refund one excess. */
export function getOverRefund(order: Order): number {
  return Math.max(0, -getSurplusAmount(order));
}

/** True when no work and no money is left, so a phone may evict the order. */
export function isOrderSettled(order: Order): boolean {
  return (
    !isOpenStatus(order.status) &&
    getBalance(order) === 0 &&
    getRefundDue(order) === 0
  );
}

/** Applies `amount` to the balances of `orders`, oldest first. */
export function allocateOldestFirst(
  orders: readonly Order[],
  amount: number,
): {orderId: string; amount: number}[] {
  let unallocatedAmount = amount;
  return [...orders]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map(order => {
      const orderAmount = Math.min(getBalance(order), unallocatedAmount);
      unallocatedAmount -= orderAmount;
      return {orderId: order.id, amount: orderAmount};
    })
    .filter(allocation => allocation.amount > 0);
}
