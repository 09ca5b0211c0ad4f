import {DAY_MILLISECONDS} from '@kilau/domain';
import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectAllOrders} from '../../../src/store/orders/selectors';
import {fetchOrders} from '../../../src/store/orders/thunks';
import {switchBranch} from '../../../src/store/preferences/thunks';

describe('eviction', () => {
  async function openShopWithSettledOrder() {
    const context = await openMemoryShop();
    const {id} = await context.shop.addOrder({
      paidAmount: 50_000,
      status: 'delivered',
    });
    await context.phone.sync();
    return {...context, orderId: id};
  }

  it('removes a settled order after 35 days, and keeps one that is owed', async () => {
    const {phone, shop, serverClock} = await openShopWithSettledOrder();
    const {id} = await shop.addOrder({status: 'delivered'});
    serverClock.advanceTime(36 * DAY_MILLISECONDS);

    await phone.sync();

    expect(phone.select(selectAllOrders)).toMatchObject([{id}]);
  });

  it("does not go by the phone's clock", async () => {
    const {phone, orderId} = await openShopWithSettledOrder();
    phone.adapters.clock.setTime(Date.parse('2030-01-01T00:00:00Z'));

    await phone.sync();

    expect(phone.getOrder(orderId)).toBeDefined();
  });

  it('spares an order that the outbox references', async () => {
    const {phone, server, serverClock, orderId} =
      await openShopWithSettledOrder();
    server.rejectRequests('/sync/push');
    phone.pay(orderId, 1_000);
    serverClock.advanceTime(36 * DAY_MILLISECONDS);

    await phone.sync();

    expect(phone.getOrder(orderId)).toBeDefined();
  });

  it('does not keep an order open that was settled before a first pull’s window', async () => {
    const {phone, shop, serverClock} = await openMemoryShop();
    const branch = await shop.addBranch();
    const {id: orderId} = await shop.addOrder({branch, paidAmount: 50_000});
    const owedOrder = await shop.addOrder({branch});
    await phone.dispatch(fetchOrders({branchId: branch.id}));
    await shop.push('status.change', {orderId, toStatus: 'delivered'});
    serverClock.advanceTime(36 * DAY_MILLISECONDS);
    await phone.sync();

    phone.dispatch(switchBranch(branch.id));
    await phone.waitUntilIdle();

    expect(phone.select(selectAllOrders)).toEqual([owedOrder]);
  });

  it('can change an evicted order that was fetched again', async () => {
    const {phone, shop, serverClock, orderId} =
      await openShopWithSettledOrder();
    serverClock.advanceTime(36 * DAY_MILLISECONDS);
    await phone.sync();

    await phone.dispatch(fetchOrders({branchId: shop.branch.id}));
    phone.pay(orderId, 1_000);
    await phone.waitUntilIdle();

    expect((await shop.getOrder(orderId)).payments).toHaveLength(2);
  });
});
