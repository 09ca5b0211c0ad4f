import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {formatPhoneNumber, normalizePhoneNumber} from './phone';

describe('normalizePhoneNumber', () => {
  it.each([
    '0812-3456-7890',
    '+62 812 3456 7890',
    '+62 (0)812.3456.7890',
    '6281234567890',
    '81234567890',
    '\u202a+62 812\u20113456\u20117890\u202c',
  ])('reads %j as 6281234567890', text => {
    expect(normalizePhoneNumber(text)).toBe('6281234567890');
  });

  it('keeps the country code of a foreign number', () => {
    expect(normalizePhoneNumber('+81 90 1234 5678')).toBe('819012345678');
  });

  it.each([
    '',
    '0812',
    '6.28123E+12',
    '0812-3456-789O',
    '215550100',
    '0812345678901234',
  ])('rejects %j', text => {
    expect(normalizePhoneNumber(text)).toBeNull();
  });

  it('reads back any formatted number', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(628|622|81|65)\d{7,10}$/), digits => {
        expect(normalizePhoneNumber(formatPhoneNumber(digits))).toBe(digits);
      }),
      {seed: 1},
    );
  });
});

describe('formatPhoneNumber', () => {
  it('shows an Indonesian mobile number in its local form', () => {
    expect(formatPhoneNumber('6281234567890')).toBe('0812-3456-7890');
  });
});
