import {sumBy, type ActivityTotals, type Report} from '@kilau/domain';
import {getReport} from '../../reports/repository';
import type {ReportQuery} from '../../reports/schemas';
import type {ExportContext} from '../context';
import {createTable, WIDE, type Cell, type Table} from '../table';
import type {ExportText} from '../text/en';

interface ReportRow {
  section: string;
  item: Cell;
  amount?: number;
  orderCount?: number;
  orderTotal?: number;
  expenseTotal?: number;
  quantity?: number;
  unit?: string;
}

/** One flat table, so that it is the same in CSV and can be filtered by section. */
export async function createReportTable(
  context: ExportContext,
  range: ReportQuery,
): Promise<Table> {
  const {read, text, getBranchName} = context;
  const {columns} = text;
  const report = await read(transaction => getReport(transaction, range));
  const scopeRows: ReportRow[] = [
    {section: text.report.from, item: {date: range.from}},
    {section: text.report.to, item: {date: range.to}},
    {
      section: columns.branch,
      item: range.branch
        ? getBranchName(range.branch)
        : text.report.allBranches,
    },
  ];
  return createTable(
    [scopeRows, getSummaryRows(report, text), getBreakdownRows(report, text)],
    [
      [columns.section, row => row.section, WIDE],
      [columns.item, row => row.item, WIDE],
      [columns.amount, row => row.amount ?? null],
      [columns.orderCount, row => row.orderCount ?? null],
      [columns.orderTotal, row => row.orderTotal ?? null],
      [columns.expenses, row => row.expenseTotal ?? null],
      [columns.quantity, row => row.quantity ?? null],
      [columns.unit, row => row.unit ?? null],
    ],
  );
}

function getSummaryRows(report: Report, text: ExportText): ReportRow[] {
  const {columns, report: labels} = text;
  return [
    {item: labels.revenueReceived, amount: report.revenueReceived},
    {item: columns.expenses, amount: report.expenseTotal},
    {
      item: labels.revenueLessExpenses,
      amount: report.revenueReceived - report.expenseTotal,
    },
    {
      item: labels.serviceTotal,
      amount: sumBy(report.byService, ({amount}) => amount),
    },
    {item: columns.discount, amount: report.discountTotal},
    {item: columns.rounding, amount: report.roundingTotal},
    {
      item: columns.orderTotal,
      amount: report.orderTotal,
      orderCount: report.orderCount,
    },
    {item: labels.outstanding, amount: report.outstandingAmount},
  ].map(row => ({section: labels.summary, ...row}));
}

function getBreakdownRows(report: Report, text: ExportText): ReportRow[] {
  const labels = text.report;
  return [
    ...report.byService.map(({serviceName, amount, quantity, unit}) => ({
      section: labels.byService,
      item: serviceName,
      amount,
      quantity,
      unit: text.units[unit],
    })),
    ...report.byMethod.map(({method, amount}) => ({
      section: labels.byMethod,
      item: text.methods[method],
      amount,
    })),
    ...report.byEmployee.map(totals =>
      createActivityRow(labels.byEmployee, totals.displayName, totals),
    ),
    ...report.byBranch.map(totals =>
      createActivityRow(labels.byBranch, totals.branchName, totals),
    ),
    ...report.byExpenseCategory.map(({category, amount}) => ({
      section: labels.byCategory,
      item: text.categories[category],
      amount,
    })),
    ...report.dailyTotals.map(totals => ({
      ...createActivityRow(labels.byDay, {date: totals.date}, totals),
      expenseTotal: totals.expenseTotal,
    })),
  ];
}

function createActivityRow(
  section: string,
  item: Cell,
  {revenueReceived, orderCount, orderTotal}: ActivityTotals,
): ReportRow {
  return {section, item, amount: revenueReceived, orderCount, orderTotal};
}
