export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens Kilau's page in the system settings, where permissions are changed. */
  openAppSettings(): Promise<void>;
}
