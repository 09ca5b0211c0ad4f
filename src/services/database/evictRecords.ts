import {
  CACHE_RETENTION_DAYS,
  DAY_MILLISECONDS,
  isOrderSettled,
} from '@kilau/domain';

import {getReferencedIds} from '../outbox/dependencies';
import type {LocalDatabase} from './LocalDatabase';

/**
 * It goes by `serverTime`, because a phone whose clock is a year ahead must not
 * lose its cache. A record that the outbox references never expires.
 */
function createExpiryPredicate({outbox}: LocalDatabase, serverTime: string) {
  const retentionMs = CACHE_RETENTION_DAYS * DAY_MILLISECONDS;
  const cutoff = new Date(Date.parse(serverTime) - retentionMs).toISOString();
  const referencedIds = new Set(
    outbox
      .getEntries()
      .flatMap(({mutation}) => [mutation.id, ...getReferencedIds(mutation)]),
  );
  return (id: string, changedAt: string) =>
    changedAt < cutoff && !referencedIds.has(id);
}

/** Removes the loaded branch's old records, except open or unsettled orders. */
export function evictRecords(database: LocalDatabase, serverTime: string) {
  const isExpired = createExpiryPredicate(database, serverTime);
  const {orders, expenses, drawerEvents} = database.cache.records;
  database.removeRecords({
    orders: Array.from(orders.values()).filter(
      order => isExpired(order.id, order.updatedAt) && isOrderSettled(order),
    ),
    expenses: Array.from(expenses.values()).filter(({id, voided, createdAt}) =>
      isExpired(id, voided?.voidedAt ?? createdAt),
    ),
    drawerEvents: Array.from(drawerEvents.values()).filter(({id, createdAt}) =>
      isExpired(id, createdAt),
    ),
  });
}

/**
 * A pull without a cursor omits the orders that were settled long ago, so their
 * cached copies would stay open for ever. It brings back those that still are.
 */
export function evictOrdersBeforeFirstPull(
  database: LocalDatabase,
  branchId: string,
  serverTime: string,
) {
  const isExpired = createExpiryPredicate(database, serverTime);
  database.removeRecords({
    orders: database.cache
      .getOrders(branchId)
      .filter(order => isExpired(order.id, order.updatedAt)),
  });
}
