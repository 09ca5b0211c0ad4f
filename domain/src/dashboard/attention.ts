import {getOverRefund, getRefundDue} from '../orders/payments';
import {findStatusEvent} from '../orders/status';
import {getRevenuePayments} from '../report/contributions';
import {sumBy} from '../money/arithmetic';
import type {Order} from '../types/order';
import type {DayContext} from './dayContext';

function isUnfinished(order: Order): boolean {
  return order.status === 'received' || order.status === 'processing';
}

export function isOverdue(order: Order, day: DayContext): boolean {
  return (
    isUnfinished(order) &&
    (order.dueAt === null ? order.dueDate < day.today : order.dueAt < day.now)
  );
}

function isDueToday(order: Order, day: DayContext): boolean {
  return (
    isUnfinished(order) && order.dueDate === day.today && !isOverdue(order, day)
  );
}

function isUncollected(order: Order, day: DayContext): boolean {
  const event = order.status === 'done' && findStatusEvent(order, 'done');
  return event ? event.changedAt < day.uncollectedBeforeAt : false;
}

function isNotNotified(order: Order): boolean {
  return (
    order.status === 'done' &&
    !order.openedMessages.some(
      ({status}) => status === 'done' || status === 'uncollected',
    )
  );
}

function isDeliveredToday(order: Order, day: DayContext): boolean {
  const event =
    order.status === 'delivered' && findStatusEvent(order, 'delivered');
  return event
    ? event.changedAt >= day.dayStartAt && event.changedAt < day.nextDayStartAt
    : false;
}

/** The revenue that `order` brought in on the business date `date`. */
export function getOrderRevenue(order: Order, date: string): number {
  return sumBy(getRevenuePayments(order), payment =>
    payment.businessDate === date ? payment.amount : 0,
  );
}

const ATTENTION_PREDICATES = {
  overdue: isOverdue,
  dueToday: isDueToday,
  uncollected: isUncollected,
  notNotified: isNotNotified,
  refundDue: (order: Order) => getRefundDue(order) > 0,
  overRefunded: (order: Order) => getOverRefund(order) > 0,
  paidToday: (order: Order, day: DayContext) =>
    getOrderRevenue(order, day.today) > 0,
  deliveredToday: isDeliveredToday,
};

export type OrderAttention = keyof typeof ATTENTION_PREDICATES;

/** Decides both a dashboard figure and the order list that the figure opens. */
export function hasOrderAttention(
  order: Order,
  attention: OrderAttention,
  day: DayContext,
): boolean {
  return ATTENTION_PREDICATES[attention](order, day);
}
