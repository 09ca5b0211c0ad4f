import type {FastifyInstance} from 'fastify';
import {inject, onTestFinished} from 'vitest';
import {createDevelopmentConfig} from '../../dev/config';
import {buildApp, type AppOptions} from '../../src/app';
import type {Environment} from '../../src/config';

type TestAppOptions = Partial<Omit<AppOptions, 'config'>> & {
  environment?: Environment;
};

/** Builds the real application on the test database. The caller closes it. */
export async function buildTestApp({
  environment,
  ...options
}: TestAppOptions = {}): Promise<FastifyInstance> {
  const config = createDevelopmentConfig({
    DATABASE_URL: inject('databaseUrl'),
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: 'error',
    ...environment,
  });
  return buildApp({config, mailer: null, ...options});
}

/** For a test that needs its own options. Closes when the test finishes. */
export async function buildAppForTest(options: TestAppOptions) {
  const app = await buildTestApp(options);
  onTestFinished(() => app.close());
  return app;
}
