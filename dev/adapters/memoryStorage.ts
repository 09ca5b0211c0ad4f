import type {RecordStorage} from '../../src/adapters/recordStorage/RecordStorage';
import type {SettingsStorage} from '../../src/adapters/settingsStorage/SettingsStorage';
import type {TokenStorage} from '../../src/adapters/tokenStorage/TokenStorage';

interface MemoryStorage {
  values: Map<string, string>;
  /** Runs before each write and removal. Throwing from it fails the operation. */
  beforeWrite: (key: string) => void;
}

export function createMemoryRecordStorage(
  values = new Map<string, string>(),
): RecordStorage & MemoryStorage {
  const storage: RecordStorage & MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    getItem: key => values.get(key),
    setItem(key, value) {
      storage.beforeWrite(key);
      values.set(key, value);
    },
    removeItem(key) {
      storage.beforeWrite(key);
      values.delete(key);
    },
    getAllKeys: () => Array.from(values.keys()),
  };
  return storage;
}

/** Stands in for both the settings storage and the token storage. */
export function createMemoryAsyncStorage(values = new Map<string, string>()) {
  const storage: SettingsStorage & TokenStorage & MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      storage.beforeWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key);
      values.delete(key);
    },
  };
  return storage;
}
