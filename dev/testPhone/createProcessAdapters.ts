import type {CoreAdapters} from '../../src/adapters/CoreAdapters';
import type {SettingsStorage} from '../../src/adapters/settingsStorage/SettingsStorage';

/**
 * The adapters of one run of the app. Once `isKilled` returns true, nothing
 * that the run still has in flight reaches the storage or the network.
 */
export function createProcessAdapters(
  adapters: CoreAdapters,
  isKilled: () => boolean,
): CoreAdapters {
  function guard<Arguments extends unknown[], Result>(
    operation: (...values: Arguments) => Result,
  ) {
    return (...values: Arguments) => {
      if (isKilled()) {
        throw new Error('The app was killed');
      }
      return operation(...values);
    };
  }
  const guardAsyncStorage = (storage: SettingsStorage): SettingsStorage => ({
    getItem: storage.getItem,
    setItem: async (key, value) => guard(storage.setItem)(key, value),
    removeItem: async key => guard(storage.removeItem)(key),
  });
  const {recordStorage} = adapters;
  return {
    ...adapters,
    httpTransport: async config => guard(adapters.httpTransport)(config),
    recordStorage: {
      ...recordStorage,
      setItem: guard(recordStorage.setItem),
      removeItem: guard(recordStorage.removeItem),
    },
    settingsStorage: guardAsyncStorage(adapters.settingsStorage),
    tokenStorage: guardAsyncStorage(adapters.tokenStorage),
  };
}
