import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {getKeysWithPrefix, readJson} from '../storage/readJson';
import {CACHE_KEY_PREFIX} from './cacheKeys';

/** The data that a member may see. `branchId` is `null` for an owner. */
export interface CacheScope {
  businessId: string;
  branchId: string | null;
}

export interface CacheManifest extends CacheScope {
  /**
   * Prefixes each record's key. Replacing it empties the cache in one write,
   * so a kill cannot leave a half-deleted cache in use.
   */
  cacheId: string;
  /**
   * Stored with each cursor. Replacing it discards all cursors in one write,
   * although they are in another storage.
   */
  cursorGeneration: string;
  /**
   * The number of pages stored, by branch id. A power cut can undo the records'
   * last writes and keep the cursor, whose own count is then higher.
   */
  pageCounts: Record<string, number | undefined>;
  epoch: string | null;
  /** The `serverTime` of the last complete pull, by branch id. */
  lastSyncedTimes: Record<string, string | undefined>;
  lastFullPullDate: string | null;
  /** A restored database may have lost the device, so it is part of the cache. */
  isDeviceRegistered: boolean;
}

const MANIFEST_KEY = 'cacheManifest';

export function isSameScope(first: CacheScope, second: CacheScope) {
  return (
    first.businessId === second.businessId && first.branchId === second.branchId
  );
}

export function isBranchInScope(scope: CacheScope, branchId: string) {
  return scope.branchId === null || scope.branchId === branchId;
}

export function createManifest(scope: CacheScope, id: string): CacheManifest {
  return {
    businessId: scope.businessId,
    branchId: scope.branchId,
    // The UUID's random end, which keeps thousands of keys short.
    cacheId: id.slice(-8),
    cursorGeneration: id,
    pageCounts: {},
    epoch: null,
    lastSyncedTimes: {},
    lastFullPullDate: null,
    isDeviceRegistered: false,
  };
}

/** Returns the stored manifest adapted to `scope`, or that of an empty cache. */
export function readManifest(
  storage: RecordStorage,
  scope: CacheScope,
  createId: () => string,
): CacheManifest {
  const stored = readJson<CacheManifest>(storage, MANIFEST_KEY);
  if (stored?.businessId !== scope.businessId) {
    return createManifest(scope, createId());
  }
  if (isSameScope(stored, scope)) {
    return stored;
  }
  // A cursor of the previous scope would skip the newly visible records.
  const {branchId} = scope;
  return {
    ...stored,
    branchId,
    cursorGeneration: createId(),
    lastSyncedTimes:
      branchId === null
        ? stored.lastSyncedTimes
        : {[branchId]: stored.lastSyncedTimes[branchId]},
  };
}

export function writeManifest(storage: RecordStorage, manifest: CacheManifest) {
  storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

export function deleteCache(storage: RecordStorage) {
  storage.removeItem(MANIFEST_KEY);
  getKeysWithPrefix(storage, CACHE_KEY_PREFIX).forEach(key =>
    storage.removeItem(key),
  );
}
