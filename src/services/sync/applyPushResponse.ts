import {getMutationReferences} from '@kilau/domain';

import {ApiError} from '../api/ApiError';
import type {ApiResponse} from '../api/types';
import type {LocalDatabase} from '../database/LocalDatabase';
import {getUnsyncedIds, referencesAny} from '../outbox/dependencies';
import type {Outbox, OutboxEntry} from '../outbox/Outbox';

export type PushResponse = ApiResponse<'post', '/sync/push'>;

export interface PushFailure {
  entry: OutboxEntry;
  errorCode: string;
}

/** A resent mutation is `synced` even when its uploader can no longer see its order. */
export function hasWithheldOrder(
  batch: readonly OutboxEntry[],
  {results, orders}: PushResponse,
): boolean {
  const returnedIds = new Set(orders.map(order => order.id));
  const syncedIds = new Set(
    results.filter(({syncState}) => syncState === 'synced').map(({id}) => id),
  );
  return batch
    .filter(({mutation}) => syncedIds.has(mutation.id))
    .flatMap(({mutation}) =>
      mutation.type === 'order.create'
        ? [mutation.id]
        : getMutationReferences(mutation).orderIds,
    )
    .some(id => !returnedIds.has(id));
}

/**
 * Stores the returned records, and only then removes the synced entries: after
 * a kill between the two, the entries are still shown and are pushed again.
 */
export function applyPushResponse(
  database: LocalDatabase,
  batch: readonly OutboxEntry[],
  response: PushResponse,
): PushFailure[] {
  database.putRecords(response);
  const resultsById = new Map(response.results.map(item => [item.id, item]));
  const failures: PushFailure[] = [];
  for (const entry of batch) {
    const result = resultsById.get(entry.mutation.id);
    if (result === undefined) {
      const message = `No result for mutation ${entry.mutation.id}`;
      throw new ApiError('invalid_response', 200, message);
    }
    if (result.syncState === 'synced') {
      database.removeEntry(entry);
    } else {
      failures.push({entry, errorCode: result.errorCode ?? 'unknown_error'});
    }
  }
  return failures;
}

/** An entry that failed only because its dependency did stays pending. */
export function markFailures(
  database: LocalDatabase,
  failures: readonly PushFailure[],
  uploaderKey: string,
) {
  const unsyncedIds = getUnsyncedIds(database.getEntries());
  for (const {entry, errorCode} of failures) {
    if (!referencesAny(entry.mutation, unsyncedIds)) {
      database.outbox.markFailed(entry, errorCode, uploaderKey);
    }
  }
}

/**
 * What one member was refused, or could not see, another may upload. Hidden
 * entries are included, for an employee who is later moved back to their branch.
 */
export function retryAccessFailures(outbox: Outbox, uploaderKey: string) {
  for (const entry of outbox.getEntries()) {
    const {errorCode, failedUploaderKey} = entry;
    if (
      failedUploaderKey !== uploaderKey &&
      (errorCode === 'forbidden' || errorCode?.endsWith('_not_found'))
    ) {
      outbox.markPending(entry);
    }
  }
}
