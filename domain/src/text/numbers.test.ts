import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  formatQuantity,
  formatRupiah,
  formatSignedRupiah,
  parseQuantity,
  parseRupiah,
} from './numbers';

describe('parseRupiah', () => {
  it.each([
    '100000',
    '100.000',
    '100,000',
    'Rp 100.000',
    'Rp. 100.000,-',
    'rp100.000,00',
    'IDR 100,000.00',
    '100 000',
    'Rp\u00a0100.000 ',
    '100000.00',
  ])('reads %j as 100000', text => {
    expect(parseRupiah(text)).toBe(100_000);
  });

  it.each([
    '17.5',
    '1e3',
    '100.00',
    '1.000,50',
    '1.000,000',
    '0.500',
    '10.00.000',
    '-5000',
    'Rp',
    '',
    '9'.repeat(20),
  ])('rejects %j', text => {
    expect(parseRupiah(text)).toBeNull();
  });

  it('reads back any formatted amount', () => {
    fc.assert(
      fc.property(
        fc.nat(1_000_000_000),
        fc.constantFrom('en', 'id'),
        (amount, language) => {
          expect(parseRupiah(formatRupiah(amount, language))).toBe(amount);
        },
      ),
      {seed: 1},
    );
  });
});

describe('parseQuantity', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 3 ', 3],
    [',5', 0.5],
    ['2.', 2],
    ['1.65', 1.65],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['1.000', '1,2,3', '1e2', '-1', '.', ''])('rejects %j', text => {
    expect(parseQuantity(text)).toBeNull();
  });
});

describe('formatting', () => {
  it.each([
    ['en', 'Rp17,500'],
    ['id', 'Rp17.500'],
  ])('groups thousands for %s', (language, expected) => {
    expect(formatRupiah(17_500, language)).toBe(expected);
  });

  it.each([
    [500, '+Rp500'],
    [-300, '−Rp300'],
    [0, 'Rp0'],
  ])('signs an adjustment of %i', (amount, expected) => {
    expect(formatSignedRupiah(amount, 'en')).toBe(expected);
  });

  it('hides the floating-point error of a summed quantity', () => {
    expect(formatQuantity(0.1 + 0.2, 'id')).toBe('0,3');
  });
});
