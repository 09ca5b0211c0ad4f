import {buildPaymentInput} from '@kilau/domain/testing';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

const NEXT_DAY = {occurredAt: '2026-09-16T03:00:00Z'};

it('a report does not omit rounding', async () => {
  const {phone} = await createShop(app);
  const buildRoundedOrder = () =>
    phone.buildOrder({
      lines: [phone.buildLine({quantity: 2.5, unitPrice: 7_000})],
      rounding: {mode: 'up', multiple: 1_000},
      payment: buildPaymentInput(18_000),
    });

  await phone.push(buildRoundedOrder(), buildRoundedOrder());

  expect(await phone.getReport()).toMatchObject({
    revenueReceived: 36_000,
    byService: [{serviceName: 'Wash per kg', quantity: 5, amount: 35_000}],
    roundingTotal: 1_000,
  });
});

it('money beyond the total is not revenue', async () => {
  const {phone} = await createShop(app);
  const orderId = await phone.saveOrder();

  await phone.save('payment.create', {orderId, amount: 80_000, method: 'cash'});

  expect((await phone.getReport()).revenueReceived).toBe(50_000);
});

it('a void order and its payments leave every figure', async () => {
  const {phone} = await createShop(app);
  const emptyReport = await phone.getReport();
  const orderId = await phone.saveOrder({payment: buildPaymentInput(20_000)});

  await phone.save('order.void', {orderId, reason: 'Cancelled'}, NEXT_DAY);

  expect(await phone.getReport()).toEqual(emptyReport);
});

describe('a payment on the day after its order', async () => {
  const {phone} = await createShop(app);
  const orderId = await phone.saveOrder();
  const payment = {orderId, amount: 20_000, method: 'cash'} as const;
  await phone.save('payment.create', payment, NEXT_DAY);

  it('is revenue of its own day', async () => {
    expect(
      (await phone.getReport({to: '2026-09-17'})).dailyTotals,
    ).toMatchObject([
      {date: '2026-09-15', revenueReceived: 0, orderCount: 1},
      {date: '2026-09-16', revenueReceived: 20_000, orderCount: 0},
      {date: '2026-09-17', revenueReceived: 0, orderCount: 0},
    ]);
  });

  it("lowers the outstanding amount of the order's day", async () => {
    expect((await phone.getReport()).outstandingAmount).toBe(30_000);
  });
});

it('a corrected order counts its money once, on the original day', async () => {
  const {phone} = await createShop(app);
  const orderId = await phone.saveOrder({payment: buildPaymentInput(50_000)});

  await phone.save(
    'order.correct',
    {orderId, reason: 'Wrong weight', replacement: phone.buildOrderPayload()},
    NEXT_DAY,
  );

  expect((await phone.getReport({to: '2026-09-16'})).dailyTotals).toMatchObject(
    [
      {revenueReceived: 50_000, orderCount: 0},
      {revenueReceived: 0, orderCount: 1},
    ],
  );
});

describe('a business with two branches', async () => {
  const {owner, phone} = await createShop(app);
  const branch = await createBranch(owner);
  const employee = await createEmployee(owner, {branchId: branch.id});
  await phone.saveOrder({payment: buildPaymentInput(10_000)});
  await phone
    .createPhone(employee)
    .saveOrder({payment: buildPaymentInput(30_000, 'transfer')});

  it('is broken down by branch, employee and method, largest first', async () => {
    expect(await phone.getReport()).toMatchObject({
      byBranch: [
        {branchName: 'Tebet', revenueReceived: 30_000},
        {branchName: 'Kemang', revenueReceived: 10_000},
      ],
      byEmployee: [
        {displayName: 'Budi', revenueReceived: 30_000},
        {displayName: 'Sari', revenueReceived: 10_000},
      ],
      byMethod: [
        {method: 'transfer', amount: 30_000},
        {method: 'cash', amount: 10_000},
      ],
    });
  });

  it('is reported as a whole when `branch` is empty', async () => {
    expect((await phone.getReport({branch: ''})).orderCount).toBe(2);
  });

  it('can be reported for one branch', async () => {
    expect(await phone.getReport({branch: branch.id})).toMatchObject({
      revenueReceived: 30_000,
      orderCount: 1,
    });
  });
});

it('a void expense is not counted', async () => {
  const {owner, phone} = await createShop(app);
  const expense = {
    branchId: owner.branch.id,
    method: 'cash',
    note: '',
  } as const;
  await phone.save('expense.create', {
    ...expense,
    category: 'supplies',
    amount: 15_000,
  });
  const expenseId = await phone.save('expense.create', {
    ...expense,
    category: 'rent',
    amount: 900_000,
  });

  await phone.save('expense.void', {expenseId, reason: 'Entered twice'});

  expect(await phone.getReport()).toMatchObject({
    expenseTotal: 15_000,
    byExpenseCategory: [{category: 'supplies', amount: 15_000}],
  });
});

it("a method's payments are those that count as its revenue", async () => {
  const {owner, phone} = await createShop(app);
  const reversedPayment = buildPaymentInput(11_000, 'transfer');
  const orderId = await phone.saveOrder({payment: reversedPayment});
  await phone.save('payment.reverse', {
    orderId,
    paymentId: reversedPayment.id,
    reason: 'Wrong method',
    replacement: buildPaymentInput(11_000, 'cash'),
  });
  const voidId = await phone.saveOrder({
    payment: buildPaymentInput(22_000, 'transfer'),
  });
  await phone.save('order.void', {orderId: voidId, reason: 'Cancelled'});
  await phone.saveOrder({payment: buildPaymentInput(33_000, 'transfer')});

  const response = await owner.get(
    '/reports/payments?method=transfer&from=2026-09-15&to=2026-09-15',
  );

  expect(response.json()).toMatchObject({
    payments: [{amount: 33_000, customerName: 'Dewi Lestari'}],
    cursor: null,
  });
});
