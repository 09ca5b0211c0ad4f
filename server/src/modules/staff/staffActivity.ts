import {
  createStaffActivity,
  type Member,
  type StaffActivityKind,
} from '@kilau/domain';
import type {Transaction} from '../../database/connection';
import type {CurrentMember} from '../../database/database';
import {insertActivityEntries} from '../activity/repository';
import {getBranch} from '../branches/repository';

/** Logs a change to an employee, dated in the time zone of their branch. */
export async function recordStaffChange(
  transaction: Transaction,
  author: CurrentMember,
  kind: StaffActivityKind,
  member: Pick<Member, 'branchId' | 'displayName'>,
): Promise<void> {
  if (member.branchId === null) {
    throw new Error(`Activity ${kind} needs a member with a branchId.`);
  }
  const {timeZone} = await getBranch(transaction, member.branchId);
  const activity = createStaffActivity({
    kind,
    member,
    authorId: author.id,
    occurredAt: new Date().toISOString(),
    timeZone,
  });
  await insertActivityEntries(transaction, [activity]);
}
