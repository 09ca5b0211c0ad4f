import {DAY_MILLISECONDS} from '@kilau/domain';
import type {Page} from '@playwright/test';
import {expect, test} from './support/test';

const getTimeDaysAgo = (dayCount: number) =>
  new Date(Date.now() - dayCount * DAY_MILLISECONDS).toISOString();

/** The row that holds the text `label` and its amount. */
const getAmountRow = (page: Page, label: string) =>
  page.getByText(label, {exact: true}).last().locator('../..');

test('rounding is its own row, so services plus rounding equal the revenue', async ({
  shop,
  phone,
  page,
}) => {
  const service = await shop.addService({price: 7_000});
  const order = {
    service,
    quantity: 2.5,
    rounding: {mode: 'up', multiple: 1_000},
    paidAmount: 18_000,
  } as const;
  await shop.addOrder(order);
  await shop.addOrder(order);
  await phone.open(shop.owner);

  await phone.openFromMore('Reports');

  await expect(getAmountRow(page, 'Revenue received')).toContainText(
    'Rp36,000',
  );
  await expect(getAmountRow(page, 'Services')).toContainText('Rp35,000');
  await expect(getAmountRow(page, 'Rounding')).toContainText('+Rp1,000');
});

test('revenue is compared with the previous period', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({paidAmount: 40_000, occurredAt: getTimeDaysAgo(10)});
  await shop.addOrder({paidAmount: 50_000});
  await phone.open(shop.owner);

  await phone.openFromMore('Reports');

  await expect(page.getByText('Up 25%')).toBeVisible();
});

test('"All branches" adds the other branches to the selected one', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({paidAmount: 50_000});
  await shop.addOrder({paidAmount: 20_000, branch: await shop.addBranch()});
  await phone.open(shop.owner);
  await phone.openFromMore('Reports');
  await expect(getAmountRow(page, 'Revenue received')).toContainText(
    'Rp50,000',
  );

  await page.getByRole('button', {name: 'Choose a branch'}).click();
  await page.getByRole('radio', {name: 'All branches'}).click();

  await expect(getAmountRow(page, 'Revenue received')).toContainText(
    'Rp70,000',
  );
});

test('tapping a bar and its row shows that day’s report', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({paidAmount: 20_000, occurredAt: getTimeDaysAgo(2)});
  await shop.addOrder({paidAmount: 50_000});
  await phone.open(shop.owner);
  await phone.openFromMore('Reports');

  await page.getByRole('button', {name: /^\w{3}, .*: Rp20,000$/}).click();
  await page.getByRole('button', {name: '1 order Rp20,000'}).click();

  await expect(getAmountRow(page, 'Revenue received')).toContainText(
    'Rp20,000',
  );
});

test('tapping a payment method lists its payments', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder({paidAmount: 20_000});
  await shop.push('payment.create', {
    orderId: order.id,
    amount: 30_000,
    method: 'transfer',
  });
  await phone.open(shop.owner);
  await phone.openFromMore('Reports');

  await page.getByRole('radio', {name: 'Method'}).click();
  await page.getByRole('button', {name: /^Transfer/}).click();

  await expect(
    page.getByRole('button', {name: order.orderNumber}),
  ).toContainText('Rp30,000');
});

test('expenses are subtracted from revenue', async ({shop, phone, page}) => {
  await shop.addOrder({paidAmount: 50_000});
  await shop.push('expense.create', {
    branchId: shop.branch.id,
    category: 'supplies',
    amount: 15_000,
    method: 'cash',
    note: '',
  });
  await phone.open(shop.owner);

  await phone.openFromMore('Reports');

  await expect(getAmountRow(page, 'Revenue less expenses')).toContainText(
    'Rp35,000',
  );
});

test('offline, the last report and its age survive a restart', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({paidAmount: 50_000});
  await phone.open(shop.owner);
  await phone.openFromMore('Reports');
  await expect(page.getByText('Revenue received')).toBeVisible();

  await phone.goOffline();
  await phone.restart();
  await phone.openFromMore('Reports');

  await expect(
    page.getByText('Showing the last report, from a few seconds ago.'),
  ).toBeVisible();
  await expect(getAmountRow(page, 'Revenue received')).toContainText(
    'Rp50,000',
  );
});

test('a method’s payments continue past the first page', async ({
  shop,
  phone,
  page,
}) => {
  const firstOrder = await shop.addOrder({
    paidAmount: 1_000,
    occurredAt: getTimeDaysAgo(1),
  });
  const {id: orderId} = await shop.addOrder();
  for (let index = 0; index < 60; index++) {
    await shop.push('payment.create', {orderId, amount: 500, method: 'cash'});
  }
  await phone.open(shop.owner);
  await phone.openFromMore('Reports');
  await page.getByRole('radio', {name: 'Method'}).click();
  await page.getByRole('button', {name: /^Cash Rp/}).click();
  await page.getByText('Total received').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(
      page.getByRole('button', {name: firstOrder.orderNumber}),
    ).toBeVisible({timeout: 500});
  }).toPass();
});
