import type {SagaIterator} from 'redux-saga';
import {call, put} from 'redux-saga/effects';

import {
  getErrorCode,
  hasStatusCode,
  isPermanentError,
} from '../../services/api/ApiError';
import {getNextBatch} from '../../services/outbox/getNextBatch';
import type {OutboxEntry} from '../../services/outbox/Outbox';
import {getMemberKey, type Identity} from '../../services/session/Session';
import {checkEpochChange} from '../../services/sync/applyPullPage';
import {
  applyPushResponse,
  hasWithheldOrder,
  markFailures,
  type PushFailure,
  type PushResponse,
} from '../../services/sync/applyPushResponse';
import {type SyncContext, writeAndPublish} from './context';
import {progressChanged} from './slice';

/** A full batch needs more than the default on a weak connection. */
const LARGE_BATCH_TIMEOUT_MS = 120_000;
const SMALL_BATCH_SIZE = 20;

function recordFailures(context: SyncContext, failures: PushFailure[]) {
  if (failures.length > 0) {
    markFailures(context.database, failures, getMemberKey(context.member));
    const codes = new Set(failures.map(failure => failure.errorCode));
    context.logger.warn('entries_failed', {
      entryCount: failures.length,
      codes: Array.from(codes).join(),
    });
  }
}

function sendBatch({api}: SyncContext, batch: readonly OutboxEntry[]) {
  return api.post('/sync/push', {
    body: {mutations: batch.map(entry => entry.mutation)},
    timeoutMs:
      batch.length > SMALL_BATCH_SIZE ? LARGE_BATCH_TIMEOUT_MS : undefined,
  });
}

async function fetchAndStoreIdentity({api, sessions}: SyncContext) {
  const identity = await api.get('/me');
  await sessions.storeIdentity(identity);
  return identity;
}

type BatchOutcome = 'settled' | 'refusedAsBatch' | 'epochChanged';

function* pushBatch(
  context: SyncContext,
  batch: readonly OutboxEntry[],
): SagaIterator<BatchOutcome> {
  let response: PushResponse;
  try {
    response = yield call(sendBatch, context, batch);
  } catch (error) {
    if (batch.length > 1 && hasStatusCode(error, 400, 413)) {
      return 'refusedAsBatch';
    }
    // A deactivation says nothing about the entries, which wait for a member.
    const errorCode = getErrorCode(error);
    if (!isPermanentError(error) || errorCode === 'membership_required') {
      throw error;
    }
    const failures = batch.map(entry => ({entry, errorCode}));
    yield writeAndPublish(() => recordFailures(context, failures));
    return 'settled';
  }
  if (checkEpochChange(context.database, response)) {
    return 'epochChanged';
  }
  // Without its entry, a withheld order would show as it was before. So the
  // reassignment is stored first, and applied together with the response.
  const identity: Identity | null = hasWithheldOrder(batch, response)
    ? yield call(fetchAndStoreIdentity, context)
    : null;
  yield writeAndPublish(() =>
    recordFailures(
      context,
      applyPushResponse(context.database, batch, response),
    ),
  );
  if (identity !== null) {
    yield call(() => context.sessions.updateIdentity(identity));
  }
  return 'settled';
}

/**
 * Uploads until no entry can be sent, including those saved meanwhile. It stops
 * at a new epoch: the pull replaces the cache, and the entries are pushed again.
 */
export function* pushOutbox(context: SyncContext): SagaIterator {
  const {database, logger} = context;
  let sentCount = 0;
  // The number of entries of a refused batch that are still to be sent singly.
  let singleEntryCount = 0;
  while (true) {
    const entries = database.getEntries();
    const batch = getNextBatch(entries, singleEntryCount > 0 ? 1 : undefined);
    if (batch.length === 0) {
      break;
    }
    const pendingEntries = entries.filter(
      entry => entry.syncState === 'pending',
    );
    const totalCount = sentCount + pendingEntries.length;
    yield put(progressChanged({sentCount, totalCount}));
    const outcome: BatchOutcome = yield call(pushBatch, context, batch);
    if (outcome === 'epochChanged') {
      break;
    }
    if (outcome === 'refusedAsBatch') {
      singleEntryCount = batch.length;
    } else {
      singleEntryCount -= 1;
      sentCount += batch.length;
    }
  }
  if (sentCount > 0) {
    logger.info('entries_pushed', {entryCount: sentCount});
  }
  yield put(progressChanged(null));
}
