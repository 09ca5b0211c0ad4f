import type {DrawerEvent, Expense} from '@kilau/domain';
import type {Stored} from '../../database/bookTables';
import {defineFinder} from '../../database/statements';
import {defineInsert, defineUpdate} from '../../database/writes';

const SHARED_COLUMNS = [
  'id',
  'version',
  'branchId',
  'amount',
  'note',
  'createdBy',
  'createdAt',
  'businessDate',
] as const;
const EXPENSE_COLUMNS = [
  ...SHARED_COLUMNS,
  'category',
  'method',
  'voided',
] as const;
const DRAWER_EVENT_COLUMNS = [...SHARED_COLUMNS, 'kind', 'closing'] as const;

export const findExpenses = defineFinder<Expense>('expenses', EXPENSE_COLUMNS);

export const findDrawerEvents = defineFinder<DrawerEvent>(
  'drawer_events',
  DRAWER_EVENT_COLUMNS,
);

export const buildExpenseInsert = defineInsert<Stored<Expense>>('expenses', [
  ...EXPENSE_COLUMNS,
  'storedAt',
]);

export const buildExpenseUpdate = defineUpdate<Stored<Expense>>('expenses', [
  'version',
  'voided',
  'storedAt',
]);

export const buildDrawerEventInsert = defineInsert<Stored<DrawerEvent>>(
  'drawer_events',
  [...DRAWER_EVENT_COLUMNS, 'storedAt'],
);
