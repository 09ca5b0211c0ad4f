import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware, {type Saga, type Task} from 'redux-saga';

import type {CoreAdapters} from '../adapters/CoreAdapters';
import {createServices, type Services} from '../services/createServices';
import {storeStarted} from './actions';
import {serverApi} from './api/serverApi';
import {selectServerAddress} from './preferences/selectors';
import {loadPreferences} from './preferences/thunks';
import {rootReducer} from './rootReducer';
import {rootSaga} from './rootSaga';
import {applyIdentity} from './session/applyIdentity';

interface StoreOptions {
  defaultServerAddress: string;
}

export function createAppStore(
  adapters: CoreAdapters,
  {defaultServerAddress}: StoreOptions,
) {
  const services: Services = createServices(adapters, {
    getServerAddress: (): string => selectServerAddress(store.getState()),
    onIdentityChange: (identity, signOutReason): void =>
      store.dispatch(applyIdentity(identity, signOutReason)),
  });
  const sagaMiddleware = createSagaMiddleware({
    onError: error =>
      services.logger.error('saga_failed', {error: String(error)}),
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse the whole state on each action, which holds
        // thousands of records, in Maps.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware, sagaMiddleware),
  });

  const tasks: Task[] = [sagaMiddleware.run(rootSaga, services)];

  async function start() {
    await store.dispatch(loadPreferences(defaultServerAddress));
    await services.sessions.restore();
    store.dispatch(storeStarted());
  }

  return Object.assign(store, {
    /** Resolves when the stored session, if any, has been restored. */
    started: start(),
    startSaga<FeatureSaga extends Saga>(
      saga: FeatureSaga,
      ...sagaArguments: Parameters<FeatureSaga>
    ) {
      tasks.push(sagaMiddleware.run(saga, ...sagaArguments));
    },
    stop() {
      tasks.forEach(task => task.cancel());
    },
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
