import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import type pg from 'pg';
import type {Tables} from './tables';

/** One pooled connection. Repository functions take it as a parameter. */
export interface Transaction {
  query: Kysely<Tables>;
  /** For named prepared statements and cursors. */
  client: pg.PoolClient;
}

const queryBuilders = new WeakMap<pg.PoolClient, Kysely<Tables>>();

/** Returns a Kysely instance that runs every statement on `client`. */
function getQueryBuilder(client: pg.PoolClient): Kysely<Tables> {
  let queryBuilder = queryBuilders.get(client);
  if (!queryBuilder) {
    const connection = {query: client.query.bind(client), release() {}};
    queryBuilder = new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: {connect: async () => connection, end: async () => {}},
      }),
      plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    });
    queryBuilders.set(client, queryBuilder);
  }
  return queryBuilder;
}

/**
 * Sends `openingStatements`, which start with BEGIN, in one round trip, and
 * passes the rows of the last one to `work`. Commits unless `work` throws.
 */
export async function runTransaction<Row extends pg.QueryResultRow, Result>(
  pool: pg.Pool,
  openingStatements: string[],
  work: (transaction: Transaction, rows: Row[]) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    // pg returns an array of results for a query with several statements.
    const results = [
      await client.query<Row>(openingStatements.join(';')),
    ].flat();
    const transaction = {query: getQueryBuilder(client), client};
    const result = await work(transaction, results.at(-1)?.rows ?? []);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
