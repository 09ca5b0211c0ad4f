import {
  buildReport,
  type Report,
  type ReportContribution,
  type ReportSum,
} from '@kilau/domain';
import {sql} from 'kysely';
import type {Transaction} from '../../database/connection';
import type {Write} from '../../database/writes';
import type {ReportQuery} from './schemas';

const MEASURE_COLUMNS = [
  'amount',
  'quantityHundredths',
  'orderCount',
  'orderTotal',
  'discountTotal',
  'roundingTotal',
  'outstandingAmount',
] as const;

export function buildRollupWrite(contributions: ReportContribution[]): Write {
  return {sql: 'SELECT add_report_contributions($1)', rows: contributions};
}

function sumRollups(
  {query}: Transaction,
  {from, to, branch}: ReportQuery,
  groupColumn: 'key' | 'date' | 'branchId',
  dimensions: ReportSum['dimension'][],
): Promise<ReportSum[]> {
  return query
    .selectFrom('reportRollups')
    .select(['dimension', `${groupColumn} as group`])
    .select(
      MEASURE_COLUMNS.map(name => sql<number>`sum(${sql.ref(name)})`.as(name)),
    )
    .where('dimension', 'in', dimensions)
    .where(where => where.between('date', from, to))
    .where(where => where.and({branchId: branch}))
    .groupBy(['dimension', groupColumn])
    .execute();
}

/** Needs a `snapshot` transaction for its breakdowns to agree. */
export async function getReport(
  transaction: Transaction,
  range: ReportQuery,
): Promise<Report> {
  const {query} = transaction;
  const [byKey, byDate, byBranch, branches, members, services] =
    await Promise.all([
      sumRollups(transaction, range, 'key', [
        'employee',
        'service',
        'method',
        'expense',
      ]),
      sumRollups(transaction, range, 'date', ['employee', 'expense']),
      sumRollups(transaction, range, 'branchId', ['employee']),
      query
        .selectFrom('branches')
        .select(['id', 'name'])
        .orderBy('name')
        .execute(),
      query
        .selectFrom('members')
        .select(['id', 'displayName'])
        .orderBy('displayName')
        .execute(),
      query
        .selectFrom('services')
        .select(['id', 'name'])
        .orderBy('name')
        .execute(),
    ]);
  return buildReport({
    from: range.from,
    to: range.to,
    sums: {byKey, byDate, byBranch},
    branches,
    members,
    services,
  });
}
