import type {Clock} from '../../adapters/clock/Clock';
import type {Session, Tokens} from '../session/Session';
import type {SessionManager} from '../session/SessionManager';
import {ApiError} from './ApiError';
import type {HttpClient} from './HttpClient';
import type {
  ApiMethod,
  ApiParameters,
  ApiPath,
  HttpMethod,
  RequestOptions,
} from './types';

/** A later refusal can be an ordinary expiry, as when the app was suspended. */
const FRESH_TOKEN_MAX_AGE_MS = 60_000;

function isUnauthorized(error: unknown) {
  return error instanceof ApiError && error.code === 'unauthorized';
}

export function createApiClient(
  http: HttpClient,
  sessions: SessionManager,
  clock: Clock,
) {
  /** Concurrent requests that a token failed share one refresh of it. */
  const refreshes = new Map<Tokens, Promise<Tokens | null>>();

  async function sendRefresh(tokens: Tokens) {
    try {
      const body = {refreshToken: tokens.refreshToken};
      const response = await http.send('post', '/auth/refresh', {body});
      return await sessions.rotateTokens(tokens, response as Tokens);
    } catch (error) {
      if (isUnauthorized(error)) {
        await sessions.expire(tokens);
      }
      throw error;
    } finally {
      refreshes.delete(tokens);
    }
  }

  /** Resolves to the new tokens, or to `null` when `tokens` were already replaced. */
  async function refreshTokens(tokens: Tokens) {
    if (!refreshes.has(tokens) && sessions.session?.tokens === tokens) {
      refreshes.set(tokens, sendRefresh(tokens));
    }
    return refreshes.get(tokens) ?? null;
  }

  /** Repeats a request that `refusal` answered. A second refusal of a fresh token signs out. */
  async function refreshAndResend(
    session: Session,
    send: (tokens: Tokens) => Promise<unknown>,
    refusal: unknown,
  ) {
    const refreshTime = clock.getTime();
    const freshTokens = await refreshTokens(session.tokens);
    // The request must never be repeated as the next cashier.
    if (sessions.session?.user.id !== session.user.id) {
      throw refusal;
    }
    try {
      return await send(sessions.session.tokens);
    } catch (error) {
      if (
        isUnauthorized(error) &&
        freshTokens !== null &&
        clock.getTime() - refreshTime < FRESH_TOKEN_MAX_AGE_MS
      ) {
        await sessions.expire(freshTokens);
      }
      throw error;
    }
  }

  async function request(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<unknown> {
    const session = sessions.session;
    if (session === null || options.accessToken !== undefined) {
      return http.send(method, path, options);
    }
    const send = ({accessToken}: Tokens) =>
      http.send(method, path, {...options, accessToken});
    try {
      return await send(session.tokens);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return refreshAndResend(session, send, error);
    }
  }

  // The generated types describe each response, which the server validates.
  const createMethod = <Method extends HttpMethod>(method: Method) =>
    ((path: string, options?: RequestOptions) =>
      request(method, path, options)) as ApiMethod<Method>;

  return {
    request,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),

    /** For a download that native code performs, which cannot refresh a token. */
    async getAuthorizedRequest<Path extends ApiPath<'get'>>(
      path: Path,
      parameters: ApiParameters<'get', Path> & RequestOptions,
    ) {
      await request('get', '/me');
      const accessToken = sessions.session?.tokens.accessToken;
      return {
        url: http.getUrl(path, parameters),
        headers: {Authorization: `Bearer ${accessToken}`},
      };
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
