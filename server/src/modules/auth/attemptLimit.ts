import type {Transaction} from '../../database/connection';
import type {Database} from '../../database/database';
import {getTimeAfter, NOW} from '../../database/time';
import {ApiError} from '../../errors';
import {hashSecret} from './secrets';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW = '15 minutes';

export interface Attempt {
  action: 'password' | 'resetRequest' | 'resetCode' | 'invite';
  /** An email address or a user id. It need not exist. */
  account: string;
}

function getKeyHash({action, account}: Attempt): string {
  return hashSecret(`${action}:${account}`);
}

async function deleteExpiredCounters({query}: Transaction): Promise<void> {
  const expiredKeys = query
    .selectFrom('attemptCounters')
    .select('keyHash')
    .where('expiresAt', '<=', NOW)
    .forUpdate()
    .skipLocked();
  await query
    .deleteFrom('attemptCounters')
    .where('keyHash', 'in', expiredKeys)
    .execute();
}

async function incrementCounter({query}: Transaction, attempt: Attempt) {
  const {attemptCount} = await query
    .insertInto('attemptCounters')
    .values({
      keyHash: getKeyHash(attempt),
      attemptCount: 1,
      expiresAt: getTimeAfter(ATTEMPT_WINDOW),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet(builder => ({
        attemptCount: builder('attemptCounters.attemptCount', '+', 1),
      })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Commits the attempt, then responds with 429 if it is past the limit. */
export async function countAttempt(
  database: Database,
  attempt: Attempt,
): Promise<void> {
  // Separate transactions: holding both sets of row locks could deadlock.
  await database.runAsGuest(deleteExpiredCounters);
  const attemptCount = await database.runAsGuest(transaction =>
    incrementCounter(transaction, attempt),
  );
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      429,
      'too_many_attempts',
      `The limit is ${MAX_ATTEMPT_COUNT} attempts in ${ATTEMPT_WINDOW}.`,
    );
  }
}

export async function clearAttempts(
  {query}: Transaction,
  attempt: Attempt,
): Promise<void> {
  await query
    .deleteFrom('attemptCounters')
    .where('keyHash', '=', getKeyHash(attempt))
    .execute();
}

/**
 * Limits failures of `work`. The attempt is counted before it runs, so parallel
 * guesses cannot exceed the limit; a success resets the count.
 */
export async function withAttemptLimit<Result>(
  database: Database,
  attempt: Attempt,
  work: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(database, attempt);
  const result = await work();
  await database.runAsGuest(transaction => clearAttempts(transaction, attempt));
  return result;
}
