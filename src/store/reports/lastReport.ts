import type {Report} from '@kilau/domain';
import {takeEvery} from 'redux-saga/effects';
import type {Services} from '../../services/createServices';
import {readJson} from '../../services/storage/readJson';
import {tryWrite} from '../../services/storage/StorageError';
import {selectOptionalMember} from '../session/selectors';
import {sessionChanged} from '../session/slice';
import {getCurrentTime} from '../time/thunks';
import type {AppThunk} from '../types';

const STORAGE_KEY = 'reports/last';

export interface ReportQuery {
  from: string;
  to: string;
  /** `undefined` covers all branches. */
  branchId?: string;
}

export interface ReportResult {
  query: ReportQuery;
  report: Report;
  /** Also 0 when the previous period failed to load, which hides the comparison. */
  previousRevenue: number;
}

interface StoredReport {
  result: ReportResult;
  memberId: string | undefined;
  fetchedAt: string;
}

export const saveLastReport =
  (result: ReportResult): AppThunk =>
  (dispatch, getState, {storage, logger}) => {
    const stored: StoredReport = {
      result,
      memberId: selectOptionalMember(getState())?.id,
      fetchedAt: dispatch(getCurrentTime()),
    };
    if (!tryWrite(() => storage.setItem(STORAGE_KEY, JSON.stringify(stored)))) {
      logger.warn('report_write_failed');
    }
  };

export const readLastReport =
  (): AppThunk<StoredReport | undefined> =>
  (_dispatch, getState, {storage}) => {
    const stored = readJson<StoredReport>(storage, STORAGE_KEY);
    return stored?.memberId === selectOptionalMember(getState())?.id
      ? stored
      : undefined;
  };

/** A report is the owner's data, so it leaves the phone with the owner's session. */
export function* lastReportSaga({storage}: Services) {
  yield takeEvery(sessionChanged, ({payload: {session}}) => {
    if (
      session?.member?.role !== 'owner' &&
      storage.getItem(STORAGE_KEY) !== undefined
    ) {
      tryWrite(() => storage.removeItem(STORAGE_KEY));
    }
  });
}
