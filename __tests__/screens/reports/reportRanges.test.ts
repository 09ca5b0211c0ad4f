import {describe, expect, it} from 'vitest';
import {
  getChangePercent,
  getPreviousRange,
} from '../../../src/screens/reports/reportRanges';

describe('the comparison with the previous period', () => {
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
