import type {ServerState, Tenant, User} from './state';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
  ) {
    super(`${statusCode} ${code}`);
  }
}

export interface RouteRequest<Body = unknown> {
  state: ServerState;
  accessToken: string;
  /** The value of the route's `:id` segment. */
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
}

/** Handlers by `METHOD /path`. A handler returns the response body, or nothing for 204. */
export type Routes = Record<string, (request: RouteRequest<never>) => unknown>;

export function requireUser({state, accessToken}: RouteRequest): User {
  const user = state.usersByAccessToken.get(accessToken);
  if (!user) {
    throw new HttpError(401, 'unauthorized');
  }
  return user;
}

export function findMembership(state: ServerState, {membership}: User) {
  const tenant = membership && state.tenants.get(membership.businessId);
  const member = membership && tenant?.members.get(membership.memberId);
  return tenant && member ? {tenant, member} : null;
}

export function requireMember(request: RouteRequest) {
  const membership = findMembership(request.state, requireUser(request));
  if (!membership?.member.active) {
    throw new HttpError(403, 'membership_required');
  }
  return membership;
}

export function requireOwner(request: RouteRequest): Tenant {
  const {tenant, member} = requireMember(request);
  if (member.role !== 'owner') {
    throw new HttpError(403, 'forbidden');
  }
  return tenant;
}

export function requireRecord<Stored>(
  table: Map<string, Stored>,
  id: string,
  errorCode: string,
): Stored {
  const record = table.get(id);
  if (!record) {
    throw new HttpError(404, errorCode);
  }
  return record;
}
