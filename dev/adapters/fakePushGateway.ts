import type {
  PushGateway,
  PushMessage,
} from '../../src/adapters/pushGateway/PushGateway';
import {createEmitter} from './createEmitter';

interface FakePushGateway extends PushGateway {
  getRegisteredToken(): string | null;
  /** Delivers a scripted message, provided that a token is registered. */
  emit(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = createEmitter<PushMessage>();
  let registeredToken: string | null = null;
  return {
    register(token) {
      registeredToken = token;
    },
    unregister() {
      registeredToken = null;
    },
    onMessage: emitter.subscribe,
    getRegisteredToken: () => registeredToken,
    emit(message) {
      if (registeredToken !== null) {
        emitter.emit(message);
      }
    },
  };
}
