import {addDays} from '@kilau/domain';

export interface DateRange {
  from: string;
  to: string;
}

/** `month` is `YYYY-MM`. */
export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  const nextMonth = addDays(from, 31).slice(0, 7);
  return {from, to: addDays(`${nextMonth}-01`, -1)};
}

export function getPresetRanges(today: string) {
  const monthStart = `${today.slice(0, 7)}-01`;
  const year = Number(today.slice(0, 4));
  return {
    today: {from: today, to: today},
    week: {from: addDays(today, -6), to: today},
    thisMonth: {from: monthStart, to: today},
    lastMonth: getMonthRange(addDays(monthStart, -1).slice(0, 7)),
    thisYear: {from: `${year}-01-01`, to: today},
    lastYear: {from: `${year - 1}-01-01`, to: `${year - 1}-12-31`},
  };
}

export type RangePreset = keyof ReturnType<typeof getPresetRanges>;
