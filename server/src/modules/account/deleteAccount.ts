import {sql} from 'kysely';
import type {Transaction} from '../../database/connection';
import type {CurrentMember} from '../../database/database';
import {enterBusiness, incrementVersion} from '../businesses/repository';
import {recordStaffChange} from '../staff/staffActivity';
import {listMemberships} from './memberships';

async function leaveBusiness(transaction: Transaction, member: CurrentMember) {
  await enterBusiness(transaction, member.businessId);
  const version = await incrementVersion(transaction);
  if (member.role === 'owner') {
    await sql`SELECT delete_owned_business()`.execute(transaction.query);
    return;
  }
  await transaction.query
    .updateTable('members')
    .set({active: false, version})
    .where('businessId', '=', member.businessId)
    .where('id', '=', member.id)
    .execute();
  await recordStaffChange(transaction, member, 'staffDeactivated', member);
}

/** An owner's business is erased. An employee's work stays in the books. */
export async function deleteAccount(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const memberships = await listMemberships(transaction, userId);
  const activeMember = memberships.find(member => member.active);
  if (activeMember) {
    await leaveBusiness(transaction, activeMember);
  }
  await transaction.query
    .deleteFrom('users')
    .where('id', '=', userId)
    .execute();
}
