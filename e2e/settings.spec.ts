import type {Business} from '@kilau/domain';
import type {Page} from '@playwright/test';
import type {Shop} from '../dev/shop/Shop';
import {expect, test} from './support/test';

const save = (page: Page) => page.getByRole('button', {name: 'Save'}).click();

function expectSettings(shop: Shop) {
  return expect.poll(() => shop.owner.request<Business>('GET', '/settings'));
}

test.describe('rounding', () => {
  test.beforeEach(async ({phone, shop, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Price rounding');
    await page.getByLabel('Round totals').selectOption('down');
  });

  test('the example follows the form', async ({page}) => {
    await page.getByRole('button', {name: 'Rp1,000'}).click();

    await expect(page.getByText('Rp17,000')).toBeVisible();
  });

  test('a multiple of 250 is refused beside its field', async ({page}) => {
    await page.getByLabel('To a multiple of').fill('250');

    await save(page);

    await expect(
      page.getByText('Use Rp100 to Rp10,000, in steps of Rp100.'),
    ).toBeVisible();
  });

  test('a saved rule shows on the More tab', async ({page}) => {
    await save(page);

    await expect(page.getByText('Down to Rp500')).toBeVisible();
  });
});

test.describe('message template', () => {
  test.beforeEach(async ({phone, shop, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Message templates');
    await page.getByRole('button', {name: 'Finished'}).click();
  });

  const getBody = (page: Page) => page.getByLabel('Message', {exact: true});

  test('a chip inserts its placeholder at the cursor', async ({page}) => {
    await getBody(page).fill('Hi !');
    await getBody(page).press('ArrowLeft');

    await page.getByRole('button', {name: 'Customer', exact: true}).click();

    await expect(page.getByText('Hi Sari Wulandari!')).toBeVisible();
  });

  test('a mistyped placeholder gets a warning', async ({page}) => {
    await getBody(page).fill('Hi {nama}');

    await expect(page.getByText('{nama} will be sent as typed.')).toBeVisible();
  });

  test('a saved text shows in the list', async ({page}) => {
    await getBody(page).fill('All clean!');

    await save(page);

    await expect(page.getByRole('button', {name: 'Finished'})).toContainText(
      'All clean!',
    );
  });
});

test('the receipt preview shows the footer as it is typed', async ({
  phone,
  shop,
  page,
}) => {
  await phone.open(shop.owner);
  await phone.openFromMore('Header and footer');

  await page.getByLabel('Footer').fill('Claims within 24 hours');

  await expect(
    page.locator('div').getByText('Claims within 24 hours').last(),
  ).not.toHaveRole('textbox');
});

test('fragrances are saved without the removed and empty rows', async ({
  phone,
  shop,
  page,
}) => {
  await shop.updateSettings({fragrances: ['Melati', 'Kopi']});
  await phone.open(shop.owner);
  await phone.openFromMore('Fragrances');
  await page.getByRole('button', {name: 'Remove Melati'}).click();
  await page.getByRole('button', {name: 'Add fragrance'}).click();
  await page.getByRole('button', {name: 'Sakura'}).click();

  await save(page);

  await expectSettings(shop).toMatchObject({fragrances: ['Kopi', 'Sakura']});
});

test('the owner lets employees correct orders', async ({phone, shop, page}) => {
  await phone.open(shop.owner);
  await phone.openFromMore('Business');
  await page
    .getByRole('switch', {name: 'Employees can correct orders'})
    .click();

  await save(page);

  await expectSettings(shop).toMatchObject({employeesCanCorrectOrders: true});
});
