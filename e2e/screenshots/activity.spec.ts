import {buildMutation} from '@kilau/domain/testing';
import {expect, test} from '../support/test';

test('activity log of a month', async ({demoShop, phone, page, t, capture}) => {
  await phone.open(demoShop.owner);
  await phone.openFromMore(t('activity.title'));
  await expect(page.getByText(/^\d\d:\d\d · /).first()).toBeVisible();
  await capture('activity');

  await page.getByRole('button', {name: t('activity.person')}).click();
  await capture('activity-people');
});

test('activity log states', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  const restoreRoute = await phone.failRoute('/activity');
  await phone.openFromMore(t('activity.title'));
  const retryButton = page.getByRole('button', {name: t('common.retry')});
  await expect(retryButton).toBeVisible();
  await capture('activity-error');

  await restoreRoute();
  const release = await phone.delayRoute('/activity');
  await retryButton.click();
  await capture('activity-loading');

  await release();
  await expect(page.getByText(t('activity.empty.title'))).toBeVisible();
  await capture('activity-empty');

  await page.getByRole('button', {name: t('activity.type')}).click();
  await capture('activity-types');
  await page
    .getByRole('radio', {name: t('activity.kind.discountGiven')})
    .click();
  await expect(page.getByText(t('activity.noResults'))).toBeVisible();
  await capture('activity-no-results');
});

test('activity log with long values', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const {memberId} = await shop.addEmployee({
    displayName: 'Raden Ayu Kusumaningrum '.repeat(4),
  });
  const uploader = await shop.addEmployee({displayName: 'Budi'});
  const order = await shop.addOrder({
    status: 'delivered',
    discount: {type: 'amount', value: 5_000},
  });
  const expense = buildMutation(
    'expense.create',
    {
      branchId: order.branchId,
      category: 'rent',
      amount: 1_000_000_000,
      method: 'transfer',
      note: 'Sewa ruko lima tahun',
    },
    {memberId, occurredAt: new Date().toISOString()},
  );
  await shop.pushMutations([expense], uploader);
  await phone.open(shop.owner);
  await phone.openFromMore(t('activity.title'));
  await expect(page.getByText('Sewa ruko')).toBeVisible();
  await capture('activity-long-values');
});
