import {addDays, sumBy} from '@kilau/domain';
import {describe, expect, it} from 'vitest';
import {
  createBars,
  getAxisMaximum,
} from '../../../../src/screens/reports/chart/bars';

function buildDailyTotals(dayCount: number) {
  return Array.from({length: dayCount}, (_, index) => ({
    date: addDays('2024-01-15', index),
    revenueReceived: 1_000,
    orderCount: 1,
  }));
}

describe('createBars', () => {
  it('gives each day of a month its own bar', () => {
    expect(createBars(buildDailyTotals(31))).toHaveLength(31);
  });

  it('ends a longer range with a partial week', () => {
    expect(createBars(buildDailyTotals(32)).at(-1)).toEqual({
      from: '2024-02-12',
      to: '2024-02-15',
      revenueReceived: 4_000,
      orderCount: 4,
    });
  });

  it('groups 1,096 days by calendar month', () => {
    expect(createBars(buildDailyTotals(1_096))[1]).toMatchObject({
      from: '2024-02-01',
      to: '2024-02-29',
    });
  });

  it('keeps the total revenue when it groups days', () => {
    expect(
      sumBy(createBars(buildDailyTotals(1_096)), bar => bar.revenueReceived),
    ).toBe(1_096_000);
  });
});

describe('getAxisMaximum', () => {
  it.each([
    [0, 10_000],
    [1_865_000, 2_000_000],
    [2_000_000, 2_000_000],
    [8_100_000, 10_000_000],
  ])('rounds %i up to %i', (amount, expected) => {
    expect(getAxisMaximum(amount)).toBe(expected);
  });
});
