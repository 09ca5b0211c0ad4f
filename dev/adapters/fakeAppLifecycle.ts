import type {AppLifecycle} from '../../src/adapters/appLifecycle/AppLifecycle';
import {createEmitter} from './createEmitter';

interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<boolean>();
  return {subscribe: emitter.subscribe, setForeground: emitter.emit};
}
