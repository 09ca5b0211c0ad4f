import type {Action} from '@reduxjs/toolkit';
import {buffers, eventChannel} from 'redux-saga';
import {call, put, putResolve, take} from 'redux-saga/effects';

import type {Clock} from '../adapters/clock/Clock';
import type {AppThunk} from './types';

/** Dispatches `thunk`, waits for it and rethrows its error. */
export function putThunk(thunk: AppThunk<unknown>) {
  // redux-saga passes any value to the store, but its types allow only actions.
  return putResolve(thunk as unknown as Action);
}

/** Like redux-saga's `delay`, on the clock adapter so that tests control it. */
export function wait(clock: Clock, delayMs: number) {
  return call(function* () {
    const timer = eventChannel<true>(emit =>
      clock.startTimer(() => emit(true), delayMs),
    );
    try {
      yield take(timer);
    } finally {
      timer.close();
    }
  });
}

/** Dispatches each action that `subscribe` emits, until it is cancelled. */
export function forwardActions(
  subscribe: (emit: (action: Action) => void) => () => void,
) {
  return call(function* () {
    const actions = eventChannel<Action>(subscribe, buffers.expanding());
    try {
      while (true) {
        const action: Action = yield take(actions);
        yield put(action);
      }
    } finally {
      actions.close();
    }
  });
}
