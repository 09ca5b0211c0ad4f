import type {Page} from '@playwright/test';
import {Cashier} from './support/Cashier';
import {getDaysAgo, getOpenedUrls, openOrder} from './support/orders';
import {expect, test} from './support/test';

/** The recipient and decoded text of each WhatsApp link that the app opened. */
async function getWhatsAppMessages(page: Page) {
  const urls = (await getOpenedUrls(page)).map(url => new URL(url));
  return urls.map(url => ({
    recipient: url.host + url.pathname,
    text: url.searchParams.get('text'),
  }));
}

test('acceptance 7: finishing an order opens the messaging app with the template filled in', async ({
  shop,
  phone,
  page,
}) => {
  await shop.updateTemplate('done', {
    body: 'Hi {customer}, order {order_no} is ready',
    enabled: true,
  });
  const {orderNumber} = await shop.addOrder({status: 'processing'});
  await phone.open(shop.owner);
  await openOrder(phone);

  await page.getByRole('button', {name: 'Mark finished'}).click();
  await page.getByRole('button', {name: 'Send by WhatsApp'}).click();

  await expect
    .poll(() => getWhatsAppMessages(page))
    .toEqual([
      {
        recipient: 'wa.me/6281255500142',
        text: `Hi Sari Wulandari, order ${orderNumber} is ready`,
      },
    ]);
});

test('a new order offers its message, which is not cut at & or #', async ({
  shop,
  phone,
  page,
  t,
}) => {
  await shop.updateTemplate('received', {body: '{lines} = {total}'});
  await shop.addService({name: 'Cuci & Setrika #7'});
  await shop.addCustomer();
  await phone.open(shop.owner);
  const cashier = new Cashier(page, t);
  await cashier.enterOrder({serviceName: 'Cuci & Setrika #7'});
  await cashier.payLater();

  await page.getByRole('button', {name: 'Send by WhatsApp'}).click();

  await expect
    .poll(() => getWhatsAppMessages(page))
    .toMatchObject([
      {text: '- Cuci & Setrika #7, 2.5 kg: Rp17,500 = Rp17,500'},
    ]);
});

test('a customer without a phone number cannot be messaged', async ({
  shop,
  phone,
  page,
}) => {
  await shop.addOrder({customer: await shop.addCustomer({phone: null})});
  await phone.open(shop.owner);
  await openOrder(phone);

  await page.getByRole('button', {name: 'Send a message'}).click();

  await expect(page.getByText('Add a phone number first.')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Send by WhatsApp'}),
  ).toBeDisabled();
});

test('notifying a customer takes the order off the not notified list', async ({
  shop,
  phone,
  page,
}) => {
  const order = await shop.addOrder({status: 'done'});
  await phone.open(shop.owner);
  await page.getByRole('button', {name: '1 finished, not notified'}).click();

  await page.getByRole('button', {name: 'Notify: Sari Wulandari'}).click();

  await expect(page.getByText('No matching orders')).toBeVisible();
  await expect
    .poll(() => shop.getOrder(order.id))
    .toMatchObject({openedMessages: [{status: 'done'}]});
});

for (const {list, status} of [
  {list: '1 not collected', status: 'uncollected'},
  {list: 'Outstanding', status: 'unpaid'},
] as const) {
  test(`the ${status} reminder opens in one tap and shows when it was last opened`, async ({
    shop,
    phone,
    page,
  }) => {
    await shop.updateTemplate(status, {body: 'Reminder: {balance}'});
    await shop.addOrder({status: 'done', occurredAt: getDaysAgo(5)});
    await phone.open(shop.owner);
    await page.getByRole('button', {name: list}).click();

    await page.getByRole('button', {name: 'Remind: Sari Wulandari'}).click();

    await expect(page.getByText(/^Last opened: Today/)).toBeVisible();
    expect(await getWhatsAppMessages(page)).toMatchObject([
      {text: 'Reminder: Rp50,000'},
    ]);
  });
}

test("an open message follows another phone's payment", async ({
  shop,
  phone,
  page,
}) => {
  const {id: orderId} = await shop.addOrder();
  await phone.open(shop.owner);
  await openOrder(phone);
  await page.getByRole('button', {name: 'Send a message'}).click();

  await shop.push('payment.create', {orderId, amount: 20_000, method: 'cash'});

  await expect(page.getByRole('dialog')).toContainText('Balance: Rp30,000');
});
