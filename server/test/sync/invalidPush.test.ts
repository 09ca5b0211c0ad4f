import {buildPaymentInput, createTestId} from '@kilau/domain/testing';
import fc from 'fast-check';
import {afterAll, describe, expect, it} from 'vitest';
import {
  buildTestApp,
  createBranch,
  createEmployee,
  createShop,
} from '../support';

const app = await buildTestApp();
afterAll(() => app.close());

describe('one bad record does not block the queue', () => {
  it('when its arithmetic is wrong', async () => {
    const {phone} = await createShop(app);

    const {results} = await phone.push(
      phone.buildOrder(),
      phone.buildOrder({total: 1}),
      phone.buildOrder(),
    );

    expect(results).toMatchObject([
      {syncState: 'synced'},
      {syncState: 'failed', errorCode: 'total_mismatch'},
      {syncState: 'synced'},
    ]);
  });

  it.each([
    ['an unknown type', {type: 'order.explode'}],
    ['no payload', {payload: null}],
    ['an id that is not a uuid', {id: 'order-1'}],
    [
      'a time that PostgreSQL cannot store',
      {occurredAt: '0000-01-01T00:00:00Z'},
    ],
    ['a time before 1970', {occurredAt: '1900-01-01T00:00:00Z'}],
  ])('when it has %s', async (_description, fields) => {
    const {phone} = await createShop(app);

    const {results} = await phone.push(
      {...phone.buildOrder(), ...fields},
      phone.buildOrder(),
    );

    expect(results).toMatchObject([
      {syncState: 'failed', errorCode: 'invalid_mutation'},
      {syncState: 'synced'},
    ]);
  });

  it('when it violates a constraint, and the others are stored once', async () => {
    const {phone} = await createShop(app);
    const payment = buildPaymentInput(50_000);

    const {results} = await phone.push(
      phone.buildOrder({payment}),
      phone.buildOrder({payment}),
      phone.buildOrder(),
    );

    expect(results.map(result => result.syncState)).toEqual([
      'synced',
      'failed',
      'synced',
    ]);
    expect(await phone.getReport()).toMatchObject({
      orderCount: 2,
      revenueReceived: 50_000,
    });
  });
});

describe('a failed mutation', () => {
  it('succeeds on a retry once its cause is gone', async () => {
    const {phone} = await createShop(app);
    const order = phone.buildOrder();
    const status = phone.buildMutation('status.change', {
      orderId: order.id,
      toStatus: 'done',
    });
    await phone.push(status);

    const {orders} = await phone.push(order, status);

    expect(orders).toMatchObject([{status: 'done'}]);
  });

  it("is an employee's order for another branch", async () => {
    const {owner, phone} = await createShop(app);
    const employeePhone = phone.createPhone(await createEmployee(owner));
    const branch = await createBranch(owner);

    const {results} = await employeePhone.push(
      employeePhone.buildOrder({branchId: branch.id}),
    );

    expect(results).toMatchObject([{errorCode: 'forbidden'}]);
  });

  it("is a payment for another business's order", async () => {
    const orderId = await (await createShop(app)).phone.saveOrder();
    const {phone} = await createShop(app);

    const response = await phone.push(
      phone.buildMutation('payment.create', {
        orderId,
        amount: 1,
        method: 'cash',
      }),
    );

    expect(response).toMatchObject({
      results: [{errorCode: 'order_not_found'}],
      orders: [],
    });
  });

  it('is an order with U+0000 in its note', async () => {
    const {phone} = await createShop(app);

    const {results} = await phone.push(phone.buildOrder({note: 'a\0b'}));

    expect(results).toMatchObject([{errorCode: 'invalid_mutation'}]);
  });
});

describe('a whole push', () => {
  it('is refused with more than 200 mutations', async () => {
    const {owner} = await createShop(app);
    const mutations = Array.from({length: 201}, () => ({id: createTestId()}));

    const response = await owner.post('/sync/push', {mutations});

    expect(response.json()).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('200'),
    });
  });

  it('is refused above 1 MiB', async () => {
    const {owner, phone} = await createShop(app);
    const mutations = [phone.buildOrder({note: 'a'.repeat(1_048_576)})];

    const response = await owner.post('/sync/push', {mutations});

    expect(response.statusCode).toBe(413);
  });

  it('succeeds whatever value one field of a mutation has', async () => {
    const {owner, phone} = await createShop(app);
    const extremeValue = fc.constantFrom(
      -1,
      0,
      0.001,
      2 ** 31,
      2 ** 53,
      1e308,
      '',
    );

    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.oneof(extremeValue, fc.jsonValue({maxDepth: 1})),
        async (fieldIndex, value) => {
          const order = phone.buildOrder({payment: buildPaymentInput(1_000)});
          const {payload} = order;
          const {lines, discount, rounding, payment} = payload;
          const fields = [
            payload,
            ...lines,
            discount,
            rounding,
            payment ?? {},
          ].flatMap(target => Object.keys(target).map(key => ({target, key})));
          const {target, key} = fields[fieldIndex % fields.length]!;
          Object.assign(target, {[key]: value});

          const response = await owner.post('/sync/push', {mutations: [order]});

          expect(response.statusCode).toBe(200);
        },
      ),
      {seed: 1, numRuns: 400},
    );
  });
});
