import {all} from 'redux-saga/effects';

import type {Services} from '../../services/createServices';
import {serverApi} from '../api/serverApi';
import {forwardActions} from '../effects';
import {
  connectivityChanged,
  foregroundChanged,
  pushMessageReceived,
} from '../sync/slice';

/** Turns the device's events into actions. */
export function* deviceSaga({adapters}: Services) {
  const {onOffline, onOnline} = serverApi.internalActions;
  yield all([
    forwardActions(emit =>
      adapters.connectivity.subscribe(isOnline => {
        emit(connectivityChanged(isOnline));
        emit(isOnline ? onOnline() : onOffline());
      }),
    ),
    forwardActions(emit =>
      adapters.appLifecycle.subscribe(value => emit(foregroundChanged(value))),
    ),
    forwardActions(emit =>
      adapters.pushGateway.onMessage(() => emit(pushMessageReceived())),
    ),
  ]);
}
