import {describe, expect, it, onTestFinished} from 'vitest';
import {
  createEmptyDatabase,
  createTemporaryDatabase,
  queryCluster,
  type TemporaryDatabase,
} from '../dev/databases';
import {loadConfig} from '../src/config';
import {migrateDatabase} from '../src/migrations';
import {buildAppForTest, queryAsTableOwner} from './support';
import {buildIsolatedApp, terminateConnections} from './support/isolatedApp';

function buildAppOn(database: TemporaryDatabase) {
  onTestFinished(() => database.drop());
  return buildAppForTest({
    environment: {DATABASE_URL: database.url, LOG_LEVEL: 'silent'},
  });
}

describe('configuration', () => {
  const environment = {
    DATABASE_URL: 'postgres://localhost/kilau',
    JWT_SECRET: 'x'.repeat(32),
  };

  it.each(['DATABASE_URL', 'JWT_SECRET'])('has no default for %s', name => {
    expect(() => loadConfig({...environment, [name]: undefined})).toThrow(name);
  });

  it('refuses a short JWT_SECRET', () => {
    expect(() => loadConfig({...environment, JWT_SECRET: 'short'})).toThrow(
      '>=32 characters',
    );
  });

  it('derives the sender address from PUBLIC_URL', () => {
    const PUBLIC_URL = 'https://kilau.example.com';

    expect(loadConfig({...environment, PUBLIC_URL}).mailFrom).toBe(
      'Kilau <no-reply@kilau.example.com>',
    );
  });

  it('refuses SMTP_URL without a sender', () => {
    const SMTP_URL = 'smtps://smtp.example.test';

    expect(() => loadConfig({...environment, SMTP_URL})).toThrow('MAIL_FROM');
  });

  it('refuses a hop count as TRUST_PROXY', () => {
    expect(() => loadConfig({...environment, TRUST_PROXY: '1'})).toThrow(
      'CIDR ranges',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({...environment, SMTP_URL: ''}).smtpUrl).toBeUndefined();
  });

  it.each([
    ['false', false],
    ['true', true],
    ['10.0.0.0/8', '10.0.0.0/8'],
  ])('reads TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(loadConfig({...environment, TRUST_PROXY}).trustProxy).toBe(expected);
  });
});

describe('start-up', () => {
  it('fails when a table has no row-level security', async () => {
    const app = await buildIsolatedApp();
    await queryAsTableOwner(
      {app},
      'ALTER TABLE orders DISABLE ROW LEVEL SECURITY',
    );

    await expect(app.ready()).rejects.toThrow(
      'Row-level security is not active for role kilau_member on: orders.',
    );
  });

  it('names the migrate command when the database has no tables', async () => {
    const app = await buildAppOn(await createEmptyDatabase());

    await expect(app.ready()).rejects.toThrow('npm run migrate');
  });
});

describe('migration', () => {
  it('is applied by one of two instances that start at once', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(() => database.drop());

    const results = await Promise.all([
      migrateDatabase(database.url),
      migrateDatabase(database.url),
    ]);

    expect(results.filter(names => names.length > 0)).toHaveLength(1);
  });
});

describe('health', () => {
  it('recovers after the database has closed its connections', async () => {
    const app = await buildIsolatedApp();
    await app.inject('/health');

    await terminateConnections(app);

    await expect
      .poll(async () => (await app.inject('/health')).statusCode)
      .toBe(200);
  });

  it('is 503 when the database is gone', async () => {
    const database = await createTemporaryDatabase();
    const app = await buildAppOn(database);
    await app.ready();

    await queryCluster(`DROP DATABASE ${database.name} WITH (FORCE)`);

    expect((await app.inject('/health')).statusCode).toBe(503);
  });
});
