import {expect, it} from 'vitest';
import {getPresetRanges} from './presetRanges';

it('takes last month from the previous year in January', () => {
  expect(getPresetRanges('2027-01-11').lastMonth).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

it('ends last month on a leap day', () => {
  expect(getPresetRanges('2028-03-31').lastMonth).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
