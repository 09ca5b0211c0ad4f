import {createTestId} from '@kilau/domain/testing';
import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectDashboard} from '../../../src/store/dashboard/selectors';
import {
  selectAllOrders,
  selectOrderSyncState,
} from '../../../src/store/orders/selectors';
import {signOut} from '../../../src/store/session/thunks';
import {selectPendingCount} from '../../../src/store/outbox/selectors';
import {saveMutation} from '../../../src/store/outbox/thunks';

describe('saving', () => {
  it('shows an offline order as pending until it reaches the server', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);
    const orderId = phone.saveOrder();
    expect(phone.select(selectOrderSyncState, orderId)).toBe('pending');

    await phone.setOnline(true);

    expect(phone.select(selectOrderSyncState, orderId)).toBe('synced');
  });

  it('uploads an offline order once after a restart', async () => {
    const {phone, shop} = await openMemoryShop();
    await phone.setOnline(false);
    const orderId = phone.saveOrder();
    await phone.restart();
    expect(phone.getOrder(orderId)?.total).toBe(50_000);

    await phone.setOnline(true);

    expect(await shop.listOrders()).toMatchObject([{id: orderId}]);
  });

  it('does not record a payment twice on a double tap', async () => {
    const {phone} = await openMemoryShop();
    const orderId = phone.saveOrder();
    const paymentId = createTestId();

    phone.pay(orderId, 20_000, paymentId);
    phone.pay(orderId, 20_000, paymentId);

    expect(phone.getOrder(orderId)?.paidAmount).toBe(20_000);
  });

  it('does not record a payment twice when the second tap follows its upload', async () => {
    const {phone, shop} = await openMemoryShop();
    const orderId = phone.saveOrder();
    const paymentId = phone.pay(orderId, 20_000);
    await phone.waitUntilIdle();

    phone.pay(orderId, 20_000, paymentId);
    await phone.waitUntilIdle();

    expect((await shop.getOrder(orderId)).paidAmount).toBe(20_000);
  });

  it('does not renumber an order whose draft is saved again after a kill', async () => {
    const {phone} = await openMemoryShop();
    const id = phone.saveOrder();
    await phone.restart();

    phone.saveOrder({id});

    expect(phone.select(selectAllOrders)).toMatchObject([
      {orderNumber: 'BR1-20260915-0001'},
    ]);
  });

  it('refuses an invalid order without using up a number', async () => {
    const {phone} = await openMemoryShop();

    const result = phone.trySaveOrder({total: 1});

    expect(result).toEqual({saved: false, errorCode: 'total_mismatch'});
    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toMatch(/0001$/);
  });

  it('refuses a void by an employee', async () => {
    const {shop, addPhone} = await openMemoryShop();
    const phone = await addPhone(await shop.addEmployee());
    const payload = {orderId: phone.saveOrder(), reason: 'Mistake'};

    const result = phone.dispatch(saveMutation({type: 'order.void', payload}));

    expect(result).toEqual({saved: false, errorCode: 'forbidden'});
  });

  it('keeps the identity of the records that a save or a sync does not touch', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id} = await shop.addOrder();
    await phone.sync();
    const order = phone.getOrder(id);

    phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.getOrder(id)).toBe(order);
  });

  it('changes no list and no figure on a sync that brings nothing', async () => {
    const {phone} = await openMemoryShop();
    phone.saveOrder();
    await phone.waitUntilIdle();
    const orders = phone.select(selectAllOrders);
    const dashboard = phone.select(selectDashboard);

    await phone.sync();

    expect(phone.select(selectAllOrders)).toBe(orders);
    expect(phone.select(selectDashboard)).toBe(dashboard);
  });
});

describe('order numbers', () => {
  it('does not give two offline phones the same number', async () => {
    const {phone, addPhone, shop} = await openMemoryShop();
    const phones = [phone, await addPhone()];

    for (const offlinePhone of phones) {
      await offlinePhone.setOnline(false);
      offlinePhone.saveOrder();
    }
    await Promise.all(phones.map(item => item.setOnline(true)));

    const numbers = (await shop.listOrders()).map(order => order.orderNumber);
    expect(numbers.sort()).toEqual(['BR1-20260915-0001', 'BR1-20260915-B0001']);
  });

  it('does not restart the counter after signing out', async () => {
    const {phone, shop} = await openMemoryShop();
    phone.saveOrder();
    await phone.dispatch(signOut());
    await phone.signIn(shop.owner);

    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toBe(
      'BR1-20260915-0002',
    );
  });

  it('skips a number when the app is killed between the counter and the entry', async () => {
    const {phone} = await openMemoryShop();
    phone.killBeforeWrite(key => key.startsWith('outbox/'));
    phone.trySaveOrder();
    await phone.restart();

    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toBe(
      'BR1-20260915-0002',
    );
  });

  it('does not repeat an uploaded number after a power cut undoes the counter', async () => {
    const {phone} = await openMemoryShop();
    const undoWrites = phone.markPowerCutPoint();
    phone.saveOrder();
    await phone.waitUntilIdle();
    undoWrites();
    await phone.restart();

    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toBe(
      'BR1-20260915-0002',
    );
  });

  it("starts a new counter at the branch's midnight, not at UTC's", async () => {
    const {phone} = await openMemoryShop();
    phone.saveOrder();

    phone.adapters.clock.setTime(Date.parse('2026-09-15T17:00:00Z'));

    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toBe(
      'BR1-20260916-0001',
    );
  });

  it('does not date an order before the last server time', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);
    phone.adapters.clock.setTime(Date.parse('2001-01-01T00:00:00Z'));
    await phone.restart();

    expect(phone.getOrder(phone.saveOrder())?.businessDate).toBe('2026-09-15');
  });

  it('does not repeat a number when the clock goes years ahead and back', async () => {
    const {phone, serverClock} = await openMemoryShop();
    phone.saveOrder();
    phone.adapters.clock.setTime(Date.parse('2031-01-01T00:00:00Z'));
    phone.saveOrder();
    await phone.waitUntilIdle();

    phone.adapters.clock.setTime(serverClock.getTime());

    expect(phone.getOrder(phone.saveOrder())?.orderNumber).toBe(
      'BR1-20260915-0002',
    );
  });

  it('uploads in the sequence of saving when the clock goes back', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);
    phone.adapters.clock.setTime(Date.parse('2026-09-15T09:00:00Z'));
    const orderId = phone.saveOrder();
    phone.adapters.clock.setTime(Date.parse('2026-09-15T04:00:00Z'));
    phone.pay(orderId, 50_000);
    await phone.restart();

    await phone.setOnline(true);

    expect(phone.select(selectPendingCount)).toBe(0);
    expect(phone.getOrder(orderId)?.paymentState).toBe('paid');
  });
});
