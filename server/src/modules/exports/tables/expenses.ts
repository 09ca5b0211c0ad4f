import {findExpenses} from '../../cash/repository';
import type {ReportQuery} from '../../reports/schemas';
import type {ExportContext, Reader} from '../context';
import {generateKeyBatches} from '../repository';
import {createTable, WIDE, type Table} from '../table';

export function createExpenseTable(
  context: ExportContext,
  range: ReportQuery,
): Table {
  const {read, text, getBranchName, getLocalTime, getMemberName} = context;
  const {columns} = text;
  return createTable(generateExpenseBatches(read, range), [
    [columns.date, expense => ({date: expense.businessDate})],
    [columns.branch, expense => getBranchName(expense.branchId)],
    [columns.category, expense => text.categories[expense.category]],
    [columns.method, expense => text.methods[expense.method]],
    [columns.amount, expense => (expense.voided ? null : expense.amount)],
    [columns.note, expense => expense.note, WIDE],
    [
      columns.recordedAt,
      expense => getLocalTime(expense.createdAt, expense.branchId),
    ],
    [columns.recordedBy, expense => getMemberName(expense.createdBy)],
    [columns.voidAmount, expense => (expense.voided ? expense.amount : null)],
    [columns.voidReason, expense => expense.voided?.reason ?? null, WIDE],
  ]);
}

async function* generateExpenseBatches(read: Reader, range: ReportQuery) {
  for await (const keys of generateKeyBatches(read, 'expenses', range)) {
    const ids = keys.map(key => key.id);
    const expenses = await read(transaction => findExpenses(transaction, ids));
    yield expenses.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
}
