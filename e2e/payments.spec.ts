import {getDaysAgo, getVisibleText, openOrder} from './support/orders';
import {expect, test} from './support/test';

test.describe('adding a payment', () => {
  test('acceptance 5: two payments take an order from partly paid to paid', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByLabel('Cash received').fill('20,000');
    await page.getByRole('button', {name: 'Save payment'}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getVisibleText(page, 'Partly paid')).toBeVisible();
    await expect(getVisibleText(page, 'Rp30,000')).toBeVisible();

    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByRole('button', {name: 'Save payment'}).click();
    await expect(getVisibleText(page, 'Paid')).toBeVisible();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({
        paymentState: 'paid',
        payments: [{amount: 20_000}, {amount: 30_000}],
      });
  });

  test('a double tap on Save records the payment once', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await openOrder(phone);
    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByLabel('Cash received').fill('20000');

    // Both taps arrive before the sheet can close.
    await page
      .getByRole('button', {name: 'Save payment'})
      .evaluate((button: HTMLElement) => {
        button.click();
        button.click();
      });

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getVisibleText(page, 'Rp30,000')).toBeVisible();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({paidAmount: 20_000, payments: [{amount: 20_000}]});
  });

  test('cash beyond the balance is change, not revenue', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({quantity: 1.8});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByRole('button', {name: 'Rp50,000'}).click();
    await expect(getVisibleText(page, 'Rp32,000')).toBeVisible();
    await page.getByRole('button', {name: 'Save payment'}).click();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({payments: [{amount: 18_000, excessAmount: 0}]});
  });

  test('the change stays on the screen after saving', async ({
    shop,
    phone,
    page,
  }) => {
    await shop.addOrder({quantity: 1.8});
    await phone.open(shop.owner);
    await openOrder(phone);
    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByRole('button', {name: 'Rp50,000'}).click();

    await page.getByRole('button', {name: 'Save payment'}).click();

    await expect(page.getByRole('dialog')).toContainText(
      /Payment saved.*Rp32,000/,
    );
  });

  test("another phone's payment turns the cash already received into change", async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await openOrder(phone);
    await page.getByRole('button', {name: 'Add payment'}).click();

    await shop.push('payment.create', {
      orderId: order.id,
      amount: 20_000,
      method: 'transfer',
    });

    await expect(page.getByRole('dialog')).toContainText('ChangeRp20,000');
  });

  test('a payment taken offline survives a restart and uploads later', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await phone.goOffline();
    await openOrder(phone);
    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByLabel('Payment method').selectOption('transfer');
    await page.getByRole('button', {name: 'Save payment'}).click();

    await phone.restart();
    await phone.getTab('orders').click();
    await expect(getVisibleText(page, 'Pending')).toBeVisible();
    await phone.goOnline();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({payments: [{amount: 50_000, method: 'transfer'}]});
  });
});

test.describe('paying several orders from the handover sheet', () => {
  test('one amount settles every order, with one change figure', async ({
    shop,
    phone,
    page,
  }) => {
    const olderOrder = await shop.addOrder({
      quantity: 3,
      occurredAt: getDaysAgo(2),
    });
    const order = await shop.addOrder({status: 'done'});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Hand over'}).click();
    await page.getByRole('button', {name: 'Pay all'}).click();
    await page.getByLabel('Cash received').fill('100000');
    await expect(getVisibleText(page, 'Rp20,000')).toBeVisible();
    await page.getByRole('button', {name: 'Save and hand over'}).click();

    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({paidAmount: 50_000, status: 'delivered'});
    expect(await shop.getOrder(olderOrder.id)).toMatchObject({
      paidAmount: 30_000,
      status: 'received',
    });
  });

  test('a smaller amount goes to the oldest order first', async ({
    shop,
    phone,
    page,
  }) => {
    const olderOrder = await shop.addOrder({
      quantity: 3,
      occurredAt: getDaysAgo(2),
    });
    await shop.addOrder({status: 'done'});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Hand over'}).click();
    await page.getByRole('button', {name: 'Pay all'}).click();
    await page.getByLabel('Cash received').fill('40000');
    await page.getByRole('button', {name: 'Save payment'}).click();

    await expect(page.getByText('Rp40,000 is still unpaid')).toBeVisible();
    await expect
      .poll(() => shop.getOrder(olderOrder.id))
      .toMatchObject({paidAmount: 30_000});
  });
});
