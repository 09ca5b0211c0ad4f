import {all, call} from 'redux-saga/effects';

import type {Services} from '../services/createServices';
import {cashiersSaga} from './cashiers/saga';
import {deviceSaga} from './device/saga';
import {lastReportSaga} from './reports/lastReport';
import {sessionSaga} from './session/saga';
import {syncSaga} from './sync/saga';
import {timeSaga} from './time/saga';

export function* rootSaga(services: Services) {
  yield all([
    call(cashiersSaga, services),
    call(deviceSaga, services),
    call(lastReportSaga, services),
    call(sessionSaga, services),
    call(syncSaga, services),
    call(timeSaga, services),
  ]);
}
