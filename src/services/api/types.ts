import type {paths} from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have a route for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = paths[Path][Method];

export type ApiBody<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends {
    requestBody?: {content: {'application/json': infer Body extends object}};
  }
    ? Body
    : never;

type SuccessBody<Responses> = Responses[keyof Responses & (200 | 201)] extends {
  content: {'application/json': infer Body};
}
  ? Body
  : void;

export type ApiResponse<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> =
  Operation<Method, Path> extends {responses: infer Responses}
    ? SuccessBody<Responses>
    : never;

/** The route's `path` and `query` parameters. */
export type ApiParameters<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> =
  Operation<Method, Path> extends {parameters: infer Parameters}
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

interface TransportOptions {
  timeoutMs?: number;
  /** Authorizes the request with this token instead of the session's. */
  accessToken?: string;
}

type ApiOptions<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = ApiParameters<Method, Path> &
  TransportOptions &
  (Operation<Method, Path> extends {
    requestBody: {content: {'application/json': infer Body}};
  }
    ? {body: Body}
    : {body?: ApiBody<Method, Path> | FormData});

/** `options` can be omitted when the route requires none of them. */
export type ApiMethod<Method extends HttpMethod> = <
  Path extends ApiPath<Method>,
>(
  path: Path,
  ...options: object extends ApiOptions<Method, Path>
    ? [options?: ApiOptions<Method, Path>]
    : [options: ApiOptions<Method, Path>]
) => Promise<ApiResponse<Method, Path>>;

/** What every route's options have in common. */
export interface RequestOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}
