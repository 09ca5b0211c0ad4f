import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  buildLine,
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
  TestShop,
} from '../../testing';
import {getCashEntries} from '../drawer/cashEntries';
import {sumBy} from '../money/arithmetic';
import {
  getActivePayments,
  getOverRefund,
  getRefundDue,
  getTakenAmount,
} from '../orders/payments';

const buildPayload = amount =>
  buildOrderPayload({lines: [buildLine({quantity: 1, unitPrice: amount})]});

const MUTATION_BUILDERS = {
  create: (_order, amount) =>
    buildMutation('order.create', buildPayload(amount)),
  pay: (order, amount) =>
    buildMutation('payment.create', {
      orderId: order.id,
      amount,
      method: 'cash',
    }),
  refund: (order, amount) =>
    buildMutation('refund.create', {orderId: order.id, amount, method: 'cash'}),
  finish: order =>
    buildMutation('status.change', {orderId: order.id, toStatus: 'done'}),
  void: order =>
    buildMutation('order.void', {orderId: order.id, reason: 'Cancelled'}),
  correct: (order, amount) =>
    buildMutation('order.correct', {
      orderId: order.id,
      reason: 'Typo',
      replacement: buildPayload(amount),
    }),
  reverse: (order, amount) =>
    buildMutation('payment.reverse', {
      orderId: order.id,
      paymentId: order.payments[amount % order.payments.length]?.id,
      reason: 'Mistake',
      replacement: amount % 3 === 0 ? buildPaymentInput(amount) : null,
    }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('pay', 'pay', ...Object.keys(MUTATION_BUILDERS)),
  orderIndex: fc.nat(),
  amount: fc.integer({min: 1, max: 80_000}),
});

/** Calls `check` after each mutation of random histories of cash orders. */
function assertAfterEachMutation(check) {
  const property = fc.property(
    fc.array(stepArbitrary, {minLength: 5, maxLength: 25}),
    steps => {
      const shop = new TestShop();
      shop.createOrder();
      for (const {action, orderIndex, amount} of steps) {
        const {orders} = shop.getRecords();
        const mutation = MUTATION_BUILDERS[action](
          orders[orderIndex % orders.length],
          amount,
        );
        shop.applyMutation(mutation);
        check(shop, mutation);
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 200});
}

it('has no second effect when a mutation is applied twice', () => {
  assertAfterEachMutation((shop, mutation) => {
    const recordsBefore = shop.getRecords();
    shop.applyMutation(mutation);
    expect(shop.getRecords()).toEqual(recordsBefore);
  });
});

it('never lets the paid amount exceed the total', () => {
  assertAfterEachMutation(shop => {
    expect(
      shop.getRecords().orders.filter(order => order.paidAmount > order.total),
    ).toEqual([]);
  });
});

it('keeps the money taken equal to the paid amount plus the excess', () => {
  assertAfterEachMutation(shop => {
    for (const order of shop.orders.values()) {
      const payments = getActivePayments(order);
      expect(
        order.paidAmount + sumBy(payments, payment => payment.excessAmount),
      ).toBe(sumBy(payments, getTakenAmount));
    }
  });
});

it('keeps the cash equal to revenue plus refunds due less over-refunds', () => {
  assertAfterEachMutation(shop => {
    const records = shop.getRecords();
    const accountedAmount = sumBy(
      records.orders,
      order =>
        (order.status === 'void' ? 0 : order.paidAmount) +
        getRefundDue(order) -
        getOverRefund(order),
    );
    expect(sumBy(getCashEntries(records), entry => entry.amount)).toBe(
      accountedAmount,
    );
  });
});
