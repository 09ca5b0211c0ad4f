import {describe, expect, it} from 'vitest';
import {
  BRANCH_ID,
  buildLine,
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
  createTestId,
  TestShop,
} from '../../testing';
import {applyMutation} from '../mutations/applyMutation';
import type {Mutation, MutationPayloads, MutationType} from '../types/mutation';
import {getMutationActivities} from './getMutationActivities';

function getActivities<Type extends MutationType>(
  shop: TestShop,
  type: Type,
  payload: MutationPayloads[Type],
) {
  const mutation = buildMutation(type, payload) as Mutation;
  const result = applyMutation(mutation, shop);
  if (!result.applied) {
    throw new Error(result.message);
  }
  return getMutationActivities(mutation, result.changes, shop);
}

describe('an order', () => {
  it('at list price logs nothing', () => {
    expect(
      getActivities(new TestShop(), 'order.create', buildOrderPayload()),
    ).toEqual([]);
  });

  it('with a changed unit price logs both prices', () => {
    const lines = [buildLine({unitPrice: 6_000, listPrice: 7_000})];

    expect(
      getActivities(new TestShop(), 'order.create', buildOrderPayload({lines})),
    ).toMatchObject([
      {
        kind: 'priceChanged',
        amount: 6_000,
        referenceAmount: 7_000,
        subject: 'Wash per kg',
      },
    ]);
  });

  it('that is voided logs its total and the reason', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder();

    expect(
      getActivities(shop, 'order.void', {orderId, reason: 'Cancelled'}),
    ).toMatchObject([{kind: 'orderVoided', amount: 50_000, note: 'Cancelled'}]);
  });

  it('that is corrected logs both totals and no void', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder();
    const replacement = buildOrderPayload({lines: [buildLine({quantity: 4})]});

    expect(
      getActivities(shop, 'order.correct', {
        orderId,
        reason: 'Weight',
        replacement,
      }),
    ).toMatchObject([
      {kind: 'orderCorrected', amount: 40_000, referenceAmount: 50_000},
    ]);
  });

  it('that is handed over with a balance logs the balance', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder({payment: buildPaymentInput(20_000)});

    expect(
      getActivities(shop, 'status.change', {orderId, toStatus: 'delivered'}),
    ).toMatchObject([{kind: 'unpaidHandover', amount: 30_000}]);
  });

  it('that is handed over paid logs nothing', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder({payment: buildPaymentInput(50_000)});

    expect(
      getActivities(shop, 'status.change', {orderId, toStatus: 'delivered'}),
    ).toEqual([]);
  });

  it('that was corrected logs a later refund as a refund only', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder();
    shop.saveMutation('order.correct', {
      orderId,
      reason: 'Weight',
      replacement: buildOrderPayload(),
    });

    expect(
      getActivities(shop, 'refund.create', {
        orderId,
        amount: 5_000,
        method: 'cash',
      }),
    ).toMatchObject([{kind: 'refundPaid', amount: 5_000, subject: 'cash'}]);
  });

  it('whose payment is reversed logs the amount and method', () => {
    const shop = new TestShop();
    const payment = buildPaymentInput(20_000, 'transfer');
    const orderId = shop.createOrder({payment});

    expect(
      getActivities(shop, 'payment.reverse', {
        orderId,
        paymentId: payment.id,
        reason: 'Not received',
        replacement: null,
      }),
    ).toMatchObject([
      {kind: 'paymentReversed', amount: 20_000, subject: 'transfer'},
    ]);
  });
});

describe('cash', () => {
  const cash = {branchId: BRANCH_ID, amount: 95_000, note: ''};
  const expense = {...cash, category: 'rent', method: 'cash'} as const;

  function closeDrawer(expectedAmount: number) {
    const closing = {
      openingId: createTestId(),
      openingFloat: expectedAmount,
      expectedAmount,
      entries: [],
    };
    return getActivities(new TestShop(), 'drawer.close', {...cash, closing});
  }

  it('spent is logged with its category', () => {
    expect(
      getActivities(new TestShop(), 'expense.create', expense),
    ).toMatchObject([
      {kind: 'expenseRecorded', amount: 95_000, subject: 'rent'},
    ]);
  });

  it('of a void expense is logged with the reason', () => {
    const shop = new TestShop();
    const expenseId = shop.saveMutation('expense.create', expense);

    expect(
      getActivities(shop, 'expense.void', {expenseId, reason: 'Twice'}),
    ).toMatchObject([{kind: 'expenseVoided', note: 'Twice'}]);
  });

  it('missing at a close is logged as a negative difference', () => {
    expect(closeDrawer(100_000)).toMatchObject([
      {kind: 'drawerDifference', amount: -5_000},
    ]);
  });

  it('that matches at a close logs nothing', () => {
    expect(closeDrawer(95_000)).toEqual([]);
  });
});
