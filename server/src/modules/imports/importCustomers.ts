import {randomUUID} from 'node:crypto';
import {normalizeSearchText, type CustomerFields} from '@kilau/domain';
import {sql} from 'kysely';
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
  const phones = table.rows.flatMap(row => row.fields.phone ?? []);
  const existingCustomers = await transaction.query
    .selectFrom('customers')
    .select(['name', 'phone', 'address'])
    .where('businessId', '=', transaction.member.businessId)
    .where('deleted', '=', false)
    .where(sql<boolean>`(phone IS NULL OR phone = ANY(${phones}))`)
    .execute();
  const existingIdentities = new Set(
    existingCustomers.map(
      customer => customer.phone ?? getCustomerKey(customer),
    ),
  );
  const {newRecords, result} = planImport(table, getCustomerKey, customer =>
    existingIdentities.has(customer.phone ?? getCustomerKey(customer)),
  );
  if (!isDryRun) {
    await saveCustomers(transaction, newRecords);
  }
  return result;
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
