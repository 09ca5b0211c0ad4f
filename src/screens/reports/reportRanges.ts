import {addDays, countDaysBetween} from '@kilau/domain';
import type {DateRange} from '../../utils/dateRanges';

/** The same number of days, ending the day before `from`. */
export function getPreviousRange({from, to}: DateRange): DateRange {
  return {
    from: addDays(from, -countDaysBetween(from, to) - 1),
    to: addDays(from, -1),
  };
}

/** Rounded to a whole percent. `null` when there is nothing to compare with. */
export function getChangePercent(
  amount: number,
  previousAmount: number,
): number | null {
  return previousAmount > 0
    ? Math.round(((amount - previousAmount) / previousAmount) * 100)
    : null;
}
