import {describe, expect, it} from 'vitest';
import {buildOrder, buildPaymentInput} from '../../testing';
import {allocateOldestFirst, isOrderSettled} from './payments';

describe('allocateOldestFirst', () => {
  const older = buildOrder(
    {payment: buildPaymentInput(20_000)},
    {id: 'older', createdAt: '2026-09-01T00:00:00.000Z'},
  );
  const newer = buildOrder(
    {},
    {id: 'newer', createdAt: '2026-09-02T00:00:00.000Z'},
  );

  it('clears the oldest balance before the next', () => {
    expect(allocateOldestFirst([newer, older], 40_000)).toEqual([
      {orderId: 'older', amount: 30_000},
      {orderId: 'newer', amount: 10_000},
    ]);
  });

  it('omits an order that the amount does not reach', () => {
    expect(allocateOldestFirst([newer, older], 5_000)).toEqual([
      {orderId: 'older', amount: 5_000},
    ]);
  });
});

describe('isOrderSettled', () => {
  it.each([
    ['delivered', 50_000, true],
    ['delivered', 20_000, false],
    ['delivered', 60_000, false],
    ['done', 50_000, false],
    ['void', 20_000, false],
  ])(
    'for a %s order of 50,000 with %i taken is %s',
    (status, amount, expected) => {
      expect(
        isOrderSettled(
          buildOrder({payment: buildPaymentInput(amount)}, {status}),
        ),
      ).toBe(expected);
    },
  );
});
