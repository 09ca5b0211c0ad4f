import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStorage} from './TokenStorage';

// A keychain service holds one secret, so each key has its own service.
const getService = (key: string) => `id.kilau.pos.${key}`;

export const nativeTokenStorage: TokenStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: getService(key)});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({service: getService(key)});
  },
};
