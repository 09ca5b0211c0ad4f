import {takeLatest} from 'redux-saga/effects';

import {getErrorCode} from '../../services/api/ApiError';
import type {Services} from '../../services/createServices';
import {storeStarted} from '../actions';
import {putThunk} from '../effects';
import {isResumption} from '../sync/slice';
import {refreshSession} from './thunks';

/** A member learns of changes through sync. A user who is none has to ask. */
function* checkMembership({sessions, logger}: Services) {
  if (sessions.session?.member !== null) {
    return;
  }
  try {
    yield putThunk(refreshSession());
  } catch (error) {
    logger.warn('membership_check_failed', {code: getErrorCode(error)});
  }
}

export function* sessionSaga(services: Services) {
  yield takeLatest(
    [storeStarted.type, isResumption],
    checkMembership,
    services,
  );
}
