import {expect, it} from 'vitest';
import {getMonthRange, getPresetRanges} from '../../src/utils/dateRanges';

it('counts today as one of the 7 days', () => {
  expect(getPresetRanges('2027-01-03').week).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

it('takes last month from the previous year in January', () => {
  expect(getPresetRanges('2027-01-11').lastMonth).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});
