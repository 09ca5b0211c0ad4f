import {
  CACHE_RETENTION_DAYS,
  DAY_MILLISECONDS,
  isOrderSettled,
} from '@kilau/domain';

import {getReferencedIds} from '../outbox/dependencies';
import type {LocalDatabase} from './LocalDatabase';

/**
 * Removes the loaded branch's old records. It goes by `serverTime`, because a
 * phone whose clock is a year ahead must not lose its cache.
 */
export function evictRecords(database: LocalDatabase, serverTime: string) {
  const retentionMs = CACHE_RETENTION_DAYS * DAY_MILLISECONDS;
  const cutoff = new Date(Date.parse(serverTime) - retentionMs).toISOString();
  const referencedIds = new Set(
    database.outbox
      .getEntries()
      .flatMap(({mutation}) => [mutation.id, ...getReferencedIds(mutation)]),
  );
  const isExpired = (id: string, changedAt: string) =>
    changedAt < cutoff && !referencedIds.has(id);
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
