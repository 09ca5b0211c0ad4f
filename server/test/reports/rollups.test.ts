import {PAYMENT_METHODS, type Mutation} from '@kilau/domain';
import {buildPaymentInput} from '@kilau/domain/testing';
import fc from 'fast-check';
import {afterAll, expect, it} from 'vitest';
import {
  buildTestApp,
  createShop,
  queryAsTableOwner,
  type Shop,
  type TestPhone,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'pay',
    'pay',
    'reverse',
    'refund',
    'void',
    'correct',
    'replay',
  ),
  targetIndex: fc.nat(),
  weight: fc.integer({min: 1, max: 99}).map(tenths => tenths / 10),
  amount: fc.integer({min: 1, max: 60_000}),
  method: fc.constantFrom(...PAYMENT_METHODS),
  day: fc.integer({min: 14, max: 17}),
  endsBatch: fc.boolean(),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildStepMutation(
  phone: TestPhone,
  step: Step,
  history: Mutation[],
): Mutation {
  const {action, amount, method} = step;
  const pick = <Item>(items: Item[]) => items[step.targetIndex % items.length];
  const envelope = {occurredAt: `2026-09-${step.day}T03:00:00.000Z`};
  const order = phone.buildOrderPayload({
    lines: [phone.buildLine({quantity: step.weight, unitPrice: 7_125})],
    discount: {type: 'percent', value: 5},
    rounding: {mode: 'down', multiple: 500},
  });
  const orderId = pick(
    history.filter(
      ({type}) => type === 'order.create' || type === 'order.correct',
    ),
  )?.id;
  const payment = pick(
    history.filter(mutation => mutation.type === 'payment.create'),
  );
  const reason = 'Mistake';

  if (orderId && action === 'pay') {
    return phone.buildMutation(
      'payment.create',
      {orderId, amount, method},
      envelope,
    );
  }
  if (orderId && action === 'refund') {
    return phone.buildMutation(
      'refund.create',
      {orderId, amount, method},
      envelope,
    );
  }
  if (orderId && action === 'void') {
    return phone.buildMutation('order.void', {orderId, reason}, envelope);
  }
  if (orderId && action === 'correct') {
    return phone.buildMutation(
      'order.correct',
      {orderId, reason, replacement: order},
      envelope,
    );
  }
  if (payment && action === 'reverse') {
    const replacement = amount % 2 ? buildPaymentInput(amount, method) : null;
    return phone.buildMutation(
      'payment.reverse',
      {
        orderId: payment.payload.orderId,
        paymentId: payment.id,
        reason,
        replacement,
      },
      envelope,
    );
  }
  const replayedMutation = action === 'replay' ? pick(history) : undefined;
  return (
    replayedMutation ?? phone.buildMutation('order.create', order, envelope)
  );
}

/** Aggregates the raw rows in SQL, with none of the domain's report code. */
async function aggregateRawRows({owner}: Shop, from: string, to: string) {
  const {rows} = await queryAsTableOwner(
    owner,
    `WITH valid_orders AS (
       SELECT * FROM orders WHERE business_id = $1 AND status <> 'void'
     ), taken AS (
       SELECT payments.method, payments.business_date, total, amount + excess_amount AS amount,
         sum(amount + excess_amount) OVER (PARTITION BY order_id ORDER BY list_index) AS running_amount
       FROM payments JOIN valid_orders ON valid_orders.id = order_id
       WHERE payments.id NOT IN (SELECT payment_id FROM payment_reversals)
     ), revenue AS (
       SELECT method, sum(least(running_amount, total) - least(running_amount - amount, total)) AS amount
       FROM taken WHERE business_date BETWEEN $2 AND $3 GROUP BY method
     ), range_orders AS (
       SELECT * FROM valid_orders WHERE business_date BETWEEN $2 AND $3
     )
     SELECT count(*)::int AS "orderCount",
       coalesce(sum(total), 0)::int AS "orderTotal",
       coalesce(sum(discount_amount), 0)::int AS "discountTotal",
       coalesce(sum(rounding_adjustment), 0)::int AS "roundingTotal",
       coalesce(sum(total - paid_amount), 0)::int AS "outstandingAmount",
       (SELECT coalesce(sum(amount), 0)::int FROM revenue) AS "revenueReceived",
       (SELECT coalesce(json_agg(revenue ORDER BY method), '[]') FROM revenue WHERE amount > 0) AS "byMethod",
       (SELECT coalesce(json_agg(service), '[]') FROM (
         SELECT sum(quantity) AS quantity, sum(line_total) AS amount FROM order_lines
         WHERE order_id IN (SELECT id FROM range_orders) GROUP BY service_id
       ) AS service) AS "byService"
     FROM range_orders`,
    [owner.business.id, from, to],
  );
  return rows[0];
}

it('rollups equal the raw aggregation after voids, late payments, reversals, corrections and replays', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 10,
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const shop = await createShop(app);
      const history: Mutation[] = [];
      const batch: Mutation[] = [];
      for (const step of steps) {
        const mutation = buildStepMutation(shop.phone, step, history);
        history.push(mutation);
        batch.push(mutation);
        if (step.endsBatch) {
          await shop.phone.push(...batch.splice(0));
        }
      }
      await shop.phone.push(...batch);

      for (const [from, to] of [
        ['2026-09-14', '2026-09-17'],
        ['2026-09-15', '2026-09-15'],
      ] as const) {
        const report = await shop.phone.getReport({from, to});
        report.byMethod.sort((a, b) => a.method.localeCompare(b.method));
        expect(report).toMatchObject(await aggregateRawRows(shop, from, to));
      }
    }),
    {seed: 1, numRuns: 30},
  );
});
