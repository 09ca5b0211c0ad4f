import type {Ledger} from './Ledger';
import {
  getHeldTotal,
  getPaymentsUpTo,
  type LedgerOrder,
  sumAmounts,
} from './LedgerOrder';

const sumOrders = (
  orders: LedgerOrder[],
  getValue: (order: LedgerOrder) => number,
) => orders.reduce((sum, order) => sum + getValue(order), 0);

function getBranchBooks(ledger: Ledger, branchId: string) {
  const allOrders = [...ledger.orders.values()].filter(
    order => order.branchId === branchId,
  );
  const orders = allOrders.filter(order => order.status !== 'void');
  return {
    allOrders,
    orders,
    payments: orders.flatMap(order => getPaymentsUpTo(order, order.total)),
    outstandingAmount: sumOrders(
      orders,
      order => order.total - order.paidAmount,
    ),
  };
}

/** Positive when a refund is due, negative when too much was refunded. */
const getSurplus = (order: LedgerOrder) =>
  getHeldTotal(order) - (order.status === 'void' ? 0 : order.paidAmount);

export function getExpectedDashboard(
  ledger: Ledger,
  branchId: string,
  time: number,
) {
  const {allOrders, orders, payments, outstandingAmount} = getBranchBooks(
    ledger,
    branchId,
  );
  const today = ledger.getDate(branchId, time);
  const getOrders = (status: string) =>
    orders.filter(order => order.status === status);
  return {
    orderCount: orders.filter(order => order.date === today).length,
    revenueReceived: sumAmounts(payments.filter(({date}) => date === today)),
    outstandingAmount,
    receivedCount: getOrders('received').length,
    processingCount: getOrders('processing').length,
    doneCount: getOrders('done').length,
    deliveredTodayCount: getOrders('delivered').filter(
      order => order.statusDate === today,
    ).length,
    refundDueAmount: sumOrders(allOrders, order =>
      Math.max(0, getSurplus(order)),
    ),
    overRefundedAmount: sumOrders(allOrders, order =>
      Math.max(0, -getSurplus(order)),
    ),
  };
}

/** Sums the amounts that are not zero by `getKey`. */
export function groupAmounts<Item extends {amount: number}>(
  items: readonly Item[],
  getKey: (item: Item) => string,
) {
  const sums: Record<string, number> = {};
  for (const item of items.filter(({amount}) => amount !== 0)) {
    sums[getKey(item)] = (sums[getKey(item)] ?? 0) + item.amount;
  }
  return sums;
}

/** For a range that covers the whole run. */
export function getExpectedReport(ledger: Ledger, branchId: string) {
  const {orders, payments, outstandingAmount} = getBranchBooks(
    ledger,
    branchId,
  );
  const expenses = [...ledger.expenses.values()].filter(
    expense => expense.branchId === branchId && !expense.isVoided,
  );
  return {
    revenueReceived: sumAmounts(payments),
    orderCount: orders.length,
    orderTotal: sumOrders(orders, order => order.total),
    discountTotal: sumOrders(orders, order => order.discountAmount),
    roundingTotal: sumOrders(orders, order => order.roundingAdjustment),
    outstandingAmount,
    expenseTotal: sumAmounts(expenses),
    revenueByMethod: groupAmounts(payments, payment => payment.method),
    revenueByDate: groupAmounts(payments, payment => payment.date),
  };
}
