import {Cashier} from './support/Cashier';
import {recordRenders} from './support/recordRenders';
import {expect, test} from './support/test';

const ORDER_NUMBER = /^[A-Z]*\d{4} · /;

test('a sync of one order renders only its row', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder();
  await shop.addOrder();
  await shop.addOrder();
  const takeRenderCounts = await recordRenders(page);
  await phone.open(shop.owner);
  await phone.getTab('orders').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByText(/^0001 · /).last()).toBeVisible();
  await takeRenderCounts();

  await shop.push('payment.create', {
    orderId: order.id,
    amount: 20_000,
    method: 'cash',
  });
  await expect(page.getByText(/30,000/).last()).toBeVisible();

  const counts = await takeRenderCounts();
  expect(counts.OrderRowContent).toBe(1);
});

test('a keypad press renders the line sheet and nothing behind it', async ({
  shop,
  phone,
  page,
  t,
}) => {
  await shop.addCustomer();
  await shop.addService();
  const takeRenderCounts = await recordRenders(page);
  await phone.open(shop.owner);
  const cashier = new Cashier(page, t);
  await cashier.start();
  await cashier.tap('Wash per kg');
  await cashier.pressKeys('2');
  await takeRenderCounts();

  await cashier.pressKeys('5');

  const counts = await takeRenderCounts();
  expect(counts.EntryDisplay).toBe(1);
  expect(counts).not.toHaveProperty('ServicesStep');
});

test('a month of orders mounts only the rows near the screen', async ({
  demoShop,
  phone,
  page,
}) => {
  await phone.open(demoShop.owner);

  await phone.getTab('orders').click();

  await expect(page.getByText(ORDER_NUMBER).last()).toBeAttached();
  expect(await page.getByText(ORDER_NUMBER).count()).toBeLessThan(40);
});
