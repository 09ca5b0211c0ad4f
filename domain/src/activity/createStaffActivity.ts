import {getBusinessDate} from '../dates';
import type {Member} from '../types/business';
import type {TimeZone} from '../types/enums';
import {createDetails} from './createDetails';
import type {Activity, StaffActivityKind} from './types';

export interface StaffChange {
  kind: StaffActivityKind;
  /** The changed member, after the change. */
  member: Pick<Member, 'branchId' | 'displayName'>;
  authorId: string;
  occurredAt: string;
  timeZone: TimeZone;
}

export function createStaffActivity(change: StaffChange): Activity {
  const {kind, member, authorId, occurredAt, timeZone} = change;
  return {
    ...createDetails(kind, {
      branchId: member.branchId,
      subject: member.displayName,
    }),
    memberId: authorId,
    uploaderId: authorId,
    occurredAt,
    businessDate: getBusinessDate(occurredAt, timeZone),
  };
}
