import type {Member} from '@kilau/domain';
import type {MemberTransaction} from '../../database/database';
import {ApiError} from '../../errors';
import {assertActiveBranch} from '../branches/repository';
import {getMember, updateMember, type MemberChanges} from './repository';
import {recordStaffChange} from './staffActivity';

function assertChangesAllowed(
  member: Member & {userId: string | null},
  changes: MemberChanges,
): void {
  // An invite admits only employees, so an owner is always the last one.
  if (member.role === 'owner' && changes.active === false) {
    throw new ApiError(409, 'last_owner', 'The last owner must stay active.');
  }
  if (member.role === 'owner' && changes.branchId !== undefined) {
    throw new ApiError(400, 'invalid_request', 'An owner has no branchId.');
  }
  if (member.userId === null && changes.active) {
    throw new ApiError(
      409,
      'account_deleted',
      `Member ${member.id} has deleted their account.`,
    );
  }
}

export async function changeMember(
  transaction: MemberTransaction,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  const previous = await getMember(transaction, memberId);
  assertChangesAllowed(previous, changes);
  if (changes.branchId && changes.branchId !== previous.branchId) {
    await assertActiveBranch(transaction, changes.branchId);
  }

  const member = await updateMember(transaction, memberId, changes);
  const author = transaction.member;
  if (member.branchId !== previous.branchId) {
    await recordStaffChange(transaction, author, 'staffMoved', member);
  }
  if (member.active !== previous.active) {
    const kind = member.active ? 'staffReactivated' : 'staffDeactivated';
    await recordStaffChange(transaction, author, kind, member);
  }
  return member;
}
