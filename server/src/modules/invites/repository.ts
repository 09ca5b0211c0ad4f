import type {MemberTransaction} from '../../database/database';
import {getTimeAfter, NOW} from '../../database/time';
import {ApiError} from '../../errors';
import {generateCode} from '../auth/secrets';

/** Leaves out 0, 1, I, L and O, which people misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const INVITE_LIFETIME = '7 days';

const INVITE_COLUMNS = ['code as inviteCode', 'branchId', 'expiresAt'] as const;

export async function insertInvite(
  {query, member}: MemberTransaction,
  branchId: string,
) {
  // Codes are unique across businesses, so a collision draws another.
  for (;;) {
    const invite = await query
      .insertInto('invites')
      .values({
        businessId: member.businessId,
        code: generateCode(CODE_ALPHABET, CODE_LENGTH),
        branchId,
        expiresAt: getTimeAfter(INVITE_LIFETIME),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning(INVITE_COLUMNS)
      .executeTakeFirst();
    if (invite) {
      return invite;
    }
  }
}

export function listOpenInvites({query}: MemberTransaction) {
  return query
    .selectFrom('invites')
    .select(INVITE_COLUMNS)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', NOW)
    .orderBy('expiresAt', 'desc')
    .execute();
}

export async function revokeInvite(
  {query}: MemberTransaction,
  inviteCode: string,
): Promise<void> {
  await query
    .updateTable('invites')
    // In the past, so that a transaction that began earlier also sees it expired.
    .set({expiresAt: new Date(0).toISOString()})
    .where('code', '=', inviteCode)
    .returning('code')
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'invite_not_found', 'inviteCode is unknown.'),
    );
}
