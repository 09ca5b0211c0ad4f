import {
  type Action,
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {databaseChanged} from '../records/actions';
import {sessionChanged} from '../session/slice';

interface SyncProgress {
  sentCount: number;
  totalCount: number;
}

interface SyncState {
  isOnline: boolean;
  isForeground: boolean;
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the latest attempt failed. */
  errorCode: string | null;
  lastSyncedAt: string | null;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs: number;
}

const IDLE_STATE = {isSyncing: false, progress: null, errorCode: null};

const initialState: SyncState = {
  ...IDLE_STATE,
  isOnline: true,
  isForeground: true,
  lastSyncedAt: null,
  clockSkewMs: 0,
};

/** The user asked. It is attempted even when the phone seems to be offline. */
export const syncRequested = createAction('sync/syncRequested');
export const mutationSaved = createAction('sync/mutationSaved');
export const branchSwitched = createAction('sync/branchSwitched');
export const pushMessageReceived = createAction('sync/pushMessageReceived');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    progressChanged(state, action: PayloadAction<SyncProgress | null>) {
      state.progress = action.payload;
    },
    clockSkewMeasured(state, action: PayloadAction<number>) {
      state.clockSkewMs = action.payload;
    },
    syncSucceeded: state => ({...state, ...IDLE_STATE}),
    syncFailed: (state, action: PayloadAction<string>) => ({
      ...state,
      ...IDLE_STATE,
      errorCode: action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionChanged, state => ({...state, ...IDLE_STATE}))
      .addCase(databaseChanged, (state, action) => {
        state.lastSyncedAt = action.payload.lastSyncedAt;
      }),
});

export const {
  clockSkewMeasured,
  connectivityChanged,
  foregroundChanged,
  progressChanged,
  syncFailed,
  syncStarted,
  syncSucceeded,
} = syncSlice.actions;

/** The phone has reconnected, or the app has returned to the foreground. */
export function isResumption(action: Action): boolean {
  return (
    (connectivityChanged.match(action) || foregroundChanged.match(action)) &&
    action.payload
  );
}
