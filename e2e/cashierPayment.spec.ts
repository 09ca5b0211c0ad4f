import {test} from './support/cashierTest';
import {getVisibleText} from './support/orders';
import {expect} from './support/test';

test('an order paid in exact cash takes 6 taps', async ({
  shop,
  phone,
  cashier,
}) => {
  await phone.open(shop.owner);
  await cashier.enterOrder();
  await cashier.openPayment();
  await cashier.save();

  expect(cashier.tapCount).toBe(6);
});

test('an order paid later takes 5 taps', async ({shop, phone, cashier}) => {
  await phone.open(shop.owner);
  await cashier.enterOrder();
  await cashier.payLater();

  expect(cashier.tapCount).toBe(5);
});

test('tendered cash gives change and records only the total', async ({
  shop,
  phone,
  page,
  cashier,
}) => {
  await phone.open(shop.owner);
  await cashier.enterOrder();
  await cashier.openPayment();
  await cashier.tap('Rp50,000');
  await expect(page.getByText('Rp32,500')).toBeVisible();
  await cashier.save();

  await expect
    .poll(() => shop.listOrders())
    .toMatchObject([{payments: [{amount: 17_500, excessAmount: 0}]}]);
});

test('a double tap on Save creates one order', async ({
  shop,
  phone,
  cashier,
}) => {
  await phone.open(shop.owner);
  await cashier.enterOrder();
  await cashier.openPayment();
  await cashier.getButton('Save order').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await cashier.waitUntilSaved();

  await expect
    .poll(() => shop.listOrders())
    .toMatchObject([{paidAmount: 17_500}]);
});

test('the change stays on the screen after saving', async ({
  shop,
  phone,
  page,
  cashier,
}) => {
  await phone.open(shop.owner);
  await cashier.enterOrder();
  await cashier.openPayment();
  await cashier.tap('Rp50,000');

  await cashier.save();

  await expect(getVisibleText(page, 'Rp32,500')).toBeVisible();
});

test('a double tap on Pay does not also save a cash payment', async ({
  shop,
  phone,
  page,
  cashier,
}) => {
  await page.clock.install();
  await phone.open(shop.owner);
  await cashier.enterOrder();
  const payButton = await cashier.getButton('Pay Rp17,500').boundingBox();
  const tapPayButton = () =>
    page.touchscreen.tap((payButton?.x ?? 0) + 20, (payButton?.y ?? 0) + 20);
  await page.clock.pauseAt(Date.now() + 10_000);

  await tapPayButton();
  await expect(cashier.getButton('Save order')).toBeVisible();
  await tapPayButton();
  await page.clock.resume();
  await page.getByRole('radio', {name: 'Transfer'}).click();
  await cashier.save();

  await expect
    .poll(() => shop.listOrders())
    .toMatchObject([{payments: [{method: 'transfer'}]}]);
});
