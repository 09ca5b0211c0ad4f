import {combineReducers} from '@reduxjs/toolkit';

import {alertsSlice} from './alerts/slice';
import {serverApi} from './api/serverApi';
import {cashiersSlice} from './cashiers/slice';
import {outboxReducer} from './outbox/reducer';
import {preferencesSlice} from './preferences/slice';
import {recordsReducer} from './records/reducer';
import {sessionSlice} from './session/slice';
import {syncSlice} from './sync/slice';

export const rootReducer = combineReducers({
  alerts: alertsSlice.reducer,
  cashiers: cashiersSlice.reducer,
  outbox: outboxReducer,
  preferences: preferencesSlice.reducer,
  records: recordsReducer,
  serverApi: serverApi.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});
