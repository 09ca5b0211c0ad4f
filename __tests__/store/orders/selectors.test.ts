import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {
  selectCustomerBalance,
  selectCustomerByName,
  selectCustomerByPhone,
  selectCustomers,
  selectRecentCustomers,
} from '../../../src/store/customers/selectors';
import {selectDashboard} from '../../../src/store/dashboard/selectors';
import {selectToday} from '../../../src/store/time/selectors';
import {selectOrders} from '../../../src/store/orders/selectors';

const HOUR_MS = 3_600_000;

async function openOfflinePhone() {
  const {phone, customer} = await openMemoryShop();
  await phone.setOnline(false);
  return {phone, customer};
}

describe('order search', () => {
  it("matches the last digits, and not the number's date", async () => {
    const {phone} = await openOfflinePhone();
    phone.saveOrder();
    const id = phone.saveOrder();

    expect(phone.select(selectOrders, {}, '2')).toMatchObject([{id}]);
  });

  it('lists an open order before a newer closed one', async () => {
    const {phone} = await openOfflinePhone();
    const openId = phone.saveOrder();
    const closedId = phone.saveOrder();
    phone.advance(closedId, 'delivered');

    expect(phone.select(selectOrders, {}, 'sari')).toMatchObject([
      {id: openId},
      {id: closedId},
    ]);
  });

  it.each(['br1-20260915-0001', 'WULAN', '0812-5550', '0142'])(
    'finds an order by %s',
    async text => {
      const {phone} = await openOfflinePhone();
      const id = phone.saveOrder();
      phone.saveOrder({customerId: phone.saveCustomer('Budi')});

      expect(phone.select(selectOrders, {}, text)).toMatchObject([{id}]);
    },
  );

  it.each(['outstanding', 'unpaid'] as const)(
    'does not list a void order as %s',
    async paymentState => {
      const {phone} = await openOfflinePhone();
      const orderId = phone.saveOrder();
      phone.save({type: 'order.void', payload: {orderId, reason: 'Mistake'}});

      expect(phone.select(selectOrders, {paymentState})).toEqual([]);
    },
  );

  it('includes both ends of a date range', async () => {
    const {phone} = await openOfflinePhone();
    const id = phone.saveOrder();
    phone.adapters.clock.advanceTime(24 * HOUR_MS);
    phone.saveOrder();

    const filter = {from: '2026-09-15', to: '2026-09-15'};
    expect(phone.select(selectOrders, filter)).toMatchObject([{id}]);
  });
});

describe('customers', () => {
  it.each(['andre', 'RÉ', '0813', '+62 813', '9999'])(
    'are found by %s',
    async text => {
      const {phone} = await openOfflinePhone();
      const id = phone.saveCustomer('André', '6281377779999');

      expect(phone.select(selectCustomers, text)).toMatchObject([{id}]);
    },
  );

  it('are sorted by name, whatever its case', async () => {
    const {phone} = await openOfflinePhone();
    phone.saveCustomer('Tono');
    phone.saveCustomer('budi');

    const names = phone.select(selectCustomers, '').map(({name}) => name);

    expect(names).toEqual(['budi', 'Sari Wulandari', 'Tono']);
  });

  it('are offered as duplicates even when archived', async () => {
    const {phone, customer} = await openOfflinePhone();
    const payload = {customerId: customer.id, changes: {archived: true}};
    phone.save({type: 'customer.update', payload});

    expect(phone.select(selectCustomers, '')).toEqual([]);
    expect(phone.select(selectCustomerByPhone, customer.phone)?.id).toBe(
      customer.id,
    );
    expect(phone.select(selectCustomerByName, ' sari  wulandari')?.id).toBe(
      customer.id,
    );
  });

  it('are recent once each, by their latest order', async () => {
    const {phone} = await openOfflinePhone();
    phone.saveOrder();
    phone.saveOrder({customerId: phone.saveCustomer('Budi')});
    phone.saveOrder();

    const names = phone.select(selectRecentCustomers).map(({name}) => name);

    expect(names).toEqual(['Sari Wulandari', 'Budi']);
  });

  it('owe the balances of all their orders', async () => {
    const {phone, customer} = await openOfflinePhone();
    phone.saveOrder();
    phone.pay(phone.saveOrder(), 20_000);

    expect(phone.select(selectCustomerBalance, customer.id)).toBe(80_000);
  });
});

describe('the dashboard', () => {
  it("rolls over at the branch's midnight, and keeps what is owed", async () => {
    const {phone} = await openOfflinePhone();
    phone.saveOrder({paidAmount: 20_000});

    phone.adapters.clock.advanceTime(14 * HOUR_MS);

    expect(phone.select(selectToday)).toBe('2026-09-16');
    expect(phone.select(selectDashboard)).toMatchObject({
      orderCount: 0,
      revenueReceived: 0,
      outstandingAmount: 30_000,
      receivedCount: 1,
    });
  });

  it('counts an express order as overdue when its time passes', async () => {
    const {phone} = await openOfflinePhone();
    phone.saveOrder({dueDate: '2026-09-15', dueAt: '2026-09-15T06:00:00.000Z'});

    phone.adapters.clock.advanceTime(4 * HOUR_MS);

    expect(phone.select(selectDashboard)).toMatchObject({
      overdueCount: 1,
      dueTodayCount: 0,
    });
  });
});
