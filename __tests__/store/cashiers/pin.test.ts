import {expect, it} from 'vitest';

import {isPinTooSimple} from '../../../src/store/cashiers/pin';

it.each(['0000', '1234', '6789', '4321'])(
  'refuses the guessable PIN %s',
  pin => {
    expect(isPinTooSimple(pin)).toBe(true);
  },
);

it('accepts a PIN without a pattern', () => {
  expect(isPinTooSimple('2580')).toBe(false);
});
