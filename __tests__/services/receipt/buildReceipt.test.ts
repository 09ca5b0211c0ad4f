import type {Order} from '@kilau/domain';
import {
  TestShop,
  buildLine,
  buildOrder,
  buildPaymentInput,
  buildBusiness,
} from '@kilau/domain/testing';
import {describe, expect, it} from 'vitest';

import {buildReceiptSource} from '../../../dev/receiptSource';
import {buildReceipt} from '../../../src/services/receipt/buildReceipt';

function getAmountRows(order: Order) {
  const rows = buildReceipt(buildReceiptSource(order)).sections[2];
  return rows.map(row => `${row.label} ${row.value}`);
}

function getLineDetails(order: Order) {
  return buildReceipt(buildReceiptSource(order)).sections[1][0].details;
}

describe('buildReceipt', () => {
  it('shows rounding up as +Rp500', () => {
    const order = buildOrder({
      lines: [buildLine({quantity: 2.5, unitPrice: 7_000})],
      rounding: {mode: 'up', multiple: 1_000},
    });

    expect(getAmountRows(order)).toEqual([
      'Subtotal Rp17,500',
      'Rounding +Rp500',
      'Total Rp18,000',
      'Balance Rp18,000',
    ]);
  });

  it('names a percent discount', () => {
    const order = buildOrder({discount: {type: 'percent', value: 10}});

    expect(getAmountRows(order)).toContain('Discount 10% −Rp5,000');
  });

  it('shows a part payment and the balance', () => {
    const order = buildOrder({payment: buildPaymentInput(20_000)});

    expect(getAmountRows(order).slice(-2)).toEqual([
      'Paid · Cash Rp20,000',
      'Balance Rp30,000',
    ]);
  });

  it('lists a reversed payment with its reversal and its replacement', () => {
    const shop = new TestShop();
    const payment = buildPaymentInput(50_000);
    const orderId = shop.createOrder({payment});
    shop.saveMutation('payment.reverse', {
      orderId,
      paymentId: payment.id,
      reason: 'Wrong method',
      replacement: buildPaymentInput(50_000, 'transfer'),
    });

    expect(getAmountRows(shop.requireOrder(orderId)).slice(2)).toEqual([
      'Paid · Cash Rp50,000',
      'Reversed · Cash −Rp50,000',
      'Paid · Transfer Rp50,000',
      'Balance Rp0',
    ]);
  });

  it('shows what was refunded on a void order, what is still due, and no balance', () => {
    const shop = new TestShop();
    const orderId = shop.createOrder({payment: buildPaymentInput(20_000)});
    shop.saveMutation('order.void', {orderId, reason: 'Cancelled'});
    shop.saveMutation('refund.create', {
      orderId,
      amount: 15_000,
      method: 'cash',
    });

    expect(getAmountRows(shop.requireOrder(orderId)).slice(2)).toEqual([
      'Paid · Cash Rp20,000',
      'Refunded · Cash −Rp15,000',
      'Refund due Rp5,000',
    ]);
  });

  it('shows the measured and the billed weight', () => {
    const order = buildOrder({
      lines: [
        buildLine({quantity: 3, measuredQuantity: 2.1, unitPrice: 7_000}),
      ],
    });

    expect(getLineDetails(order)).toEqual([
      expect.stringMatching(/2\.1 kg.*3 kg/),
      '3 kg × Rp7,000',
    ]);
  });

  it('shows the dimensions of a carpet', () => {
    const order = buildOrder({
      lines: [
        buildLine({
          unit: 'm2',
          quantity: 3.68,
          dimensions: {length: 1.6, width: 2.3},
          unitPrice: 15_000,
        }),
      ],
    });

    expect(getLineDetails(order)).toEqual([
      '1.6 m × 2.3 m',
      '3.68 m² × Rp15,000',
    ]);
  });

  it('shows the due time of an express order in the branch time zone', () => {
    const order = buildOrder(
      {},
      {dueDate: '2026-09-15', dueAt: '2026-09-15T09:00:00.000Z'},
    );

    expect(buildReceipt(buildReceiptSource(order)).sections[0]).toContainEqual({
      kind: 'field',
      label: 'Due',
      value: 'Tue, 15 Sep 2026 16:00',
    });
  });

  it.each([
    ['an original', 'received', false, ''],
    ['a reprint', 'received', true, 'COPY'],
    ['a void order', 'void', false, 'VOID'],
    ['a reprint of a void order', 'void', true, 'VOID · COPY'],
  ] as const)('marks %s', (_case, status, isCopy, expectedMark) => {
    const source = buildReceiptSource(buildOrder({}, {status}));

    expect(buildReceipt(source, {isCopy}).mark).toBe(expectedMark);
  });

  it('is written in the language of the business', () => {
    const source = buildReceiptSource(buildOrder(), {
      business: buildBusiness({language: 'id'}),
    });

    expect(buildReceipt(source).sections[2]).toContainEqual(
      expect.objectContaining({label: 'Sisa tagihan', value: 'Rp50.000'}),
    );
  });
});
