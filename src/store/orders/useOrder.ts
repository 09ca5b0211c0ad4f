import type {Order} from '@kilau/domain';
import {useCallback, useEffect, useState} from 'react';

import {getErrorCode} from '../../services/api/ApiError';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectIsOnline} from '../sync/selectors';
import {selectOrderById} from './selectors';
import {fetchOrder} from './thunks';

interface FetchResult {
  id: string;
  order?: Order;
  errorCode?: string;
}

/**
 * The order from the phone, or else from the server. Another branch's order is
 * read-only until the owner switches to that branch.
 */
export function useOrder(id: string) {
  const dispatch = useAppDispatch();
  const localOrder = useAppSelector(state => selectOrderById(state, id));
  const branchId = useAppSelector(state => state.records.branch?.id);
  const isOnline = useAppSelector(selectIsOnline);
  const [latestResult, setLatestResult] = useState<FetchResult>();
  const [attemptCount, setAttemptCount] = useState(0);
  const isMissing = localOrder === undefined;

  useEffect(() => {
    let isCurrent = isMissing;
    if (isMissing) {
      setLatestResult(undefined);
      dispatch(fetchOrder(id)).then(
        order => isCurrent && setLatestResult({id, order}),
        error =>
          isCurrent && setLatestResult({id, errorCode: getErrorCode(error)}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isMissing, isOnline, attemptCount]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const result =
    isMissing && latestResult?.id === id ? latestResult : undefined;
  const order = localOrder ?? result?.order;
  return {
    order,
    isOtherBranch: order !== undefined && order.branchId !== branchId,
    isLoading: isMissing && result === undefined,
    errorCode: result?.errorCode ?? null,
    retry,
  };
}
