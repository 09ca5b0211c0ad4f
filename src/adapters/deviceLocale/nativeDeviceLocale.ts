import type {DeviceLocale} from './DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  // Hermes takes its default locale from the system.
  getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
};
