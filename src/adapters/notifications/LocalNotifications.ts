/** `undetermined` means that requesting the permission can still show the system's prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. A past time shows the notification at once. */
  fireAt: number;
  data: NotificationData;
  /** The translated name that Android's notification settings show. */
  channelName: string;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or shown. */
  cancel(id: string): Promise<void>;
  /**
   * Subscribes to presses and returns the function that unsubscribes. A press
   * that had no subscriber, such as the one that launched the app, is delivered
   * to the next subscriber.
   */
  onPress(handler: (data: NotificationData) => void): () => void;
}
