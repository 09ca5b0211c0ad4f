import {sql} from 'kysely';
import type {Transaction} from '../../database/connection';
import type {CurrentMember} from '../../database/database';
import {NOW} from '../../database/time';
import {ApiError} from '../../errors';
import {
  CURRENT_MEMBER_COLUMNS,
  lockUserWithoutMember,
} from '../account/memberships';
import {getBranch} from '../branches/repository';
import {enterBusiness, incrementVersion} from '../businesses/repository';
import {recordStaffChange} from '../staff/staffActivity';

/** A guest sees only the invite whose code the transaction names. */
async function getInvite({query}: Transaction, inviteCode: string) {
  await sql`SELECT set_config('kilau.invite_code', ${inviteCode}, true)`.execute(
    query,
  );
  return query
    .selectFrom('invites')
    .select(['businessId', 'branchId'])
    .where('code', '=', inviteCode)
    .executeTakeFirstOrThrow(
      () => new ApiError(410, 'invite_not_found', 'inviteCode is unknown.'),
    );
}

export async function redeemInvite(
  transaction: Transaction,
  userId: string,
  inviteCode: string,
): Promise<CurrentMember> {
  const {query} = transaction;
  const {businessId, branchId} = await getInvite(transaction, inviteCode);
  await enterBusiness(transaction, businessId);
  const version = await incrementVersion(transaction);

  const branch = await getBranch(transaction, branchId);
  const claimedInvite = await query
    .updateTable('invites')
    .set({usedBy: userId})
    .where('code', '=', inviteCode)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', NOW)
    .returning('code')
    .executeTakeFirst();
  if (!claimedInvite || !branch.active) {
    throw new ApiError(
      410,
      'invite_expired',
      'inviteCode is expired, used or revoked, or its branch is inactive.',
    );
  }

  const {displayName} = await lockUserWithoutMember(transaction, userId);
  const assignment = {version, branchId, active: true};
  // A former employee returns as the same member and keeps their history.
  const member = await query
    .insertInto('members')
    .values({...assignment, businessId, userId, role: 'employee', displayName})
    .onConflict(conflict =>
      conflict.columns(['userId', 'businessId']).doUpdateSet(assignment),
    )
    .returning(CURRENT_MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
  await recordStaffChange(transaction, member, 'staffJoined', member);
  return member;
}
