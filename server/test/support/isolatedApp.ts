import type {FastifyInstance} from 'fastify';
import {onTestFinished} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases';
import {queryAsTableOwner} from './directSql';
import {buildAppForTest} from './testApp';

/** An application with its own database, for a test that disrupts it. */
export async function buildIsolatedApp(): Promise<FastifyInstance> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return buildAppForTest({
    environment: {DATABASE_URL: database.url, LOG_LEVEL: 'silent'},
  });
}

export async function terminateConnections(app: FastifyInstance) {
  await queryAsTableOwner(
    {app},
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND pid <> pg_backend_pid()`,
  );
}
