import type {RootState} from '../types';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export const selectIsOnline = (state: RootState) => state.sync.isOnline;

export const selectIsForeground = (state: RootState) => state.sync.isForeground;

export const selectIsSyncing = (state: RootState) => state.sync.isSyncing;

/** Set while entries are being uploaded. */
export const selectSyncProgress = (state: RootState) => state.sync.progress;

export const selectSyncErrorCode = (state: RootState) => state.sync.errorCode;

/** `null` until the selected branch has been downloaded completely. */
export const selectLastSyncedAt = (state: RootState) => state.sync.lastSyncedAt;

export const selectIsClockWrong = (state: RootState) =>
  Math.abs(state.sync.clockSkewMs) > MAX_CLOCK_SKEW_MS;
