export interface DeviceLocale {
  /** The system's language, such as `id-ID` or `en_US`. */
  getLanguageTag(): string;
}
