import type {Member} from '@kilau/domain';
import pg from 'pg';
import type {MemberTransaction} from '../../database/database';
import {ApiError} from '../../errors';

export const MEMBER_COLUMNS = [
  'id',
  'version',
  'role',
  'branchId',
  'displayName',
  'active',
] as const satisfies (keyof Member)[];

export interface MemberChanges {
  branchId?: string;
  active?: boolean;
}

export function listMembers({query}: MemberTransaction): Promise<Member[]> {
  return query
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .orderBy('displayName')
    .execute();
}

export function getMember({query}: MemberTransaction, memberId: string) {
  return query
    .selectFrom('members')
    .select([...MEMBER_COLUMNS, 'userId'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(404, 'member_not_found', `No member has id ${memberId}.`),
    );
}

export async function updateMember(
  {query, version}: MemberTransaction,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  try {
    return await query
      .updateTable('members')
      .set({...changes, version})
      .where('id', '=', memberId)
      .returning(MEMBER_COLUMNS)
      .executeTakeFirstOrThrow();
  } catch (error) {
    // The other membership is hidden by row-level security; the index is not.
    if (
      error instanceof pg.DatabaseError &&
      error.constraint === 'members_active_user'
    ) {
      throw new ApiError(
        409,
        'already_member',
        `Member ${memberId} has joined another business.`,
      );
    }
    throw error;
  }
}
