import {addDays} from '@kilau/domain';
import type {DateRange} from '../../../components/calendar/DatePicker';

export const PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type Preset = (typeof PRESETS)[number];

export function getPresetRanges(today: string): Record<Preset, DateRange> {
  const monthStart = `${today.slice(0, 7)}-01`;
  const yearStart = `${today.slice(0, 4)}-01-01`;
  const lastMonthEnd = addDays(monthStart, -1);
  const lastYearEnd = addDays(yearStart, -1);
  return {
    thisMonth: {from: monthStart, to: today},
    lastMonth: {from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd},
    thisYear: {from: yearStart, to: today},
    lastYear: {from: `${lastYearEnd.slice(0, 4)}-01-01`, to: lastYearEnd},
  };
}
