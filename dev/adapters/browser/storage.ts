import type {RecordStorage} from '../../../src/adapters/recordStorage/RecordStorage';
import type {SettingsStorage} from '../../../src/adapters/settingsStorage/SettingsStorage';
import type {TokenStorage} from '../../../src/adapters/tokenStorage/TokenStorage';

interface BrowserRecordStorage extends RecordStorage {
  /** Makes every write throw, as a full disk does. */
  shouldFailWrites: boolean;
}

/** The keys of `localStorage` that start with `prefix`. */
export function createBrowserRecordStorage(
  prefix: string,
): BrowserRecordStorage {
  const storage: BrowserRecordStorage = {
    shouldFailWrites: false,
    getItem: key => localStorage.getItem(prefix + key) ?? undefined,
    setItem(key, value) {
      if (storage.shouldFailWrites) {
        throw new Error(
          `Writing "${key}" failed because shouldFailWrites is true`,
        );
      }
      localStorage.setItem(prefix + key, value);
    },
    removeItem: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
  return storage;
}

export function createBrowserAsyncStorage(
  prefix: string,
): SettingsStorage & TokenStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}
