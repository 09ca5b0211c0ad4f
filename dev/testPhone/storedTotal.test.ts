import {
  calculateOrderTotals,
  calculateTender,
  formatRupiah,
  getBalance,
  ROUNDING_MODES,
} from '@kilau/domain';
import {buildLine} from '@kilau/domain/testing';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {getMessageValues} from '../../src/services/messages/getMessageValues';
import {buildReceipt} from '../../src/services/receipt/buildReceipt';
import {selectBusiness} from '../../src/store/business/selectors';
import {selectDashboard} from '../../src/store/dashboard/selectors';
import {createHttpHandler} from '../shop/api';
import {startTemporaryServer} from '../startTemporaryServer';
import {openShop} from './openShop';

const roundingArbitrary = fc.record({
  mode: fc.constantFrom(...ROUNDING_MODES),
  multiple: fc.integer({min: 1, max: 100}).map(stepCount => stepCount * 100),
});
const checkoutArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      quantity: fc.integer({min: 1, max: 1_000}).map(tenths => tenths / 10),
      unitPrice: fc.integer({min: 0, max: 200_000}),
    }),
    {minLength: 1, maxLength: 5},
  ),
  discount: fc.oneof(
    fc.record({type: fc.constant('amount'), value: fc.nat(50_000)}),
    fc.record({
      type: fc.constant('percent'),
      value: fc.nat(10_000).map(basisPoints => basisPoints / 100),
    }),
  ),
  rounding: roundingArbitrary,
});

let server;

beforeAll(async () => {
  server = await startTemporaryServer();
});

afterAll(() => server.stop());

it('shows the checkout total everywhere, also after the rounding setting changes', async () => {
  const startTime = Date.now();
  const {shop, phone, service, customer} = await openShop(
    createHttpHandler(server.apiUrl),
    () => startTime,
  );
  const getReportRevenue = async date =>
    (await shop.owner.request('GET', `/reports?from=${date}&to=${date}`))
      .revenueReceived;
  const getDashboardRevenue = () =>
    phone.select(selectDashboard).revenueReceived;
  let earlierRevenue = 0;

  const property = fc.asyncProperty(
    checkoutArbitrary,
    roundingArbitrary,
    async (checkout, laterRounding) => {
      const {total} = calculateOrderTotals(checkout);
      const lines = checkout.lines.map(line =>
        buildLine({...line, serviceId: service.id}),
      );
      const orderId = phone.saveOrder({...checkout, lines});
      await shop.updateSettings({
        roundingMode: laterRounding.mode,
        roundingMultiple: laterRounding.multiple,
      });
      await phone.sync();
      const payment = calculateTender(
        getBalance(phone.getOrder(orderId)),
        total + 50_000,
      );
      if (payment.amount > 0) {
        phone.pay(orderId, payment.amount);
      }
      await phone.sync();

      const order = phone.getOrder(orderId);
      const source = {
        order,
        customer,
        branch: shop.branch,
        serverAddress: server.apiUrl,
      };
      const receipt = buildReceipt({
        ...source,
        business: phone.select(selectBusiness),
      });
      expect({
        payment: payment.amount,
        receipt: receipt.sections.flat().find(row => row.kind === 'total')
          .value,
        message: getMessageValues({...source, language: 'en'}).total,
        dashboard: getDashboardRevenue() - earlierRevenue,
        report: (await getReportRevenue(order.businessDate)) - earlierRevenue,
      }).toEqual({
        payment: total,
        receipt: formatRupiah(total, 'en'),
        message: formatRupiah(total, 'en'),
        dashboard: total,
        report: total,
      });
      earlierRevenue += total;
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 40, endOnFailure: true});
});
