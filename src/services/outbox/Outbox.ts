import type {Mutation} from '@kilau/domain';

import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import type {Quarantine} from '../storage/Quarantine';
import {getKeysWithPrefix, readJson} from '../storage/readJson';

export interface OutboxEntry {
  /** The upload order, which no change of the phone's clock affects. */
  sequence: number;
  businessId: string;
  /** `null` for a customer, which any member of the business can upload. */
  branchId: string | null;
  mutation: Mutation;
  syncState: 'pending' | 'failed';
  errorCode: string | null;
  /** The member, role and branch with which the upload failed. */
  failedUploaderKey: string | null;
}

const KEY_PREFIX = 'outbox/';

function isEntry(entry: OutboxEntry | undefined): entry is OutboxEntry {
  return (
    typeof entry?.sequence === 'number' &&
    typeof entry.mutation?.id === 'string' &&
    entry.mutation.payload instanceof Object
  );
}

/**
 * The installation's unsent mutations, one storage key each. Each method
 * writes to storage first, so memory never holds what a restart would lose.
 */
export class Outbox {
  private readonly entriesById = new Map<string, OutboxEntry>();
  private entries: readonly OutboxEntry[] | null = null;
  private lastSequence = 0;

  constructor(
    private readonly storage: RecordStorage,
    quarantine: Quarantine,
  ) {
    const entries: OutboxEntry[] = [];
    for (const key of getKeysWithPrefix(storage, KEY_PREFIX)) {
      const entry = readJson<OutboxEntry>(storage, key);
      if (isEntry(entry)) {
        entries.push(entry);
      } else {
        quarantine.add(key, 'outbox');
      }
    }
    entries.sort((first, second) => first.sequence - second.sequence);
    for (const entry of entries) {
      this.entriesById.set(entry.mutation.id, entry);
      this.lastSequence = entry.sequence;
    }
  }

  /** In sequence. The array is the same object until the outbox changes. */
  getEntries(): readonly OutboxEntry[] {
    this.entries ??= Array.from(this.entriesById.values());
    return this.entries;
  }

  has(mutationId: string) {
    return this.entriesById.has(mutationId);
  }

  append(businessId: string, branchId: string | null, mutation: Mutation) {
    this.write({
      sequence: this.lastSequence + 1,
      businessId,
      branchId,
      mutation,
      syncState: 'pending',
      errorCode: null,
      failedUploaderKey: null,
    });
    this.lastSequence += 1;
  }

  markFailed(entry: OutboxEntry, errorCode: string, uploaderKey: string) {
    this.write({
      ...entry,
      syncState: 'failed',
      errorCode,
      failedUploaderKey: uploaderKey,
    });
  }

  markPending(entry: OutboxEntry) {
    this.write({
      ...entry,
      syncState: 'pending',
      errorCode: null,
      failedUploaderKey: null,
    });
  }

  remove(mutationId: string) {
    this.storage.removeItem(KEY_PREFIX + mutationId);
    this.entriesById.delete(mutationId);
    this.entries = null;
  }

  private write(entry: OutboxEntry) {
    this.storage.setItem(KEY_PREFIX + entry.mutation.id, JSON.stringify(entry));
    this.entriesById.set(entry.mutation.id, entry);
    this.entries = null;
  }
}
