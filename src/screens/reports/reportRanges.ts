import {addDays, countDaysBetween} from '@kilau/domain';
import type {DateRange} from '../../components/calendar/DatePicker';

export const RANGE_PRESETS = ['today', 'week', 'month'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** `month` is `YYYY-MM`. */
export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  const nextMonth = addDays(from, 31).slice(0, 7);
  return {from, to: addDays(`${nextMonth}-01`, -1)};
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'week':
      return {from: addDays(today, -6), to: today};
    case 'month':
      return {from: `${today.slice(0, 7)}-01`, to: today};
  }
}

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
