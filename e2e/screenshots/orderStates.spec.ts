import {buildLine, buildOrderPayload} from '@kilau/domain/testing';
import {Cashier} from '../support/Cashier';
import {getVisibleText, openOrder} from '../support/orders';
import {expect, test} from '../support/test';

test('saved order', async ({shop, phone, page, t, capture}) => {
  await shop.addService();
  await shop.addCustomer();
  await phone.open(shop.owner);
  const cashier = new Cashier(page, t);
  await cashier.enterOrder({weight: '3'});
  await cashier.payLater();
  await capture('order-saved');
});

test('corrected order', async ({shop, phone, page, t, capture}) => {
  const order = await shop.addOrder({paidAmount: 50_000, status: 'done'});
  const {payment, ...replacement} = buildOrderPayload({
    orderNumber: order.orderNumber.replace(/1$/, '2'),
    branchId: order.branchId,
    customerId: order.customerId,
    dueDate: order.dueDate,
    lines: [
      buildLine({
        serviceId: order.lines[0]?.serviceId,
        quantity: 3,
        measuredQuantity: 2.1,
      }),
    ],
  });
  await shop.push('order.correct', {
    orderId: order.id,
    reason: 'Weighed again',
    replacement,
  });
  await phone.open(shop.owner);
  await openOrder(phone, '0002');
  await capture('order-replacement');
  await page.getByRole('button', {name: t('orders.detail.view')}).click();
  await expect(
    getVisibleText(page, t('orders.detail.replacedBy')),
  ).toBeVisible();
  await capture('order-corrected');
});

test('several finished orders', async ({shop, phone, page, t, capture}) => {
  const getButton = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const {id: orderId} = await shop.addOrder({status: 'done'});
  await shop.push('order.update', {orderId, changes: {rackLocation: 'B3'}});
  await shop.addOrder();
  await shop.addOrder({
    customer: await shop.addCustomer({
      name: 'Rudi Santoso',
      phone: '6281355500177',
    }),
  });
  await phone.open(shop.owner);
  await phone.getTab('orders').click();
  await getButton(t('orders.selection.start')).click();
  await getButton(t('orders.selection.all')).click();
  await getButton(t('orders.advanceShort.done')).click();
  await capture('orders-bulk-finished');
});

test('older orders that fail to load', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  await shop.addOrder();
  await phone.open(shop.owner);
  await phone.failRoute('/orders');
  await phone.getTab('orders').click();
  await expect(
    page.getByRole('button', {name: t('common.retry')}),
  ).toBeVisible();
  await capture('orders-older-error');
});
