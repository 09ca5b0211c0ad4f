import {describe, expect, it} from 'vitest';
import {createFormatter} from '../../src/utils/formatter';

const options = {timeZone: 'Asia/Jakarta', today: '2026-09-15'} as const;
const english = createFormatter({...options, language: 'en'});
const indonesian = createFormatter({...options, language: 'id'});

describe('createFormatter', () => {
  it('puts a time before midnight UTC on the branch’s next day', () => {
    expect(english.dateTime('2026-09-14T23:30:00Z')).toBe('Today 06:30');
  });

  it('uses the branch’s time zone for times', () => {
    const formatter = createFormatter({
      ...options,
      language: 'en',
      timeZone: 'Asia/Jayapura',
    });

    expect(formatter.time('2026-09-15T03:00:00Z')).toBe('12:00');
  });

  it('names days and months in Indonesian', () => {
    expect(indonesian.date('2026-10-02')).toBe('Jum, 2 Okt');
  });

  it('adds the year to a date of another year', () => {
    expect(english.date('2025-12-31')).toBe('Wed, 31 Dec 2025');
  });

  it.each([
    ['2026-09-14', 'Yesterday'],
    ['2026-09-16', 'Tomorrow'],
    ['2026-09-17', 'Thu, 17 Sep'],
  ])('formats %s relative to today as %s', (date, expected) => {
    expect(english.relativeDate(date)).toBe(expected);
  });

  it.each([
    ['2026-09-15', '15 Sep'],
    ['2026-09-09', '9 – 15 Sep'],
    ['2026-08-30', '30 Aug – 15 Sep'],
    ['2025-09-09', '9 Sep 2025 – 15 Sep 2026'],
  ])('formats the range from %s to today as %s', (from, expected) => {
    expect(english.dateRange(from, '2026-09-15')).toBe(expected);
  });

  it('groups the thousands of a fractional quantity', () => {
    expect(indonesian.quantity(1250.5, 'kg')).toBe('1.250,5 kg');
  });

  it('uses the singular for one item', () => {
    expect(english.quantity(1, 'item')).toBe('1 item');
  });

  it('never describes a past event as in the future', () => {
    expect(
      english.elapsedTime('2026-09-15T03:00:30Z', '2026-09-15T03:00:00Z'),
    ).toBe('a few seconds ago');
  });
});
