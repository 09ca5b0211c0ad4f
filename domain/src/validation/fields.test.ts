import {describe, expect, it} from 'vitest';
import {
  validateDiscount,
  validateEmail,
  validateName,
  validateQuantity,
  validateRoundingMultiple,
  validateUnitPrice,
} from './fields';

describe('validateQuantity', () => {
  it.each([
    [0.1, 'kg'],
    [8.2, 'kg'],
    [100, 'kg'],
    [999, 'item'],
    [3.68, 'm2'],
  ])('accepts %d %s', (quantity, unit) => {
    expect(validateQuantity(quantity, unit)).toBeNull();
  });

  it.each([0, 100.1, 2.55, null])('rejects a weight of %s', quantity => {
    expect(validateQuantity(quantity, 'kg')).toEqual({
      code: 'invalid_weight',
      min: 0.1,
      max: 100,
    });
  });

  it.each([0, 1.5, 1_000])('rejects %d items', quantity => {
    expect(validateQuantity(quantity, 'item')).toEqual({
      code: 'integer_out_of_range',
      min: 1,
      max: 999,
    });
  });
});

describe('amounts', () => {
  it.each([120, -1, 10.125])('rejects a discount of %d percent', value => {
    expect(validateDiscount('percent', value)?.code).toBe('invalid_percent');
  });

  it.each([0, 250, 10_100])('rejects a rounding multiple of %i', multiple => {
    expect(validateRoundingMultiple(multiple)?.code).toBe(
      'invalid_rounding_multiple',
    );
  });

  it('names the limit that a unit price breaks', () => {
    expect(validateUnitPrice(100_000_001)).toEqual({
      code: 'amount_out_of_range',
      min: 0,
      max: 100_000_000,
    });
  });
});

describe('text', () => {
  it.each([
    ['   ', 'required'],
    ['a'.repeat(101), 'too_long'],
    ['Sari\0', 'invalid_characters'],
    ['Sari \ud83d', 'invalid_characters'],
  ])('rejects the name %j as %s', (name, code) => {
    expect(validateName(name)?.code).toBe(code);
  });

  it('accepts an emoji in a name', () => {
    expect(validateName('Sari 😊')).toBeNull();
  });

  it.each(['sari', 'sari@example', 'a@example.com, b@example.com'])(
    'rejects the email %j',
    email => {
      expect(validateEmail(email)?.code).toBe('invalid_email');
    },
  );
});
