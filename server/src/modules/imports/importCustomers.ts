import {randomUUID} from 'node:crypto';
import {normalizeSearchText, type CustomerFields} from '@kilau/domain';
import {splitIntoBatches} from '../../database/batches';
import type {MemberTransaction} from '../../database/database';
import {insertCustomers} from '../customers/repository';
import type {ImportedCustomer} from './customerColumns';
import type {ParsedTable} from './parseRows';
import {planImport} from './planImport';

function getCustomerKey({
  name,
  phone,
  address,
}: Omit<CustomerFields, 'note'>): string {
  return `${normalizeSearchText(name)}\n${phone ?? normalizeSearchText(address)}`;
}

/**
 * A customer exists when one has the same phone number or, without a number,
 * the same name and address. People in one file may share a number.
 */
export async function importCustomers(
  transaction: MemberTransaction,
  table: ParsedTable<ImportedCustomer>,
  isDryRun: boolean,
) {
  const existingIdentities = await loadIdentities(transaction);
  const {newRecords, result} = planImport(table, getCustomerKey, customer =>
    existingIdentities.has(customer.phone ?? getCustomerKey(customer)),
  );
  if (!isDryRun) {
    await saveCustomers(transaction, newRecords);
  }
  return result;
}

/**
 * The phone number, or else the key, of every saved customer. Matching 20,000
 * numbers in SQL is quadratic, because no index covers the phone column.
 */
async function loadIdentities({
  query,
}: MemberTransaction): Promise<Set<string>> {
  const customers = query.selectFrom('customers').where('deleted', '=', false);
  const {phones} = await customers
    .select(({fn}) =>
      fn.agg<string[] | null>('json_agg', ['phone']).as('phones'),
    )
    .where('phone', 'is not', null)
    .executeTakeFirstOrThrow();
  const customersWithoutPhone = await customers
    .select(['name', 'phone', 'address'])
    .where('phone', 'is', null)
    .execute();
  return new Set([
    ...(phones ?? []),
    ...customersWithoutPhone.map(getCustomerKey),
  ]);
}

async function saveCustomers(
  transaction: MemberTransaction,
  customers: ImportedCustomer[],
): Promise<void> {
  const updatedAt = new Date().toISOString();
  for (const batch of splitIntoBatches(customers)) {
    await insertCustomers(
      transaction,
      batch.map(fields => ({
        ...fields,
        id: randomUUID(),
        version: transaction.version,
        hasOrders: false,
        deleted: false,
        updatedAt,
      })),
    );
  }
}
