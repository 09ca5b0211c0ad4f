import type {SettingsStorage} from '../../adapters/settingsStorage/SettingsStorage';
import {readJsonAsync} from '../storage/readJson';
import {awaitWrite} from '../storage/StorageError';
import type {RecordCache} from './RecordCache';

/** A cursor, with the state of the manifest that it was written for. */
interface StoredCursor {
  cursor: string;
  generation: string;
  pageCount: number;
}

const KEY_PREFIX = 'cursor/';

/** Resolves to `undefined` unless `cache` has every record before the cursor. */
export async function readCursor(
  storage: SettingsStorage,
  cache: RecordCache,
  branchId: string,
): Promise<string | undefined> {
  const key = KEY_PREFIX + branchId;
  const stored = await readJsonAsync<StoredCursor>(storage, key);
  const {cursorGeneration, pageCounts} = cache.manifest;
  return stored?.generation === cursorGeneration &&
    stored.pageCount <= (pageCounts[branchId] ?? 0)
    ? stored.cursor
    : undefined;
}

export function writeCursor(
  storage: SettingsStorage,
  cache: RecordCache,
  branchId: string,
  cursor: string,
): Promise<void> {
  const {cursorGeneration, pageCounts} = cache.manifest;
  const pageCount = (pageCounts[branchId] ?? 0) + 1;
  cache.updateManifest({pageCounts: {...pageCounts, [branchId]: pageCount}});
  const key = KEY_PREFIX + branchId;
  const stored: StoredCursor = {
    cursor,
    generation: cursorGeneration,
    pageCount,
  };
  return awaitWrite(key, storage.setItem(key, JSON.stringify(stored)));
}
