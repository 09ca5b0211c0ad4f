import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  addDays,
  countDaysBetween,
  getBusinessDate,
  isValidDate,
  toTimestamp,
} from './dates';
import {TIME_ZONES} from './types/enums';

describe('getBusinessDate', () => {
  it('puts late evening in UTC on the next day in Jakarta', () => {
    expect(getBusinessDate('2026-09-14T23:30:00Z', 'Asia/Jakarta')).toBe(
      '2026-09-15',
    );
  });

  it.each(TIME_ZONES)('agrees with the time zone database for %s', timeZone => {
    const formatter = new Intl.DateTimeFormat('en-CA', {timeZone});
    fc.assert(
      fc.property(
        fc.date({
          min: new Date('2000-01-01'),
          max: new Date('2100-01-01'),
          noInvalidDate: true,
        }),
        date => {
          expect(getBusinessDate(date, timeZone)).toBe(formatter.format(date));
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('calendar arithmetic', () => {
  it('converts a local time to UTC', () => {
    expect(toTimestamp('2026-09-15', '06:30', 'Asia/Makassar')).toBe(
      '2026-09-14T22:30:00.000Z',
    );
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts days across a year', () => {
    expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
  });

  it.each(['2026-02-30', '2026-13-01', '0000-01-01', '15/09/2026'])(
    'rejects the date %s',
    text => {
      expect(isValidDate(text)).toBe(false);
    },
  );
});
