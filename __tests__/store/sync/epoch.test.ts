import {LIMITS} from '@kilau/domain';
import {createTestId} from '@kilau/domain/testing';
import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectCurrentBranch} from '../../../src/store/business/selectors';
import {selectPendingCount} from '../../../src/store/outbox/selectors';
import {cacheRecords} from '../../../src/store/records/thunks';

describe('a new epoch', () => {
  it('replaces cached records, whatever their version', async () => {
    const {phone, shop, server} = await openMemoryShop();
    const order = await shop.addOrder();
    phone.dispatch(
      cacheRecords({orders: [{...order, version: 999, note: 'Lost'}]}),
    );
    await phone.waitUntilIdle();
    server.changeEpoch();

    await phone.sync();

    expect(phone.getOrder(order.id)).toEqual(order);
  });

  it('keeps the outbox and uploads it once', async () => {
    const {phone, shop, server} = await openMemoryShop();
    await phone.setOnline(false);
    phone.saveOrder();
    server.changeEpoch();

    await phone.setOnline(true);

    expect(await shop.listOrders()).toHaveLength(1);
    expect(phone.select(selectPendingCount)).toBe(0);
  });

  it('does not hide an unsent order whose customer the backup lacks', async () => {
    const {phone, server, customer} = await openMemoryShop();
    await phone.setOnline(false);
    const lostCustomer = {...customer, id: createTestId()};
    phone.dispatch(cacheRecords({customers: [lostCustomer]}));
    const orderId = phone.saveOrder({customerId: lostCustomer.id});
    server.changeEpoch();
    server.dropRequests('/devices');

    await phone.setOnline(true);

    expect(phone.getOrder(orderId)).toBeDefined();
  });

  it('does not move an owner to the branch that is downloaded first', async () => {
    const {phone, shop, server} = await openMemoryShop();
    await shop.addBranch();
    for (let index = 0; index < LIMITS.pullPageRecordCount; index++) {
      await shop.addCustomer();
    }
    await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {
      phone: '021-555-0100',
    });
    server.changeEpoch();

    await phone.sync();

    expect(phone.select(selectCurrentBranch).name).toBe('Kemang');
  });

  it('keeps the counter working while the new records cannot be downloaded', async () => {
    const {phone, server} = await openMemoryShop();
    server.changeEpoch();
    server.dropRequests('/sync/pull');
    phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.trySaveOrder().saved).toBe(true);
  });
});
