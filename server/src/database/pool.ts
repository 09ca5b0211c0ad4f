import pg from 'pg';

const {builtins, getTypeParser} = pg.types;

function createTypeParsers() {
  const parseTimestamp: (text: string) => Date = getTypeParser(
    builtins.TIMESTAMPTZ,
  );
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.INT8, Number);
  parsers.setTypeParser(builtins.NUMERIC, Number);
  parsers.setTypeParser(builtins.DATE, text => text);
  parsers.setTypeParser(builtins.TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

export interface PoolOptions {
  databaseUrl: string;
  size: number;
  onError(error: Error): void;
}

export function createPool({databaseUrl, size, onError}: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 10_000,
    // A connection keeps its prepared statements until one of these ends it.
    idleTimeoutMillis: 300_000,
    maxLifetimeSeconds: 3_600,
    // A query outside a transaction helper has no context and sees no rows.
    // JIT compilation takes longer than any of this server's queries.
    options: '-c role=kilau_member -c jit=off',
    // A stalled instance must not keep a business's write lock.
    idle_in_transaction_session_timeout: 60_000,
    // Statements that are started together share one round trip.
    pipeline: true,
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool listens to
  // idle clients only; the query of a checked-out client reports the error.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
