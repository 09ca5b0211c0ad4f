import {useAppStore} from '../hooks';
import {selectIsSyncing} from './selectors';
import {syncRequested} from './slice';

/** For pull to refresh: returns a function that syncs and resolves when the attempt has ended. */
export function useSyncNow() {
  const store = useAppStore();
  return () =>
    new Promise<void>(resolve => {
      function resolveWhenIdle() {
        if (!selectIsSyncing(store.getState())) {
          unsubscribe();
          resolve();
        }
      }
      store.dispatch(syncRequested());
      const unsubscribe = store.subscribe(resolveWhenIdle);
      resolveWhenIdle();
    });
}
