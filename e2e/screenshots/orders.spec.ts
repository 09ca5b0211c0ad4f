import {buildLine, buildPaymentInput} from '@kilau/domain/testing';
import type {Shop} from '../../dev/shop/Shop';
import {swipeRow} from '../support/gestures';
import {
  getDaysAgo,
  getOrderCard,
  getVisibleText,
  openOrder,
} from '../support/orders';
import {expect, test} from '../support/test';

const LONG_NAME =
  'Raden Ayu Siti Nurhaliza Kusumawardhani Prawirodirdjo Hadiningrat Mangkunegara Purbaningsih Saputri';

async function addReferenceOrder(shop: Shop) {
  const {id: serviceId} = await shop.addService({
    name: 'Bed cover',
    unit: 'item',
  });
  return shop.addOrder({
    lines: [
      buildLine({
        serviceId,
        serviceName: 'Wash & iron',
        quantity: 3.5,
        unitPrice: 8_000,
      }),
      buildLine({
        serviceId,
        serviceName: 'Bed cover',
        unit: 'item',
        quantity: 1,
        unitPrice: 25_000,
      }),
    ],
    discount: {type: 'percent', value: 10},
    rounding: {mode: 'up', multiple: 500},
    paidAmount: 20_000,
    pieceCount: 14,
    fragrance: 'Lavender',
    note: 'Wash the white shirts separately',
    status: 'processing',
  });
}

test('dashboard and order list', async ({
  demoShop,
  phone,
  page,
  t,
  capture,
}) => {
  const getButton = (name: string) => page.getByRole('button', {name});
  await phone.open(demoShop.owner);
  await expect(page.getByText(t('dashboard.attention.title'))).toBeVisible();
  await capture('dashboard-data');
  await page.getByText(t('dashboard.drawer.title')).scrollIntoViewIfNeeded();
  await capture('dashboard-attention');

  await phone.getTab('orders').click();
  await swipeRow(getOrderCard(page, t('common.status.received')).first());
  await capture('orders-swiped');
  await getButton(t('orders.filter.title')).click();
  await getButton(t('common.paymentState.outstanding')).last().click();
  await capture('orders-filter');
  await getButton(t('common.apply')).click();
  await capture('orders-reminders');

  await page
    .getByRole('button', {name: t('orders.selection.start'), exact: true})
    .click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('orders-selection');
  await page
    .getByRole('button', {
      name: t('orders.advanceShort.delivered'),
      exact: true,
    })
    .click();
  await capture('orders-bulk-handover');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('common.cancel')})
    .click();
  await getButton(t('orders.selection.cancel')).click();

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('orders.noMatches.title'))).toBeVisible();
  await capture('orders-no-results');
});

test('new business', async ({shop, phone, page, t, capture}) => {
  await phone.open(shop.owner);
  await expect(page.getByText(t('dashboard.hint.title'))).toBeVisible();
  await capture('dashboard-empty');
  await phone.getTab('orders').click();
  await expect(page.getByText(t('orders.empty'))).toBeVisible();
  await capture('orders-empty');
});

test('branch that is not downloaded', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  await shop.addBranch();
  await phone.open(shop.owner);
  await phone.delayRoute('/sync/pull');
  await page.getByRole('button', {name: t('navigation.switchBranch')}).click();
  await page.getByRole('radio', {name: 'Tebet'}).click();
  await capture('dashboard-loading');
  await phone.goOffline();
  await expect(page.getByText(t('orders.notDownloaded'))).toBeVisible();
  await capture('dashboard-error');
});

