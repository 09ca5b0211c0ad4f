import {
  getQrCodeContent,
  openScanner,
  scanOrder,
  showQrCode,
} from './support/printing';
import {expect, test} from './support/test';

test('scanning a receipt opens its order offline', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await phone.getTab('orders').click();
  await expect(page.getByText('Sari Wulandari')).toBeVisible();
  await phone.goOffline();

  await scanOrder(page, t, order);

  await expect(
    page.getByRole('heading', {name: order.orderNumber}),
  ).toBeVisible();
});

test('an owner who scans an order of another branch is told which', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder({
    branch: await shop.addBranch({name: 'Tebet'}),
  });
  await phone.open(shop.owner);

  await scanOrder(page, t, order);

  await expect(page.getByText('This order is from Tebet')).toBeVisible();
});

test('an employee cannot open an order of another branch by its code', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder({branch: await shop.addBranch()});
  await phone.open(await shop.addEmployee());

  await scanOrder(page, t, order);

  await expect(page.getByText('Not an order of this branch')).toBeVisible();
});

test('an unknown code scanned offline says that it is not on this phone', async ({
  shop,
  phone,
  page,
  t,
}) => {
  await phone.open(shop.owner);
  await phone.goOffline();

  await openScanner(page, t);
  await showQrCode(page, getQrCodeContent({trackingToken: 'f'.repeat(32)}));

  await expect(page.getByText('Not on this phone')).toBeVisible();
});

test('scanning continues after a code that is not from Kilau', async ({
  shop,
  phone,
  page,
  t,
}) => {
  const order = await shop.addOrder();
  await phone.open(shop.owner);
  await openScanner(page, t);
  await showQrCode(page, 'WIFI:S:Laundry;;');

  await page.getByRole('button', {name: 'Scan again'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await showQrCode(page, getQrCodeContent(order));

  await expect(
    page.getByRole('heading', {name: order.orderNumber}),
  ).toBeVisible();
});
