import {swipeRow} from '../support/gestures';
import {expect, test} from '../support/test';

test('first services', async ({phone, shop, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.services'));
  await capture('services-empty');

  await page.getByRole('button', {name: t('catalog.starter.open')}).click();
  await page.getByRole('checkbox', {name: 'Ironing'}).click();
  await capture('services-starter');

  await page
    .getByRole('button', {name: t('catalog.starter.save', {count: 7})})
    .click();
  await expect(page.getByText(t('common.saved'))).toBeVisible();
  await capture('services-saved');
});

test('service list', async ({phone, demoShop, page, t, capture}) => {
  await phone.open(demoShop.owner);
  await phone.openFromMore(t('more.services'));
  await capture('services-data');

  await swipeRow(page.getByRole('button', {name: 'Bed cover'}));
  await capture('services-swipe');

  await page.getByRole('button', {name: t('common.delete')}).click();
  await capture('services-delete');

  await page.getByRole('button', {name: t('common.cancel')}).click();
  await page.getByRole('searchbox').fill('zzz');
  await capture('services-no-results');
});

test('service form', async ({phone, shop, page, t, capture}) => {
  const name = 'Premium wash, steam and fold '.repeat(4).slice(0, 100);
  const branch = await shop.addBranch();
  await shop.addService({
    name,
    price: 100_000_000,
    minimumQuantity: 3,
    branchPrices: [{branchId: branch.id, price: 9_000}],
    active: false,
  });
  await phone.open(shop.owner);
  await phone.openFromMore(t('more.services'));
  await capture('services-long-name');

  await page.getByRole('button', {name}).click();
  await capture('service-form');

  await page.getByLabel(t('catalog.form.price'), {exact: true}).fill('17.5');
  await page.getByRole('button', {name: t('common.save')}).click();
  await capture('service-form-error');

  await page.getByLabel(t('catalog.form.price'), {exact: true}).fill('8000');
  await page.getByRole('switch', {name: t('common.active')}).click();
  await capture('service-form-options');

  await phone.goOffline();
  await page.getByRole('button', {name: t('common.save')}).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture('service-form-offline');
});
