import {expect, it} from 'vitest';
import {groupTypedAmount} from './amountTyping';

function typeKeys(keys, language = 'id') {
  return [...keys].reduce(
    (text, key) => groupTypedAmount(text, text + key, language),
    '',
  );
}

it('groups digits as they are typed', () => {
  expect(typeKeys('1250000')).toBe('1.250.000');
});

it('regroups after the last digit is deleted', () => {
  expect(groupTypedAmount('17,500', '17,50', 'en')).toBe('1,750');
});

it.each(['17.5', '1e3', '100,000'])('leaves %j as typed', keys => {
  expect(typeKeys(keys)).toBe(keys);
});

it('gives the same amount when the separators are typed too', () => {
  expect(typeKeys('1.250.000')).toBe('1.250.000');
});
