import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {SettingsStorage} from './SettingsStorage';

export function createNativeSettingsStorage(): SettingsStorage {
  return createAsyncStorage('settings');
}
