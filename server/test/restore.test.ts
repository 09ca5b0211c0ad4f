import {randomUUID} from 'node:crypto';
import {describe, expect, it, onTestFinished} from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryCluster,
} from '../dev/databases';
import {prepareRestoredDatabase} from '../src/restore';
import {buildAppForTest, createApiClient} from './support';
import {createShop, TestPhone} from './support/shop';

/** Backs up a shop with one order, takes a second order, then restores. */
async function restoreShop() {
  const original = await createTemporaryDatabase();
  onTestFinished(original.drop);
  const backupName = `${original.name}_backup`;
  onTestFinished(() => dropDatabase(backupName));

  const firstApp = await buildAppForTest({
    environment: {DATABASE_URL: original.url},
  });
  const {owner, phone} = await createShop(firstApp);
  await phone.saveOrder({orderNumber: 'BACKED-UP'});
  await firstApp.close();
  await queryCluster(`CREATE DATABASE ${backupName} TEMPLATE ${original.name}`);

  async function connectPhone(databaseUrl: string) {
    const app = await buildAppForTest({
      environment: {DATABASE_URL: databaseUrl},
    });
    return new TestPhone(
      {...owner, ...createApiClient(app, owner.accessToken)},
      phone.defaults,
    );
  }
  const phoneBeforeRestore = await connectPhone(original.url);
  await phoneBeforeRestore.saveOrder({orderNumber: 'LOST'});
  const lastPull = await phoneBeforeRestore.pull();

  await prepareRestoredDatabase(getDatabaseUrl(backupName));
  return {lastPull, phone: await connectPhone(getDatabaseUrl(backupName))};
}

describe('after a restore', () => {
  it('the epoch is new', async () => {
    const {lastPull, phone} = await restoreShop();

    expect((await phone.pull()).epoch).not.toBe(lastPull.epoch);
  });

  it('a cursor that is ahead of the backup gets all records again', async () => {
    const {lastPull, phone} = await restoreShop();

    const {orders} = await phone.pull(lastPull.cursor);

    expect(orders).toMatchObject([{orderNumber: 'BACKED-UP'}]);
  });

  it('an unsent order is stored once', async () => {
    const {phone} = await restoreShop();
    const mutation = phone.buildOrder();

    await phone.push(mutation);
    await phone.push(mutation);

    expect((await phone.getReport()).orderCount).toBe(2);
  });

  it('the next device code is 100 further on', async () => {
    const {phone} = await restoreShop();

    const response = await phone.user.put(`/devices/${randomUUID()}`);

    expect(response.json().deviceCode).toBe('CW');
  });
});
