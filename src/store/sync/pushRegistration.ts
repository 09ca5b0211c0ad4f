import type {SagaIterator} from 'redux-saga';
import {select, take} from 'redux-saga/effects';

import type {Services} from '../../services/createServices';
import {selectServerAddress} from '../preferences/selectors';
import {selectIsForeground} from './selectors';
import {foregroundChanged, syncSucceeded} from './slice';

/**
 * Keeps the gateway registered while the app is in the foreground. When the
 * token expires, the gateway's message starts a sync, which refreshes it.
 */
export function* maintainPushRegistration({
  adapters: {pushGateway},
  sessions,
}: Services): SagaIterator {
  let registeredToken: string | undefined;
  try {
    while (true) {
      yield take([syncSucceeded.type, foregroundChanged.type]);
      const token = (yield select(selectIsForeground))
        ? sessions.session?.tokens.accessToken
        : undefined;
      if (token === undefined) {
        pushGateway.unregister();
      } else if (token !== registeredToken) {
        pushGateway.register(token, yield select(selectServerAddress));
      }
      registeredToken = token;
    }
  } finally {
    pushGateway.unregister();
  }
}
