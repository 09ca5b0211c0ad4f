import {toHundredths} from '../money/arithmetic';
import {getActivePayments, getBalance} from '../orders/payments';
import type {Expense} from '../types/cash';
import type {Unit} from '../types/enums';
import type {Order} from '../types/order';

export type ReportDimension = 'employee' | 'service' | 'method' | 'expense';

export interface ReportMeasures {
  /** Revenue for an employee or a method; otherwise line totals or expenses. */
  amount: number;
  /** An integer, so that sums of weights are exact. */
  quantityHundredths: number;
  orderCount: number;
  orderTotal: number;
  discountTotal: number;
  roundingTotal: number;
  outstandingAmount: number;
}

/** What a record adds to one day of one branch. Contributions are additive. */
export interface ReportContribution extends ReportMeasures {
  date: string;
  branchId: string;
  dimension: ReportDimension;
  /** A member id, a service key, a payment method or an expense category. */
  key: string;
}

export function createZeroMeasures(): ReportMeasures {
  return {
    amount: 0,
    quantityHundredths: 0,
    orderCount: 0,
    orderTotal: 0,
    discountTotal: 0,
    roundingTotal: 0,
    outstandingAmount: 0,
  };
}

/** Includes the unit, which the owner can change after the service was sold. */
export function getServiceKey(serviceId: string, unit: Unit): string {
  return `${serviceId}/${unit}`;
}

export function getOrderContributions(order: Order): ReportContribution[] {
  if (order.status === 'void') {
    return [];
  }
  const {branchId, businessDate} = order;
  const contributions = [
    createContribution(businessDate, branchId, 'employee', order.createdBy, {
      orderCount: 1,
      orderTotal: order.total,
      discountTotal: order.discountAmount,
      roundingTotal: order.roundingAdjustment,
      outstandingAmount: getBalance(order),
    }),
  ];
  for (const {serviceId, unit, quantity, lineTotal} of order.lines) {
    const key = getServiceKey(serviceId, unit);
    contributions.push(
      createContribution(businessDate, branchId, 'service', key, {
        amount: lineTotal,
        quantityHundredths: toHundredths(quantity),
      }),
    );
  }
  for (const payment of getRevenuePayments(order)) {
    const {businessDate: date, receivedBy, method, amount} = payment;
    contributions.push(
      createContribution(date, branchId, 'employee', receivedBy, {amount}),
      createContribution(date, branchId, 'method', method, {amount}),
    );
  }
  return contributions;
}

/** The payments that count as revenue, each with its `amount`. */
export function getRevenuePayments(order: Order): Order['payments'] {
  if (order.status === 'void') {
    return [];
  }
  return getActivePayments(order).filter(payment => payment.amount > 0);
}

export function getExpenseContributions(
  expense: Expense,
): ReportContribution[] {
  const {businessDate, branchId, category, amount} = expense;
  return expense.voided
    ? []
    : [
        createContribution(businessDate, branchId, 'expense', category, {
          amount,
        }),
      ];
}

/** `added` less `removed`, with one entry for each total that changes. */
export function subtractContributions(
  added: ReportContribution[],
  removed: ReportContribution[],
): ReportContribution[] {
  const differences = new Map<string, ReportContribution>();
  function accumulate(contribution: ReportContribution, sign: 1 | -1) {
    const {date, branchId, dimension, key} = contribution;
    const groupKey = `${date} ${branchId} ${dimension} ${key}`;
    const difference =
      differences.get(groupKey) ??
      createContribution(date, branchId, dimension, key, {});
    addMeasures(difference, contribution, sign);
    differences.set(groupKey, difference);
  }
  added.forEach(contribution => accumulate(contribution, 1));
  removed.forEach(contribution => accumulate(contribution, -1));
  return Array.from(differences.values()).filter(hasMeasures);
}

const MEASURE_NAMES = Object.keys(
  createZeroMeasures(),
) as (keyof ReportMeasures)[];

export function addMeasures(
  target: ReportMeasures,
  source: ReportMeasures,
  sign: 1 | -1 = 1,
): void {
  for (const name of MEASURE_NAMES) {
    target[name] += sign * source[name];
  }
}

export function hasMeasures(measures: ReportMeasures): boolean {
  return MEASURE_NAMES.some(name => measures[name] !== 0);
}

function createContribution(
  date: string,
  branchId: string,
  dimension: ReportDimension,
  key: string,
  measures: Partial<ReportMeasures>,
): ReportContribution {
  return Object.assign(
    createZeroMeasures(),
    {date, branchId, dimension, key},
    measures,
  );
}
