import type {Order} from '@kilau/domain';
import {createSelector} from '@reduxjs/toolkit';

import {selectRecordSyncState} from '../outbox/selectors';
import {getValue} from '../records/shardedMap';
import {selectDayContext} from '../time/selectors';
import type {RootState} from '../types';
import {isFilterEmpty, matchesFilter, type OrderFilter} from './orderFilter';
import {createSearchIndex, searchOrders} from './searchOrders';

/** The selected branch's orders, newest first. */
export const selectAllOrders = (state: RootState) => state.records.orders.list;

export const selectOrderById = (state: RootState, id: string) =>
  getValue(state.records.orders.byId, id);

const selectFilteredOrders = createSelector(
  [
    selectAllOrders,
    selectDayContext,
    (_state: RootState, filter: OrderFilter) => filter,
  ],
  (orders, day, filter) =>
    orders.filter(order => matchesFilter(order, filter, day)),
);

function selectOrdersByFilter(state: RootState, filter: OrderFilter) {
  return isFilterEmpty(filter)
    ? selectAllOrders(state)
    : selectFilteredOrders(state, filter);
}

const selectSearchIndex = createSelector(
  [selectOrdersByFilter, (state: RootState) => state.records.customers.byId],
  createSearchIndex,
);

const selectSearchResults = createSelector(
  [
    (state: RootState, filter: OrderFilter) => selectSearchIndex(state, filter),
    (_state: RootState, _filter: OrderFilter, searchText: string) => searchText,
  ],
  searchOrders,
);

/** The result is memoized by the identity of `filter`. */
export function selectOrders(
  state: RootState,
  filter: OrderFilter,
  searchText = '',
): readonly Order[] {
  const trimmedText = searchText.trim();
  return trimmedText === ''
    ? selectOrdersByFilter(state, filter)
    : selectSearchResults(state, filter, trimmedText);
}

export const selectCustomerOrders = createSelector(
  [selectAllOrders, (_state: RootState, customerId: string) => customerId],
  (orders, customerId) =>
    orders.filter(order => order.customerId === customerId),
);

export const selectOrderByTrackingToken = (state: RootState, token: string) =>
  selectAllOrders(state).find(order => order.trackingToken === token);

export const selectOrderSyncState = selectRecordSyncState;
