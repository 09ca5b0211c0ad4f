import {type Mutation, MUTATION_TYPES} from '@kilau/domain';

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

const PENDING_STATE = {
  syncState: 'pending',
  errorCode: null,
  failedUploaderKey: null,
} as const;

function isEntry(entry: OutboxEntry | undefined): entry is OutboxEntry {
  return (
    typeof entry?.sequence === 'number' &&
    typeof entry.businessId === 'string' &&
    typeof entry.mutation?.id === 'string' &&
    MUTATION_TYPES.includes(entry.mutation.type) &&
    entry.mutation.payload instanceof Object
  );
}

/**
 * The installation's unsent mutations, one storage key each. Each method
 * writes to storage first, so memory never holds what a restart would lose.
 */
export class Outbox {
  private entriesById = new Map<string, OutboxEntry>();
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
    const sequence = this.lastSequence + 1;
    this.write({sequence, businessId, branchId, mutation, ...PENDING_STATE});
    this.lastSequence = sequence;
  }

  /** For the creation of a record that existing entries reference. */
  prepend(businessId: string, branchId: string | null, mutation: Mutation) {
    const sequence = (this.getEntries()[0]?.sequence ?? 0) - 1;
    const entry = {sequence, businessId, branchId, mutation, ...PENDING_STATE};
    this.write(entry);
    this.entriesById = new Map([[mutation.id, entry], ...this.entriesById]);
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
    this.write({...entry, ...PENDING_STATE});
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
