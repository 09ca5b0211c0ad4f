import type {Activity} from '@kilau/domain';
import type {Transaction} from '../../database/connection';
import {getNextCursor, limitToPage} from '../../database/paging';
import {defineInsert, executeWrites} from '../../database/writes';
import type {ActivityPage, ActivityQuery} from './schemas';

const ACTIVITY_COLUMNS = [
  'kind',
  'branchId',
  'amount',
  'referenceAmount',
  'orderId',
  'orderNumber',
  'subject',
  'note',
  'memberId',
  'uploaderId',
  'occurredAt',
  'businessDate',
] as const;

export const buildActivityInsert = defineInsert<Activity>(
  'activity_entries',
  ACTIVITY_COLUMNS,
);

export async function insertActivityEntries(
  transaction: Transaction,
  activities: Activity[],
): Promise<void> {
  await executeWrites(transaction, [buildActivityInsert(activities)]);
}

export async function listActivityEntries(
  transaction: Transaction,
  filter: ActivityQuery,
): Promise<ActivityPage> {
  const {branchId, memberId, kind, limit} = filter;
  const entries = await limitToPage(
    transaction.query
      .selectFrom('activityEntries')
      .select(['id', ...ACTIVITY_COLUMNS])
      .where(where => where.and({branchId, memberId, kind})),
    {table: 'activityEntries', timestampColumn: 'occurredAt'},
    filter,
  ).execute();
  const positions = entries.map(({id, businessDate, occurredAt}) => ({
    id,
    businessDate,
    timestamp: occurredAt,
  }));
  return {entries, cursor: getNextCursor(positions, limit)};
}
