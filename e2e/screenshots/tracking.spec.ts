import {getTrackingLink} from '@kilau/domain';
import {buildLine, buildOrderPayload} from '@kilau/domain/testing';
import {getEnvironment} from '../support/environment';
import {test} from '../support/test';

test('tracking page', async ({shop, page, locale, capture}) => {
  async function capturePage(name: string, trackingToken: string) {
    await page.goto(getTrackingLink(getEnvironment().apiUrl, trackingToken));
    await capture(`tracking-${name}`);
  }
  await shop.updateSettings({language: locale?.startsWith('id') ? 'id' : 'en'});
  await shop.owner.request('PATCH', `/branches/${shop.branch.id}`, {
    phone: '6281255500100',
  });

  const order = await shop.addOrder({
    status: 'processing',
    paidAmount: 20_000,
    quantity: 3.5,
    discount: {type: 'percent', value: 10},
    rounding: {mode: 'up', multiple: 1_000},
  });
  await capturePage('in-process', order.trackingToken);

  const service = await shop.addService({minimumQuantity: 3});
  const finishedOrder = await shop.addOrder({
    service,
    quantity: 2.1,
    status: 'done',
    paidAmount: 21_000,
  });
  await capturePage('finished', finishedOrder.trackingToken);

  const {branchId, customerId, dueDate} = order;
  const line = buildLine({
    serviceId: service.id,
    serviceName: 'Gaun pengantin '.repeat(6),
    unit: 'item',
    quantity: 10,
    unitPrice: 100_000_000,
  });
  await shop.push('order.correct', {
    orderId: order.id,
    reason: 'Wrong service',
    replacement: buildOrderPayload({
      branchId,
      customerId,
      dueDate,
      lines: [line],
    }),
  });
  await capturePage('corrected', order.trackingToken);
  await page.evaluate(() => window.scrollTo(0, document.body.scrollHeight));
  await capture('tracking-long-values');

  await shop.push('order.void', {
    orderId: finishedOrder.id,
    reason: 'Duplicate',
  });
  await capturePage('void', finishedOrder.trackingToken);

  await capturePage('not-found', '0'.repeat(32));
});
