import {describe, expect, it} from 'vitest';
import {
  getChangePercent,
  getMonthRange,
  getPresetRange,
  getPreviousRange,
} from './reportRanges';

describe('report ranges', () => {
  it('counts today as one of the 7 days', () => {
    expect(getPresetRange('week', '2027-01-03')).toEqual({
      from: '2026-12-28',
      to: '2027-01-03',
    });
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({
      from: '2028-02-01',
      to: '2028-02-29',
    });
  });

  it('compares with the same number of preceding days', () => {
    expect(getPreviousRange({from: '2027-01-05', to: '2027-01-11'})).toEqual({
      from: '2026-12-29',
      to: '2027-01-04',
    });
  });

  it('has no change percent after a period without revenue', () => {
    expect(getChangePercent(50_000, 0)).toBeNull();
  });
});
