import {
  findMembership,
  HttpError,
  requireUser,
  type RouteRequest,
  type Routes,
} from '../route';
import type {ServerState, Session, User} from '../state';

type Credentials = Pick<User, 'email' | 'password'>;

function issueTokens(state: ServerState, session: Session) {
  const accessToken = `access-${state.createId()}`;
  const refreshToken = `refresh-${state.createId()}`;
  state.usersByAccessToken.set(accessToken, session.user);
  session.refreshTokens.push(refreshToken);
  return {accessToken, refreshToken};
}

function startSession(state: ServerState, user: User) {
  const session = {user, refreshTokens: []};
  state.sessions.push(session);
  return issueTokens(state, session);
}

/** The member as `GET /me` and the onboarding routes return it. */
export function describeMember(state: ServerState, user: User) {
  const membership = findMembership(state, user);
  if (!membership?.member.active) {
    return null;
  }
  const {id, role, branchId, displayName} = membership.member;
  const businessId = membership.tenant.business.id;
  return {id, businessId, role, branchId, displayName};
}

export const authRoutes: Routes = {
  'POST /auth/signup'({
    state,
    body,
  }: RouteRequest<Credentials & {displayName: string}>) {
    const email = body.email.toLowerCase();
    if (state.usersByEmail.has(email)) {
      throw new HttpError(409, 'email_taken');
    }
    const user = {...body, email, id: state.createId(), membership: null};
    state.usersByEmail.set(email, user);
    return startSession(state, user);
  },

  'POST /auth/signin'({state, body}: RouteRequest<Credentials>) {
    const user = state.usersByEmail.get(body.email.toLowerCase());
    if (user?.password !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return startSession(state, user);
  },

  'POST /auth/refresh'({state, body}: RouteRequest<{refreshToken: string}>) {
    const session = state.sessions.find(({refreshTokens}) =>
      refreshTokens.includes(body.refreshToken),
    );
    if (!session) {
      throw new HttpError(401, 'unauthorized');
    }
    session.refreshTokens = [body.refreshToken];
    return issueTokens(state, session);
  },

  'POST /auth/signout'({state, body}: RouteRequest<{refreshToken: string}>) {
    state.sessions = state.sessions.filter(
      ({refreshTokens}) => !refreshTokens.includes(body.refreshToken),
    );
  },

  'GET /me'(request) {
    const user = requireUser(request);
    const {id, email, displayName} = user;
    return {
      user: {id, email, displayName},
      member: describeMember(request.state, user),
      isDeactivated:
        findMembership(request.state, user)?.member.active === false,
    };
  },
};
