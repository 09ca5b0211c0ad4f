import {normalizeSearchText, type Customer} from '@kilau/domain';
import type {CustomerRow} from '../../database/bookTables';
import type {Transaction} from '../../database/connection';
import {defineFinder} from '../../database/statements';
import {
  defineInsert,
  defineUpdate,
  executeWrites,
  type Write,
} from '../../database/writes';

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

const buildRowInsert = defineInsert<CustomerRow>('customers', [
  ...CUSTOMER_COLUMNS,
  'searchName',
]);
const buildRowUpdate = defineUpdate<CustomerRow>('customers', [
  ...MUTABLE_COLUMNS,
  'searchName',
]);

function toRow(customer: Customer): CustomerRow {
  return {...customer, searchName: normalizeSearchText(customer.name)};
}

export function buildCustomerInsert(customers: Customer[]): Write {
  return buildRowInsert(customers.map(toRow));
}

export function buildCustomerUpdate(customers: Customer[]): Write {
  return buildRowUpdate(customers.map(toRow));
}

export async function insertCustomers(
  transaction: Transaction,
  customers: Customer[],
): Promise<void> {
  await executeWrites(transaction, [buildCustomerInsert(customers)]);
}
