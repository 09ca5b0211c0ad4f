import {createPressQueue} from '../../src/adapters/notifications/pressQueue';
import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
} from '../../src/adapters/notifications/LocalNotifications';

interface FakeNotifications extends LocalNotifications {
  permission: PermissionStatus;
  /** What the user answers when the permission is requested. */
  promptAnswer: 'granted' | 'denied';
  scheduled: LocalNotification[];
  /** Presses the scheduled notification `id`. */
  press(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createPressQueue();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async schedule(notification) {
      fake.scheduled = [
        ...fake.scheduled.filter(({id}) => id !== notification.id),
        notification,
      ];
    },
    async cancel(id) {
      fake.scheduled = fake.scheduled.filter(
        notification => notification.id !== id,
      );
    },
    onPress: presses.subscribe,
    press(id) {
      const notification = fake.scheduled.find(
        candidate => candidate.id === id,
      );
      if (!notification) {
        throw new Error(`No notification is scheduled with id "${id}"`);
      }
      presses.publish(notification.data);
    },
  };
  return fake;
}
