import type {NotificationData} from './LocalNotifications';

type PressHandler = (data: NotificationData) => void;

/** Holds the latest press until there is a subscriber, since a press can precede the first render. */
export function createPressQueue() {
  const handlers = new Set<PressHandler>();
  let undeliveredPress: NotificationData | null = null;

  function publish(data: NotificationData): void {
    undeliveredPress = handlers.size === 0 ? data : null;
    handlers.forEach(handler => handler(data));
  }

  function subscribe(handler: PressHandler): () => void {
    handlers.add(handler);
    if (undeliveredPress) {
      publish(undeliveredPress);
    }
    return () => {
      handlers.delete(handler);
    };
  }

  return {publish, subscribe};
}
