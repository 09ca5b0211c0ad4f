import axios, {type AxiosInstance, type AxiosResponse} from 'axios';

import type {HttpTransport} from '../../adapters/httpTransport/HttpTransport';
import {ApiError} from './ApiError';
import type {HttpMethod, RequestOptions} from './types';

const DEFAULT_TIMEOUT_MS = 30_000;

function fillPath(template: string, values: RequestOptions['path'] = {}) {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function getContentType(body: unknown) {
  if (body === undefined) {
    // `false` stops axios from sending its default.
    return false;
  }
  return body instanceof FormData ? 'multipart/form-data' : 'application/json';
}

function parseObject(text: string): {code?: unknown; message?: unknown} | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** A captive portal or a proxy answers with HTML, under any status code. */
function parseResponse({status, data}: AxiosResponse<string>): unknown {
  if (status === 204) {
    return undefined;
  }
  const body = parseObject(data);
  if (body !== null && status >= 200 && status < 300) {
    return body;
  }
  throw typeof body?.code === 'string'
    ? new ApiError(body.code, status, String(body.message))
    : new ApiError('invalid_response', status, 'The body is not the API JSON');
}

/** Sends one request, and turns each kind of failure into an `ApiError`. */
export class HttpClient {
  private readonly instance: AxiosInstance;

  constructor(
    transport: HttpTransport,
    private readonly getServerAddress: () => string,
  ) {
    this.instance = axios.create({
      adapter: transport,
      responseType: 'text',
      transformResponse: [],
      validateStatus: null,
    });
  }

  getUrl(path: string, options: RequestOptions): string {
    return this.instance.getUri({
      baseURL: this.getServerAddress(),
      url: fillPath(path, options.path),
      params: options.query,
    });
  }

  async send(method: HttpMethod, path: string, options: RequestOptions) {
    const {body, accessToken, timeoutMs = DEFAULT_TIMEOUT_MS} = options;
    const response = await this.instance
      .request<string>({
        method,
        baseURL: this.getServerAddress(),
        url: fillPath(path, options.path),
        params: options.query,
        data: body,
        timeout: timeoutMs,
        headers: {
          Authorization: accessToken ? `Bearer ${accessToken}` : false,
          'Content-Type': getContentType(body),
        },
      })
      .catch((error: unknown) => {
        throw new ApiError('network_error', 0, String(error));
      });
    return parseResponse(response);
  }
}
