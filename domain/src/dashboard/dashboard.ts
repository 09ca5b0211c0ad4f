import {toHundredths} from '../money/arithmetic';
import {getBalance, getOverRefund, getRefundDue} from '../orders/payments';
import type {Unit} from '../types/enums';
import type {Order} from '../types/order';
import {getOrderRevenue, hasOrderAttention} from './attention';
import type {DayContext} from './dayContext';

export interface Dashboard {
  /** Today's orders that are not void. */
  orderCount: number;
  revenueReceived: number;
  /** Covers the orders of every date, as do the figures below. */
  outstandingAmount: number;
  outstandingCount: number;
  receivedCount: number;
  processingCount: number;
  doneCount: number;
  deliveredTodayCount: number;
  overdueCount: number;
  dueTodayCount: number;
  dueTodayQuantities: Record<Unit, number>;
  uncollectedCount: number;
  notNotifiedCount: number;
  refundDueCount: number;
  refundDueAmount: number;
  overRefundedCount: number;
  overRefundedAmount: number;
}

export const EMPTY_DASHBOARD: Dashboard = {
  orderCount: 0,
  revenueReceived: 0,
  outstandingAmount: 0,
  outstandingCount: 0,
  receivedCount: 0,
  processingCount: 0,
  doneCount: 0,
  deliveredTodayCount: 0,
  overdueCount: 0,
  dueTodayCount: 0,
  dueTodayQuantities: {kg: 0, item: 0, m2: 0},
  uncollectedCount: 0,
  notNotifiedCount: 0,
  refundDueCount: 0,
  refundDueAmount: 0,
  overRefundedCount: 0,
  overRefundedAmount: 0,
};

const OPEN_ORDER_ATTENTIONS = [
  'overdue',
  'dueToday',
  'uncollected',
  'notNotified',
] as const;

type Sign = 1 | -1;

function addMoney(sums: Dashboard, order: Order, day: DayContext, sign: Sign) {
  const balance = getBalance(order);
  const refundDue = getRefundDue(order);
  const overRefund = getOverRefund(order);
  sums.revenueReceived += sign * getOrderRevenue(order, day.today);
  sums.outstandingAmount += sign * balance;
  sums.outstandingCount += balance > 0 ? sign : 0;
  sums.refundDueAmount += sign * refundDue;
  sums.refundDueCount += refundDue > 0 ? sign : 0;
  sums.overRefundedAmount += sign * overRefund;
  sums.overRefundedCount += overRefund > 0 ? sign : 0;
}

function addCounts(sums: Dashboard, order: Order, day: DayContext, sign: Sign) {
  if (order.status === 'void') {
    return;
  }
  sums.orderCount += order.businessDate === day.today ? sign : 0;
  if (order.status === 'delivered') {
    const isToday = hasOrderAttention(order, 'deliveredToday', day);
    sums.deliveredTodayCount += isToday ? sign : 0;
    return;
  }
  sums[`${order.status}Count`] += sign;
  for (const attention of OPEN_ORDER_ATTENTIONS) {
    const isCounted = hasOrderAttention(order, attention, day);
    sums[`${attention}Count`] += isCounted ? sign : 0;
  }
  if (hasOrderAttention(order, 'dueToday', day)) {
    const quantities = sums.dueTodayQuantities;
    for (const {unit, quantity} of order.lines) {
      quantities[unit] = toHundredths(quantities[unit] + sign * quantity) / 100;
    }
  }
}

/**
 * Each figure is a sum over orders, so a change costs only the orders that it
 * touches. A changed order is in both lists, before and after the change.
 */
export function updateDashboard(
  dashboard: Dashboard,
  orders: {removed: readonly Order[]; added: readonly Order[]},
  day: DayContext,
): Dashboard {
  const sums = {
    ...dashboard,
    dueTodayQuantities: {...dashboard.dueTodayQuantities},
  };
  const addOrder = (order: Order, sign: Sign) => {
    addMoney(sums, order, day, sign);
    addCounts(sums, order, day, sign);
  };
  orders.removed.forEach(order => addOrder(order, -1));
  orders.added.forEach(order => addOrder(order, 1));
  return sums;
}

export function calculateDashboard(
  orders: readonly Order[],
  day: DayContext,
): Dashboard {
  return updateDashboard(EMPTY_DASHBOARD, {removed: [], added: orders}, day);
}
