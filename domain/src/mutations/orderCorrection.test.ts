import {beforeEach, expect, it} from 'vitest';
import {
  BRANCH_ID,
  buildLine,
  buildMember,
  buildMutation,
  buildOrderPayload,
  buildPaymentInput,
  createTestId,
  TestShop,
} from '../../testing';
import {getRefundDue} from '../orders/payments';

let shop;
let orderId;
let replacementId;

beforeEach(() => {
  shop = new TestShop();
  orderId = shop.createOrder({payment: buildPaymentInput(50_000, 'transfer')});
});

function correctOrder(total) {
  replacementId = createTestId();
  const replacement = buildOrderPayload({
    lines: [buildLine({quantity: 1, unitPrice: total})],
  });
  return shop.applyMutation(
    buildMutation(
      'order.correct',
      {orderId, reason: 'Wrong weight', replacement},
      {id: replacementId, occurredAt: '2026-09-16T03:00:00.000Z'},
    ),
  );
}

function signInAsEmployee(employeesCanCorrectOrders) {
  shop.uploader = buildMember({role: 'employee', branchId: BRANCH_ID});
  shop.business.employeesCanCorrectOrders = employeesCanCorrectOrders;
}

it('voids the original and links it to the replacement', () => {
  correctOrder(60_000);
  expect(shop.getOrder(orderId)).toMatchObject({
    status: 'void',
    replacedByOrderId: replacementId,
  });
});

it('carries a payment over with its date and method', () => {
  correctOrder(60_000);
  expect(shop.getOrder(replacementId).payments).toMatchObject([
    {amount: 50_000, method: 'transfer', businessDate: '2026-09-15'},
  ]);
});

it('owes no refund on the original for money that was carried over', () => {
  correctOrder(60_000);
  expect(getRefundDue(shop.getOrder(orderId))).toBe(0);
});

it('owes a refund on a replacement that costs less than was paid', () => {
  correctOrder(30_000);
  expect(getRefundDue(shop.getOrder(replacementId))).toBe(20_000);
});

it('does not carry over money that was refunded', () => {
  shop.saveMutation('refund.create', {orderId, amount: 15_000, method: 'cash'});
  correctOrder(60_000);
  expect(shop.getOrder(replacementId).paidAmount).toBe(35_000);
});

it("keeps the original's status and rack", () => {
  shop.saveMutation('status.change', {
    orderId,
    toStatus: 'done',
    rackLocation: 'B3',
  });
  correctOrder(60_000);
  expect(shop.getOrder(replacementId)).toMatchObject({
    status: 'done',
    rackLocation: 'B3',
  });
});

it('refuses a second correction of the same order', () => {
  correctOrder(60_000);
  expect(correctOrder(70_000)).toMatchObject({
    errorCode: 'order_already_corrected',
  });
});

it('refuses an employee by default', () => {
  signInAsEmployee(false);
  expect(correctOrder(60_000)).toMatchObject({errorCode: 'forbidden'});
});

it('lets an employee correct a received order when the setting is on', () => {
  signInAsEmployee(true);
  expect(correctOrder(60_000).applied).toBe(true);
});

it('refuses an employee once the order is in process', () => {
  signInAsEmployee(true);
  shop.saveMutation('status.change', {orderId, toStatus: 'processing'});
  expect(correctOrder(60_000)).toMatchObject({errorCode: 'forbidden'});
});
