import type {InjectOptions} from 'fastify';
import pg from 'pg';
import {createDemoShop} from '../../dev/demoShop/createDemoShop';
import {buildApp} from '../src/app';
import {migrateDatabase} from '../src/migrations';
import {createDevelopmentConfig} from './config';
import {dropDatabase, getDatabaseUrl, queryCluster} from './databases';

async function seedDemoShop(databaseUrl: string): Promise<void> {
  const app = await buildApp({
    config: createDevelopmentConfig({DATABASE_URL: databaseUrl}),
    mailer: null,
  });
  try {
    await createDemoShop(async request => {
      const {statusCode, body} = await app.inject(request as InjectOptions);
      return {status: statusCode, body};
    });
  } finally {
    await app.close();
  }
}

/**
 * Creates the database `name` with the demo shop. It gets that name only when it
 * is complete, so the next run replaces a seed that was interrupted.
 */
export async function createDemoDatabase(name: string): Promise<void> {
  const stagingName = `${name}_seeding`;
  const stagingIdentifier = pg.escapeIdentifier(stagingName);
  await dropDatabase(stagingName);
  await queryCluster(`CREATE DATABASE ${stagingIdentifier}`);
  await migrateDatabase(getDatabaseUrl(stagingName));
  await seedDemoShop(getDatabaseUrl(stagingName));
  await queryCluster(
    `ALTER DATABASE ${stagingIdentifier} RENAME TO ${pg.escapeIdentifier(name)}`,
  );
}
