import {expect, test} from '../support/test';

test('the customer list', async ({demoShop, phone, page, capture}) => {
  await phone.open(demoShop.owner);
  await phone.getTab('customers').click();
  await capture('customers-list');
  await page.getByRole('searchbox').fill('zzz');
  await capture('customers-no-results');
});

test('no customers', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.getTab('customers').click();
  await capture('customers-empty');
  await page.getByRole('button', {name: t('customers.archived')}).click();
  await capture('customers-empty-archived');
});

test("a customer's page and form", async ({shop, phone, page, t, capture}) => {
  await shop.addOrder({paidAmount: 20_000});
  await shop.addOrder({paidAmount: 50_000, status: 'delivered'});
  await phone.open(shop.owner);
  await phone.getTab('customers').click();
  await page.getByRole('button', {name: t('customers.add')}).click();
  await page
    .getByRole('textbox', {name: t('customers.phone')})
    .fill('0812-5550-0142');
  await page.getByRole('button', {name: t('common.save')}).click();
  await capture('customers-form');
  await page.getByRole('button', {name: 'Sari Wulandari'}).last().click();
  await capture('customers-detail');
  await page.getByRole('button', {name: t('common.moreActions')}).click();
  await page.getByRole('button', {name: t('common.delete')}).click();
  await expect(
    page.getByText(t('customers.delete.blockedTitle')),
  ).toBeVisible();
  await capture('customers-delete-blocked');
});
