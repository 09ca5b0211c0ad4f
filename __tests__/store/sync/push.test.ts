import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectCustomerById} from '../../../src/store/customers/selectors';
import {selectDashboard} from '../../../src/store/dashboard/selectors';
import {
  selectFailedCount,
  selectPendingCount,
} from '../../../src/store/outbox/selectors';
import {
  selectSyncErrorCode,
  selectSyncProgress,
} from '../../../src/store/sync/selectors';

const getMutationCount = (body = '{}') =>
  JSON.parse(body).mutations?.length ?? 0;

describe('the response to a push', () => {
  it.each([408, 429, 500, 503])(
    'leaves an entry pending on a %i',
    async status => {
      const {phone, server} = await openMemoryShop();
      server.rejectRequests('/sync/push', status, 'refused');

      phone.saveOrder();
      await phone.waitUntilIdle();

      expect(phone.select(selectPendingCount)).toBe(1);
    },
  );

  it.each([400, 403, 404, 413])(
    'marks an entry failed on a %i',
    async status => {
      const {phone, server} = await openMemoryShop();
      server.rejectRequests('/sync/push', status, 'refused');

      phone.saveOrder();
      await phone.waitUntilIdle();

      expect(phone.select(selectFailedCount)).toBe(1);
    },
  );

  it.each([
    [200, '<html>Log in to the Wi-Fi</html>'],
    [403, '<html>Blocked</html>'],
    [200, '{"portal":true}'],
  ])(
    "does not take a captive portal's %i %s for an answer",
    async (status, body) => {
      const {phone, intercept} = await openMemoryShop();
      intercept(async () => ({status, body}));

      phone.saveOrder();
      await phone.waitUntilIdle();

      expect(phone.select(selectPendingCount)).toBe(1);
      expect(phone.select(selectSyncErrorCode)).toBe('invalid_response');
    },
  );

  it.each([400, 413])(
    'sends a batch that got a %i one entry at a time',
    async status => {
      const {phone, server, shop, intercept} = await openMemoryShop();
      await phone.setOnline(false);
      phone.saveOrder();
      const invalidId = phone.saveOrder();
      phone.saveOrder();
      intercept(async request =>
        request.body?.includes(invalidId)
          ? {status, body: '{"code":"invalid_request"}'}
          : server.handleRequest(request),
      );

      await phone.setOnline(true);

      expect(await shop.listOrders()).toHaveLength(2);
      expect(phone.select(selectFailedCount)).toBe(1);
    },
  );
});

describe('an interrupted push', () => {
  it('does not clear the entries that were not acknowledged', async () => {
    const {phone, server, shop, intercept} = await openMemoryShop();
    await phone.setOnline(false);
    const firstId = phone.saveOrder();
    phone.saveOrder();
    phone.saveOrder();
    intercept(async request => {
      if (getMutationCount(request.body) > 1) {
        return {status: 413, body: ''};
      }
      return request.body?.includes(firstId)
        ? server.handleRequest(request)
        : Promise.reject(new Error('Connection lost'));
    });
    await phone.setOnline(true);
    expect(phone.select(selectPendingCount)).toBe(2);

    intercept(null);
    await phone.sync();

    expect(await shop.listOrders()).toHaveLength(3);
  });

  it('does not count a payment twice after a lost response', async () => {
    const {phone, server, shop} = await openMemoryShop();
    const restoreResponses = server.dropResponses('/sync/push');
    const orderId = phone.saveOrder();
    phone.pay(orderId, 20_000);
    await phone.waitUntilIdle();

    restoreResponses();
    await phone.sync();

    expect((await shop.getOrder(orderId)).paidAmount).toBe(20_000);
    expect(phone.select(selectDashboard).revenueReceived).toBe(20_000);
  });

  it('does not hide an order when the app is killed before caching it', async () => {
    const {phone} = await openMemoryShop();
    phone.killBeforeWrite(key => key.includes('/orders/'));
    const orderId = phone.saveOrder();
    await phone.waitUntilIdle();
    await phone.setOnline(false);

    await phone.restart();

    expect(phone.getOrder(orderId)).toBeDefined();
  });

  it('does not show a payment twice when the app is killed before removing its entry', async () => {
    const {phone} = await openMemoryShop();
    const orderId = phone.saveOrder();
    phone.pay(orderId, 20_000);
    phone.killBeforeWrite(key => key.startsWith('outbox/'));
    await phone.waitUntilIdle();
    await phone.setOnline(false);

    await phone.restart();

    expect(phone.getOrder(orderId)?.paidAmount).toBe(20_000);
  });

  it('does not stop the pull when the server cannot process the batch', async () => {
    const {phone, server, shop} = await openMemoryShop();
    const {id} = await shop.addOrder();
    server.rejectRequests('/sync/push', 500, 'internal_error');

    phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.getOrder(id)).toBeDefined();
  });

  it('waits longer after each failure', async () => {
    const {phone, server, getRequests} = await openMemoryShop();
    phone.adapters.randomSource.getRandomBytes = byteCount =>
      new Uint8Array(byteCount);
    server.rejectRequests('/sync/push', 503, 'unavailable');
    const previousCount = getRequests('/sync/push').length;
    phone.saveOrder();

    const attemptCounts = [];
    for (let second = 0; second < 8; second++) {
      await phone.waitUntilIdle();
      attemptCounts.push(getRequests('/sync/push').length - previousCount);
      phone.adapters.clock.advanceTime(1_000);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
  });
});

