import type {Transaction} from '../../database/connection';
import {getTimeAfter, NOW} from '../../database/time';
import {RESET_CODE_LIFETIME_MINUTES} from './resetMail';

/** Replaces the user's previous code, if any. */
export async function saveResetCode(
  {query}: Transaction,
  userId: string,
  codeHash: string,
): Promise<void> {
  const expiresAt = getTimeAfter(`${RESET_CODE_LIFETIME_MINUTES} minutes`);
  await query
    .insertInto('passwordResets')
    .values({userId, codeHash, expiresAt})
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({codeHash, expiresAt}),
    )
    .execute();
}

/** Deletes a matching, unexpired code and returns its user's id. */
export async function consumeResetCode(
  {query}: Transaction,
  email: string,
  codeHash: string,
): Promise<string | undefined> {
  const userId = query
    .selectFrom('users')
    .select('id')
    .where('email', '=', email);
  const reset = await query
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', NOW)
    .returning('userId')
    .executeTakeFirst();
  return reset?.userId;
}
