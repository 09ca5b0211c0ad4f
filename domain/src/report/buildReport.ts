import {addDays} from '../dates';
import type {Branch, Member, Service} from '../types/business';
import {EXPENSE_CATEGORIES, PAYMENT_METHODS, UNITS} from '../types/enums';
import type {ActivityTotals, Report} from '../types/report';
import {
  addMeasures,
  createZeroMeasures,
  getServiceKey,
  hasMeasures,
  type ReportContribution,
  type ReportDimension,
  type ReportMeasures,
} from './contributions';

export interface ReportSum extends ReportMeasures {
  dimension: ReportDimension;
  /** A contribution's `key`, `date` or `branchId`, depending on the grouping. */
  group: string;
}

/** The contributions of a report's range and branch, summed in three ways. */
export interface ReportSums {
  byKey: ReportSum[];
  /** Needs only the `employee` and `expense` dimensions. */
  byDate: ReportSum[];
  /** Needs only the `employee` dimension. */
  byBranch: ReportSum[];
}

export interface ReportSource {
  /** Inclusive. */
  from: string;
  to: string;
  sums: ReportSums;
  branches: Pick<Branch, 'id' | 'name'>[];
  members: Pick<Member, 'id' | 'displayName'>[];
  services: Pick<Service, 'id' | 'name'>[];
}

export function sumContributions(
  contributions: ReportContribution[],
): ReportSums {
  return {
    byKey: sumByGroup(contributions, 'key'),
    byDate: sumByGroup(contributions, 'date'),
    byBranch: sumByGroup(contributions, 'branchId'),
  };
}

/** Breakdowns omit entries without activity and list the largest first. */
export function buildReport(source: ReportSource): Report {
  const {sums} = source;
  const employees = indexSums(sums.byKey, 'employee');
  const expenses = indexSums(sums.byKey, 'expense');
  const methods = indexSums(sums.byKey, 'method');
  const branches = indexSums(sums.byBranch, 'employee');
  const totals = sumMeasures(employees);
  return {
    ...toActivityTotals(totals),
    discountTotal: totals.discountTotal,
    roundingTotal: totals.roundingTotal,
    outstandingAmount: totals.outstandingAmount,
    expenseTotal: sumMeasures(expenses).amount,
    byService: getServiceTotals(source),
    byMethod: PAYMENT_METHODS.filter(method => methods.has(method))
      .map(method => ({method, amount: methods.get(method)?.amount ?? 0}))
      .sort(compareAmounts),
    byEmployee: source.members
      .filter(member => employees.has(member.id))
      .map(member => ({
        memberId: member.id,
        displayName: member.displayName,
        ...toActivityTotals(employees.get(member.id)),
      }))
      .sort(compareRevenues),
    byBranch: source.branches
      .filter(branch => branches.has(branch.id))
      .map(branch => ({
        branchId: branch.id,
        branchName: branch.name,
        ...toActivityTotals(branches.get(branch.id)),
      }))
      .sort(compareRevenues),
    byExpenseCategory: EXPENSE_CATEGORIES.filter(name => expenses.has(name))
      .map(name => ({category: name, amount: expenses.get(name)?.amount ?? 0}))
      .sort(compareAmounts),
    dailyTotals: getDailyTotals(source),
  };
}

function getServiceTotals({sums, services}: ReportSource): Report['byService'] {
  const sumsByKey = indexSums(sums.byKey, 'service');
  const serviceTotals: Report['byService'] = [];
  for (const service of services) {
    for (const unit of UNITS) {
      const sum = sumsByKey.get(getServiceKey(service.id, unit));
      if (sum) {
        serviceTotals.push({
          serviceId: service.id,
          serviceName: service.name,
          unit,
          quantity: sum.quantityHundredths / 100,
          amount: sum.amount,
        });
      }
    }
  }
  return serviceTotals.sort(compareAmounts);
}

function getDailyTotals({from, to, sums}: ReportSource): Report['dailyTotals'] {
  const sales = indexSums(sums.byDate, 'employee');
  const expenses = indexSums(sums.byDate, 'expense');
  const dailyTotals: Report['dailyTotals'] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    dailyTotals.push({
      date,
      ...toActivityTotals(sales.get(date)),
      expenseTotal: expenses.get(date)?.amount ?? 0,
    });
  }
  return dailyTotals;
}

function sumByGroup(
  contributions: ReportContribution[],
  field: 'key' | 'date' | 'branchId',
): ReportSum[] {
  const sums = new Map<string, ReportSum>();
  for (const contribution of contributions) {
    const {dimension, [field]: group} = contribution;
    const sumKey = `${dimension} ${group}`;
    const sum = sums.get(sumKey) ?? {dimension, group, ...createZeroMeasures()};
    addMeasures(sum, contribution);
    sums.set(sumKey, sum);
  }
  return Array.from(sums.values());
}

function indexSums(
  sums: ReportSum[],
  dimension: ReportDimension,
): Map<string, ReportSum> {
  return new Map(
    sums
      .filter(sum => sum.dimension === dimension && hasMeasures(sum))
      .map(sum => [sum.group, sum]),
  );
}

function sumMeasures(sums: Map<string, ReportSum>): ReportMeasures {
  const total = createZeroMeasures();
  sums.forEach(sum => addMeasures(total, sum));
  return total;
}

function toActivityTotals(measures = createZeroMeasures()): ActivityTotals {
  return {
    revenueReceived: measures.amount,
    orderCount: measures.orderCount,
    orderTotal: measures.orderTotal,
  };
}

function compareAmounts(left: {amount: number}, right: {amount: number}) {
  return right.amount - left.amount;
}

function compareRevenues(left: ActivityTotals, right: ActivityTotals) {
  return right.revenueReceived - left.revenueReceived;
}