describe('conflicts', () => {
  it('shows a refund due when two phones collect the same balance', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id: orderId} = await shop.addOrder();
    await phone.sync();
    await phone.setOnline(false);
    phone.pay(orderId, 50_000);
    await shop.push('payment.create', {
      orderId,
      amount: 50_000,
      method: 'cash',
    });

    await phone.setOnline(true);

    expect(phone.select(selectDashboard)).toMatchObject({
      revenueReceived: 50_000,
      refundDueAmount: 50_000,
    });
  });

  it('keeps the further status, and does not fail the entry', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id: orderId} = await shop.addOrder();
    await phone.sync();
    await phone.setOnline(false);
    phone.advance(orderId, 'processing');
    await shop.push('status.change', {orderId, toStatus: 'done'});

    await phone.setOnline(true);

    expect(phone.getOrder(orderId)?.status).toBe('done');
    expect(phone.select(selectFailedCount)).toBe(0);
  });

  it('does not change an offline total when the rounding setting changed', async () => {
    const {phone, shop} = await openMemoryShop();
    await phone.setOnline(false);
    const orderId = phone.saveOrder({discount: {type: 'amount', value: 300}});
    await shop.updateSettings({roundingMode: 'up', roundingMultiple: 1_000});

    await phone.setOnline(true);

    expect((await shop.getOrder(orderId)).total).toBe(49_700);
  });

  it('does not lose an offline order whose customer was deleted', async () => {
    const {phone, shop, customer} = await openMemoryShop();
    await phone.setOnline(false);
    phone.saveOrder();
    await shop.owner.request('DELETE', `/customers/${customer.id}`);

    await phone.setOnline(true);

    expect(await shop.listOrders()).toHaveLength(1);
    expect(phone.select(selectCustomerById, customer.id)?.archived).toBe(true);
  });
});

describe('a backlog', () => {
  it('drains 5,000 entries of 14 days with progress while the cashier keeps saving', async () => {
    const {phone, shop, serverClock} = await openMemoryShop();
    await phone.setOnline(false);
    for (let index = 0; index < 2_500; index++) {
      phone.pay(phone.saveOrder(), 50_000);
      serverClock.advanceTime(484_000);
      phone.adapters.clock.setTime(serverClock.getTime());
    }
    await phone.restart();

    phone.adapters.connectivity.setOnline(true);
    await phone.waitUntil(
      state => selectSyncProgress(state)?.sentCount === 1_000,
    );
    expect(phone.select(selectSyncProgress)?.totalCount).toBe(5_000);
    const id = phone.saveOrder();
    await phone.waitUntilIdle();

    expect(phone.select(selectPendingCount)).toBe(0);
    expect(phone.select(selectDashboard)).toMatchObject({
      receivedCount: 2_501,
      outstandingAmount: 50_000,
    });
    expect((await shop.listOrders())[0]?.id).toBe(id);
  }, 120_000);
});
