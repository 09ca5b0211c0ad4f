import type {OrderStatus, PaymentMethod} from '@kilau/domain';

interface LedgerPayment {
  id: string;
  /** All the money taken, including any excess. */
  amount: number;
  method: PaymentMethod;
  date: string;
  isReversed: boolean;
}

export interface LedgerOrder {
  id: string;
  branchId: string;
  orderNumber: string;
  date: string;
  discountAmount: number;
  roundingAdjustment: number;
  total: number;
  note: string;
  status: OrderStatus;
  /** The date of the last change of status. */
  statusDate: string;
  payments: LedgerPayment[];
  paidAmount: number;
  refundedAmount: number;
  carriedAmount: number;
  isCorrected: boolean;
}

/** Void and delivered are both terminal. */
export const STATUS_RANKS: Record<OrderStatus, number> = {
  received: 0,
  processing: 1,
  done: 2,
  delivered: 3,
  void: 3,
};

export const sumAmounts = (items: readonly {amount: number}[]) =>
  items.reduce((sum, item) => sum + item.amount, 0);

const getStandingPayments = (order: LedgerOrder) =>
  order.payments.filter(payment => !payment.isReversed);

export const getTakenTotal = (order: LedgerOrder) =>
  sumAmounts(getStandingPayments(order));

/** The money that the shop still holds for the order. */
export const getHeldTotal = (order: LedgerOrder) =>
  getTakenTotal(order) - order.refundedAmount - order.carriedAmount;

/** The earliest payments, cut off where they add up to `limit`. */
export function getPaymentsUpTo(order: LedgerOrder, limit: number) {
  const payments: LedgerPayment[] = [];
  for (const payment of getStandingPayments(order)) {
    const amount = Math.min(payment.amount, limit - sumAmounts(payments));
    if (amount > 0) {
      payments.push({...payment, amount});
    }
  }
  return payments;
}

export function updatePaidAmount(order: LedgerOrder) {
  const limit = order.status === 'void' ? order.paidAmount : order.total;
  order.paidAmount = Math.min(limit, getTakenTotal(order));
}
