import {LIMITS} from '@kilau/domain';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {getErrorCode} from '../../services/api/ApiError';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectIsOnline} from '../sync/selectors';
import type {OrderFilter} from './orderFilter';
import {selectOrderById} from './selectors';
import {fetchOrders, type OrderQuery} from './thunks';
import type {AppThunk} from '../types';

const SEARCH_DEBOUNCE_MS = 500;
const MIN_SEARCH_LENGTH = 3;

interface Options {
  filter?: OrderFilter;
  searchText?: string;
  customerId?: string;
}

interface Paging {
  query: OrderQuery;
  /** `undefined` before the first page and `null` after the last. */
  cursor?: string | null;
  isLoading: boolean;
  errorCode: string | null;
}

/** The phone always has every open, owed or recently changed order. */
function isFullyCached({status, paymentState, attention}: OrderFilter) {
  return (
    attention !== undefined ||
    (status !== undefined && status !== 'delivered' && status !== 'void') ||
    (paymentState !== undefined && paymentState !== 'paid')
  );
}

/** Returns the next cursor, after the first page that has an order not yet shown. */
const fetchUnseenOrders =
  (query: OrderQuery, cursor?: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    const state = getState();
    const page = await dispatch(fetchOrders({...query, cursor}));
    return page.cursor !== null &&
      page.orders.every(order => selectOrderById(state, order.id))
      ? dispatch(fetchUnseenOrders(query, page.cursor))
      : page.cursor;
  };

/**
 * Continues a list into the server's older orders. They go into the cache, so
 * the selectors return them. A search loads its first page by itself.
 */
export function useOlderOrders({
  filter = {},
  searchText = '',
  customerId,
}: Options) {
  const dispatch = useAppDispatch();
  const branchId = useAppSelector(state => state.records.branch?.id);
  const isOnline = useAppSelector(selectIsOnline);
  const {status, paymentState, from, to} = filter;
  const search = searchText.trim().slice(0, LIMITS.nameLength) || undefined;
  const query = useMemo(
    () => ({branchId, customerId, status, paymentState, from, to, search}),
    [branchId, customerId, status, paymentState, from, to, search],
  );
  const [latestPaging, setPaging] = useState<Paging>();
  const paging = latestPaging?.query === query ? latestPaging : undefined;
  const cursor = paging?.cursor;
  const hasMore =
    isOnline &&
    cursor !== null &&
    !isFullyCached(filter) &&
    (search === undefined || search.length >= MIN_SEARCH_LENGTH);
  const loadingQuery = useRef<OrderQuery>(undefined);

  const loadMore = useCallback(async () => {
    if (!hasMore || loadingQuery.current === query) {
      return;
    }
    loadingQuery.current = query;
    setPaging({query, cursor, isLoading: true, errorCode: null});
    const result = await dispatch(fetchUnseenOrders(query, cursor)).then(
      nextCursor => ({cursor: nextCursor, errorCode: null}),
      error => ({cursor, errorCode: getErrorCode(error)}),
    );
    if (loadingQuery.current === query) {
      loadingQuery.current = undefined;
      setPaging({query, isLoading: false, ...result});
    }
  }, [dispatch, query, cursor, hasMore]);

  const needsFirstSearch = search !== undefined && hasMore && !paging;
  useEffect(() => {
    if (needsFirstSearch) {
      const timer = setTimeout(loadMore, SEARCH_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [needsFirstSearch, loadMore]);

  return {
    loadMore,
    hasMore,
    isLoading: needsFirstSearch || (paging?.isLoading ?? false),
    errorCode: paging?.errorCode ?? null,
  };
}
