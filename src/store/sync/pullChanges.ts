import {addDays, CACHE_RETENTION_DAYS, getBusinessDate} from '@kilau/domain';
import type {SagaIterator} from 'redux-saga';
import {call} from 'redux-saga/effects';

import type {ApiResponse} from '../../services/api/types';
import {readCursor, writeCursor} from '../../services/cache/cursorStorage';
import {evictRecords} from '../../services/database/evictRecords';
import {applyPullPage, type PullPage} from '../../services/sync/applyPullPage';
import {putThunk} from '../effects';
import {refreshSession} from '../session/thunks';
import {type SyncContext, writeAndPublish} from './context';

/** Returns the last page. Without `branchId`, no cursor is stored. */
function* pullPages(
  context: SyncContext,
  branchId: string | undefined,
  initialCursor: string | undefined,
): SagaIterator<PullPage> {
  const {adapters, api, database, installation, member} = context;
  const installationId = branchId && installation.getId();
  let since = initialCursor;
  while (true) {
    const {cacheId, cursorGeneration} = database.cache.manifest;
    const query = {since, branchId, installationId};
    const page: PullPage = yield call(() => api.get('/sync/pull', {query}));
    yield writeAndPublish(() => applyPullPage(database, query, page));
    if (
      page.members.some(
        ({id, role}) => id === member.id && role !== member.role,
      )
    ) {
      yield putThunk(refreshSession());
    }
    const {manifest} = database.cache;
    // A page of a new epoch is the first of the cache that it replaced.
    const isNewCache = manifest.cacheId !== cacheId;
    if (!isNewCache && manifest.cursorGeneration !== cursorGeneration) {
      // An unreadable record was found during the request.
      since = undefined;
      continue;
    }
    // The cursor follows the records: a kill between the two repeats a page,
    // where the reverse would skip one.
    if (branchId !== undefined && page.cursor !== since) {
      yield call(
        writeCursor,
        adapters.settingsStorage,
        database.cache,
        branchId,
        page.cursor,
      );
    }
    if (!page.hasMore) {
      return page;
    }
    since = page.cursor;
  }
}

/** An owner's new phone must know a branch before it can pull one. */
function* fetchBranches({api, database}: SyncContext): SagaIterator {
  const {branches}: ApiResponse<'get', '/branches'> = yield call(() =>
    api.get('/branches'),
  );
  yield writeAndPublish(() => database.putRecords({branches}));
}

export function* pullChanges(context: SyncContext): SagaIterator {
  const {adapters, businessClock, database, installation} = context;
  const {cache} = database;
  if (cache.branchId === null) {
    yield call(fetchBranches, context);
  }
  const branchId = cache.branchId ?? undefined;
  if (branchId === undefined) {
    return;
  }
  const cursor: string | undefined = yield call(
    readCursor,
    adapters.settingsStorage,
    cache,
    branchId,
  );
  const {serverTime}: PullPage = yield call(
    pullPages,
    context,
    branchId,
    cursor,
  );
  businessClock.setServerTime(serverTime);

  const timeZone = cache.records.branches.get(branchId)?.timeZone;
  const getDate = (time: string) =>
    getBusinessDate(time, timeZone ?? 'Asia/Jakarta');
  const today = getDate(serverTime);
  const {lastFullPullDate, lastSyncedTimes} = cache.manifest;
  const previousTime = lastSyncedTimes[branchId];
  yield writeAndPublish(() => {
    if (previousTime !== undefined && getDate(previousTime) !== today) {
      evictRecords(database, serverTime);
      installation.removeOrderCountersBefore(
        addDays(today, -CACHE_RETENTION_DAYS),
      );
    }
    cache.updateManifest({
      lastSyncedTimes: {...lastSyncedTimes, [branchId]: serverTime},
      // A first pull has just brought everything that the daily one would.
      lastFullPullDate:
        cursor === undefined ? today : (lastFullPullDate ?? today),
    });
  });

  if ((cache.manifest.lastFullPullDate ?? today) < today) {
    yield call(pullPages, context, undefined, undefined);
    cache.updateManifest({lastFullPullDate: today});
  }
}
