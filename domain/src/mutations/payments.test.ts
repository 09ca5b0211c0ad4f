import {beforeEach, describe, expect, it} from 'vitest';
import {
  BRANCH_ID,
  buildMember,
  buildMutation,
  buildPaymentInput,
  TestShop,
} from '../../testing';
import {getBalance, getOverRefund, getRefundDue} from '../orders/payments';

const NEXT_DAY = '2026-09-16T03:00:00.000Z';
let shop;
let orderId;

beforeEach(() => {
  shop = new TestShop();
  orderId = shop.createOrder();
});

const getOrder = () => shop.getOrder(orderId);
const payOrder = amount =>
  shop.saveMutation('payment.create', {orderId, amount, method: 'cash'});
const refundOrder = amount =>
  shop.saveMutation('refund.create', {orderId, amount, method: 'cash'});
const reversePayment = (paymentId, replacement = null, envelope = {}) =>
  shop.applyMutation(
    buildMutation(
      'payment.reverse',
      {orderId, paymentId, reason: 'Mistake', replacement},
      envelope,
    ),
  );

describe('payments on an order of 50,000', () => {
  it('is paid after 20,000 and 30,000', () => {
    payOrder(20_000);
    payOrder(30_000);
    expect(getOrder()).toMatchObject({
      paidAmount: 50_000,
      paymentState: 'paid',
    });
  });

  it('stores what two phones collected beyond the total as excess', () => {
    payOrder(20_000);
    payOrder(50_000);
    expect(getOrder().payments[1]).toMatchObject({
      amount: 30_000,
      excessAmount: 20_000,
    });
  });

  it('stores all of a payment for a void order as excess', () => {
    shop.saveMutation('order.void', {orderId, reason: 'Cancelled'});
    payOrder(20_000);
    expect(getOrder().payments[0]).toMatchObject({
      amount: 0,
      excessAmount: 20_000,
    });
  });

  it('applies nothing of a split payment that names an unknown order', () => {
    const allocations = [
      {id: 'first', orderId, amount: 10_000},
      {id: 'second', orderId: 'unknown', amount: 10_000},
    ];
    shop.applyMutation(
      buildMutation('payment.split', {method: 'cash', allocations}),
    );
    expect(getOrder().paidAmount).toBe(0);
  });
});

describe('refunds', () => {
  beforeEach(() => {
    payOrder(20_000);
    shop.saveMutation('order.void', {orderId, reason: 'Cancelled'});
  });

  it('owes back the money paid on a void order, less refunds', () => {
    refundOrder(5_000);
    expect(getRefundDue(getOrder())).toBe(15_000);
  });

  it('shows an over-refund when two phones refund the same money', () => {
    refundOrder(20_000);
    refundOrder(20_000);
    expect(getOverRefund(getOrder())).toBe(20_000);
  });
});

describe('reversals', () => {
  it('reopens the balance', () => {
    reversePayment(payOrder(50_000));
    expect(getBalance(getOrder())).toBe(50_000);
  });

  it("turns a later payment's excess into the payment", () => {
    const mistakenId = payOrder(50_000);
    payOrder(50_000);
    reversePayment(mistakenId);
    expect(getOrder().payments[1]).toMatchObject({
      amount: 50_000,
      excessAmount: 0,
    });
  });

  it("gives the replacement the original payment's date", () => {
    reversePayment(payOrder(50_000), buildPaymentInput(50_000, 'transfer'), {
      occurredAt: NEXT_DAY,
    });
    expect(getOrder().payments[1]).toMatchObject({
      method: 'transfer',
      amount: 50_000,
      businessDate: '2026-09-15',
    });
  });

  it('refuses a second replacement of the same payment', () => {
    const paymentId = payOrder(50_000);
    reversePayment(paymentId, buildPaymentInput(50_000, 'transfer'));
    expect(
      reversePayment(paymentId, buildPaymentInput(50_000, 'transfer')),
    ).toMatchObject({errorCode: 'payment_already_reversed'});
  });

  it('lets an employee reverse their own payment on the same day', () => {
    shop.uploader = buildMember({role: 'employee', branchId: BRANCH_ID});
    expect(reversePayment(payOrder(50_000)).applied).toBe(true);
  });

  it("refuses an employee's reversal on a later day", () => {
    shop.uploader = buildMember({role: 'employee', branchId: BRANCH_ID});
    expect(
      reversePayment(payOrder(50_000), null, {occurredAt: NEXT_DAY}),
    ).toMatchObject({errorCode: 'forbidden'});
  });

  it("refuses an employee's reversal of another member's payment", () => {
    shop.uploader = buildMember({
      id: 'colleague',
      role: 'employee',
      branchId: BRANCH_ID,
    });
    expect(reversePayment(payOrder(50_000))).toMatchObject({
      errorCode: 'forbidden',
    });
  });
});
