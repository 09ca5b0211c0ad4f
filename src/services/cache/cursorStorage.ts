import type {SettingsStorage} from '../../adapters/settingsStorage/SettingsStorage';
import {readJsonAsync} from '../storage/readJson';
import {awaitWrite} from '../storage/StorageError';

export interface StoredCursor {
  cursor: string;
  /** The manifest's `cursorGeneration` when the page was requested. */
  generation: string;
}

const KEY_PREFIX = 'cursor/';

/** Resolves to `undefined` unless the stored cursor belongs to `generation`. */
export async function readCursor(
  storage: SettingsStorage,
  branchId: string,
  generation: string,
): Promise<string | undefined> {
  const key = KEY_PREFIX + branchId;
  const stored = await readJsonAsync<StoredCursor>(storage, key);
  return stored?.generation === generation ? stored.cursor : undefined;
}

export function writeCursor(
  storage: SettingsStorage,
  branchId: string,
  cursor: StoredCursor,
): Promise<void> {
  const key = KEY_PREFIX + branchId;
  return awaitWrite(key, storage.setItem(key, JSON.stringify(cursor)));
}
