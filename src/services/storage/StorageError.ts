import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';

/** A write to the phone's storage failed, typically because it is full. */
export class StorageError extends Error {
  readonly code = 'storage_failed';

  constructor(key: string, cause: unknown) {
    super(`Writing the storage key "${key}" failed: ${String(cause)}`);
    this.name = 'StorageError';
  }
}

/** Returns `storage` with each failed write reported as a `StorageError`. */
export function wrapStorageErrors(storage: RecordStorage): RecordStorage {
  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch (error) {
        throw new StorageError(key, error);
      }
    },
    removeItem(key) {
      try {
        storage.removeItem(key);
      } catch (error) {
        throw new StorageError(key, error);
      }
    },
  };
}

/** Runs `write` and returns whether it completed without a `StorageError`. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof StorageError) {
      return false;
    }
    throw error;
  }
}

export async function awaitWrite(key: string, write: Promise<void>) {
  try {
    await write;
  } catch (error) {
    throw new StorageError(key, error);
  }
}
