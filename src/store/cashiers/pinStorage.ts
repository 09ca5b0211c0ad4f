import type {Services} from '../../services/createServices';
import {
  getKeysWithPrefix,
  readJsonAsync,
} from '../../services/storage/readJson';
import {awaitWrite} from '../../services/storage/StorageError';

/**
 * Kept in the keystore beside the tokens that it guards. A hash would add
 * nothing: all 10,000 PINs can be tried in an instant.
 */
interface StoredPin {
  pin: string;
  failedAttemptCount: number;
}

// The keystore cannot list its keys, so record storage has an empty marker for each.
const KEY_PREFIX = 'pin/';

export function listPinUserIds({storage}: Services): string[] {
  return getKeysWithPrefix(storage, KEY_PREFIX).map(key =>
    key.slice(KEY_PREFIX.length),
  );
}

export function readPin({adapters}: Services, userId: string) {
  return readJsonAsync<StoredPin>(adapters.tokenStorage, KEY_PREFIX + userId);
}

export async function writePin(
  {adapters, storage}: Services,
  userId: string,
  storedPin: StoredPin,
) {
  const key = KEY_PREFIX + userId;
  storage.setItem(key, '{}');
  await awaitWrite(
    key,
    adapters.tokenStorage.setItem(key, JSON.stringify(storedPin)),
  );
}

export async function removePin({adapters, storage}: Services, userId: string) {
  const key = KEY_PREFIX + userId;
  await awaitWrite(key, adapters.tokenStorage.removeItem(key));
  storage.removeItem(key);
}
