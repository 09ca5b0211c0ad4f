import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {LocalNotifications, PermissionStatus} from './LocalNotifications';
import {createPressQueue} from './pressQueue';

const CHANNEL_ID = 'alerts';
/** notifee rejects a trigger that is not in the future by the time it validates it. */
const MIN_TRIGGER_DELAY_MS = 2_000;

function toPermissionStatus(status: AuthorizationStatus): PermissionStatus {
  switch (status) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

/** Call it before the first render: Android delivers background events without one. */
export function createNativeNotifications(): LocalNotifications {
  const presses = createPressQueue();
  let hasRequestedPermission = false;

  function publishPress(notification: Notification | undefined) {
    const entries = Object.entries(notification?.data ?? {});
    presses.publish(
      Object.fromEntries(entries.map(([key, value]) => [key, String(value)])),
    );
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      publishPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && publishPress(initial.notification));
  }

  return {
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      const status = toPermissionStatus(authorizationStatus);
      // Android reports a permission that was never requested as denied.
      const mayPrompt = Platform.OS === 'android' && !hasRequestedPermission;
      return status === 'denied' && mayPrompt ? 'undetermined' : status;
    },
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      hasRequestedPermission = true;
      return toPermissionStatus(authorizationStatus);
    },
    async schedule({id, title, body, data, fireAt, channelName}) {
      await notifee.createChannel({id: CHANNEL_ID, name: channelName});
      const notification: Notification = {
        id,
        title,
        body,
        data,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          onlyAlertOnce: true,
          pressAction: {id: 'default'},
        },
      };
      if (fireAt - Date.now() < MIN_TRIGGER_DELAY_MS) {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(notification);
      } else {
        // Without `alarmManager` this uses WorkManager, which needs no exact-alarm permission.
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
        });
      }
    },
    cancel: id => notifee.cancelNotification(id),
    onPress: presses.subscribe,
  };
}
