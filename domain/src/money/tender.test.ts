import {describe, expect, it} from 'vitest';
import {calculateTender, getCashSuggestions} from './tender';

describe('calculateTender', () => {
  it('takes the rounded total from an overpayment and returns the rest', () => {
    expect(calculateTender(17_500, 20_000)).toEqual({
      amount: 17_500,
      change: 2_500,
    });
  });

  it('takes all of a part payment', () => {
    expect(calculateTender(50_000, 20_000)).toEqual({
      amount: 20_000,
      change: 0,
    });
  });
});

describe('getCashSuggestions', () => {
  it.each([
    [48_000, [50_000, 100_000]],
    [17_500, [20_000, 50_000]],
    [100_000, []],
  ])('suggests notes above %i', (balance, expected) => {
    expect(getCashSuggestions(balance)).toEqual(expected);
  });
});
