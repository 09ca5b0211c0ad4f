import {
  calculateDashboard,
  createDayContext,
  getDrawerDifference,
} from '@kilau/domain';
import {afterAll, describe, expect, it} from 'vitest';
import {buildTestApp} from '../support';
import {pickColumns, readExport} from '../support/spreadsheets';
import {
  getTimestamp,
  pullShift,
  recordShopDay,
  SHOP_DATE,
} from './recordShopDay';

const app = await buildTestApp();
afterAll(() => app.close());

const {owner, phone} = await recordShopDay(app);

describe('the drawer', async () => {
  const {close, uncountedEntries} = await pullShift(phone);

  it('expects the float plus the cash taken, less the cash paid out', () => {
    expect(close?.closing.expectedAmount).toBe(168_000);
  });

  it('lists each movement of cash once', () => {
    const amounts = close?.closing.entries.map(entry => entry.amount);

    expect(amounts).toEqual([
      18_000, 30_000, 28_000, -28_000, -15_000, 21_000, -21_000, 35_000,
    ]);
  });

  it('is short by what the count lacks', () => {
    expect(close && getDrawerDifference(close)).toBe(-2_000);
  });

  it('has no late entry', () => {
    expect(uncountedEntries).toEqual([]);
  });
});

describe('the dashboard', async () => {
  const {orders} = await phone.pull();
  const day = createDayContext(getTimestamp('21:00'), 'Asia/Jakarta');
  const dashboard = calculateDashboard(orders, day);

  it("shows the day's money", () => {
    expect(dashboard).toMatchObject({
      revenueReceived: 156_000,
      outstandingAmount: 47_000,
      refundDueAmount: 0,
      overRefundedAmount: 0,
    });
  });

  it('counts neither the void order nor the corrected one', () => {
    expect(dashboard).toMatchObject({
      orderCount: 5,
      receivedCount: 4,
      deliveredTodayCount: 1,
    });
  });
});

describe('the report', async () => {
  const report = await phone.getReport({from: SHOP_DATE});

  it("has the day's totals", () => {
    expect(report).toMatchObject({
      revenueReceived: 156_000,
      orderCount: 5,
      orderTotal: 203_000,
      discountTotal: 5_000,
      roundingTotal: 500,
      outstandingAmount: 47_000,
      expenseTotal: 15_000,
    });
  });

  it('counts a reversed payment under its corrected method only', () => {
    expect(report.byMethod).toEqual([
      {method: 'cash', amount: 83_000},
      {method: 'transfer', amount: 45_000},
      {method: 'ewallet', amount: 28_000},
    ]);
  });

  it('totals each service before discounts and rounding', () => {
    expect(report.byService).toMatchObject([
      {serviceName: 'Wash per kg', quantity: 22.5, amount: 157_500},
      {serviceName: 'Bed cover', quantity: 2, amount: 50_000},
    ]);
  });

  it('credits carried money to the cashier who took it', () => {
    expect(report.byEmployee).toMatchObject([
      {displayName: 'Budi', revenueReceived: 156_000, orderCount: 4},
      {displayName: 'Sari', revenueReceived: 0, orderCount: 1},
    ]);
  });
});

describe('the export', () => {
  async function readColumns(kind: string, ...titles: string[]) {
    const url = `/exports/${kind}?from=${SHOP_DATE}&to=${SHOP_DATE}`;
    return pickColumns(await readExport(owner, url), ...titles);
  }

  it('of orders keeps void amounts apart', async () => {
    expect(
      await readColumns(
        'orders',
        'Order number',
        'Order status',
        'Total',
        'Balance',
        'Void amount',
        'Refunded',
        'Replaces order',
      ),
    ).toEqual([
      ['A', 'Handed over', 18_000, 0, null, null, null],
      ['B', 'Received', 45_000, 0, null, null, null],
      ['C', 'Received', 70_000, 40_000, null, null, null],
      ['D', 'Received', 28_000, 0, null, null, null],
      ['E', 'Void', null, null, 21_000, 21_000, null],
      ['F', 'Corrected', null, null, 35_000, null, null],
      ['G', 'Received', 42_000, 7_000, null, null, 'F'],
    ]);
  });

  it('of lines keeps void amounts apart', async () => {
    expect(
      await readColumns(
        'lines',
        'Order number',
        'Quantity',
        'Line total',
        'Void amount',
      ),
    ).toEqual([
      ['A', 2.5, 17_500, null],
      ['B', 2, 50_000, null],
      ['C', 10, 70_000, null],
      ['D', 4, 28_000, null],
      ['E', 3, null, 21_000],
      ['F', 5, null, 35_000],
      ['G', 6, 42_000, null],
    ]);
  });

  it('of payments counts money once as moved and once as revenue', async () => {
    expect(
      await readColumns(
        'payments',
        'Order number',
        'Type',
        'Method',
        'Money in or out',
        'Revenue',
      ),
    ).toEqual([
      ['A', 'Payment', 'Cash', 18_000, 18_000],
      ['B', 'Payment', 'Transfer', 45_000, 45_000],
      ['C', 'Payment', 'Cash', 30_000, 30_000],
      ['D', 'Payment', 'Cash', 28_000, 0],
      ['D', 'Reversal', 'Cash', -28_000, 0],
      ['D', 'Payment', 'QRIS / e-wallet', 28_000, 28_000],
      ['E', 'Payment', 'Cash', 21_000, 0],
      ['F', 'Payment', 'Cash', 35_000, 0],
      ['G', 'Carried over', 'Cash', 0, 35_000],
      ['E', 'Refund', 'Cash', -21_000, 0],
    ]);
  });

  it('of expenses has the detergent', async () => {
    expect(
      await readColumns('expenses', 'Category', 'Amount', 'Recorded by'),
    ).toEqual([['Supplies', 15_000, 'Budi']]);
  });

  it("of the report has the day's summary", async () => {
    const rows = await readColumns('report', 'Section', 'Item', 'Amount');

    expect(rows.filter(([section]) => section === 'Summary')).toEqual([
      ['Summary', 'Revenue received', 156_000],
      ['Summary', 'Expenses', 15_000],
      ['Summary', 'Revenue less expenses', 141_000],
      ['Summary', 'Service totals', 207_500],
      ['Summary', 'Discount', 5_000],
      ['Summary', 'Rounding', 500],
      ['Summary', 'Order total', 203_000],
      ['Summary', 'Outstanding', 47_000],
    ]);
  });
});
