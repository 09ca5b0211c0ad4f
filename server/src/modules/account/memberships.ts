import type {Transaction} from '../../database/connection';
import type {CurrentMember} from '../../database/database';
import {ApiError} from '../../errors';

// These functions run in `runAsUser`, which sees only the user's own members.

export const CURRENT_MEMBER_COLUMNS = [
  'id',
  'businessId',
  'role',
  'branchId',
  'displayName',
] as const satisfies (keyof CurrentMember)[];

/** At most one of a user's memberships is active. */
export function listMemberships({query}: Transaction, userId: string) {
  return query
    .selectFrom('members')
    .select([...CURRENT_MEMBER_COLUMNS, 'active'])
    .where('userId', '=', userId)
    .execute();
}

/**
 * Returns a user who may join or create a business. The row lock keeps two
 * concurrent requests of one user from both passing the check.
 */
export async function lockUserWithoutMember(
  transaction: Transaction,
  userId: string,
) {
  const user = await transaction.query
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const memberships = await listMemberships(transaction, userId);
  if (memberships.some(member => member.active)) {
    throw new ApiError(
      409,
      'already_member',
      'The user is already an active member of a business.',
    );
  }
  return user;
}
