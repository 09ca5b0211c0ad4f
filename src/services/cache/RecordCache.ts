import type {Order} from '@kilau/domain';

import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import type {Quarantine} from '../storage/Quarantine';
import {getKeysWithPrefix, readJson} from '../storage/readJson';
import {tryWrite} from '../storage/StorageError';
import {
  CACHE_KEY_PREFIX,
  getCachePrefix,
  getPartition,
  getPartitionPrefix,
  getRecordKey,
  SHARED_PARTITION,
} from './cacheKeys';
import {
  type CacheManifest,
  type CacheScope,
  createManifest,
  isBranchInScope,
  readManifest,
  writeManifest,
} from './cacheManifest';
import {readRecords} from './readRecords';
import {
  type AnyRecord,
  BRANCH_KINDS,
  createRecordMaps,
  type RecordKind,
  setRecord,
  SHARED_KINDS,
} from './recordKinds';

export interface CacheDependencies {
  storage: RecordStorage;
  quarantine: Quarantine;
  createId: () => string;
}

/** The server's records on this phone, one storage key each. */
export class RecordCache {
  /** The shared records, and those of the branch `branchId`. */
  records = createRecordMaps();
  branchId: string | null = null;
  manifest: CacheManifest;

  constructor(
    private readonly dependencies: CacheDependencies,
    readonly scope: CacheScope,
  ) {
    const {storage, createId} = dependencies;
    this.manifest = readManifest(storage, scope, createId);
    this.loadPartition(SHARED_PARTITION, SHARED_KINDS);
    this.removeRecordsOutsideScope();
  }

  loadBranch(branchId: string) {
    this.branchId = branchId;
    BRANCH_KINDS.forEach(kind => this.records[kind].clear());
    this.loadPartition(branchId, BRANCH_KINDS);
  }

  /** Reads them from storage when `branchId` is not the loaded branch. */
  getOrders(branchId: string): Order[] {
    if (branchId === this.branchId) {
      return Array.from(this.records.orders.values());
    }
    const records = createRecordMaps();
    const prefix = getPartitionPrefix(this.manifest.cacheId, branchId);
    readRecords(this.dependencies.storage, prefix, ['orders'], records);
    return Array.from(records.orders.values());
  }

  /**
   * Stores `record` if it is in scope and has a higher version than the cached
   * one. Returns whether the records in memory changed.
   */
  put(kind: RecordKind, record: AnyRecord): boolean {
    const {storage} = this.dependencies;
    const partition = getPartition(kind, record);
    const branchId = kind === 'branches' ? record.id : partition;
    if (
      branchId !== SHARED_PARTITION &&
      !isBranchInScope(this.scope, branchId)
    ) {
      return false;
    }
    const key = getRecordKey(this.manifest.cacheId, kind, record);
    const isInMemory =
      partition === SHARED_PARTITION || partition === this.branchId;
    const cached = isInMemory
      ? this.records[kind].get(record.id)
      : readJson<AnyRecord>(storage, key);
    if (cached !== undefined && cached.version >= record.version) {
      return false;
    }
    storage.setItem(key, JSON.stringify(record));
    if (isInMemory) {
      setRecord(this.records, kind, record.id, record);
    }
    return isInMemory;
  }

  remove(kind: RecordKind, record: AnyRecord) {
    const key = getRecordKey(this.manifest.cacheId, kind, record);
    this.dependencies.storage.removeItem(key);
    this.records[kind].delete(record.id);
  }

  updateManifest(changes: Partial<CacheManifest>) {
    const manifest = {...this.manifest, ...changes};
    writeManifest(this.dependencies.storage, manifest);
    this.manifest = manifest;
  }

  /** Deletes every record and discards every cursor. */
  clear() {
    this.updateManifest(
      createManifest(this.scope, this.dependencies.createId()),
    );
    this.records = createRecordMaps();
    this.removeRecordsOutsideScope();
  }

  private loadPartition(partition: string, kinds: readonly RecordKind[]) {
    const {storage, quarantine, createId} = this.dependencies;
    const prefix = getPartitionPrefix(this.manifest.cacheId, partition);
    const unreadableKeys = readRecords(storage, prefix, kinds, this.records);
    if (unreadableKeys.length === 0) {
      return;
    }
    // The cursors go first: with them in place, no pull would repeat the records.
    this.manifest = {...this.manifest, cursorGeneration: createId()};
    tryWrite(() => {
      writeManifest(storage, this.manifest);
      unreadableKeys.forEach(key => quarantine.add(key, 'cache'));
    });
  }

  /** Runs at each start, so a deletion that was interrupted is completed. */
  private removeRecordsOutsideScope() {
    const {storage} = this.dependencies;
    const {cacheId, branchId} = this.manifest;
    const retainedPrefixes =
      branchId === null
        ? [getCachePrefix(cacheId)]
        : [SHARED_PARTITION, branchId].map(partition =>
            getPartitionPrefix(cacheId, partition),
          );
    const keys = getKeysWithPrefix(storage, CACHE_KEY_PREFIX).filter(
      key => !retainedPrefixes.some(prefix => key.startsWith(prefix)),
    );
    this.records.branches.forEach(branch => {
      if (!isBranchInScope(this.scope, branch.id)) {
        this.records.branches.delete(branch.id);
        keys.push(getRecordKey(cacheId, 'branches', branch));
      }
    });
    tryWrite(() => {
      writeManifest(storage, this.manifest);
      keys.forEach(key => storage.removeItem(key));
    });
  }
}
