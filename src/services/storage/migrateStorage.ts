import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {readJson} from './readJson';

/** Must be safe to repeat, because the app can be killed before it completes. */
export type StorageMigration = (storage: RecordStorage) => void;

const VERSION_KEY = 'storageVersion';

/**
 * The migration at index `n` upgrades version `n` to `n + 1`. Append one for
 * each change to a stored format: unsent records must survive an app update.
 */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

export function migrateStorage(
  storage: RecordStorage,
  migrations = STORAGE_MIGRATIONS,
) {
  const storedVersion = readJson<number>(storage, VERSION_KEY) ?? 0;
  migrations.slice(storedVersion).forEach((migrate, index) => {
    migrate(storage);
    storage.setItem(VERSION_KEY, JSON.stringify(storedVersion + index + 1));
  });
}
