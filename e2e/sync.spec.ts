import type {Page} from '@playwright/test';
import {Cashier} from './support/Cashier';
import {getOrderCard, getVisibleText} from './support/orders';
import {buildRefusedOrder, restartWithOutbox} from './support/outbox';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';
import type {Translate} from './support/translate';

/** Takes an unpaid order of Rp17,500 and ends on the order list. */
async function takeOrder(phone: Phone, t: Translate) {
  const cashier = new Cashier(phone.page, t);
  await cashier.enterOrder();
  await cashier.payLater();
  await phone.page.getByRole('button', {name: 'Back'}).last().click();
  await phone.getTab('orders').click();
}

const getSyncButton = (page: Page, status = '') =>
  page.getByRole('button', {name: `Sync: ${status}`.trim()}).last();

test.describe('an order taken at the counter', () => {
  test.beforeEach(async ({shop, phone}) => {
    await shop.addService();
    await shop.addCustomer({phone: null});
    await phone.open(shop.owner);
  });

  test('acceptance 8: an offline order is pending, then syncs and shows on another phone', async ({
    shop,
    phone,
    secondPhone,
    page,
    t,
  }) => {
    await secondPhone.open(await shop.addEmployee());
    await secondPhone.getTab('orders').click();
    await phone.goOffline();

    await takeOrder(phone, t);
    await expect(getOrderCard(page, 'Sari Wulandari')).toContainText('Pending');
    await phone.goOnline();

    await expect(getOrderCard(page, 'Sari Wulandari')).not.toContainText(
      'Pending',
    );
    await expect(
      getOrderCard(secondPhone.page, 'Sari Wulandari'),
    ).toContainText('Rp17,500');
  });

  test('survives an offline restart and reaches PostgreSQL exactly once', async ({
    shop,
    phone,
    page,
    t,
    queryDatabase,
  }) => {
    await phone.goOffline();
    await takeOrder(phone, t);

    await phone.restart();
    await phone.getTab('orders').click();
    await expect(getOrderCard(page, 'Sari Wulandari')).toContainText('Pending');
    await phone.goOnline();
    await expect(getSyncButton(page, 'everything is sent')).toBeVisible();
    await phone.restart();
    await expect(getSyncButton(page, 'everything is sent')).toBeVisible();

    expect(
      await queryDatabase(
        'SELECT total::int FROM orders WHERE business_id = $1',
        [shop.business.id],
      ),
    ).toEqual([{total: 17_500}]);
  });

  test('is sent by a retry after the server refused it', async ({
    shop,
    phone,
    page,
    t,
  }) => {
    const restoreServer = await phone.failRoute('/sync/push', 403, 'forbidden');
    await takeOrder(phone, t);
    await getSyncButton(page, '1 not sent').click();
    await expect(getVisibleText(page, /not allowed to do this/)).toBeVisible();
    await restoreServer();

    await page.getByRole('button', {name: 'Retry: New order'}).click();

    await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
    expect(await shop.listOrders()).toHaveLength(1);
  });
});

test('a change made elsewhere appears on an idle phone', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await phone.getTab('orders').click();
  await expect(getOrderCard(page, 'Sari Wulandari')).toContainText('Received');

  await shop.push('status.change', {orderId: order.id, toStatus: 'done'});

  await expect(getOrderCard(page, 'Sari Wulandari')).toContainText('Finished');
});

test('the owner discards a refused order with its payment, after seeing the amount', async ({
  shop,
  phone,
  page,
}) => {
  await phone.open(shop.owner);
  await restartWithOutbox(phone, shop, await buildRefusedOrder(shop));
  await getSyncButton(page, '1 not sent').click();

  await page.getByRole('button', {name: 'Discard: New order'}).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Discard 2 records?');
  await expect(sheet).toContainText('count once.Rp50,000');
  await sheet.getByRole('button', {name: 'Discard'}).click();

  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  expect(await shop.listOrders()).toEqual([]);
});

test('an employee can retry a refused record but not discard it', async ({
  shop,
  phone,
  page,
}) => {
  await phone.open(await shop.addEmployee());
  await restartWithOutbox(phone, shop, await buildRefusedOrder(shop));

  await getSyncButton(page, '1 not sent').click();

  await expect(
    page.getByRole('button', {name: 'Retry: New order'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Discard'})).toBeHidden();
});

test('the owner sees that a branch’s phone is behind', async ({
  shop,
  phone,
  secondPhone,
  page,
  queryDatabase,
}) => {
  const branch = await shop.addBranch();
  await secondPhone.open(await shop.addEmployee({branchId: branch.id}));
  await expect(getVisibleText(secondPhone.page, /Last synced/)).toBeVisible();
  await secondPhone.goOffline();
  await queryDatabase(
    "UPDATE device_syncs SET synced_at = now() - interval '3 hours' WHERE branch_id = $1",
    [branch.id],
  );
  await phone.open(shop.owner);

  await getSyncButton(page).click();

  await expect(
    getVisibleText(page, 'May be behind').locator('../..'),
  ).toContainText('Phone A · Ayu');
});
