import pg from 'pg';

/** Phones may hold codes that were issued after the backup was taken. */
const SKIPPED_DEVICE_CODE_COUNT = 100;

/**
 * Runs once on a restored database, before the server starts. The new epoch
 * makes phones reload their cache; their unsent records are unaffected.
 */
export async function prepareRestoredDatabase(
  databaseUrl: string,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // The statements of one query are one transaction.
    await client.query(`
      UPDATE sync_epoch SET epoch = gen_random_uuid();
      UPDATE business_counters SET device_count = device_count + ${SKIPPED_DEVICE_CODE_COUNT}`);
    await client.query('ANALYZE');
  } finally {
    await client.end();
  }
}
