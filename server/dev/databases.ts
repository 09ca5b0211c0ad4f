import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {migrateDatabase} from '../src/migrations';

/** An existing database whose account may create databases and roles. */
const CLUSTER_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export function getDatabaseUrl(name: string): string {
  const url = new URL(CLUSTER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement as the account of `DATABASE_URL`. */
export async function queryCluster(statement: string, values?: unknown[]) {
  const client = new pg.Client(CLUSTER_URL);
  try {
    await client.connect();
  } catch (error) {
    const {host} = new URL(CLUSTER_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${String(error)}). Start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres to an account with CREATEDB and CREATEROLE.',
      {cause: error},
    );
  }
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function hasDatabase(name: string): Promise<boolean> {
  const {rowCount} = await queryCluster(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  return rowCount === 1;
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`;
  // FORCE is the fallback: for an ordinary account it fails during autovacuum.
  await queryCluster(statement).catch(() =>
    queryCluster(`${statement} WITH (FORCE)`),
  );
}

/** Creates a database that has a unique name and no tables. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const name = `kilau_test_${randomBytes(8).toString('hex')}`;
  await queryCluster(`CREATE DATABASE ${name} TEMPLATE template0`);
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}

/** Creates a migrated database that has a unique name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

export async function withTemporaryDatabase<Result>(
  work: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const database = await createTemporaryDatabase();
  try {
    return await work(database.url);
  } finally {
    await database.drop();
  }
}
