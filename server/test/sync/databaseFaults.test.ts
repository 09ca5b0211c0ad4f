import {buildPaymentInput} from '@kilau/domain/testing';
import pg from 'pg';
import {expect, it, vi} from 'vitest';
import {
  buildIsolatedApp,
  createShop,
  queryAsTableOwner,
  terminateConnections,
  waitUntilBlocking,
} from '../support';

it('a connection terminated in the middle of a push loses and duplicates nothing', async () => {
  const app = await buildIsolatedApp();
  const {owner, phone} = await createShop(app);
  const mutations = [phone.buildOrder({payment: buildPaymentInput(50_000)})];
  // The lock stops the push after it has written the order and its payment.
  const blocker = new pg.Client(app.config.databaseUrl).on('error', () => {});
  await blocker.connect();
  await blocker.query('BEGIN; LOCK applied_mutations IN SHARE MODE');
  const interruptedPush = owner.post('/sync/push', {mutations});
  const processId = await waitUntilBlocking(blocker);
  await blocker.query('SELECT pg_terminate_backend($1)', [processId]);
  expect((await interruptedPush).statusCode).toBeGreaterThanOrEqual(500);
  await blocker.end();

  await phone.push(...mutations);

  expect((await phone.pull()).orders).toMatchObject([{paidAmount: 50_000}]);
  expect((await phone.getReport()).revenueReceived).toBe(50_000);
});

it('the server reconnects after all its connections were terminated', async () => {
  const app = await buildIsolatedApp();
  const {phone} = await createShop(app);
  const order = phone.buildOrder();

  await terminateConnections(app);

  await expect(vi.waitFor(() => phone.push(order))).resolves.toMatchObject({
    results: [{syncState: 'synced'}],
  });
});

it('a cursor from before a restore starts a full pull in the new epoch', async () => {
  const {owner, phone} = await createShop(await buildIsolatedApp());
  const {cursor, epoch} = await phone.pull();
  await queryAsTableOwner(owner, 'UPDATE sync_epoch SET epoch = DEFAULT');

  const page = await phone.pull(cursor);

  expect(page.epoch).not.toBe(epoch);
  expect(page.customers).toHaveLength(1);
});
