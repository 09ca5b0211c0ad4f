import {
  createDrawerClosing,
  getCashEntries,
  getDrawerShifts,
  toTimestamp,
  type DrawerShift,
} from '@kilau/domain';
import {buildPaymentInput, type OrderPayload} from '@kilau/domain/testing';
import type {FastifyInstance} from 'fastify';
import {createEmployee, createService} from '../support';
import {createShop, type Shop, type TestPhone} from '../support/shop';

export const SHOP_DATE = '2026-09-15';

export function getTimestamp(time: string): string {
  return toTimestamp(SHOP_DATE, time, 'Asia/Jakarta');
}

/** The drawer as a phone derives it from the records that it pulls. */
export async function pullShift(phone: TestPhone): Promise<DrawerShift> {
  const records = await phone.pull();
  const [shift] = getDrawerShifts(
    records.drawerEvents,
    getCashEntries(records),
  );
  if (!shift) {
    throw new Error('The pull has no drawer shift.');
  }
  return shift;
}

/**
 * One day at a counter, in thousands of rupiah. Budi is the cashier and Sari
 * the owner. The tests' figures are the sums of this table.
 *
 * | Event                                   | Total | Revenue | Owed | Drawer |
 * | --------------------------------------- | ----: | ------: | ---: | -----: |
 * | Float                                   |       |         |      |    100 |
 * | A: 2.5 kg, rounded up, cash             |    18 |      18 |      |     18 |
 * | B: 2 bed covers less 10%, transfer      |    45 |      45 |      |        |
 * | C: 10 kg, part paid in cash             |    70 |      30 |   40 |     30 |
 * | D: 4 kg, cash reversed to e-wallet      |    28 |      28 |      |  28−28 |
 * | Detergent, cash                         |       |         |      |    −15 |
 * | E: 3 kg, cash, void and refunded        |       |         |      |  21−21 |
 * | F: 5 kg, cash, corrected to G with 6 kg |    42 |      35 |    7 |     35 |
 * | Sum                                     |   203 |     156 |   47 |    168 |
 *
 * Budi counts 166 at the close.
 */
export async function recordShopDay(app: FastifyInstance): Promise<Shop> {
  const shop = await createShop(app);
  const owner = shop.phone;
  const cashier = owner.createPhone(await createEmployee(shop.owner));
  const bedCover = await createService(shop.owner, {
    name: 'Bed cover',
    unit: 'item',
    price: 25_000,
  });
  const branchId = shop.owner.branch.id;
  const atTime = (time: string) => ({occurredAt: getTimestamp(time)});
  const buildWashLines = (quantity: number) => [
    cashier.buildLine({quantity, unitPrice: 7_000}),
  ];
  const takeOrder = (
    orderNumber: string,
    time: string,
    fields: Partial<OrderPayload>,
  ) => cashier.saveOrder({orderNumber, ...fields}, atTime(time));

  await cashier.save(
    'drawer.open',
    {branchId, amount: 100_000, note: ''},
    atTime('07:00'),
  );
  const deliveredId = await takeOrder('A', '08:00', {
    lines: buildWashLines(2.5),
    rounding: {mode: 'up', multiple: 1_000},
    payment: buildPaymentInput(18_000),
  });
  await takeOrder('B', '09:00', {
    lines: [
      cashier.buildLine({
        serviceId: bedCover.id,
        serviceName: 'Bed cover',
        unit: 'item',
        quantity: 2,
        unitPrice: 25_000,
      }),
    ],
    discount: {type: 'percent', value: 10},
    payment: buildPaymentInput(45_000, 'transfer'),
  });
  await takeOrder('C', '10:00', {
    lines: buildWashLines(10),
    payment: buildPaymentInput(30_000),
  });

  const mistakenPayment = buildPaymentInput(28_000);
  const reversedId = await takeOrder('D', '11:00', {
    lines: buildWashLines(4),
    payment: mistakenPayment,
  });
  await cashier.save(
    'payment.reverse',
    {
      orderId: reversedId,
      paymentId: mistakenPayment.id,
      reason: 'Paid by QRIS',
      replacement: buildPaymentInput(28_000, 'ewallet'),
    },
    atTime('11:05'),
  );

  await cashier.save(
    'expense.create',
    {
      branchId,
      category: 'supplies',
      amount: 15_000,
      method: 'cash',
      note: 'Detergent',
    },
    atTime('12:00'),
  );

  const voidId = await takeOrder('E', '13:00', {
    lines: buildWashLines(3),
    payment: buildPaymentInput(21_000),
  });
  await owner.save(
    'order.void',
    {orderId: voidId, reason: 'Taken back'},
    atTime('13:10'),
  );
  await cashier.save(
    'refund.create',
    {orderId: voidId, amount: 21_000, method: 'cash'},
    atTime('13:15'),
  );

  const correctedId = await takeOrder('F', '14:00', {
    lines: buildWashLines(5),
    payment: buildPaymentInput(35_000),
  });
  const replacement = owner.buildOrderPayload({
    orderNumber: 'G',
    lines: buildWashLines(6),
  });
  await owner.save(
    'order.correct',
    {orderId: correctedId, reason: 'Wrong weight', replacement},
    atTime('14:30'),
  );

  await cashier.save(
    'status.change',
    {orderId: deliveredId, toStatus: 'delivered'},
    atTime('16:00'),
  );
  const closing = createDrawerClosing(await pullShift(cashier));
  await cashier.save(
    'drawer.close',
    {branchId, amount: 166_000, note: '', closing},
    atTime('20:00'),
  );
  return shop;
}
