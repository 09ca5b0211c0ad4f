import {describe, expect, it} from 'vitest';

import {Shop} from '../shop/Shop';
import {createMemoryServer} from './createMemoryServer';

async function createShop() {
  const server = createMemoryServer();
  const shop = await Shop.create(server.handleRequest);
  const countCustomers = async () =>
    (await shop.owner.request<{customers: []}>('GET', '/sync/pull')).customers
      .length;
  return {server, shop, countCustomers};
}

describe('faults of the in-memory server', () => {
  it('processes a delayed request only when it is released', async () => {
    const {server, shop, countCustomers} = await createShop();
    const release = server.delayRequests('/sync/push');
    const creation = shop.addCustomer();
    expect(await countCustomers()).toBe(0);

    release();
    await creation;

    expect(await countCustomers()).toBe(1);
  });

  it('stores nothing from a dropped request', async () => {
    const {server, shop, countCustomers} = await createShop();
    server.dropRequests('/sync/push');

    await expect(shop.addCustomer()).rejects.toThrow('Request dropped');

    expect(await countCustomers()).toBe(0);
  });

  it('stores a request whose response is dropped', async () => {
    const {server, shop, countCustomers} = await createShop();
    server.dropResponses('/sync/push');

    await expect(shop.addCustomer()).rejects.toThrow('Response dropped');

    expect(await countCustomers()).toBe(1);
  });

  it('answers a rejected request with 403', async () => {
    const {server, shop} = await createShop();
    server.rejectRequests('/sync/pull');

    expect((await shop.owner.send('GET', '/sync/pull')).status).toBe(403);
  });
});
