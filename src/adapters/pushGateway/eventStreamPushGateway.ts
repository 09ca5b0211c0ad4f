import EventSource from 'react-native-sse';

import type {Clock} from '../clock/Clock';
import type {PushGateway, PushMessage} from './PushGateway';

type StreamEvent = 'changed' | 'heartbeat';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Over two heartbeats. A mobile network can drop a connection without closing it. */
const IDLE_TIMEOUT_MS = 70_000;

/** Listens to the server-sent events of `GET /sync/events`. */
export function createEventStreamPushGateway(clock: Clock): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let stream: EventSource<StreamEvent> | null = null;
  let cancelTimer = () => {};
  let failureCount = 0;

  function emit(type: PushMessage['type']) {
    handlers.forEach(handler => handler({type}));
  }

  function disconnect() {
    cancelTimer();
    const closingStream = stream;
    stream = null;
    closingStream?.removeAllEventListeners();
    // The library schedules its own reconnection after dispatching an error, and only a later close() cancels that.
    Promise.resolve().then(() => closingStream?.close());
  }

  function connect(token: string, serverAddress: string) {
    function reconnectWithBackoff() {
      disconnect();
      const maxDelayMs = Math.min(
        INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
        MAX_RETRY_DELAY_MS,
      );
      failureCount += 1;
      cancelTimer = clock.startTimer(
        () => connect(token, serverAddress),
        maxDelayMs * (0.5 + Math.random() / 2),
      );
    }

    function restartIdleTimer() {
      cancelTimer();
      cancelTimer = clock.startTimer(reconnectWithBackoff, IDLE_TIMEOUT_MS);
    }

    function handleChange() {
      failureCount = 0;
      restartIdleTimer();
      emit('changed');
    }

    stream = new EventSource<StreamEvent>(`${serverAddress}/sync/events`, {
      headers: {Authorization: `Bearer ${token}`},
      lineEndingCharacter: '\n',
      timeoutBeforeConnection: 0,
      // The library itself reopens a stream that the server ended, after this delay.
      pollingInterval: 2 * INITIAL_RETRY_DELAY_MS,
    });
    // Changes may have been missed while the stream was closed.
    stream.addEventListener('open', handleChange);
    stream.addEventListener('changed', handleChange);
    stream.addEventListener('heartbeat', restartIdleTimer);
    stream.addEventListener('error', event => {
      if (event.type === 'error' && [401, 403].includes(event.xhrStatus)) {
        disconnect();
        emit('unauthorized');
      } else {
        reconnectWithBackoff();
      }
    });
    restartIdleTimer();
  }

  return {
    register(token, serverAddress) {
      disconnect();
      failureCount = 0;
      connect(token, serverAddress);
    },
    unregister: disconnect,
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
