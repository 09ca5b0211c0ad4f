import {normalizeSearchText, type Service} from '@kilau/domain';
import {splitIntoBatches} from '../../database/batches';
import type {MemberTransaction} from '../../database/database';
import {insertServices, listServices} from '../services/repository';
import type {ParsedTable} from './parseRows';
import {planImport} from './planImport';
import type {ImportedService} from './serviceColumns';

export function getServiceKey({
  name,
  unit,
}: Pick<Service, 'name' | 'unit'>): string {
  return `${unit} ${normalizeSearchText(name)}`;
}

/** A service exists when one has the same name and unit; its price is kept. */
export async function importServices(
  transaction: MemberTransaction,
  table: ParsedTable<ImportedService>,
  isDryRun: boolean,
) {
  const existingKeys = new Set(
    (await listServices(transaction)).map(getServiceKey),
  );
  const {newRecords, result} = planImport(table, getServiceKey, service =>
    existingKeys.has(getServiceKey(service)),
  );
  if (!isDryRun) {
    for (const batch of splitIntoBatches(newRecords)) {
      await insertServices(transaction, batch);
    }
  }
  return result;
}
