import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  calculateLineTotal,
  calculateOrderTotals,
  getPaymentState,
} from './totals';

const NO_DISCOUNT = {type: 'amount', value: 0};
const NO_ROUNDING = {mode: 'off', multiple: 500};

function calculateTotals({
  quantity = 1,
  unitPrice,
  discount = NO_DISCOUNT,
  rounding = NO_ROUNDING,
}) {
  return calculateOrderTotals({
    lines: [{quantity, unitPrice}],
    discount,
    rounding,
  });
}

describe('calculateLineTotal', () => {
  it('prices 2.5 kg at Rp7,000 as Rp17,500', () => {
    expect(calculateLineTotal({quantity: 2.5, unitPrice: 7_000})).toBe(17_500);
  });

  it('rounds half a rupiah up where floating point falls below it', () => {
    expect(calculateLineTotal({quantity: 2.3, unitPrice: 5_125})).toBe(11_788);
  });

  it('equals exact integer arithmetic for any quantity and price', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_900}),
        fc.integer({min: 0, max: 100_000_000}),
        (hundredths, unitPrice) => {
          const expected =
            (BigInt(hundredths) * BigInt(unitPrice) + 50n) / 100n;
          expect(
            calculateLineTotal({quantity: hundredths / 100, unitPrice}),
          ).toBe(Number(expected));
        },
      ),
      {seed: 1, numRuns: 2_000},
    );
  });
});

describe('calculateOrderTotals', () => {
  it('rounds up to the multiple and reports the adjustment', () => {
    expect(
      calculateTotals({
        unitPrice: 17_500,
        rounding: {mode: 'up', multiple: 1_000},
      }),
    ).toEqual({
      subtotal: 17_500,
      discountAmount: 0,
      roundingAdjustment: 500,
      total: 18_000,
    });
  });

  it('rounds down to the multiple', () => {
    expect(
      calculateTotals({
        unitPrice: 17_800,
        rounding: {mode: 'down', multiple: 500},
      }).total,
    ).toBe(17_500);
  });

  it('does not round an exact multiple down because of a floating-point weight', () => {
    const totals = calculateTotals({
      quantity: 8.2,
      unitPrice: 7_500,
      rounding: {mode: 'down', multiple: 500},
    });
    expect(totals.total).toBe(61_500);
  });

  it('applies the discount before rounding', () => {
    const totals = calculateTotals({
      unitPrice: 53_000,
      discount: {type: 'percent', value: 10},
      rounding: {mode: 'up', multiple: 500},
    });
    expect(totals).toEqual({
      subtotal: 53_000,
      discountAmount: 5_300,
      roundingAdjustment: 300,
      total: 48_000,
    });
  });

  it('caps a discount at the subtotal', () => {
    expect(
      calculateTotals({
        unitPrice: 10_000,
        discount: {type: 'amount', value: 25_000},
      }).total,
    ).toBe(0);
  });

  it('equals exact integer arithmetic for any percent discount', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 0, max: 1_000_000_000}),
        fc.integer({min: 0, max: 10_000}),
        (unitPrice, basisPoints) => {
          const expected =
            (BigInt(unitPrice) * BigInt(basisPoints) + 5_000n) / 10_000n;
          const totals = calculateTotals({
            unitPrice,
            discount: {type: 'percent', value: basisPoints / 100},
          });
          expect(totals.discountAmount).toBe(Number(expected));
        },
      ),
      {seed: 2, numRuns: 2_000},
    );
  });

  it.each(['up', 'down'])(
    'equals exact integer arithmetic when rounding %s',
    mode => {
      fc.assert(
        fc.property(
          fc.bigInt({min: 0n, max: 1_000_000_000n}),
          fc.bigInt({min: 1n, max: 100n}),
          (amount, stepCount) => {
            const multiple = stepCount * 100n;
            const expected =
              ((mode === 'up' ? amount + multiple - 1n : amount) / multiple) *
              multiple;
            const totals = calculateTotals({
              unitPrice: Number(amount),
              rounding: {mode, multiple: Number(multiple)},
            });
            expect(totals.total).toBe(Number(expected));
          },
        ),
        {seed: 3, numRuns: 2_000},
      );
    },
  );
});

describe('getPaymentState', () => {
  it.each([
    [50_000, 0, 'unpaid'],
    [50_000, 20_000, 'partial'],
    [50_000, 50_000, 'paid'],
    [0, 0, 'paid'],
  ])(
    'reports a total of %i with %i paid as %s',
    (total, paidAmount, expected) => {
      expect(getPaymentState({total, paidAmount})).toBe(expected);
    },
  );
});
