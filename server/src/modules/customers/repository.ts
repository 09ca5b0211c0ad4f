import {normalizeSearchText, type Customer} from '@kilau/domain';
import type {CustomerRow} from '../../database/bookTables';
import type {Transaction} from '../../database/connection';
import {
  defineFinder,
  defineInsert,
  defineUpdate,
} from '../../database/statements';

const MUTABLE_COLUMNS = [
  'version',
  'name',
  'phone',
  'address',
  'note',
  'archived',
  'hasOrders',
  'deleted',
  'updatedAt',
] as const;

export const CUSTOMER_COLUMNS = ['id', ...MUTABLE_COLUMNS] as const;

export const findCustomers = defineFinder<Customer>(
  'customers',
  CUSTOMER_COLUMNS,
);

const insertRows = defineInsert<CustomerRow>('customers', [
  ...CUSTOMER_COLUMNS,
  'searchName',
]);
const updateRows = defineUpdate<CustomerRow>('customers', [
  ...MUTABLE_COLUMNS,
  'searchName',
]);

function toRow(customer: Customer): CustomerRow {
  return {...customer, searchName: normalizeSearchText(customer.name)};
}

export function insertCustomers(
  transaction: Transaction,
  customers: Customer[],
): Promise<void> {
  return insertRows(transaction, customers.map(toRow));
}

export function updateCustomers(
  transaction: Transaction,
  customers: Customer[],
): Promise<void> {
  return updateRows(transaction, customers.map(toRow));
}
