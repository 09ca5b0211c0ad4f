import {DAY_MILLISECONDS, LIMITS} from '@kilau/domain';
import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {
  selectCurrentBranch,
  selectServices,
} from '../../../src/store/business/selectors';
import {selectAllOrders} from '../../../src/store/orders/selectors';
import {switchBranch} from '../../../src/store/preferences/thunks';
import {cacheRecords} from '../../../src/store/records/thunks';
import {
  selectIsClockWrong,
  selectLastSyncedAt,
} from '../../../src/store/sync/selectors';

describe('pulling', () => {
  it('does not overwrite local work', async () => {
    const {phone, shop, server} = await openMemoryShop();
    const {id: orderId} = await shop.addOrder();
    await phone.sync();
    server.rejectRequests('/sync/push');
    phone.pay(orderId, 50_000);
    await phone.restart();
    server.changeEpoch();

    await phone.sync();

    expect(phone.getOrder(orderId)?.paidAmount).toBe(50_000);
  });

  it('does not replace a record with an older version', async () => {
    const {phone, shop} = await openMemoryShop();
    const staleOrder = await shop.addOrder();
    await shop.push('status.change', {
      orderId: staleOrder.id,
      toStatus: 'done',
    });
    await phone.sync();

    phone.dispatch(cacheRecords({orders: [staleOrder]}));

    expect(phone.getOrder(staleOrder.id)?.status).toBe('done');
  });

  it('does not skip a page when the app is killed while storing it', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id} = await shop.addOrder();
    phone.killBeforeWrite(key => key.includes('/orders/'));
    await phone.sync();

    await phone.restart();

    expect(phone.getOrder(id)).toBeDefined();
  });

  it('continues an interrupted first pull without repeating its pages', async () => {
    const {shop, server, addPhone, intercept, getRequests} =
      await openMemoryShop();
    for (let index = 0; index < LIMITS.pullPageRecordCount; index++) {
      await shop.addCustomer();
    }
    const {id} = await shop.addOrder();
    intercept(request =>
      request.url.includes('since=')
        ? Promise.reject(new Error('Connection lost'))
        : server.handleRequest(request),
    );
    const phone = await addPhone();
    expect(phone.select(selectLastSyncedAt)).toBeNull();
    intercept(null);
    server.requests.length = 0;

    await phone.restart();

    expect(phone.getOrder(id)).toBeDefined();
    expect(getRequests('/sync/pull')).toHaveLength(1);
  });

  it('does not keep a cursor whose cache is missing', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id} = await shop.addOrder();
    await phone.sync();
    phone.adapters.recordStorage.values.clear();

    await phone.restart();

    expect(phone.getOrder(id)).toBeDefined();
  });

  it('does not keep a cursor whose records a power cut has undone', async () => {
    const {phone, shop} = await openMemoryShop();
    const undoWrites = phone.markPowerCutPoint();
    const {id} = await shop.addOrder();
    await phone.sync();
    undoWrites();

    await phone.restart();

    expect(phone.getOrder(id)).toBeDefined();
  });

  it("shows an owner's saved record before any pull", async () => {
    const {phone, shop} = await openMemoryShop();
    await phone.setOnline(false);

    phone.dispatch(cacheRecords({services: [await shop.addService()]}));

    expect(phone.select(selectServices)).toHaveLength(2);
  });

  it('loads only the selected branch, and the other again offline', async () => {
    const {phone, shop} = await openMemoryShop();
    const branch = await shop.addBranch();
    const firstOrder = await shop.addOrder();
    const secondOrder = await shop.addOrder({branch});
    await phone.sync();

    phone.dispatch(switchBranch(branch.id));
    await phone.waitUntilIdle();
    expect(phone.select(selectAllOrders)).toEqual([secondOrder]);
    await phone.setOnline(false);
    phone.dispatch(switchBranch(shop.branch.id));

    expect(phone.select(selectAllOrders)).toEqual([firstOrder]);
  });

  it('remembers the selected branch after a restart', async () => {
    const {phone, shop} = await openMemoryShop();
    const branch = await shop.addBranch();
    await phone.sync();
    phone.dispatch(switchBranch(branch.id));

    await phone.restart();

    expect(phone.select(selectCurrentBranch).name).toBe('Tebet');
  });

  it('makes one full pull a day, without a cursor or a branch', async () => {
    const {phone, serverClock, getRequests} = await openMemoryShop();
    serverClock.advanceTime(DAY_MILLISECONDS);

    await phone.sync();
    await phone.sync();

    const urls = getRequests('/sync/pull').map(request => request.url);
    expect(urls.filter(url => url === '/sync/pull')).toHaveLength(1);
  });

  it("reports the server's time as the last sync", async () => {
    const {phone, serverClock} = await openMemoryShop();
    serverClock.advanceTime(60_000);

    await phone.sync();

    expect(phone.select(selectLastSyncedAt)).toBe('2026-09-15T03:01:00.000Z');
  });

  it.each([
    [5, false],
    [6, true],
    [-6, true],
  ])('with a clock %i minutes off, warns: %s', async (minuteCount, isWrong) => {
    const {phone, serverClock} = await openMemoryShop();
    phone.adapters.clock.setTime(serverClock.getTime() + minuteCount * 60_000);

    await phone.sync();

    expect(phone.select(selectIsClockWrong)).toBe(isWrong);
  });

  it('warns offline of a clock that was reset', async () => {
    const {phone} = await openMemoryShop();
    await phone.setOnline(false);
    phone.adapters.clock.setTime(Date.parse('2001-01-01T00:00:00Z'));

    await phone.restart();

    expect(phone.select(selectIsClockWrong)).toBe(true);
  });
});

describe('what starts a sync', () => {
  type Adapters = Awaited<
    ReturnType<typeof openMemoryShop>
  >['phone']['adapters'];
  const triggers: Record<string, (adapters: Adapters) => void> = {
    'a push message': ({pushGateway}) => pushGateway.emit({type: 'changed'}),
    'the foreground': ({appLifecycle}) => appLifecycle.setForeground(true),
    'a reconnection': ({connectivity}) => connectivity.setOnline(true),
    'the timer': ({clock}) => clock.advanceTime(5 * 60_000),
  };

  it.each(Object.keys(triggers))(
    "shows another phone's order after %s",
    async name => {
      const {phone, shop} = await openMemoryShop();
      const {id} = await shop.addOrder();

      triggers[name](phone.adapters);
      await phone.waitUntilIdle();

      expect(phone.getOrder(id)).toBeDefined();
    },
  );

  it('closes the event stream in the background', async () => {
    const {phone} = await openMemoryShop();

    phone.adapters.appLifecycle.setForeground(false);

    expect(phone.adapters.pushGateway.getRegisteredToken()).toBeNull();
  });

  it('registers a new token when the event stream refuses the old one', async () => {
    const {phone, server} = await openMemoryShop();
    const {pushGateway} = phone.adapters;
    const expiredToken = pushGateway.getRegisteredToken();
    server.expireAccessTokens();

    pushGateway.emit({type: 'unauthorized'});
    await phone.waitUntilIdle();

    expect([null, expiredToken]).not.toContain(
      pushGateway.getRegisteredToken(),
    );
  });
});
