import type {Page} from '@playwright/test';
import {pickCsvFile, receiveSharedFile} from './support/files';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

const CUSTOMER_FILE =
  'Daftar pelanggan\nNama;No HP\nRudi Santoso;85755500177\nDewi;6.28123E+12';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});

async function openTransferRow(phone: Phone, name: string | RegExp) {
  await phone.openFromMore('Import and export');
  await getButton(phone.page, name).last().click();
}

test.describe('import', () => {
  test.beforeEach(({shop, phone}) => phone.open(shop.owner));

  async function previewCustomers(phone: Phone, content = CUSTOMER_FILE) {
    await openTransferRow(phone, 'Import customers');
    await pickCsvFile(getButton(phone.page, 'Choose a file'), content);
  }

  test("the preview names a row's problem", async ({phone, page}) => {
    await previewCustomers(phone);

    await expect(page.getByText('Row 4 · “6.28123E+12”')).toBeVisible();
    await expect(page.getByText('shortened this phone number')).toBeVisible();
  });

  test('the preview saves nothing', async ({
    shop,
    phone,
    page,
    queryDatabase,
  }) => {
    await previewCustomers(phone);
    await expect(page.getByText('0857-5550-0177')).toBeVisible();

    expect(
      await queryDatabase('SELECT name FROM customers WHERE business_id = $1', [
        shop.business.id,
      ]),
    ).toEqual([]);
  });

  test('confirmed customers appear in the customer list', async ({
    phone,
    page,
  }) => {
    await previewCustomers(phone);
    await getButton(page, 'Import 1 customer').click();
    await getButton(page, 'See customers').click();

    await expect(getButton(page, 'Rudi Santoso')).toBeVisible();
  });

  test('confirmed services appear in the price list', async ({phone, page}) => {
    await openTransferRow(phone, 'Import services');
    await pickCsvFile(
      getButton(page, 'Choose a file'),
      'Nama;Harga;Satuan\nCuci kering;Rp 7.000;kg',
    );
    await getButton(page, 'Import 1 service').click();
    await getButton(page, 'See services').click();

    await expect(getButton(page, /Cuci kering.*Rp7,000/)).toBeVisible();
  });

  test('a failed import keeps the preview and can be repeated', async ({
    phone,
    page,
  }) => {
    await previewCustomers(phone);
    await expect(getButton(page, 'Import 1 customer')).toBeVisible();
    const restoreRoute = await phone.failRoute('/imports');
    await getButton(page, 'Import 1 customer').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await restoreRoute();

    await getButton(page, 'Import 1 customer').click();

    await expect(page.getByText('1 customer imported')).toBeVisible();
  });

  test('a file without a name column is refused with the fix', async ({
    phone,
    page,
  }) => {
    await previewCustomers(phone, 'Rudi,085755500177');

    await expect(page.getByRole('alert')).toContainText(
      'There is no Name column',
    );
  });
});

test.describe('export', () => {
  test("shares the chosen branch's orders as CSV", async ({
    shop,
    phone,
    page,
  }) => {
    await shop.addOrder();
    const order = await shop.addOrder({branch: await shop.addBranch()});
    await phone.open(shop.owner);
    await openTransferRow(phone, 'Each order with');
    await getButton(page, 'Branch: All branches').click();
    await page.getByRole('radio', {name: 'Tebet'}).click();
    await page.getByRole('radio', {name: 'CSV'}).click();

    const file = await receiveSharedFile(getButton(page, 'Export and share'));

    expect(file.content.toString().match(/BR\d-[\w-]+/g)).toEqual([
      order.orderNumber,
    ]);
  });

  test('shares the open report as a workbook', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await phone.openFromMore('Reports');
    await getButton(page, /^Export$/).click();

    const file = await receiveSharedFile(getButton(page, 'Export and share'));

    expect(file.name).toMatch(/^kilau_report_[\d-]+_[\d-]+\.xlsx$/);
  });

  test('shares nothing when the server fails', async ({shop, phone, page}) => {
    await phone.open(shop.owner);
    await openTransferRow(phone, 'Each order with');
    await phone.failRoute('/exports');

    await getButton(page, 'Export and share').click();

    await expect(page.getByRole('alert')).toBeVisible();
    expect(
      await page.evaluate(() => window.kilau.adapters.sharing.sharedFiles),
    ).toEqual([]);
  });
});
