import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import {getErrorCode} from '../../services/api/ApiError';
import type {RequestOptions} from '../../services/api/types';
import type {Services} from '../../services/createServices';

export interface GetRequest {
  path: string;
  options: RequestOptions;
}

interface QueryError {
  code: string;
}

const sendRequest: BaseQueryFn<GetRequest, unknown, QueryError> = async (
  {path, options},
  {extra},
) => {
  try {
    return {data: await (extra as Services).api.request('get', path, options)};
  } catch (error) {
    return {error: {code: getErrorCode(error)}};
  }
};

/** Data that only online screens show. It is dropped when no screen uses it. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendRequest,
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    getResource: build.query<unknown, GetRequest>({query: request => request}),
  }),
});
