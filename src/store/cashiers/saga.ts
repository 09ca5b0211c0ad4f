import {select, takeEvery} from 'redux-saga/effects';

import {getErrorCode} from '../../services/api/ApiError';
import type {Services} from '../../services/createServices';
import {putThunk} from '../effects';
import {databaseChanged} from '../records/actions';
import {sessionChanged} from '../session/slice';
import type {AppThunk} from '../types';
import {selectDepartedCashiers} from './selectors';
import {cashiersLoaded, type Cashier} from './slice';
import {loadCashiers, removeCashier} from './thunks';

function* updateCashiers({logger}: Services, thunk: AppThunk<Promise<void>>) {
  try {
    yield putThunk(thunk);
  } catch (error) {
    logger.error('cashier_update_failed', {code: getErrorCode(error)});
  }
}

function* removeDepartedCashiers(services: Services) {
  const cashiers: Cashier[] = yield select(selectDepartedCashiers);
  for (const {userId} of cashiers) {
    yield* updateCashiers(services, removeCashier(userId));
  }
}

export function* cashiersSaga(services: Services) {
  yield takeEvery(
    sessionChanged.type,
    updateCashiers,
    services,
    loadCashiers(),
  );
  yield takeEvery(
    [databaseChanged.type, cashiersLoaded.type],
    removeDepartedCashiers,
    services,
  );
}
