import type {
  ApiParameters,
  ApiPath,
  ApiResponse,
  RequestOptions,
} from '../../services/api/types';
import {serverApi, type GetRequest} from './serverApi';

type Cursor = string | null;

const pagedApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getPages: build.infiniteQuery<{cursor: Cursor}, GetRequest, Cursor>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.cursor,
      },
      query: ({queryArg: {path, options}, pageParam}) => ({
        path,
        options: {
          ...options,
          query: {...options.query, cursor: pageParam ?? undefined},
        },
      }),
    }),
  }),
});

/** Like `useApiQuery`, for a route whose response has the `cursor` of its next page. */
export function usePagedApiQuery<Path extends ApiPath<'get'>>(
  path: Path,
  parameters: ApiParameters<'get', Path> & RequestOptions,
) {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    pagedApi.useGetPagesInfiniteQuery({path, options: parameters});
  return {
    pages: currentData?.pages as ApiResponse<'get', Path>[] | undefined,
    errorCode: isFetching ? null : (error?.code ?? null),
    isFetching,
    hasMore: hasNextPage,
    loadMore: () => (hasNextPage && !isFetching ? fetchNextPage() : undefined),
    refetch,
  };
}
