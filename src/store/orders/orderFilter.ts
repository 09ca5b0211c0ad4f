import {
  type DayContext,
  getBalance,
  hasOrderAttention,
  type Order,
  type OrderAttention,
  type OrderStatus,
  type PaymentState,
} from '@kilau/domain';

export interface OrderFilter {
  status?: OrderStatus;
  /** `outstanding` is any order with a balance. */
  paymentState?: PaymentState | 'outstanding';
  /** Inclusive business dates. */
  from?: string;
  to?: string;
  attention?: OrderAttention;
}

export function isFilterEmpty(filter: OrderFilter): boolean {
  return Object.values(filter).every(value => value === undefined);
}

/** A void order is neither owed nor paid, unless void orders were asked for. */
function matchesPaymentState(
  order: Order,
  {status, paymentState}: OrderFilter,
) {
  if (paymentState === 'outstanding') {
    return getBalance(order) > 0;
  }
  return (
    paymentState === undefined ||
    (order.paymentState === paymentState &&
      (order.status !== 'void' || status === 'void'))
  );
}

export function matchesFilter(
  order: Order,
  filter: OrderFilter,
  day: DayContext,
): boolean {
  const {status, from, to, attention} = filter;
  return (
    (status === undefined || order.status === status) &&
    (from === undefined || order.businessDate >= from) &&
    (to === undefined || order.businessDate <= to) &&
    matchesPaymentState(order, filter) &&
    (attention === undefined || hasOrderAttention(order, attention, day))
  );
}
