import {execFileSync} from 'node:child_process';
import {setImmediate as waitForNextTask} from 'node:timers/promises';
import pg from 'pg';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {selectAllOrders} from '../../src/store/orders/selectors';
import {
  selectPendingCount,
  selectUnsentCount,
} from '../../src/store/outbox/selectors';
import type {CounterPhone} from '../testPhone/CounterPhone';
import {openShop} from '../testPhone/openShop';
import {SERVER_DIRECTORY, ServerProcess} from './ServerProcess';

const TIMEOUT_MS = 120_000;

let mainServer: ServerProcess;

beforeAll(async () => {
  mainServer = await ServerProcess.start();
});
afterAll(() => mainServer.stop());

/** The phone reaches `route.server`, which a test can replace. */
async function openShopOn(server: ServerProcess) {
  const route = {server};
  const context = await openShop(
    request => route.server.handleRequest(request),
    Date.now,
  );
  return {...context, route};
}

async function startServerOn(databaseUrl: string) {
  const server = await ServerProcess.start(databaseUrl);
  onTestFinished(() => server.stop());
  return server;
}

/** Saves a paid order, and calls `interrupt` while its transaction is open. */
async function interruptPush(
  phone: CounterPhone,
  interrupt: () => Promise<void>,
) {
  const {database} = mainServer;
  await database.query('BEGIN; LOCK TABLE applied_mutations IN SHARE MODE');
  const orderId = phone.saveOrder({paidAmount: 20_000});
  const blockedQuery = `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
  while ((await database.query(blockedQuery)).rowCount === 0) {
    await waitForNextTask();
  }
  await interrupt();
  await database.query('ROLLBACK');
  await phone.waitUntilIdle();
  return orderId;
}

describe('during a push', {timeout: TIMEOUT_MS}, () => {
  it('killing the server process loses and duplicates nothing', async () => {
    const doomedServer = await startServerOn(mainServer.databaseUrl);
    const {phone, shop, route} = await openShopOn(doomedServer);
    const id = await interruptPush(phone, () => doomedServer.kill());
    expect(phone.select(selectPendingCount)).toBe(1);

    route.server = mainServer;
    await phone.sync();

    expect(await shop.listOrders()).toMatchObject([{id, paidAmount: 20_000}]);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it('terminating the database connections loses nothing and needs no restart', async () => {
    const {phone, shop} = await openShopOn(mainServer);
    const id = await interruptPush(phone, () =>
      mainServer.terminateDatabaseConnections(),
    );
    expect(phone.select(selectPendingCount)).toBe(1);

    await phone.sync();

    expect(await shop.listOrders()).toMatchObject([{id, paidAmount: 20_000}]);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });
});

/** Follows the documented procedure, into a new database. Returns its server. */
async function restoreBackup(backup: Buffer) {
  const url = new URL(mainServer.databaseUrl);
  url.pathname += '_restored';
  const name = pg.escapeIdentifier(url.pathname.slice(1));
  await mainServer.database.query(`CREATE DATABASE ${name} TEMPLATE template0`);
  onTestFinished(async () => {
    await mainServer.database.query(`DROP DATABASE ${name}`);
  });
  execFileSync('pg_restore', ['--exit-on-error', `--dbname=${url.href}`], {
    input: backup,
  });
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'src/commands/afterRestore.ts'],
    {cwd: SERVER_DIRECTORY, env: {...process.env, DATABASE_URL: url.href}},
  );
  return startServerOn(url.href);
}

describe('after a backup and restore', {timeout: TIMEOUT_MS}, () => {
  it('a phone converges with the server and uploads its unsent records once', async () => {
    const {phone, shop, route} = await openShopOn(mainServer);
    const keptId = phone.saveOrder();
    await phone.waitUntilIdle();
    const backup = execFileSync(
      'pg_dump',
      ['--format=custom', mainServer.databaseUrl],
      {
        maxBuffer: Infinity,
      },
    );
    const lostCustomerId = phone.saveCustomer('Added after the backup');
    phone.advance(keptId, 'done');
    phone.saveOrder();
    await phone.waitUntilIdle();
    await phone.setOnline(false);
    phone.pay(keptId, 20_000);
    const unsentId = phone.saveOrder({customerId: lostCustomerId});

    route.server = await restoreBackup(backup);
    await phone.setOnline(true);

    const orders = await shop.listOrders();
    expect(orders).toMatchObject([
      {id: unsentId, orderNumber: expect.stringMatching(/-0003$/)},
      {id: keptId, status: 'received', paidAmount: 20_000},
    ]);
    expect(phone.select(selectAllOrders)).toEqual(orders);
    expect(phone.select(selectUnsentCount)).toBe(0);
  });
});
