import {randomBytes} from 'node:crypto';
import type {Transaction} from '../../database/connection';
import type {Identity} from '../../database/database';
import {getTimeAfter, NOW} from '../../database/time';
import {ApiError} from '../../errors';
import {hashSecret} from './secrets';

/** Counted from the last refresh. */
const SESSION_LIFETIME = '90 days';

export interface Session {
  identity: Identity;
  refreshToken: string;
}

async function issueRefreshToken(
  {query}: Transaction,
  identity: Identity,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  await query
    .insertInto('refreshTokens')
    .values({
      tokenHash: hashSecret(refreshToken),
      sessionId: identity.sessionId,
    })
    .execute();
  return {identity, refreshToken};
}

function selectSessionId({query}: Transaction, refreshToken: string) {
  return query
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashSecret(refreshToken));
}

export async function createSession(
  transaction: Transaction,
  userId: string,
): Promise<Session> {
  await transaction.query
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', NOW)
    .execute();
  const session = await transaction.query
    .insertInto('sessions')
    .values({userId, expiresAt: getTimeAfter(SESSION_LIFETIME)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueRefreshToken(transaction, {userId, sessionId: session.id});
}

/**
 * Issues a successor to `refreshToken`, which stays valid until a successor is
 * first used, because the response may not reach the phone.
 */
export async function rotateSession(
  transaction: Transaction,
  refreshToken: string,
): Promise<Session> {
  const {query} = transaction;
  const tokenHash = hashSecret(refreshToken);
  // The update locks the session, so the token is read after any other rotation.
  const identity = await query
    .updateTable('sessions')
    .set({expiresAt: getTimeAfter(SESSION_LIFETIME)})
    .where('id', '=', selectSessionId(transaction, refreshToken))
    .where('expiresAt', '>', NOW)
    .returning(['userId', 'id as sessionId'])
    .executeTakeFirst();
  const token = await query
    .selectFrom('refreshTokens')
    .select('isUsed')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!identity || !token) {
    throw new ApiError(
      401,
      'unauthorized',
      'refreshToken is unknown, replaced or expired.',
    );
  }

  if (!token.isUsed) {
    await query
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', identity.sessionId)
      .where('tokenHash', '!=', tokenHash)
      .execute();
    await query
      .updateTable('refreshTokens')
      .set({isUsed: true})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return issueRefreshToken(transaction, identity);
}

export async function deleteSession(
  transaction: Transaction,
  refreshToken: string,
): Promise<void> {
  await transaction.query
    .deleteFrom('sessions')
    .where('id', '=', selectSessionId(transaction, refreshToken))
    .execute();
}
