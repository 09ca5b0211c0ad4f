import {pickCsvFile} from '../support/files';
import {expect, test} from '../support/test';

const CUSTOMER_FILE = `No;Nama;No HP;Alamat
1;Sari Wulandari;0812-5550-0142;Jl. Kemang Raya 18
2;Rudi Santoso;85755500177;Jl. Benda Atas 27
3;Dewi Lestiani;6.28123E+12;
4;${'Raden Ayu Kusumaningrum '.repeat(4)};;Apartemen Cempaka`;

test('import customers', async ({shop, phone, page, t, capture}) => {
  await shop.addCustomer();
  await phone.open(shop.owner);
  await phone.openFromMore(t('transfer.title'));
  await capture('transfer');

  await page
    .getByRole('button', {name: t('transfer.import.customers.title')})
    .click();
  await capture('import-guide');

  const pickButton = page.getByRole('button', {
    name: t('transfer.import.pick'),
  });
  await pickCsvFile(pickButton, 'Rudi;085755500177');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('import-refused');

  const release = await phone.delayRoute('/imports');
  await pickCsvFile(pickButton, CUSTOMER_FILE);
  await capture('import-uploading');
  await release();
  await expect(page.getByText('pelanggan.csv')).toBeVisible();
  await capture('import-preview');

  await page
    .getByRole('button', {
      name: t('transfer.import.customers.confirm', {count: 2, total: 2}),
    })
    .click();
  await expect(page.getByText(t('transfer.import.fixAndRepeat'))).toBeVisible();
  await capture('import-saved');

  await pickCsvFile(
    page.getByRole('button', {name: t('transfer.import.pickAnother')}),
    'Nama;HP\nRudi;085755500177',
  );
  await expect(page.getByText(t('transfer.import.nothingNew'))).toBeVisible();
  await capture('import-nothing-new');
});

test('import services', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await phone.openFromMore(t('transfer.title'));
  await page
    .getByRole('button', {name: t('transfer.import.services.title')})
    .click();
  await capture('import-services-guide');

  await pickCsvFile(
    page.getByRole('button', {name: t('transfer.import.pick')}),
    'Nama;Harga;Satuan;Estimasi\nCuci setrika;Rp 8.000;kg;2\nEkspres;14000;kg;6 jam\nKarpet;15000;m2;5',
    'daftar harga.csv',
  );
  await expect(page.getByText('Karpet')).toBeVisible();
  await phone.goOffline();
  await capture('import-services-offline');
});

test('export', async ({shop, phone, page, t, capture}) => {
  await shop.addBranch();
  await phone.open(shop.owner);
  await phone.openFromMore(t('transfer.title'));
  await page
    .getByRole('button', {name: t('transfer.kindDescription.payments')})
    .click();
  await capture('export');

  await page
    .getByRole('button', {name: `${t('transfer.export.data')}:`})
    .click();
  await capture('export-kinds');

  await page.getByRole('radio', {name: t('transfer.kind.customers')}).click();
  await phone.failRoute('/exports');
  await page.getByRole('button', {name: t('transfer.export.submit')}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('export-failed');

  await phone.goOffline();
  await capture('export-offline');
});
