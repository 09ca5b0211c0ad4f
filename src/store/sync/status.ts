import {selectFailedCount, selectPendingCount} from '../outbox/selectors';
import type {RootState} from '../types';
import {selectIsOnline, selectSyncErrorCode} from './selectors';

type SyncStatus = 'failed' | 'offline' | 'unreachable' | 'pending' | 'synced';

/** The one state that matters most to the cashier. */
export function selectSyncStatus(state: RootState): SyncStatus {
  if (selectFailedCount(state) > 0) {
    return 'failed';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncErrorCode(state)) {
    return 'unreachable';
  }
  return selectPendingCount(state) > 0 ? 'pending' : 'synced';
}
