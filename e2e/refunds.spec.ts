import {openOrder} from './support/orders';
import {expect, test} from './support/test';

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

  test('an open refund sheet warns when another phone records the refund', async ({
    shop,
    phone,
    page,
  }) => {
    const {id: orderId} = await shop.addOrder({paidAmount: 20_000});
    await shop.push('order.void', {orderId, reason: 'Cancelled'});
    await phone.open(shop.owner);
    await openOrder(phone);
    await page.getByRole('button', {name: 'Record refund'}).click();

    await shop.push('refund.create', {orderId, amount: 20_000, method: 'cash'});

    await expect(page.getByRole('dialog')).toContainText(
      'Another phone has just changed this refund',
    );
  });

  test('the handover names money that is still to be given back', async ({
    shop,
    phone,
    page,
  }) => {
    const {id: orderId} = await shop.addOrder({
      paidAmount: 50_000,
      status: 'done',
    });
    await shop.push('payment.create', {
      orderId,
      amount: 10_000,
      method: 'cash',
    });
    await phone.open(shop.owner);
    await openOrder(phone);

    await page.getByRole('button', {name: 'Hand over'}).click();

    await expect(page.getByRole('dialog')).toContainText(
      'Rp10,000 was overpaid',
    );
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
