import type {Report} from '@kilau/domain';

const MAX_DAILY_BAR_COUNT = 31;
const MAX_WEEKLY_BAR_COUNT = 26;
const WEEK_DAY_COUNT = 7;

type DailyTotal = Pick<
  Report['dailyTotals'][number],
  'date' | 'revenueReceived' | 'orderCount'
>;

type BarPeriod = 'day' | 'week' | 'month';

export interface Bar {
  from: string;
  to: string;
  revenueReceived: number;
  orderCount: number;
}

/** Long ranges are grouped, so that each bar stays wide enough to tap. */
export function getBarPeriod(dayCount: number): BarPeriod {
  if (dayCount <= MAX_DAILY_BAR_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_BAR_COUNT * WEEK_DAY_COUNT ? 'week' : 'month';
}

export function createBars(dailyTotals: DailyTotal[]): Bar[] {
  const period = getBarPeriod(dailyTotals.length);
  const bars = new Map<string | number, Bar>();
  dailyTotals.forEach(({date, revenueReceived, orderCount}, index) => {
    const key = {
      day: index,
      week: Math.floor(index / WEEK_DAY_COUNT),
      month: date.slice(0, 7),
    }[period];
    const bar = bars.get(key) ?? {
      from: date,
      revenueReceived: 0,
      orderCount: 0,
    };
    bars.set(key, {
      from: bar.from,
      to: date,
      revenueReceived: bar.revenueReceived + revenueReceived,
      orderCount: bar.orderCount + orderCount,
    });
  });
  return [...bars.values()];
}

const MIN_AXIS_MAXIMUM = 10_000;

/** The smallest round amount that is at least `amount` and has a round half. */
export function getAxisMaximum(amount: number): number {
  const target = Math.max(amount, MIN_AXIS_MAXIMUM);
  const magnitude = 10 ** (String(target).length - 1);
  const factor =
    [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find(
      candidate => candidate * magnitude >= target,
    ) ?? 10;
  return factor * magnitude;
}
