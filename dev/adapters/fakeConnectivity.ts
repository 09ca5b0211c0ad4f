import type {Connectivity} from '../../src/adapters/connectivity/Connectivity';
import {createEmitter} from './createEmitter';

interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(initialValue = true): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  let isOnline = initialValue;
  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}
