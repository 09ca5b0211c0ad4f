import {beforeEach, expect, it} from 'vitest';
import {BRANCH_ID, buildPaymentInput, TestShop} from '../../testing';
import {getCashEntries} from './cashEntries';
import {
  createDrawerClosing,
  getDrawerDifference,
  getDrawerShifts,
} from './shifts';

let shop;

const buildEnvelope = time => ({occurredAt: `2026-09-15T${time}:00.000Z`});
const getShifts = () =>
  getDrawerShifts(
    shop.getRecords().drawerEvents,
    getCashEntries(shop.getRecords()),
  );
const getExpectedAmount = () =>
  createDrawerClosing(getShifts()[0]).expectedAmount;

function saveDrawerEvent(type, amount, time, fields = {}) {
  return shop.saveMutation(
    type,
    {branchId: BRANCH_ID, amount, note: '', ...fields},
    buildEnvelope(time),
  );
}

function closeDrawer(amount, time) {
  saveDrawerEvent('drawer.close', amount, time, {
    closing: createDrawerClosing(getShifts()[0]),
  });
}

function takePayment(amount, time, method = 'cash') {
  const payment = buildPaymentInput(amount, method);
  return {
    orderId: shop.createOrder({payment}, buildEnvelope(time)),
    paymentId: payment.id,
  };
}

beforeEach(() => {
  shop = new TestShop();
  saveDrawerEvent('drawer.open', 100_000, '01:00');
});

it('expects the float plus cash in, less cash out', () => {
  const {orderId} = takePayment(50_000, '02:00');
  saveDrawerEvent('drawer.cashIn', 20_000, '02:10');
  saveDrawerEvent('drawer.cashOut', 30_000, '02:20');
  shop.saveMutation('refund.create', {orderId, amount: 4_000, method: 'cash'});
  shop.saveMutation('expense.create', {
    branchId: BRANCH_ID,
    category: 'supplies',
    amount: 500,
    method: 'cash',
    note: '',
  });
  expect(getExpectedAmount()).toBe(135_500);
});

it('ignores a transfer', () => {
  takePayment(50_000, '02:00', 'transfer');
  expect(getExpectedAmount()).toBe(100_000);
});

it('ignores cash taken before the opening', () => {
  takePayment(50_000, '00:30');
  expect(getExpectedAmount()).toBe(100_000);
});

it('expects the cash of a voided expense again', () => {
  const expenseId = shop.saveMutation('expense.create', {
    branchId: BRANCH_ID,
    category: 'other',
    amount: 500,
    method: 'cash',
    note: '',
  });
  shop.saveMutation('expense.void', {expenseId, reason: 'Mistake'});
  expect(getExpectedAmount()).toBe(100_000);
});

it('joins a second opening to the first and keeps the first float', () => {
  saveDrawerEvent('drawer.open', 250_000, '01:05');
  expect(getShifts()).toMatchObject([
    {opening: {amount: 100_000}, joinedOpenings: [{amount: 250_000}]},
  ]);
});

it('reports a shortage as a negative difference', () => {
  closeDrawer(98_000, '05:00');
  expect(getDrawerDifference(getShifts()[0].close)).toBe(-2_000);
});

it('lists an entry that the close missed as late, without rewriting the close', () => {
  closeDrawer(150_000, '05:00');
  takePayment(50_000, '04:00');
  expect(getShifts()[0]).toMatchObject({
    close: {closing: {expectedAmount: 100_000}},
    uncountedEntries: [{amount: 50_000}],
  });
});

it("keeps the reversal of an earlier shift's payment out of the open shift", () => {
  const {orderId, paymentId} = takePayment(50_000, '02:00');
  closeDrawer(100_000, '05:00');
  saveDrawerEvent('drawer.open', 70_000, '05:10');
  shop.saveMutation(
    'payment.reverse',
    {orderId, paymentId, reason: 'Never paid', replacement: null},
    buildEnvelope('06:00'),
  );
  expect(getExpectedAmount()).toBe(70_000);
});

it('starts a new shift when the close and the reopening have the same time', () => {
  closeDrawer(100_000, '01:00');
  saveDrawerEvent('drawer.open', 70_000, '01:00');
  expect(getShifts()).toMatchObject([
    {opening: {amount: 70_000}, close: null},
    {opening: {amount: 100_000}},
  ]);
});
