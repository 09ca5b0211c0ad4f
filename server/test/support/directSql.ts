import pg from 'pg';
import {vi} from 'vitest';
import type {TestMember, TestUser} from './builders';

/** Runs SQL under the member role and the member's context, with no route. */
export function queryAsMember(
  {app, identity}: TestMember,
  statement: string,
  values?: unknown[],
) {
  return app.database.runAsMember(identity, 'read', ({client}) =>
    client.query(statement, values),
  );
}

/** Runs SQL as the tables' owner, which row-level security does not restrict. */
export async function queryAsTableOwner(
  {app}: Pick<TestUser, 'app'>,
  statement: string,
  values?: unknown[],
) {
  const client = new pg.Client(app.config.databaseUrl);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Waits until a statement waits for a lock of `client`, and returns its process id. */
export function waitUntilBlocking(client: pg.Client): Promise<number> {
  return vi.waitUntil(
    async () => {
      const {rows} = await client.query<{pid: number}>(
        `SELECT pid FROM pg_locks
         WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
      );
      return rows[0]?.pid;
    },
    {timeout: 30_000},
  );
}
