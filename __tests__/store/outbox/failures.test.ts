import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectOrderSyncState} from '../../../src/store/orders/selectors';
import {signOut} from '../../../src/store/session/thunks';
import {
  selectDiscardPlan,
  selectFailedCount,
  selectOutboxEntries,
  selectPendingCount,
  selectUnsentCount,
} from '../../../src/store/outbox/selectors';
import {discardEntry, retryEntries} from '../../../src/store/outbox/thunks';

/** The order of Rp50,000 has failed, and its payment of Rp20,000 waits for it. */
async function openShopWithFailedOrder() {
  const context = await openMemoryShop();
  const {phone, server} = context;
  const allowPush = server.rejectRequests('/sync/push', 403);
  const orderId = phone.saveOrder();
  await phone.waitUntilIdle();
  allowPush();
  phone.pay(orderId, 20_000);
  await phone.waitUntilIdle();
  return {...context, orderId};
}

describe('failed entries', () => {
  it('does not let one bad record block the queue', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id: orderId} = await shop.addOrder();
    await phone.sync();
    await phone.setOnline(false);
    phone.saveOrder();
    phone.save({type: 'order.void', payload: {orderId, reason: 'Mistake'}});
    phone.saveOrder();
    await shop.push('status.change', {orderId, toStatus: 'delivered'});

    await phone.setOnline(true);

    expect(await shop.listOrders()).toHaveLength(3);
    expect(phone.select(selectOutboxEntries)).toMatchObject([
      {syncState: 'failed', errorCode: 'order_already_delivered'},
    ]);
    expect(phone.getOrder(orderId)?.status).toBe('delivered');
  });

  it('keeps a failed order visible, marked as failed', async () => {
    const {phone, orderId} = await openShopWithFailedOrder();

    await phone.restart();

    expect(phone.getOrder(orderId)?.paidAmount).toBe(20_000);
    expect(phone.select(selectOrderSyncState, orderId)).toBe('failed');
  });

  it('does not fail a payment only because its order failed', async () => {
    const {phone} = await openShopWithFailedOrder();

    expect(phone.select(selectFailedCount)).toBe(1);
    expect(phone.select(selectPendingCount)).toBe(1);
  });

  it('does not hold back a later order that depends on nothing failed', async () => {
    const {phone, shop} = await openShopWithFailedOrder();

    const id = phone.saveOrder();
    await phone.waitUntilIdle();

    expect(await shop.listOrders()).toMatchObject([{id}]);
  });

  it('uploads the dependants when the failed entry is retried', async () => {
    const {phone, shop, orderId} = await openShopWithFailedOrder();

    phone.dispatch(retryEntries([orderId]));
    await phone.waitUntilIdle();

    expect((await shop.getOrder(orderId)).paidAmount).toBe(20_000);
  });

  it('retries a forbidden entry when another member signs in', async () => {
    const {phone, shop} = await openShopWithFailedOrder();

    await phone.dispatch(signOut());
    await phone.signIn(await shop.addEmployee());

    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  it("does not count an order's payment again in the amount to discard", async () => {
    const {phone, orderId} = await openShopWithFailedOrder();

    const plan = phone.select(selectDiscardPlan, orderId);

    expect(plan.entries).toHaveLength(2);
    expect(plan.amount).toBe(50_000);
  });

  it('discards a failed order together with its dependants', async () => {
    const {phone, orderId} = await openShopWithFailedOrder();

    phone.dispatch(discardEntry(orderId));

    expect(phone.getOrder(orderId)).toBeUndefined();
    expect(phone.getStoredKeys('outbox/')).toEqual([]);
  });

  it('does not let an employee discard', async () => {
    const {shop, server, addPhone} = await openMemoryShop();
    const phone = await addPhone(await shop.addEmployee());
    server.rejectRequests('/sync/push', 403);
    const orderId = phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.dispatch(discardEntry(orderId))).toBe(false);
    expect(phone.select(selectFailedCount)).toBe(1);
  });

  it('does not discard an entry that is only pending', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);

    expect(phone.dispatch(discardEntry(phone.saveOrder()))).toBe(false);
  });
});
