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

test.describe('refunds', () => {
  test('money paid on a void order is a refund due until the refund is recorded', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({paidAmount: 20_000});
    await shop.push('order.void', {orderId: order.id, reason: 'Cancelled'});
    await phone.open(shop.owner);
    await page.getByRole('button', {name: '1 refund due'}).click();
    await page.getByRole('button', {name: 'Sari Wulandari'}).click();

    await page.getByRole('button', {name: 'Record refund'}).click();
    await page.getByRole('button', {name: 'Save refund'}).click();

    await expect(
      page.getByRole('button', {name: 'Record refund'}),
    ).toBeHidden();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({
        refunds: [
          {amount: 20_000, method: 'cash', refundedBy: shop.owner.memberId},
        ],
      });
  });

  test('a balance that two phones collected shows as a refund due', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder();
    await phone.open(shop.owner);
    await phone.goOffline();
    await openOrder(phone);
    await page.getByRole('button', {name: 'Add payment'}).click();
    await page.getByRole('button', {name: 'Save payment'}).click();

    await shop.push('payment.create', {
      orderId: order.id,
      amount: 50_000,
      method: 'transfer',
    });
    await phone.goOnline();

    await expect(page.getByText('Rp50,000 of this was not owed')).toBeVisible();
    await expect(
      page.getByRole('button', {name: 'Record refund'}),
    ).toBeVisible();
  });
});

test.describe('reversing a payment', () => {
  test('a replacement corrects the method and keeps the order paid', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({paidAmount: 50_000});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page
      .getByRole('button', {name: 'Reverse the payment of Rp50,000'})
      .click();
    await page.getByLabel('Reason').fill('Wrong method');
    await page.getByRole('switch').click();
    await page.getByLabel('Payment method').selectOption('ewallet');
    await page.getByRole('button', {name: 'Reverse and replace'}).click();

    await expect(
      page.getByText(/^Reversed by Ratna Dewi.*Wrong method/),
    ).toBeVisible();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({
        paidAmount: 50_000,
        payments: [{method: 'cash'}, {method: 'ewallet'}],
      });
  });

  test('without a replacement the balance returns', async ({
    shop,
    phone,
    page,
  }) => {
    const order = await shop.addOrder({paidAmount: 50_000});
    await phone.open(shop.owner);
    await openOrder(phone);

    await page
      .getByRole('button', {name: 'Reverse the payment of Rp50,000'})
      .click();
    await page.getByLabel('Reason').fill('Wrong order');
    await page.getByRole('button', {name: 'Reverse payment'}).click();

    await expect(page.getByRole('button', {name: 'Add payment'})).toBeVisible();
    await expect
      .poll(() => shop.getOrder(order.id))
      .toMatchObject({
        paymentState: 'unpaid',
        reversals: [{reason: 'Wrong order'}],
      });
  });
});
