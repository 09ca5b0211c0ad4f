import type {Mutation, MutationErrorCode} from '@kilau/domain';

import {type CacheScope, isBranchInScope} from '../cache/cacheManifest';
import {type CacheDependencies, RecordCache} from '../cache/RecordCache';
import {
  type AnyRecord,
  createRecordMaps,
  forEachRecord,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
  type RecordMaps,
  type RecordUpdates,
  setRecord,
} from '../cache/recordKinds';
import type {Outbox, OutboxEntry} from '../outbox/Outbox';
import type {CurrentMember} from '../session/Session';
import {Overlay} from './Overlay';

function forEachMappedRecord(
  maps: RecordMaps,
  visit: (kind: RecordKind, record: AnyRecord) => void,
) {
  for (const kind of RECORD_KINDS) {
    maps[kind].forEach(record => visit(kind, record));
  }
}

/**
 * What one member sees on this phone: the cached server records with the outbox
 * applied on top. The store reads the changes through `takeUpdates`.
 */
export class LocalDatabase {
  readonly cache: RecordCache;
  readonly overlay: Overlay;
  private updates: RecordUpdates = createRecordMaps();
  private isReload = true;
  private needsReplay = true;
  private visibleEntries = {
    source: [] as readonly OutboxEntry[],
    result: [] as readonly OutboxEntry[],
  };

  constructor(
    dependencies: CacheDependencies,
    readonly outbox: Outbox,
    readonly scope: CacheScope,
  ) {
    this.cache = new RecordCache(dependencies, scope);
    this.overlay = new Overlay(this.cache);
  }

  loadBranch(branchId: string) {
    this.cache.loadBranch(branchId);
    this.isReload = true;
    this.needsReplay = true;
  }

  clearCache() {
    this.cache.clear();
    this.isReload = true;
    this.needsReplay = true;
  }

  /** The outbox entries that this member may see and upload. */
  getEntries(): readonly OutboxEntry[] {
    const source = this.outbox.getEntries();
    if (source !== this.visibleEntries.source) {
      const result = source.filter(
        ({businessId, branchId}) =>
          businessId === this.scope.businessId &&
          (branchId === null || isBranchInScope(this.scope, branchId)),
      );
      this.visibleEntries = {source, result};
    }
    return this.visibleEntries.result;
  }

  /** Returns why the server would refuse `mutation` from `author`, if it would. */
  validate(
    mutation: Mutation,
    author: CurrentMember,
  ): MutationErrorCode | null {
    const {result} = this.overlay.evaluate(mutation, author);
    return result.applied ? null : result.errorCode;
  }

  /** One synchronous write. When it throws, nothing has changed. */
  save(mutation: Mutation) {
    const isCustomer = mutation.type.startsWith('customer.');
    const branchId = isCustomer ? null : this.cache.branchId;
    this.outbox.append(this.scope.businessId, branchId, mutation);
    const result = this.overlay.apply(mutation);
    if (result.applied) {
      forEachRecord(result.changes, (kind, {id}) => this.markChanged(kind, id));
    }
  }

  removeEntry(entry: OutboxEntry) {
    this.outbox.remove(entry.mutation.id);
    this.needsReplay = true;
  }

  putRecords(lists: RecordLists) {
    forEachRecord(lists, (kind, record) => {
      if (this.cache.put(kind, record)) {
        this.markChanged(kind, record.id);
        this.needsReplay = true;
      }
    });
  }

  removeRecords(lists: RecordLists) {
    forEachRecord(lists, (kind, record) => {
      this.cache.remove(kind, record);
      this.markChanged(kind, record.id);
      this.needsReplay = true;
    });
  }

  /** The changes since the previous call, or every record when `isReload`. */
  takeUpdates(): {updates: RecordUpdates; isReload: boolean} {
    if (this.needsReplay) {
      this.replayOutbox();
    }
    const {updates, isReload} = this;
    if (isReload) {
      const addRecord = (kind: RecordKind, record: AnyRecord) =>
        setRecord(updates, kind, record.id, record);
      RECORD_KINDS.forEach(kind => updates[kind].clear());
      forEachMappedRecord(this.cache.records, addRecord);
      forEachMappedRecord(this.overlay.records, addRecord);
    }
    this.updates = createRecordMaps();
    this.isReload = false;
    return {updates, isReload};
  }

  private replayOutbox() {
    const previous = this.overlay.records;
    this.overlay.replay(
      this.getEntries()
        .filter(({branchId}) => !branchId || branchId === this.cache.branchId)
        .map(entry => entry.mutation),
    );
    const current = this.overlay.records;
    const markIfChanged = (kind: RecordKind, {id}: AnyRecord) => {
      if (previous[kind].get(id) !== current[kind].get(id)) {
        this.markChanged(kind, id);
      }
    };
    forEachMappedRecord(previous, markIfChanged);
    forEachMappedRecord(current, markIfChanged);
    this.needsReplay = false;
  }

  private markChanged(kind: RecordKind, id: string) {
    setRecord(this.updates, kind, id, this.overlay.getRecord(kind, id));
  }
}
