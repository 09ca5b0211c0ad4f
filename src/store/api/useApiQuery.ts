import type {
  ApiParameters,
  ApiPath,
  ApiResponse,
  RequestOptions,
} from '../../services/api/types';
import {serverApi} from './serverApi';

/** Loads a `GET` route, and again when `parameters` change or the phone reconnects. */
export function useApiQuery<Path extends ApiPath<'get'>>(
  path: Path,
  parameters?: ApiParameters<'get', Path> & RequestOptions,
  {skip = false} = {},
) {
  const {currentData, error, isFetching, refetch} =
    serverApi.useGetResourceQuery({path, options: parameters ?? {}}, {skip});
  return {
    data: currentData as ApiResponse<'get', Path> | undefined,
    errorCode: isFetching ? null : (error?.code ?? null),
    /** There is nothing to show yet for the current `parameters`. */
    isLoading: isFetching && currentData === undefined,
    isFetching,
    refetch,
  };
}
