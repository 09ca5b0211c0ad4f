import {StorageError} from '../storage/StorageError';

export class ApiError extends Error {
  /**
   * `code` is the server's, or `network_error` when no response arrived
   * (`statusCode` 0), or `invalid_response` when it was not the API's JSON.
   */
  constructor(
    readonly code: string,
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** The code that the app translates into a message. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof StorageError
    ? error.code
    : 'unknown_error';
}

export function hasStatusCode(error: unknown, ...statusCodes: number[]) {
  return error instanceof ApiError && statusCodes.includes(error.statusCode);
}

/** True when the API itself refused the request, so repeating it cannot help. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'invalid_response' &&
    error.statusCode >= 400 &&
    error.statusCode < 500 &&
    !hasStatusCode(error, 401, 408, 429)
  );
}
