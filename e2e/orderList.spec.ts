import type {Page} from '@playwright/test';
import type {Shop} from '../dev/shop/Shop';
import {swipeRow} from './support/gestures';
import {getDaysAgo, getOrderCard, getVisibleText} from './support/orders';
import {expect, test} from './support/test';

/** Sari: received today, unpaid. Rudi: finished 10 days ago, paid. Dewi: overdue, partly paid. */
async function addOrders(shop: Shop) {
  const rudi = await shop.addCustomer({
    name: 'Rudi Santoso',
    phone: '6281355500177',
  });
  const dewi = await shop.addCustomer({name: 'Dewi Lestiani', phone: null});
  await shop.addOrder({
    customer: rudi,
    status: 'done',
    paidAmount: 50_000,
    occurredAt: getDaysAgo(10),
  });
  await shop.addOrder({
    customer: dewi,
    status: 'processing',
    paidAmount: 10_000,
    occurredAt: getDaysAgo(4),
  });
  await shop.addOrder();
}

async function expectListedCustomers(page: Page, names: string[]) {
  await expect(getOrderCard(page, 'Wash & iron')).toContainText(names);
  await expect(getOrderCard(page, 'Wash & iron')).toHaveCount(names.length);
}

for (const {figure, names} of [
  {figure: 'Revenue today: Rp0', names: []},
  {figure: 'Orders today: 1', names: ['Sari']},
  {figure: 'Outstanding: Rp90,000', names: ['Sari', 'Dewi']},
  {figure: 'Finished: 1', names: ['Rudi']},
  {figure: '1 order overdue', names: ['Dewi']},
]) {
  test(`the dashboard figure "${figure}" opens its orders`, async ({
    shop,
    phone,
    page,
  }) => {
    await addOrders(shop);
    await phone.open(shop.owner);

    await page.getByRole('button', {name: figure}).click();

    await expect(page.getByRole('searchbox')).toBeVisible();
    await expectListedCustomers(page, names);
  });
}

for (const {chip, names} of [
  {chip: 'Partly paid', names: ['Dewi']},
  {chip: '7 days', names: ['Sari', 'Dewi']},
  {chip: 'Not collected', names: ['Rudi']},
]) {
  test(`the filter "${chip}" narrows the list`, async ({shop, phone, page}) => {
    await addOrders(shop);
    await phone.open(shop.owner);
    await phone.getTab('orders').click();

    await page.getByRole('button', {name: 'Filter orders'}).click();
    await page.getByRole('dialog').getByRole('button', {name: chip}).click();
    await page.getByRole('button', {name: 'Apply'}).click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expectListedCustomers(page, names);
  });
}

for (const {field, searchText, name} of [
  {field: 'the last digits of its number', searchText: '02', name: 'Dewi'},
  {field: 'its customer’s name', searchText: 'sari', name: 'Sari'},
  {field: 'its customer’s phone', searchText: '0813-5550', name: 'Rudi'},
]) {
  test(`search finds an order offline by ${field}`, async ({
    shop,
    phone,
    page,
  }) => {
    await addOrders(shop);
    await phone.open(shop.owner);
    await phone.goOffline();
    await phone.getTab('orders').click();

    await page.getByRole('searchbox').fill(searchText);

    await expectListedCustomers(page, [name]);
  });
}

test.describe('orders that are too old for the phone’s cache', () => {
  test.beforeEach(async ({shop, queryDatabase}) => {
    const customer = await shop.addCustomer({
      name: 'Rudi Santoso',
      phone: null,
    });
    const occurredAt = getDaysAgo(90);
    const {id} = await shop.addOrder({
      customer,
      status: 'delivered',
      paidAmount: 50_000,
      occurredAt,
    });
    await queryDatabase('UPDATE orders SET stored_at = $2 WHERE id = $1', [
      id,
      occurredAt,
    ]);
    await shop.addOrder();
  });

  test('are not listed offline', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await phone.goOffline();

    await phone.getTab('orders').click();

    await expectListedCustomers(page, ['Sari']);
  });

  test('load at the end of the list', async ({shop, phone, page}) => {
    await phone.open(shop.owner);

    await phone.getTab('orders').click();

    await expectListedCustomers(page, ['Sari', 'Rudi']);
  });

  test('are found by a search', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await page.getByRole('button', {name: 'Orders today'}).click();
    await page.getByRole('searchbox').fill('rudi');

    await page.getByRole('button', {name: 'Remove filter'}).click();

    await expectListedCustomers(page, ['Rudi']);
  });
});

test('a swipe advances an order', async ({shop, phone, page}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await phone.getTab('orders').click();

  await swipeRow(getOrderCard(page, 'Sari'));
  await page.getByRole('button', {name: 'Start', exact: true}).click();

  await expect(getOrderCard(page, 'Sari')).toContainText('In process');
  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({status: 'processing'});
});

test('a failed upload is retried from its badge', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  const restorePush = await phone.failRoute('/sync/push', 403, 'forbidden');
  await phone.getTab('orders').click();
  await swipeRow(getOrderCard(page, 'Sari'));
  await page.getByRole('button', {name: 'Start', exact: true}).click();
  await expect(getVisibleText(page, 'Not sent · Retry')).toBeVisible();
  await restorePush();

  await page.getByRole('button', {name: 'Not sent · Retry'}).click();

  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({status: 'processing'});
});

test.describe('selecting several orders', () => {
  test.beforeEach(async ({shop, phone, page}) => {
    await addOrders(shop);
    await phone.open(shop.owner);
    await phone.getTab('orders').click();
    await page.getByRole('button', {name: 'Select'}).click();
  });

  test('finishes them together on one rack', async ({shop, page}) => {
    await page.getByRole('checkbox', {name: 'Sari'}).click();
    await page.getByRole('checkbox', {name: 'Dewi'}).click();

    await page.getByRole('button', {name: 'Finish', exact: true}).click();
    await page.getByLabel('Rack', {exact: true}).fill('A1');
    await page.getByRole('button', {name: 'Done'}).click();

    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([
        {status: 'done', rackLocation: 'A1'},
        {status: 'done', rackLocation: 'A1'},
        {rackLocation: null},
      ]);
  });

  test('confirms names and balances before handing them over', async ({
    shop,
    page,
  }) => {
    await page.getByRole('button', {name: 'Select all'}).click();

    await page.getByRole('button', {name: 'Hand over', exact: true}).click();

    await expect(page.getByRole('dialog')).toContainText(
      /Rp90,000 is still unpaid.*Sari.*Rp50,000.*Dewi.*Rp40,000.*Rudi.*Paid/,
    );
    await page.getByRole('button', {name: 'Hand over unpaid'}).click();
    await expect
      .poll(() => shop.listOrders())
      .toMatchObject([
        {status: 'delivered'},
        {status: 'delivered'},
        {status: 'delivered'},
      ]);
  });
});
