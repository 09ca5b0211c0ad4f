import type {
  FakeRequest,
  FakeResponse,
  RequestHandler,
} from '../adapters/fakeHttpTransport';
import {HttpError, type RouteRequest, type Routes} from './route';
import {authRoutes} from './routes/auth';
import {businessRoutes} from './routes/business';
import {catalogRoutes} from './routes/catalog';
import {orderRoutes} from './routes/orders';
import {pullRoutes} from './routes/pull';
import {pushRoutes} from './routes/push';
import {staffRoutes} from './routes/staff';
import {createServerState, type ServerState} from './state';

const ROUTES: Routes = {
  ...authRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...orderRoutes,
  ...staffRoutes,
  ...pullRoutes,
  ...pushRoutes,
};

const CREATING_ROUTES = [
  'POST /auth/signup',
  'POST /businesses',
  'POST /branches',
  'POST /services',
  'POST /services/batch',
  'POST /invites',
];

/** Replaces a request's outcome. `respond` processes the request normally. */
type Fault = (respond: () => FakeResponse) => Promise<FakeResponse>;

function createErrorResponse({statusCode, code, message}: HttpError) {
  return {
    status: statusCode,
    body: JSON.stringify({statusCode, code, message}),
  };
}

function routeRequest(state: ServerState, request: FakeRequest): FakeResponse {
  const [path = '', queryString] = request.url.split('?');
  const [, resource, id = ''] = path.split('/');
  const routeName = `${request.method} ${path}`;
  const handler =
    ROUTES[routeName] ?? ROUTES[`${request.method} /${resource}/:id`];
  if (!handler) {
    return createErrorResponse(new HttpError(404, 'not_found'));
  }
  try {
    const body = handler({
      state,
      id,
      accessToken: request.headers.authorization?.replace('Bearer ', '') ?? '',
      query: Object.fromEntries(new URLSearchParams(queryString)),
      body: request.body && JSON.parse(request.body),
    } as RouteRequest<never>);
    if (body === undefined) {
      return {status: 204, body: ''};
    }
    const status = CREATING_ROUTES.includes(routeName) ? 201 : 200;
    return {status, body: JSON.stringify(body)};
  } catch (error) {
    if (error instanceof HttpError) {
      return createErrorResponse(error);
    }
    throw error;
  }
}

/**
 * The API without sockets or a database, for tests of the app. It trusts the
 * shape of request bodies, and applies mutations with the rules of `domain/`.
 *
 * A fault applies to every request whose URL starts with `urlPrefix`, until the
 * function that it returns is called.
 */
export function createMemoryServer(getTime: () => number = Date.now) {
  const state = createServerState(getTime);
  const faultsByUrlPrefix = new Map<string, Fault>();
  const requests: FakeRequest[] = [];

  const handleRequest: RequestHandler = async request => {
    requests.push(request);
    const respond = () => routeRequest(state, request);
    const [, fault] =
      [...faultsByUrlPrefix].find(([urlPrefix]) =>
        request.url.startsWith(urlPrefix),
      ) ?? [];
    return fault ? fault(respond) : respond();
  };

  function addFault(urlPrefix: string, fault: Fault) {
    faultsByUrlPrefix.set(urlPrefix, fault);
    return () => void faultsByUrlPrefix.delete(urlPrefix);
  }

  return {
    handleRequest,
    /** Every request received, oldest first. */
    requests,

    /** Holds requests, and answers them when the fault is removed. */
    delayRequests(urlPrefix: string) {
      const heldRequests: (() => void)[] = [];
      const removeFault = addFault(urlPrefix, async respond => {
        await new Promise<void>(resolve => heldRequests.push(resolve));
        return respond();
      });
      return () => {
        removeFault();
        heldRequests.forEach(release => release());
      };
    },

    /** Loses requests before the server sees them. */
    dropRequests: (urlPrefix: string) =>
      addFault(urlPrefix, () => Promise.reject(new Error('Request dropped'))),

    /** Processes requests, then loses their responses. */
    dropResponses: (urlPrefix: string) =>
      addFault(urlPrefix, async respond => {
        respond();
        throw new Error('Response dropped');
      }),

    rejectRequests: (urlPrefix: string, statusCode = 403, code = 'forbidden') =>
      addFault(urlPrefix, async () =>
        createErrorResponse(new HttpError(statusCode, code)),
      ),

    expireAccessTokens: () => state.usersByAccessToken.clear(),

    revokeSessions() {
      state.usersByAccessToken.clear();
      state.sessions = [];
    },

    /** What phones observe after the database is restored from a backup. */
    changeEpoch() {
      state.epoch = state.createId();
    },
  };
}
