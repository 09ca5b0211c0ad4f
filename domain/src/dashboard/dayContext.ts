import {addDays, getBusinessDate, toTimestamp} from '../dates';
import {UNCOLLECTED_AFTER_DAYS} from '../limits';
import type {TimeZone} from '../types/enums';

/** An instant and its day's boundaries, so that each order costs only comparisons. */
export interface DayContext {
  now: string;
  today: string;
  dayStartAt: string;
  nextDayStartAt: string;
  /** An order finished before this time counts as not collected. */
  uncollectedBeforeAt: string;
}

export function createDayContext(now: string, timeZone: TimeZone): DayContext {
  const today = getBusinessDate(now, timeZone);
  const getDayStart = (dayOffset: number) =>
    toTimestamp(addDays(today, dayOffset), '00:00', timeZone);
  return {
    now,
    today,
    dayStartAt: getDayStart(0),
    nextDayStartAt: getDayStart(1),
    uncollectedBeforeAt: getDayStart(1 - UNCOLLECTED_AFTER_DAYS),
  };
}
