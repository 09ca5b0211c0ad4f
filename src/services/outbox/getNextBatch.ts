import {LIMITS} from '@kilau/domain';

import {getCreatedIds, getUnsyncedIds, referencesAny} from './dependencies';
import type {OutboxEntry} from './Outbox';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/**
 * The pending entries to push next, in sequence. An entry is left out only when
 * it references a record whose creation is unsynced and not earlier in the batch.
 */
export function getNextBatch(
  entries: readonly OutboxEntry[],
  maxEntryCount: number = LIMITS.pushMutationCount,
): OutboxEntry[] {
  const unavailableIds = getUnsyncedIds(entries);
  const batch: OutboxEntry[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    const {mutation, syncState} = entry;
    if (syncState === 'failed' || referencesAny(mutation, unavailableIds)) {
      continue;
    }
    byteCount += JSON.stringify(mutation).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    const isFull =
      batch.length === maxEntryCount || byteCount > LIMITS.pushBytes;
    if (isFull && batch.length > 0) {
      break;
    }
    batch.push(entry);
    getCreatedIds(mutation).forEach(id => unavailableIds.delete(id));
  }
  return batch;
}
