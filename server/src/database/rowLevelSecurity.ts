import pg from 'pg';
import {runTransaction} from './connection';

const APPLICATION_ROLES = ['kilau_member', 'kilau_guest'];

const LIST_TABLES = `
  SELECT relname AS name, row_security_active(oid) AS is_protected
  FROM pg_class
  WHERE relnamespace = 'public'::regnamespace
    AND relkind IN ('r', 'p')
    AND relname <> 'pgmigrations'`;

/** The SQLSTATE of switching to a role that no migration has created yet. */
const INVALID_PARAMETER_VALUE = '22023';

async function listTables(pool: pg.Pool, role: string) {
  try {
    return await runTransaction(
      pool,
      ['BEGIN', `SET LOCAL ROLE ${role}`, LIST_TABLES],
      async (_transaction, rows: {name: string; is_protected: boolean}[]) =>
        rows,
    );
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === INVALID_PARAMETER_VALUE
    ) {
      throw new Error(`${error.message}. Run \`npm run migrate\`.`, {
        cause: error,
      });
    }
    throw error;
  }
}

/** Throws unless row-level security applies to both roles on every table. */
export async function assertRowLevelSecurity(pool: pg.Pool): Promise<void> {
  for (const role of APPLICATION_ROLES) {
    const tables = await listTables(pool, role);
    if (tables.length === 0) {
      throw new Error('The database has no tables. Run `npm run migrate`.');
    }
    const unprotectedNames = tables
      .filter(table => !table.is_protected)
      .map(table => table.name);
    if (unprotectedNames.length > 0) {
      throw new Error(
        `Row-level security is not active for role ${role} on: ${unprotectedNames.join(', ')}.`,
      );
    }
  }
}
