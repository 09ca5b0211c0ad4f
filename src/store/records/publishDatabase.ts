import {createRecordMaps} from '../../services/cache/recordKinds';
import type {LocalDatabase} from '../../services/database/LocalDatabase';
import type {AppThunk} from '../types';
import {databaseChanged} from './actions';
import {compareBranches} from './comparators';

/** An employee's own branch; for an owner the chosen one, or else the first. */
function chooseBranchId(
  {scope, cache}: LocalDatabase,
  selectedBranchId: string | null,
): string | null {
  if (scope.branchId !== null) {
    return scope.branchId;
  }
  const {branches} = cache.records;
  if (selectedBranchId !== null && branches.has(selectedBranchId)) {
    return selectedBranchId;
  }
  // While a new epoch is downloaded, the branch may be on a later page.
  const isCacheIncomplete = cache.manifest.lastFullPullDate === null;
  if (
    cache.branchId !== null &&
    (isCacheIncomplete || branches.has(cache.branchId))
  ) {
    return cache.branchId;
  }
  const sortedBranches = Array.from(branches.values()).sort(compareBranches);
  const branch = sortedBranches.find(({active}) => active) ?? sortedBranches[0];
  return branch?.id ?? null;
}

/** Brings the store up to date with the database, in one action. */
export const publishDatabase =
  (): AppThunk =>
  (dispatch, getState, {database, installation, outbox, quarantine}) => {
    const {selectedBranchId} = getState().preferences;
    const branchId = database && chooseBranchId(database, selectedBranchId);
    if (branchId !== null && branchId !== database?.cache.branchId) {
      database?.loadBranch(branchId);
    }
    const lastSyncedTimes = database?.cache.manifest.lastSyncedTimes;
    dispatch(
      databaseChanged({
        ...(database?.takeUpdates() ?? {
          updates: createRecordMaps(),
          isReload: true,
        }),
        branchId,
        deviceCode:
          database && installation.getDeviceCode(database.scope.businessId),
        lastSyncedAt: (branchId && lastSyncedTimes?.[branchId]) ?? null,
        entries: database?.getEntries() ?? [],
        unsentCount: outbox.getEntries().length,
        quarantinedRecords: quarantine.records,
      }),
    );
  };
