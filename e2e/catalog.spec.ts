import type {Service} from '@kilau/domain';
import type {Page} from '@playwright/test';
import type {Shop} from '../dev/shop/Shop';
import {swipeRow} from './support/gestures';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

async function openServices(phone: Phone, shop: Shop) {
  await phone.open(shop.owner);
  await phone.openFromMore('Services and prices');
}

async function openNewService(
  phone: Phone,
  shop: Shop,
  name: string,
  price: string,
) {
  await openServices(phone, shop);
  await phone.page.getByRole('button', {name: 'Add service'}).last().click();
  await phone.page.getByLabel('Service name').fill(name);
  await phone.page.getByLabel('Price', {exact: true}).fill(price);
}

const getRow = (page: Page, name: string) => page.getByRole('button', {name});
const save = (page: Page) => page.getByRole('button', {name: 'Save'}).click();

async function listServices(shop: Shop) {
  const {services} = await shop.owner.request<{services: Service[]}>(
    'GET',
    '/services',
  );
  return services;
}

async function deleteFromForm(page: Page, name: string) {
  await getRow(page, name).click();
  await page.getByRole('button', {name: 'Delete service'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Delete service'})
    .click();
}

test('a new service appears in the list', async ({phone, shop, page}) => {
  await openNewService(phone, shop, 'Wash per kg', '7.000');

  await save(page);

  await expect(getRow(page, 'Wash per kg')).toContainText(
    'Rp7,000/kg · 2 days',
  );
});

test('a service keeps its minimum weight, hours and branch price', async ({
  phone,
  shop,
  page,
}) => {
  const branch = await shop.addBranch({name: 'Tebet'});
  await openNewService(phone, shop, 'Quick wash', '14000');
  await page.getByLabel('Minimum weight').fill('2,5');
  await page.getByRole('switch', {name: 'Express'}).click();
  await page.getByLabel('Ready in').fill('4');
  await page.getByLabel('Tebet').fill('15000');

  await save(page);

  await expect
    .poll(() => listServices(shop))
    .toMatchObject([
      {
        minimumQuantity: 2.5,
        turnaroundHours: 4,
        branchPrices: [{branchId: branch.id, price: 15_000}],
      },
    ]);
});

test('an ambiguous price gets a field error and stays as typed', async ({
  phone,
  shop,
  page,
}) => {
  await openNewService(phone, shop, 'Wash', '17.5');

  await save(page);

  await expect(page.getByText('Enter whole rupiah')).toBeVisible();
  await expect(page.getByLabel('Price', {exact: true})).toHaveValue('17.5');
});

test('an invalid minimum weight does not block a per-item service', async ({
  phone,
  shop,
  page,
}) => {
  await openNewService(phone, shop, 'Shoes', '35000');
  await page.getByLabel('Minimum weight').fill('500');
  await page.getByRole('radio', {name: 'Per item'}).click();

  await save(page);

  await expect(getRow(page, 'Shoes')).toContainText('Rp35,000 · 2 days');
});

test('a save that failed offline succeeds after reconnecting', async ({
  phone,
  shop,
  page,
}) => {
  await openNewService(phone, shop, 'Ironing', '5000');
  await phone.goOffline();
  await save(page);
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await phone.goOnline();
  await save(page);

  await expect(getRow(page, 'Ironing')).toContainText('Rp5,000/kg');
});

test('leaving a changed form asks first', async ({phone, shop, page}) => {
  await openNewService(phone, shop, 'Ironing', '5000');

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('a swipe deactivates a service', async ({phone, shop, page}) => {
  await shop.addService({name: 'Ironing'});
  await openServices(phone, shop);

  await swipeRow(getRow(page, 'Ironing'));
  await page.getByRole('button', {name: 'Deactivate'}).click();

  await expect(getRow(page, 'Ironing')).toContainText('Inactive');
});

test('deleting an unused service removes it', async ({phone, shop, page}) => {
  await shop.addService({name: 'Ironing'});
  await openServices(phone, shop);

  await deleteFromForm(page, 'Ironing');

  await expect(
    page.getByRole('heading', {name: 'No services yet'}),
  ).toBeVisible();
});

test('deleting a used service only deactivates it', async ({
  phone,
  shop,
  page,
}) => {
  await shop.addOrder({service: await shop.addService({name: 'Ironing'})});
  await openServices(phone, shop);

  await deleteFromForm(page, 'Ironing');

  await expect(getRow(page, 'Ironing')).toContainText('Inactive');
});

test('the starter list adds the ticked services at the confirmed prices', async ({
  phone,
  shop,
  page,
}) => {
  await shop.addService({name: 'Ironing', price: 4_000});
  await openServices(phone, shop);
  await page.getByRole('button', {name: 'Choose from common services'}).click();
  await page.getByRole('checkbox', {name: 'Carpet'}).click();
  await page.getByLabel('Price of Carpet').fill('18000');

  await page.getByRole('button', {name: 'Add 1 service'}).click();

  await expect
    .poll(() => listServices(shop))
    .toMatchObject([
      {name: 'Carpet', unit: 'm2', price: 18_000},
      {name: 'Ironing', price: 4_000},
    ]);
});
