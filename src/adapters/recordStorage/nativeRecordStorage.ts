import {createMMKV} from 'react-native-mmkv';

import type {RecordStorage} from './RecordStorage';

export function createNativeRecordStorage(): RecordStorage {
  // By default a checksum error discards the whole file, including the outbox.
  const storage = createMMKV({
    id: 'records',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getItem: key => storage.getString(key),
    setItem: (key, value) => storage.set(key, value),
    removeItem(key) {
      storage.remove(key);
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
