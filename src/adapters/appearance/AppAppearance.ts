export interface AppAppearance {
  /** Styles what the system draws inside the app, such as pickers and the share sheet. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}
