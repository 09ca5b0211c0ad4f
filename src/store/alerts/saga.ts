import {TIME_ZONES} from '@kilau/domain';
import type {Action} from '@reduxjs/toolkit';
import {buffers, type TakeableChannel} from 'redux-saga';
import {actionChannel, all, call, take} from 'redux-saga/effects';

import type {LocalNotifications} from '../../adapters/notifications/LocalNotifications';
import {putThunk} from '../effects';
import {selectAllOrders} from '../orders/selectors';
import {selectLanguage} from '../preferences/selectors';
import {preferencesSlice} from '../preferences/slice';
import {databaseChanged} from '../records/actions';
import {selectSessionStatus} from '../session/selectors';
import {sessionChanged} from '../session/slice';
import {foregroundChanged} from '../sync/slice';
import type {AppThunk} from '../types';
import {AlertScheduler} from './AlertScheduler';
import {planDueAlerts, planUnsentAlert} from './planAlerts';
import {selectAlertPermission} from './selectors';
import {alertPermissionChanged} from './slice';
import {loadAlertPermission} from './thunks';

const updateAlerts =
  (scheduler: AlertScheduler): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {adapters, logger, outbox}) => {
    const state = getState();
    if (
      selectAlertPermission(state) !== 'granted' ||
      selectSessionStatus(state) === 'loading'
    ) {
      return;
    }
    const now = adapters.clock.getTime();
    // Without a branch there are no orders, so the time zone has no effect.
    const timeZone = state.records.branch?.timeZone ?? TIME_ZONES[0];
    const alerts = [
      ...planDueAlerts(selectAllOrders(state), now, timeZone),
      // The whole outbox: records stay on the phone after their author signs out.
      planUnsentAlert(outbox.getEntries()),
    ];
    try {
      await scheduler.update(alerts, selectLanguage(state), now);
    } catch (error) {
      logger.warn('alert_scheduling_failed', {error: String(error)});
    }
  };

/** Keeps the system's scheduled notifications in step with the store. */
function* scheduleAlerts(notifications: LocalNotifications) {
  const scheduler = new AlertScheduler(notifications);
  const changes: TakeableChannel<Action> = yield actionChannel(
    [
      alertPermissionChanged.type,
      databaseChanged.type,
      sessionChanged.type,
      ...Object.values(preferencesSlice.actions).map(({type}) => type),
    ],
    buffers.sliding(1),
  );
  while (true) {
    yield take(changes);
    yield putThunk(updateAlerts(scheduler));
  }
}

/** The user can change the permission in the system's settings at any time. */
function* trackPermission(notifications: LocalNotifications) {
  while (true) {
    yield putThunk(loadAlertPermission(notifications));
    yield take(foregroundChanged.type);
  }
}

export function* alertsSaga(notifications: LocalNotifications) {
  yield all([
    call(scheduleAlerts, notifications),
    call(trackPermission, notifications),
  ]);
}
