import {setImmediate as waitForNextTask} from 'node:timers/promises';

import {type AppStore, createAppStore} from '../../src/store/createAppStore';
import {signIn} from '../../src/store/session/thunks';
import {selectIsSyncing} from '../../src/store/sync/selectors';
import {syncRequested} from '../../src/store/sync/slice';
import type {RootState} from '../../src/store/types';
import type {FakeCoreAdapters} from '../adapters/fakeCoreAdapters';
import {createProcessAdapters} from './createProcessAdapters';

/** The app's real store, sagas and storage code on fake adapters. */
export class TestPhone {
  store: AppStore;
  private run = {isKilled: false};
  private readonly killListeners = new Set<() => void>();

  constructor(readonly adapters: FakeCoreAdapters) {
    this.store = this.createStore();
  }

  get isKilled() {
    return this.run.isKilled;
  }

  get dispatch() {
    return this.store.dispatch;
  }

  select<Arguments extends unknown[], Result>(
    selector: (state: RootState, ...values: Arguments) => Result,
    ...values: Arguments
  ): Result {
    return selector(this.store.getState(), ...values);
  }

  getStoredKeys(prefix: string) {
    const keys = this.adapters.recordStorage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Resolves when `predicate` holds for the state, or the app is killed. */
  waitUntil(predicate: (state: RootState) => boolean) {
    return new Promise<void>(resolve => {
      const check = () => {
        if (this.isKilled || predicate(this.store.getState())) {
          unsubscribe();
          this.killListeners.delete(check);
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(check);
      this.killListeners.add(check);
      check();
    });
  }

  async waitUntilIdle() {
    await this.store.started;
    do {
      await this.waitUntil(state => !selectIsSyncing(state));
      await waitForNextTask();
    } while (!this.isKilled && this.select(selectIsSyncing));
  }

  async signIn({email, password}: {email: string; password: string}) {
    await this.store.started;
    await this.dispatch(signIn({email, password}));
    await this.waitUntilIdle();
  }

  async sync() {
    this.dispatch(syncRequested());
    await this.waitUntilIdle();
  }

  async setOnline(isOnline: boolean) {
    this.adapters.connectivity.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  kill() {
    this.run.isKilled = true;
    this.killListeners.forEach(listener => listener());
  }

  /** Kills the app in place of the first storage write that `predicate` accepts. */
  killBeforeWrite(predicate: (key: string) => boolean) {
    this.setWriteListener(key => {
      if (predicate(key)) {
        this.kill();
        throw new Error('The app was killed');
      }
    });
  }

  /** Fails the writes that `predicate` accepts, as a full storage does. */
  failWrites(predicate: (key: string) => boolean = () => true) {
    this.setWriteListener(key => {
      if (predicate(key)) {
        throw new Error('No space left on device');
      }
    });
  }

  /** Returns the function that undoes the record storage's later writes. */
  markPowerCutPoint() {
    const {values} = this.adapters.recordStorage;
    const flushedValues = new Map(values);
    return () => {
      values.clear();
      flushedValues.forEach((value, key) => values.set(key, value));
    };
  }

  allowWrites() {
    this.setWriteListener(() => undefined);
  }

  stop() {
    this.kill();
    this.store.stop();
    this.allowWrites();
  }

  /** Starts the app again on the same storage, without waiting for its sync. */
  async launch() {
    this.store = this.createStore();
    await this.store.started;
  }

  async restart() {
    this.stop();
    await this.launch();
    await this.waitUntilIdle();
  }

  private setWriteListener(listener: (key: string) => void) {
    this.adapters.recordStorage.beforeWrite = listener;
    this.adapters.settingsStorage.beforeWrite = listener;
    this.adapters.tokenStorage.beforeWrite = listener;
  }

  private createStore() {
    const run = {isKilled: false};
    this.run = run;
    return createAppStore(
      createProcessAdapters(this.adapters, () => run.isKilled),
      {defaultServerAddress: 'http://127.0.0.1'},
    );
  }
}
