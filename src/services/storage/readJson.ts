import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import type {SettingsStorage} from '../../adapters/settingsStorage/SettingsStorage';

/** Returns `undefined` when the value of `key` is missing or unreadable. */
export function readJson<Value>(
  storage: RecordStorage,
  key: string,
): Value | undefined {
  try {
    return JSON.parse(storage.getItem(key) ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}

/** Resolves to `undefined` when the value of `key` is missing or unreadable. */
export async function readJsonAsync<Value>(
  storage: Pick<SettingsStorage, 'getItem'>,
  key: string,
): Promise<Value | undefined> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}

export function getKeysWithPrefix(storage: RecordStorage, prefix: string) {
  return storage.getAllKeys().filter(key => key.startsWith(prefix));
}
