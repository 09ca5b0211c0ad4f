import {put, race, take} from 'redux-saga/effects';

import type {Services} from '../../services/createServices';
import {putThunk, wait} from '../effects';
import {
  clockSkewMeasured,
  foregroundChanged,
  syncSucceeded,
} from '../sync/slice';
import {updateCurrentTime} from './thunks';

const MINUTE_MS = 60_000;

/** Ticks on each whole minute, so the day rolls over exactly at midnight. */
export function* timeSaga({adapters: {clock}, businessClock}: Services) {
  while (true) {
    yield putThunk(updateCurrentTime());
    yield put(clockSkewMeasured(businessClock.getSkewMs()));
    yield race([
      wait(clock, MINUTE_MS - (clock.getTime() % MINUTE_MS)),
      take([foregroundChanged.type, syncSucceeded.type]),
    ]);
  }
}
