import {buildPaymentInput} from '@kilau/domain/testing';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createOwner,
} from '../support';
import {createShop, type Shop} from '../support/shop';
import {pickColumns, readExport} from '../support/spreadsheets';

const app = await buildTestApp();
afterAll(() => app.close());

let shop: Shop;
beforeEach(async () => {
  shop = await createShop(app);
});

const RANGE = 'from=2026-09-15&to=2026-09-16';

async function readColumns(kind: string, ...titles: string[]) {
  return pickColumns(
    await readExport(shop.owner, `/exports/${kind}?${RANGE}`),
    ...titles,
  );
}

describe('orders', () => {
  it('has amounts as numbers, and phones and formulas as text', async () => {
    const customerId = await shop.phone.saveCustomer('=1+1', '6281255500142');
    await shop.phone.saveOrder({customerId});

    expect(await readColumns('orders', 'Customer', 'Phone', 'Total')).toEqual([
      ['=1+1', '0812-5550-0142', 50_000],
    ]);
  });

  it("covers the range's business dates, oldest first", async () => {
    await shop.phone.saveOrder(
      {note: 'last'},
      {occurredAt: '2026-09-16T16:59:00.000Z'},
    );
    await shop.phone.saveOrder(
      {note: 'after'},
      {occurredAt: '2026-09-16T17:00:00.000Z'},
    );
    await shop.phone.saveOrder(
      {note: 'first'},
      {occurredAt: '2026-09-14T17:00:00.000Z'},
    );
    await shop.phone.saveOrder(
      {note: 'before'},
      {occurredAt: '2026-09-14T16:59:00.000Z'},
    );

    expect(await readColumns('orders', 'Note')).toEqual([['first'], ['last']]);
  });

  it('has every order of a day that needs several pages', async () => {
    const buildOrders = () =>
      Array.from({length: 150}, () => shop.phone.buildOrder());
    await shop.phone.push(...buildOrders());
    await shop.phone.push(...buildOrders());

    expect(await readColumns('orders', 'Total')).toHaveLength(300);
  });

  it('has only the requested branch', async () => {
    const branch = await createBranch(shop.owner);
    await shop.phone.saveOrder();
    await shop.phone.saveOrder({branchId: branch.id});

    const rows = await readExport(
      shop.owner,
      `/exports/orders?${RANGE}&branch=${branch.id}`,
    );

    expect(pickColumns(rows, 'Branch')).toEqual([['Tebet']]);
  });

  it("has none of another business's orders", async () => {
    await shop.phone.saveOrder();

    expect(
      await readExport(await createOwner(app), `/exports/orders?${RANGE}`),
    ).toEqual([]);
  });

  it("is in the business's language by default", async () => {
    await shop.owner.patch('/settings', {language: 'id'});
    await shop.phone.saveOrder();

    expect(await readColumns('orders', 'Status bayar')).toEqual([
      ['Belum bayar'],
    ]);
  });
});

describe('payments', () => {
  it('keeps an excess out of the revenue', async () => {
    const orderId = await shop.phone.saveOrder({
      payment: buildPaymentInput(40_000),
    });
    await shop.phone.save('payment.create', {
      orderId,
      amount: 30_000,
      method: 'cash',
    });

    expect(
      await readColumns('payments', 'Money in or out', 'Revenue', 'Excess'),
    ).toEqual([
      [40_000, 40_000, null],
      [30_000, 10_000, 20_000],
    ]);
  });

  it("goes by the payment's date, not the order's", async () => {
    const orderId = await shop.phone.saveOrder(
      {payment: buildPaymentInput(10_000)},
      {occurredAt: '2026-09-01T03:00:00.000Z'},
    );
    await shop.phone.save('payment.create', {
      orderId,
      amount: 30_000,
      method: 'cash',
    });

    expect(await readColumns('payments', 'Revenue')).toEqual([[30_000]]);
  });
});

it('keeps a void expense out of the amount column', async () => {
  const branchId = shop.owner.branch.id;
  const expenseId = await shop.phone.save('expense.create', {
    branchId,
    category: 'rent',
    amount: 9_000,
    method: 'cash',
    note: '',
  });
  await shop.phone.save('expense.void', {expenseId, reason: 'Typed twice'});

  expect(await readColumns('expenses', 'Amount', 'Void amount')).toEqual([
    [null, 9_000],
  ]);
});

it('writes a landline so that a spreadsheet keeps its leading zero in CSV', async () => {
  await shop.phone.saveCustomer('Hotel', '62215550100');

  expect(
    (await shop.owner.get('/exports/customers?format=csv')).body,
  ).toContain('Hotel,021555-0100,');
});

it.each([
  ['no range', ''],
  ['a range over 1,096 days', 'from=2023-01-01&to=2026-01-01'],
])('refuses %s', async (_name, query) => {
  expect((await shop.owner.get(`/exports/orders?${query}`)).statusCode).toBe(
    400,
  );
});

it('refuses an employee', async () => {
  const employee = await createEmployee(shop.owner);

  expect((await employee.get('/exports/customers')).statusCode).toBe(403);
});
