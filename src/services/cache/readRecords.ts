import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {getKeysWithPrefix, readJson} from '../storage/readJson';
import {
  type AnyRecord,
  type RecordKind,
  type RecordMaps,
  setRecord,
} from './recordKinds';

function isRecord(
  kind: RecordKind,
  record: AnyRecord | undefined,
): record is AnyRecord {
  if (typeof record?.id !== 'string' || typeof record.version !== 'number') {
    return false;
  }
  // These are the fields that the app's start reads from every record.
  if (kind === 'orders') {
    return 'payments' in record && Array.isArray(record.statusEvents);
  }
  return kind !== 'customers' || 'name' in record;
}

/** Reads the partition `prefix` into `maps` and returns its unreadable keys. */
export function readRecords(
  storage: RecordStorage,
  prefix: string,
  kinds: readonly RecordKind[],
  maps: RecordMaps,
): string[] {
  const kindsByPrefix = new Map(kinds.map(kind => [`${prefix}${kind}/`, kind]));
  const unreadableKeys: string[] = [];
  for (const key of getKeysWithPrefix(storage, prefix)) {
    const kind = kindsByPrefix.get(key.slice(0, key.lastIndexOf('/') + 1));
    if (kind === undefined) {
      continue;
    }
    const record = readJson<AnyRecord>(storage, key);
    if (isRecord(kind, record)) {
      setRecord(maps, kind, record.id, record);
    } else {
      unreadableKeys.push(key);
    }
  }
  return unreadableKeys;
}
