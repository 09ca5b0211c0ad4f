import {LIMITS} from '@kilau/domain';
import type {MemberTransaction} from '../../../database/database';
import type {PullQuery, PullResponse} from '../schemas';
import {formatCursor, getPullScope, MAX_ID, parseCursor} from './cursor';
import {getWindowVersion, listChanges} from './listChanges';
import {loadRecords} from './loadRecords';

/** Returns one page. `transaction` must be a snapshot. */
export async function pullChanges(
  transaction: MemberTransaction,
  {since, branchId}: PullQuery,
): Promise<PullResponse> {
  const scope = getPullScope(transaction, branchId);
  let position = parseCursor(scope, since);
  // A cursor is ahead of the counter after a restore that kept the epoch.
  if (!position || position.version > transaction.version) {
    const windowVersion = await getWindowVersion(transaction, branchId);
    position = {version: -1, id: MAX_ID, windowVersion};
  }

  const pageSize = LIMITS.pullPageRecordCount;
  const isCurrent =
    position.version === transaction.version && position.id === MAX_ID;
  const changes = isCurrent
    ? []
    : await listChanges(transaction, branchId, position, pageSize + 1);
  const hasMore = changes.length > pageSize;
  const page = changes.slice(0, pageSize);
  const {version, id} = (hasMore ? page.at(-1) : undefined) ?? {
    version: transaction.version,
    id: MAX_ID,
  };

  return {
    epoch: transaction.epoch,
    cursor: formatCursor(scope, {...position, version, id}),
    hasMore,
    serverTime: new Date().toISOString(),
    ...(await loadRecords(transaction, page)),
  };
}
