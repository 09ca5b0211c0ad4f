import type {Transaction} from '../../database/connection';

export function findUserByEmail({query}: Transaction, email: string) {
  return query
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/**
 * Holds the password unchanged until commit. Returns `false` if it has changed
 * since it was verified, or the user is gone.
 */
export async function lockPassword(
  {query}: Transaction,
  user: {id: string; passwordHash: string},
): Promise<boolean> {
  const row = await query
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('passwordHash', '=', user.passwordHash)
    .forShare()
    .executeTakeFirst();
  return row !== undefined;
}

export function getUser({query}: Transaction, userId: string) {
  return query
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Returns `undefined` when `email` is taken. */
export function insertUser(
  {query}: Transaction,
  user: {email: string; passwordHash: string; displayName: string},
) {
  return query
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
}

/** Also ends the user's sessions, other than `keptSessionId`. */
export async function replacePassword(
  {query}: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await query
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
  await query
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}
