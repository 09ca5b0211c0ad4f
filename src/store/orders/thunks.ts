import type {Order} from '@kilau/domain';

import type {ApiParameters} from '../../services/api/types';
import type {RecordLists} from '../../services/cache/recordKinds';
import {publishDatabase} from '../records/publishDatabase';
import type {AppThunk} from '../types';

export type OrderQuery = ApiParameters<'get', '/orders'>['query'];

/** Drops a response that outlived the cache for which it was requested. */
const cacheResponse =
  <Response extends RecordLists>(
    request: Promise<Response>,
  ): AppThunk<Promise<Response>> =>
  async (dispatch, _getState, services) => {
    const {database} = services;
    const cacheId = database?.cache.manifest.cacheId;
    const response = await request;
    if (
      services.database === database &&
      database?.cache.manifest.cacheId === cacheId
    ) {
      try {
        database?.putRecords(response);
      } finally {
        dispatch(publishDatabase());
      }
    }
    return response;
  };

/** Puts a page of the server's orders in the cache, where they can be changed. */
export const fetchOrders =
  (
    query: OrderQuery,
  ): AppThunk<Promise<{orders: Order[]; cursor: string | null}>> =>
  (dispatch, _getState, {api}) =>
    dispatch(cacheResponse(api.get('/orders', {query})));

export const fetchOrder =
  (id: string): AppThunk<Promise<Order>> =>
  async (dispatch, _getState, {api}) => {
    const request = api.get('/orders/{id}', {path: {id}});
    await dispatch(cacheResponse(request.then(order => ({orders: [order]}))));
    return request;
  };
