import {type AnyRecord, BRANCH_KINDS, type RecordKind} from './recordKinds';

// A record's key is `cache/<cacheId>/<partition>/<kind>/<id>`, where the
// partition is a branch id or `shared`.

export const CACHE_KEY_PREFIX = 'cache/';
export const SHARED_PARTITION = 'shared';

export function getPartition(kind: RecordKind, record: AnyRecord): string {
  return BRANCH_KINDS.includes(kind) && 'branchId' in record
    ? (record.branchId ?? SHARED_PARTITION)
    : SHARED_PARTITION;
}

export function getCachePrefix(cacheId: string) {
  return `${CACHE_KEY_PREFIX}${cacheId}/`;
}

export function getPartitionPrefix(cacheId: string, partition: string) {
  return `${getCachePrefix(cacheId)}${partition}/`;
}

export function getRecordKey(
  cacheId: string,
  kind: RecordKind,
  record: AnyRecord,
) {
  const prefix = getPartitionPrefix(cacheId, getPartition(kind, record));
  return `${prefix}${kind}/${record.id}`;
}
