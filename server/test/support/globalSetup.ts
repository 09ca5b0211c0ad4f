import type {TestProject} from 'vitest/node';
import {createTemporaryDatabase} from '../../dev/databases';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** Test files share one database; each test creates its own business. */
export default async function setUpDatabase(project: TestProject) {
  const database = await createTemporaryDatabase();
  project.provide('databaseUrl', database.url);
  return database.drop;
}
