import type {DrawerEvent, Expense} from '@kilau/domain';
import type {Stored} from '../../database/bookTables';
import {
  defineFinder,
  defineInsert,
  defineUpdate,
} from '../../database/statements';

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

export const insertExpenses = defineInsert<Stored<Expense>>('expenses', [
  ...EXPENSE_COLUMNS,
  'storedAt',
]);

export const updateExpenses = defineUpdate<Stored<Expense>>('expenses', [
  'version',
  'voided',
  'storedAt',
]);

export const insertDrawerEvents = defineInsert<Stored<DrawerEvent>>(
  'drawer_events',
  [...DRAWER_EVENT_COLUMNS, 'storedAt'],
);
