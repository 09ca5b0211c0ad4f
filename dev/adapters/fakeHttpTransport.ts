import axios from 'axios';

import type {HttpTransport} from '../../src/adapters/httpTransport/HttpTransport';

export interface FakeRequest {
  /** Upper case, such as `POST`. */
  method: string;
  /** The path and query string, such as `/sync/pull?since=1`. */
  url: string;
  headers: Record<string, string>;
  body: string | undefined;
}

export interface FakeResponse {
  status: number;
  body: string;
}

/** Rejecting stands for a network failure. */
export type RequestHandler = (request: FakeRequest) => Promise<FakeResponse>;

/** Routes the API client's requests to `handleRequest` instead of a socket. */
export function createFakeHttpTransport(
  handleRequest: RequestHandler,
): HttpTransport {
  return async config => {
    const response = await handleRequest({
      method: String(config.method).toUpperCase(),
      url: axios.getUri({url: config.url, params: config.params}),
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
          name.toLowerCase(),
          String(value),
        ]),
      ),
      body: typeof config.data === 'string' ? config.data : undefined,
    });
    return {
      status: response.status,
      statusText: '',
      headers: {},
      data: response.body,
      config,
    };
  };
}