test('order from washing to handover', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const getButton = (name: string) =>
    page.getByRole('button', {name, exact: true});
  await addReferenceOrder(shop);
  await shop.addOrder({occurredAt: getDaysAgo(4), quantity: 3.5});
  await phone.open(shop.owner);
  await openOrder(phone);
  await capture('order-detail');
  await getVisibleText(page, t('common.note')).scrollIntoViewIfNeeded();
  await capture('order-detail-end');
  await getButton(t('common.moreActions')).click();
  await capture('order-actions');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('orders.edit.title')})
    .click();
  await expect(page.getByText(t('orders.edit.hint'))).toBeAttached();
  await capture('order-edit');
  await getButton(t('common.back')).click();

  await getButton(t('messages.title')).click();
  await getButton(t('messages.templates.received')).click();
  await capture('order-message');
  await getButton(t('common.close')).click();
  await getButton(t('orders.advance.done')).click();
  const doneButton = page
    .getByRole('dialog')
    .getByRole('button', {name: t('common.done')});
  await page.getByLabel(t('orders.rack'), {exact: true}).fill('B3');
  await capture('order-finished');
  await doneButton.click();

  await getButton(t('orders.advance.delivered')).click();
  await capture('order-handover-unpaid');
  await getButton(t('orders.handover.payAll')).click();
  await page.getByLabel(t('cashier.tender.cashReceived')).fill('100000');
  await capture('payment-several');
  await getButton(t('orders.handover.saveAndHandOver')).click();
  await doneButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('order-delivered');
});

test('payments, void and refund', async ({shop, phone, page, t, capture}) => {
  const getButton = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const {id: orderId, payments} = await shop.addOrder({paidAmount: 20_000});
  await shop.push('payment.reverse', {
    orderId,
    paymentId: payments[0]?.id ?? '',
    reason: 'Wrong method',
    replacement: buildPaymentInput(20_000, 'transfer'),
  });
  await phone.open(shop.owner);
  await openOrder(phone);
  await getButton(t('payments.add')).click();
  await page.getByLabel(t('cashier.tender.cashReceived')).fill('17.5');
  await capture('payment-error');
  await page.getByLabel(t('cashier.tender.cashReceived')).fill('50000');
  await capture('payment-change');
  await getButton(t('common.close')).click();

  await page
    .getByRole('button', {name: t('payments.reversal.open', {amount: 'Rp20'})})
    .click();
  await page.getByRole('switch').click();
  await getButton(t('payments.reversal.saveReplacement')).click();
  await capture('payment-reversal');
  await getButton(t('common.close')).click();
  await getButton(t('common.discard.confirm')).click();

  await getButton(t('common.moreActions')).click();
  await getButton(t('orders.void.confirm')).click();
  await page.getByLabel(t('common.reason')).fill('Customer cancelled');
  await capture('order-void-confirm');
  await getButton(t('orders.void.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getVisibleText(
    page,
    t('common.status.received'),
  ).scrollIntoViewIfNeeded();
  await capture('order-void');
  await getButton(t('payments.refund.title')).click();
  await capture('payment-refund');
});

test('long name, largest total, no phone, pending and failed', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const getButton = (name: string) =>
    page.getByRole('button', {name, exact: true});
  const customer = await shop.addCustomer({name: LONG_NAME, phone: null});
  const service = await shop.addService({
    name: 'Wedding gown, hand wash',
    unit: 'item',
    price: 100_000_000,
  });
  await shop.addOrder({occurredAt: getDaysAgo(4), paidAmount: 50_000});
  await shop.addOrder({
    customer,
    service,
    quantity: 10,
    paidAmount: 500_000_000,
  });
  await phone.open(shop.owner);
  await capture('dashboard-large-amounts');
  await phone.failRoute('/sync/push', 403, 'forbidden');
  await openOrder(phone);
  await getButton(t('orders.advance.processing')).click();
  await expect(getButton(t('orders.detail.retry'))).toBeVisible();
  await capture('order-failed');
  await getButton(t('common.back')).click();

  await phone.goOffline();
  await getOrderCard(page, LONG_NAME).click();
  await getButton(t('orders.advance.processing')).click();
  await expect(getButton(t('orders.advance.done'))).toBeEnabled();
  await capture('order-offline-long');
  await getButton(t('messages.title')).click();
  await capture('order-message-no-phone');
  await getButton(t('common.close')).click();
  await getButton(t('common.back')).click();
  await capture('orders-offline');
});
