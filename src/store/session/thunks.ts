import {hasStatusCode} from '../../services/api/ApiError';
import type {ApiBody} from '../../services/api/types';
import {deleteCache} from '../../services/cache/cacheManifest';
import type {Services} from '../../services/createServices';
import type {Session, Tokens} from '../../services/session/Session';
import {tryWrite} from '../../services/storage/StorageError';
import {publishDatabase} from '../records/publishDatabase';
import type {AppThunk} from '../types';

type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

/** Not awaited: signing out works offline, and the token then expires unused. */
function revokeSession({api, logger}: Services, {tokens}: Session) {
  const {accessToken, refreshToken} = tokens;
  api
    .post('/auth/signout', {accessToken, body: {refreshToken}})
    .catch(() => logger.warn('session_revocation_failed'));
}

export const signInWithTokens =
  (tokens: Tokens): AsyncThunk =>
  async (_dispatch, _getState, {api, sessions, logger}) => {
    const identity = await api.get('/me', {accessToken: tokens.accessToken});
    await sessions.activate({...identity, tokens});
    logger.info('signed_in', {role: identity.member?.role ?? null});
  };

export const signIn =
  (body: ApiBody<'post', '/auth/signin'>): AsyncThunk =>
  async (dispatch, _getState, {api}) =>
    dispatch(signInWithTokens(await api.post('/auth/signin', {body})));

export const signUp =
  (body: ApiBody<'post', '/auth/signup'>): AsyncThunk =>
  async (dispatch, _getState, {api}) =>
    dispatch(signInWithTokens(await api.post('/auth/signup', {body})));

/** Keeps the outbox and the cache. */
export const signOut =
  (): AsyncThunk => async (_dispatch, _getState, services) => {
    const {session} = services.sessions;
    await services.sessions.end();
    if (session !== null) {
      services.logger.info('signed_out');
      revokeSession(services, session);
    }
  };

/** Follows `DELETE /me`. An owner's deletion leaves nowhere to upload the outbox. */
export const signOutDeletedAccount =
  (): AsyncThunk =>
  async (dispatch, _getState, {sessions, storage, outbox}) => {
    const member = sessions.session?.member;
    await sessions.end();
    tryWrite(() => {
      deleteCache(storage);
      outbox
        .getEntries()
        .filter(
          ({businessId}) =>
            member?.role === 'owner' && businessId === member.businessId,
        )
        .forEach(entry => outbox.remove(entry.mutation.id));
    });
    dispatch(publishDatabase());
  };

/** Learns of a reassignment, a deactivation or a reactivation. */
export const refreshSession =
  (): AsyncThunk =>
  async (_dispatch, _getState, {api, sessions}) =>
    sessions.updateIdentity(await api.get('/me'));

const joinBusiness =
  (request: Promise<unknown>): AsyncThunk =>
  async (dispatch, _getState, {sessions}) => {
    try {
      await request;
    } catch (error) {
      // After a lost response, the repeated request finds the user a member.
      if (hasStatusCode(error, 409, 410)) {
        await dispatch(refreshSession());
      }
      if (!sessions.session?.member) {
        throw error;
      }
      return;
    }
    await dispatch(refreshSession());
  };

export const createBusiness =
  (body: ApiBody<'post', '/businesses'>): AsyncThunk =>
  (dispatch, _getState, {api}) =>
    dispatch(joinBusiness(api.post('/businesses', {body})));

export const redeemInvite =
  (inviteCode: string): AsyncThunk =>
  (dispatch, _getState, {api}) =>
    dispatch(joinBusiness(api.post('/invites/redeem', {body: {inviteCode}})));

/** Goes to Sign in. An employee's session is kept; an owner's never is. */
export const suspendSession =
  (): AsyncThunk =>
  (dispatch, _getState, {sessions}) =>
    sessions.session?.member?.role === 'employee'
      ? sessions.suspend()
      : dispatch(signOut());

/** Activates an employee's kept session, offline too. False when there is none. */
export const resumeSession =
  (userId: string): AsyncThunk<boolean> =>
  async (dispatch, _getState, {sessions}) => {
    const session = await sessions.storage.readSession(userId);
    if (session?.member?.role !== 'employee') {
      return false;
    }
    if (sessions.session?.member?.role !== 'employee') {
      await dispatch(signOut());
    }
    await sessions.activate(session);
    return true;
  };

export const removeSuspendedSession =
  (userId: string): AsyncThunk =>
  async (_dispatch, _getState, services) => {
    const session = await services.sessions.storage.readSession(userId);
    if (session !== null && services.sessions.session?.user.id !== userId) {
      await services.sessions.storage.removeSession(userId);
      revokeSession(services, session);
    }
  };
