import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import type pg from 'pg';
import type {Tables} from './tables';

/** One pooled connection. Repository functions take it as a parameter. */
export interface Transaction {
  query: Kysely<Tables>;
  /** For prepared statements. */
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

/** Lends `work` a connection, and rolls back if it throws. */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    return await work({query: getQueryBuilder(client), client});
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Sends `statements` in one message and returns the rows of the last one. */
export async function executeStatements<Row extends pg.QueryResultRow>(
  {client}: Transaction,
  statements: string[],
): Promise<Row[]> {
  // pg returns an array of results for a query with several statements.
  const results = [await client.query<Row>(statements.join(';'))].flat();
  return results.at(-1)?.rows ?? [];
}

/**
 * Sends `openingStatements`, which start with BEGIN, and passes the rows of the
 * last one to `work`. Commits unless `work` throws.
 */
export function runTransaction<Row extends pg.QueryResultRow, Result>(
  pool: pg.Pool,
  openingStatements: string[],
  work: (transaction: Transaction, rows: Row[]) => Promise<Result>,
): Promise<Result> {
  return withConnection(pool, async transaction => {
    const rows = await executeStatements<Row>(transaction, openingStatements);
    const result = await work(transaction, rows);
    await transaction.client.query('COMMIT');
    return result;
  });
}
