import type {Action} from '@reduxjs/toolkit';
import {buffers, type SagaIterator, type TakeableChannel} from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  put,
  race,
  select,
  take,
  takeLatest,
} from 'redux-saga/effects';

import {getErrorCode, hasStatusCode} from '../../services/api/ApiError';
import type {ApiResponse} from '../../services/api/types';
import type {Services} from '../../services/createServices';
import {getRandomFraction} from '../../services/random';
import {putThunk, wait} from '../effects';
import {sessionChanged} from '../session/slice';
import {refreshSession} from '../session/thunks';
import {type SyncContext, writeAndPublish} from './context';
import {pullChanges} from './pullChanges';
import {maintainPushRegistration} from './pushRegistration';
import {pushOutbox} from './pushOutbox';
import {selectIsOnline} from './selectors';
import {
  branchSwitched,
  isResumption,
  mutationSaved,
  pushMessageReceived,
  syncFailed,
  syncRequested,
  syncStarted,
  syncSucceeded,
} from './slice';

const SYNC_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;

function* registerDevice(context: SyncContext): SagaIterator {
  const {api, database, installation, member} = context;
  if (
    database.cache.manifest.isDeviceRegistered &&
    installation.getDeviceCode(member.businessId) !== null
  ) {
    return;
  }
  const path = {installationId: installation.getId()};
  const device: ApiResponse<'put', '/devices/{installationId}'> = yield call(
    () => api.put('/devices/{installationId}', {path}),
  );
  yield writeAndPublish(() => {
    installation.setDeviceCode(member.businessId, device.deviceCode);
    database.cache.updateManifest({isDeviceRegistered: true});
  });
}

function* pushThenPull(context: SyncContext): SagaIterator {
  const {cache} = context.database;
  const {cacheId} = cache.manifest;
  yield call(registerDevice, context);
  try {
    yield call(pushOutbox, context);
  } catch (error) {
    // A batch that the server cannot process must not also stop the downloads.
    if (hasStatusCode(error, 500)) {
      yield call(pullChanges, context);
    }
    throw error;
  }
  yield call(pullChanges, context);
  if (cache.manifest.cacheId !== cacheId) {
    context.logger.warn('epoch_changed');
    yield call(pushThenPull, context);
  }
}

/** A 403 can mean that the member was reassigned or deactivated. */
function* checkAccess({logger}: SyncContext): SagaIterator {
  try {
    yield putThunk(refreshSession());
  } catch (error) {
    logger.warn('membership_check_failed', {code: getErrorCode(error)});
  }
}

/** Returns whether the attempt succeeded. */
function* attemptSync(context: SyncContext): SagaIterator<boolean> {
  yield put(syncStarted());
  try {
    yield call(pushThenPull, context);
    yield put(syncSucceeded());
    return true;
  } catch (error) {
    const code = getErrorCode(error);
    context.logger.warn('sync_failed', {
      code,
      ...(code === 'unknown_error' && {error: String(error)}),
    });
    if (hasStatusCode(error, 403)) {
      yield call(checkAccess, context);
    }
    yield put(syncFailed(code));
    return false;
  }
}

/** Jitter keeps a recovering server from meeting every phone at once. */
function getDelayMs({adapters}: SyncContext, failureCount: number) {
  if (failureCount === 0) {
    return SYNC_INTERVAL_MS;
  }
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  const jitter = 0.5 + getRandomFraction(adapters.randomSource) / 2;
  return Math.min(backoffMs, SYNC_INTERVAL_MS) * jitter;
}

/** Offline, only the timer and the user try, in case the phone is wrong about it. */
function* waitForTrigger(triggers: TakeableChannel<Action>): SagaIterator {
  while (true) {
    const action: Action = yield take(triggers);
    if (syncRequested.match(action) || (yield select(selectIsOnline))) {
      return;
    }
  }
}

function* runSyncLoop(services: Services): SagaIterator {
  const {database, sessions, adapters} = services;
  const member = sessions.session?.member;
  if (database === null || !member) {
    return;
  }
  const context = {...services, database, member};
  // Any number of triggers during an attempt cause one further attempt.
  const triggers = yield actionChannel(
    [
      syncRequested.type,
      mutationSaved.type,
      branchSwitched.type,
      pushMessageReceived.type,
      isResumption,
    ],
    buffers.sliding(1),
  );
  yield fork(maintainPushRegistration, services);
  let failureCount = 0;
  try {
    while (true) {
      const isSuccess: boolean = yield call(attemptSync, context);
      failureCount = isSuccess ? 0 : failureCount + 1;
      yield race([
        call(waitForTrigger, triggers),
        wait(adapters.clock, getDelayMs(context, failureCount)),
      ]);
    }
  } finally {
    triggers.close();
  }
}

export function* syncSaga(services: Services) {
  yield takeLatest(sessionChanged.type, runSyncLoop, services);
}
