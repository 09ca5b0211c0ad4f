import type {RequestHandler} from '../adapters/fakeHttpTransport';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The path with its query string. */
  url: string;
  accessToken?: string;
  body?: object;
}

export interface ApiResponse {
  status: number;
  body: unknown;
}

/** Reaches a running server, where the in-memory server offers `handleRequest`. */
export function createHttpHandler(apiUrl: string): RequestHandler {
  return async ({url, ...options}) => {
    const response = await fetch(apiUrl + url, options);
    return {status: response.status, body: await response.text()};
  };
}

export async function sendRequest(
  handleRequest: RequestHandler,
  {method, url, accessToken, body}: ApiRequest,
): Promise<ApiResponse> {
  const response = await handleRequest({
    method,
    url,
    headers: {
      ...(accessToken && {authorization: `Bearer ${accessToken}`}),
      ...(body && {'content-type': 'application/json'}),
    },
    body: body && JSON.stringify(body),
  });
  return {
    status: response.status,
    body: response.body ? JSON.parse(response.body) : null,
  };
}

/** Returns the body of a successful response, and throws on any other. */
export async function requestBody<Body>(
  handleRequest: RequestHandler,
  request: ApiRequest,
): Promise<Body> {
  const {status, body} = await sendRequest(handleRequest, request);
  if (status >= 300) {
    throw new Error(
      `${request.method} ${request.url} returned ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body as Body;
}
