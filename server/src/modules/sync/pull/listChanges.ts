import {CACHE_RETENTION_DAYS} from '@kilau/domain';
import type {Transaction} from '../../../database/connection';
import {defineStatement} from '../../../database/statements';
import {MAX_ID, type PullPosition} from './cursor';

const BUSINESS_TABLES = [
  'businesses',
  'branches',
  'members',
  'services',
  'message_templates',
  'customers',
] as const;
const BRANCH_TABLES = ['orders', 'expenses', 'drawer_events'] as const;

type SyncedTable = (typeof BUSINESS_TABLES | typeof BRANCH_TABLES)[number];

export interface Change {
  table: SyncedTable;
  id: string;
  version: number;
}

function selectFirstChanges(table: SyncedTable, condition: string): string {
  return `(SELECT '${table}' AS "table", id, version FROM ${table}
    WHERE ${condition} ORDER BY version, id LIMIT $1)`;
}

const selectChanges = defineStatement<Change>(`
  ${[
    ...BUSINESS_TABLES.map(table =>
      selectFirstChanges(table, '(version, id) > ($2, $3)'),
    ),
    ...BRANCH_TABLES.map(table =>
      selectFirstChanges(table, 'branch_id = $4 AND (version, id) > ($5, $6)'),
    ),
    selectFirstChanges(
      'orders',
      'branch_id = $4 AND NOT is_settled AND (version, id) > ($2, $3) AND version <= $7',
    ),
  ].join(' UNION ALL ')}
  ORDER BY version, id LIMIT $1`);

/** The first `limit` records that changed after `position`. */
export function listChanges(
  transaction: Transaction,
  branchId: string | undefined,
  position: PullPosition,
  limit: number,
): Promise<Change[]> {
  const {version, id, windowVersion} = position;
  const windowPosition =
    version > windowVersion ? position : {version: windowVersion, id: MAX_ID};
  return selectChanges(
    transaction,
    limit,
    version,
    id,
    branchId,
    windowPosition.version,
    windowPosition.id,
    windowVersion,
  );
}

const selectWindowVersion = defineStatement<{version: number | null}>(`
  SELECT greatest(${BRANCH_TABLES.map(
    table => `(SELECT version FROM ${table}
      WHERE branch_id = $1 AND stored_at < now() - interval '${CACHE_RETENTION_DAYS} days'
      ORDER BY version DESC LIMIT 1)`,
  ).join(', ')}) AS version`);

/** The version of the branch's last change before the first pull's window. */
export async function getWindowVersion(
  transaction: Transaction,
  branchId: string | undefined,
): Promise<number> {
  const [row] = await selectWindowVersion(transaction, branchId);
  return row?.version ?? 0;
}
