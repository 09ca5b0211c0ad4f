import {getMutationReferences} from '@kilau/domain';

import {ApiError} from '../api/ApiError';
import type {ApiResponse} from '../api/types';
import {evictOrdersBeforeFirstPull} from '../database/evictRecords';
import type {LocalDatabase} from '../database/LocalDatabase';

export type PullPage = ApiResponse<'get', '/sync/pull'>;

/**
 * Returns whether the server's database was restored since the cache was
 * filled. An empty cache adopts `epoch`.
 */
export function checkEpochChange(
  {cache}: LocalDatabase,
  {epoch}: {epoch: string},
): boolean {
  if (typeof epoch !== 'string') {
    throw new ApiError('invalid_response', 200, 'epoch is missing');
  }
  if (cache.manifest.epoch === null) {
    cache.updateManifest({epoch});
  }
  return cache.manifest.epoch !== epoch;
}

/**
 * A restore loses the customers created after the backup. Their unsent orders
 * would fail for ever, so the phone uploads its copies again. The server ignores
 * those that it still has.
 */
function requeueReferencedCustomers(database: LocalDatabase) {
  const {outbox, cache, scope} = database;
  const entries = outbox
    .getEntries()
    .filter(entry => entry.businessId === scope.businessId);
  for (const {mutation} of entries) {
    for (const id of getMutationReferences(mutation).customerIds) {
      const customer = cache.records.customers.get(id);
      if (customer !== undefined && !outbox.has(id)) {
        const {name, phone, address, note} = customer;
        outbox.prepend(scope.businessId, null, {
          ...mutation,
          id,
          type: 'customer.create',
          payload: {name, phone, address, note},
        });
      }
    }
  }
}

/**
 * The server answers a cursor of another epoch with a first page, so the cache
 * is replaced only when its first new records are at hand.
 */
export function applyPullPage(
  database: LocalDatabase,
  {since, branchId}: {since?: string; branchId?: string},
  page: PullPage,
) {
  if (checkEpochChange(database, page)) {
    requeueReferencedCustomers(database);
    database.clearCache();
    database.cache.updateManifest({epoch: page.epoch});
  }
  if (branchId !== undefined && since === undefined) {
    evictOrdersBeforeFirstPull(database, branchId, page.serverTime);
  }
  database.putRecords({
    ...page,
    businesses: page.business ? [page.business] : [],
  });
}
