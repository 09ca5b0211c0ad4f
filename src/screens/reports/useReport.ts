import {useEffect, useMemo} from 'react';
import {useApiQuery} from '../../store/api/useApiQuery';
import {useAppDispatch} from '../../store/hooks';
import {
  readLastReport,
  saveLastReport,
  type ReportQuery,
} from '../../store/reports/lastReport';
import {getPreviousRange} from './reportRanges';

/** Loads a report and its previous period. After a failure, returns the last stored result. */
export function useReport({from, to, branchId}: ReportQuery) {
  const dispatch = useAppDispatch();
  const current = useApiQuery('/reports', {
    query: {from, to, branch: branchId},
  });
  const previous = useApiQuery('/reports', {
    query: {...getPreviousRange({from, to}), branch: branchId},
  });
  const {data: report, errorCode} = current;
  const previousRevenue = previous.data?.revenueReceived ?? 0;
  const isWaitingForPrevious = previous.isLoading;
  const isUpToDate = !current.isFetching && errorCode === null;

  const loadedResult = useMemo(
    () =>
      report && !isWaitingForPrevious
        ? {query: {from, to, branchId}, report, previousRevenue}
        : undefined,
    [branchId, from, isWaitingForPrevious, previousRevenue, report, to],
  );

  useEffect(() => {
    if (loadedResult && isUpToDate) {
      dispatch(saveLastReport(loadedResult));
    }
  }, [dispatch, isUpToDate, loadedResult]);

  const stored = useMemo(
    () => (errorCode ? dispatch(readLastReport()) : undefined),
    [dispatch, errorCode],
  );

  return {
    result: stored?.result ?? loadedResult,
    /** Set when `result` is the stored one. */
    staleSince: stored?.fetchedAt,
    errorCode,
    refetch: () => Promise.all([current.refetch(), previous.refetch()]),
  };
}
