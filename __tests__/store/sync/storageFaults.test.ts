import {describe, expect, it} from 'vitest';

import {openMemoryShop} from '../../../dev/testPhone/openShop';
import {selectAllOrders} from '../../../src/store/orders/selectors';
import {
  selectPendingCount,
  selectQuarantinedRecords,
} from '../../../src/store/outbox/selectors';
import {dismissQuarantinedRecords} from '../../../src/store/outbox/thunks';
import {selectSessionStatus} from '../../../src/store/session/selectors';
import {selectSyncErrorCode} from '../../../src/store/sync/selectors';

async function openShopWithUnreadableOrder() {
  const context = await openMemoryShop();
  const {phone, shop} = context;
  const unreadableOrder = await shop.addOrder();
  const intactOrder = await shop.addOrder();
  await phone.sync();
  await phone.setOnline(false);
  const key = phone
    .getStoredKeys('cache/')
    .find(candidate => candidate.endsWith(unreadableOrder.id));
  phone.adapters.recordStorage.setItem(String(key), '{"id":');
  await phone.restart();
  return {...context, intactOrder};
}

describe('a full storage', () => {
  it('does not report an order as saved', async () => {
    const {phone} = await openMemoryShop();
    phone.failWrites(key => key.startsWith('outbox/'));

    const result = phone.trySaveOrder();

    expect(result).toEqual({saved: false, errorCode: 'storage_failed'});
    expect(phone.select(selectAllOrders)).toEqual([]);
  });

  it('does not save an order whose number could repeat', async () => {
    const {phone} = await openMemoryShop();
    phone.failWrites(key => key.includes('orderCounter'));

    phone.trySaveOrder();

    expect(phone.getStoredKeys('outbox/')).toEqual([]);
  });

  it('reports a pull that cannot be stored, and repeats it', async () => {
    const {phone, shop} = await openMemoryShop();
    const {id} = await shop.addOrder();
    phone.failWrites();
    await phone.sync();
    expect(phone.select(selectSyncErrorCode)).toBe('storage_failed');

    phone.allowWrites();
    await phone.sync();

    expect(phone.getOrder(id)).toBeDefined();
  });

  it('does not stop the app from starting', async () => {
    const {phone} = await openMemoryShop();
    phone.stop();
    phone.failWrites();

    await phone.launch();

    expect(phone.select(selectSessionStatus)).toBe('member');
  });
});

describe('an unreadable record', () => {
  it('is reported and does not affect the others', async () => {
    const {phone, intactOrder} = await openShopWithUnreadableOrder();

    expect(phone.select(selectAllOrders)).toEqual([intactOrder]);
    expect(phone.select(selectQuarantinedRecords)).toMatchObject([
      {source: 'cache'},
    ]);
  });

  it('is downloaded again, also after another restart', async () => {
    const {phone} = await openShopWithUnreadableOrder();
    await phone.restart();

    await phone.setOnline(true);

    expect(phone.select(selectAllOrders)).toHaveLength(2);
  });

  it('is no longer reported once dismissed', async () => {
    const {phone} = await openShopWithUnreadableOrder();

    phone.dispatch(dismissQuarantinedRecords());
    await phone.restart();

    expect(phone.select(selectQuarantinedRecords)).toEqual([]);
  });

  it.each([
    '{"sequence":1,"mut',
    '{"sequence":1}',
    '42',
    '{"sequence":1,"businessId":"","mutation":{"id":"","type":"","payload":{}}}',
  ])(
    'in the outbox (%s) is kept aside and does not block the queue',
    async text => {
      const {phone, shop} = await openMemoryShop();
      await phone.setOnline(false);
      const unreadableId = phone.saveOrder();
      const id = phone.saveOrder();
      phone.adapters.recordStorage.setItem(`outbox/${unreadableId}`, text);
      await phone.restart();

      await phone.setOnline(true);

      expect(await shop.listOrders()).toMatchObject([{id}]);
      expect(phone.select(selectPendingCount)).toBe(0);
      expect(phone.select(selectQuarantinedRecords)).toMatchObject([
        {source: 'outbox', text},
      ]);
    },
  );
});
