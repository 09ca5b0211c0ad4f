import {buildLine, buildPaymentInput} from '@kilau/domain/testing';
import {
  choosePrinter,
  failNextPrint,
  getPrintedPaper,
  openReceipt,
  scanOrder,
} from '../support/printing';
import {expect, test} from '../support/test';

test.beforeEach(async ({shop, locale}) => {
  await shop.updateSettings({
    language: locale === 'id-ID' ? 'id' : 'en',
    receiptFooter: 'Thank you! Please collect within 30 days.',
  });
});

test('receipt, bag tags and print failures', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const {id: serviceId} = await shop.addService();
  const order = await shop.addOrder({
    lines: [
      buildLine({
        serviceId,
        serviceName: 'Wash & iron',
        quantity: 3,
        measuredQuantity: 2.1,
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
    payment: buildPaymentInput(20_000),
    pieceCount: 14,
  });
  const tapButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).last().click();
  await phone.open(shop.owner);
  await choosePrinter(phone, t);
  await phone.restart();
  await openReceipt(page, t, order);
  await expect(
    page.getByRole('heading', {name: t('receipt.title')}),
  ).toBeVisible();
  await capture('receipt');

  await tapButton(t('common.print'));
  await expect(getPrintedPaper(page)).toBeVisible();
  await capture('receipt-printed');
  await tapButton('Tear off');

  for (const errorCode of [
    'bluetoothOff',
    'permissionDenied',
    'unreachable',
    'interrupted',
  ] as const) {
    await failNextPrint(page, errorCode);
    await tapButton(t('common.print'));
    await expect(
      page.getByText(t(`printer.errors.${errorCode}.title`)),
    ).toBeVisible();
    await capture(`receipt-print-${errorCode}`);
    await tapButton(t('common.close'));
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await tapButton(t('receipt.tags.title'));
  await tapButton(t('receipt.tags.increase'));
  await capture('receipt-bag-tags');
  await tapButton(t('receipt.tags.print', {count: 2}));
  await expect(getPrintedPaper(page)).toBeVisible();
  await capture('receipt-bag-tags-printed');
});

test('void receipt with the longest values', async ({
  shop,
  phone,
  page,
  t,
  capture,
}) => {
  const longName = 'Raden Ayu Kusumaningrum Wulandari '.repeat(3).slice(0, 100);
  const order = await shop.addOrder({
    customer: await shop.addCustomer({name: longName}),
    service: await shop.addService({name: longName, price: 100_000_000}),
    quantity: 10,
    paidAmount: 1_000_000_000,
  });
  await shop.push('order.void', {orderId: order.id, reason: 'Entered twice'});
  await phone.open(shop.owner);
  await openReceipt(page, t, order);
  await expect(
    page.getByText(t('receipt.paper.void'), {exact: true}).last(),
  ).toBeVisible();
  await capture('receipt-void');

  await page.getByText(t('receipt.paper.track')).scrollIntoViewIfNeeded();
  await capture('receipt-void-end');

  await page
    .getByRole('button', {name: t('common.print'), exact: true})
    .last()
    .click();
  await expect(
    page.getByText(t('printer.errors.notSelected.title')),
  ).toBeVisible();
  await capture('receipt-print-no-printer');
});

test('printing on iOS', async ({shop, phone, page, t, capture}) => {
  const order = await shop.addOrder({paidAmount: 50_000});
  await phone.open(shop.owner);
  await page.evaluate(() => {
    window.kilau.adapters.printer.isSupported = false;
  });
  await scanOrder(page, t, order);
  await page
    .getByRole('button', {name: t('orders.detail.printReceipt')})
    .click();
  await expect(
    page.getByRole('button', {name: t('printer.printOrShare')}),
  ).toBeVisible();
  await capture('receipt-print-ios');
});
