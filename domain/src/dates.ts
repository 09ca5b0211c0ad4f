import type {TimeZone} from './types/enums';

export const HOUR_MILLISECONDS = 3_600_000;
export const DAY_MILLISECONDS = 24 * HOUR_MILLISECONDS;

// Indonesia has no daylight saving time, so fixed offsets are exact.
const UTC_OFFSET_HOURS: Record<TimeZone, number> = {
  'Asia/Jakarta': 7,
  'Asia/Makassar': 8,
  'Asia/Jayapura': 9,
};

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
export type Timestamp = string | number | Date;

export function getUtcOffsetHours(timeZone: TimeZone): number {
  return UTC_OFFSET_HOURS[timeZone];
}

function toLocalIsoString(timestamp: Timestamp, timeZone: TimeZone): string {
  const offset = UTC_OFFSET_HOURS[timeZone] * HOUR_MILLISECONDS;
  return new Date(new Date(timestamp).getTime() + offset).toISOString();
}

/** Returns `YYYY-MM-DD` in `timeZone`. */
export function getBusinessDate(
  timestamp: Timestamp,
  timeZone: TimeZone,
): string {
  return toLocalIsoString(timestamp, timeZone).slice(0, 10);
}

/** Returns `HH:mm` in `timeZone`. */
export function getBusinessTime(
  timestamp: Timestamp,
  timeZone: TimeZone,
): string {
  return toLocalIsoString(timestamp, timeZone).slice(11, 16);
}

/** The inverse of `getBusinessDate` and `getBusinessTime`. */
export function toTimestamp(
  date: string,
  time: string,
  timeZone: TimeZone,
): string {
  const offset = UTC_OFFSET_HOURS[timeZone] * HOUR_MILLISECONDS;
  return new Date(Date.parse(`${date}T${time}:00Z`) - offset).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MILLISECONDS)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MILLISECONDS;
}

/** True for an existing calendar date from 1970 to 2999, as `YYYY-MM-DD`. */
export function isValidDate(text: string): boolean {
  return (
    /^(19[7-9]\d|2\d{3})-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}
