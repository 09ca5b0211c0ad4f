import {expect, it} from 'vitest';
import {
  buildCustomer,
  buildLine,
  buildMember,
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
  buildService,
  CUSTOMER_ID,
  SERVICE_ID,
  TestShop,
} from '../../testing';

function applyOrder(payload, shop = new TestShop()) {
  return shop.applyMutation(
    buildMutation('order.create', buildOrderPayload(payload)),
  );
}

it('stores a part payment with the order', () => {
  const shop = new TestShop();
  const orderId = shop.createOrder({payment: buildPaymentInput(20_000)});
  expect(shop.getOrder(orderId)).toMatchObject({
    total: 50_000,
    paidAmount: 20_000,
    paymentState: 'partial',
  });
});

it("dates the order in the branch's time zone", () => {
  const shop = new TestShop();
  const orderId = shop.createOrder(
    {},
    {occurredAt: '2026-09-14T23:30:00.000Z'},
  );
  expect(shop.getOrder(orderId).businessDate).toBe('2026-09-15');
});

it("accepts the order's own rounding rule after the setting changed", () => {
  const shop = new TestShop();
  const orderId = shop.createOrder({
    lines: [buildLine({quantity: 2.5, unitPrice: 7_000})],
    rounding: {mode: 'up', multiple: 1_000},
  });
  expect(shop.getOrder(orderId).total).toBe(18_000);
});

it.each(['subtotal', 'discountAmount', 'roundingAdjustment', 'total'])(
  'rejects a wrong %s',
  fieldName => {
    expect(applyOrder({[fieldName]: 1})).toMatchObject({
      errorCode: 'total_mismatch',
    });
  },
);

it('rejects an order without lines', () => {
  expect(applyOrder({lines: []})).toMatchObject({
    errorCode: 'invalid_mutation',
  });
});

it('names the limit that the subtotal breaks', () => {
  const result = applyOrder({
    lines: [buildLine({quantity: 11, unitPrice: 100_000_000})],
  });
  expect(result.message).toBe(
    'subtotal: amount_out_of_range (min 0, max 1000000000)',
  );
});

it("rejects an employee's order for another branch", () => {
  const shop = new TestShop();
  shop.uploader = buildMember({role: 'employee', branchId: 'another-branch'});
  expect(applyOrder({}, shop)).toMatchObject({errorCode: 'forbidden'});
});

it('marks the customer as having orders', () => {
  const shop = new TestShop();
  shop.createOrder();
  expect(shop.getCustomer(CUSTOMER_ID).hasOrders).toBe(true);
});

it('brings a deleted customer back as archived', () => {
  const shop = new TestShop({customers: [buildCustomer({deleted: true})]});
  shop.createOrder();
  expect(shop.getCustomer(CUSTOMER_ID)).toMatchObject({
    deleted: false,
    archived: true,
  });
});

it('brings a deleted service back as inactive', () => {
  const shop = new TestShop({services: [buildService({deleted: true})]});
  shop.createOrder();
  expect(shop.getService(SERVICE_ID)).toMatchObject({
    deleted: false,
    active: false,
  });
});
