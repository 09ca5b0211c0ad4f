import {buildLine, buildOrderPayload} from '@kilau/domain/testing';
import {Cashier} from '../support/Cashier';
import {getVisibleText, openOrder} from '../support/orders';
import {scanOrder} from '../support/printing';
import {expect, test} from '../support/test';

test('saved order', async ({shop, phone, page, t, capture}) => {
  await shop.addService();
  await shop.addCustomer();
  await phone.open(shop.owner);
  const cashier = new Cashier(page, t);
  await cashier.enterOrder({weight: '3'});
  await cashier.openPayment();
  await cashier.tap('Rp50');
  await cashier.save();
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

test("another branch's order", async ({shop, phone, page, t, capture}) => {
  const order = await shop.addOrder({
    branch: await shop.addBranch(),
    paidAmount: 20_000,
  });
  const retryButton = page.getByRole('button', {name: t('common.retry')});
  await phone.open(shop.owner);
  await scanOrder(page, t, order);
  const restoreRoute = await phone.failRoute(`/orders/${order.id}`);
  await page.getByRole('button', {name: t('scanner.otherBranch.open')}).click();
  await expect(retryButton).toBeVisible();
  await capture('order-error');

  await restoreRoute();
  const releaseRoute = await phone.delayRoute(`/orders/${order.id}`);
  await retryButton.click();
  await capture('order-loading');

  await releaseRoute();
  await expect(
    page.getByRole('heading', {name: order.orderNumber}),
  ).toBeVisible();
  await capture('order-other-branch');
});

test('sheets whose order changes on another phone', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const tapButton = (name: string) =>
    page.getByRole('button', {name}).last().click();
  const {id: orderId} = await shop.addOrder();
  await phone.open(shop.owner);
  await openOrder(phone);
  await tapButton(t('payments.add'));
  await shop.push('payment.create', {orderId, amount: 20_000, method: 'cash'});
  await expect(page.getByText(t('payments.balanceChanged'))).toBeVisible();
  await capture('payment-balance-changed');
  await tapButton(t('payments.save'));
  await capture('payment-saved-change');
  await tapButton(t('common.done'));

  await shop.push('order.void', {orderId, reason: 'Cancelled'});
  await tapButton(t('payments.refund.title'));
  await shop.push('refund.create', {orderId, amount: 50_000, method: 'cash'});
  await expect(page.getByText(t('payments.refund.changed'))).toBeVisible();
  await capture('payment-refund-changed');
});
