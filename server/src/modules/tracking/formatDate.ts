import type {Language} from '@kilau/domain';

// Intl's wording differs between ICU versions, and its data adds to the
// server's resident memory.
const MONTH_NAMES = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  id: 'Jan Feb Mar Apr Mei Jun Jul Agu Sep Okt Nov Des'.split(' '),
};
const WEEKDAY_NAMES = {
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
  id: 'Minggu Senin Selasa Rabu Kamis Jumat Sabtu'.split(' '),
};

/** `17 Sep` for `2026-09-17`. */
export function formatShortDate(date: string, language: Language): string {
  const day = new Date(date);
  return `${day.getUTCDate()} ${MONTH_NAMES[language][day.getUTCMonth()]}`;
}

/** `Thursday, 17 Sep 2026` for `2026-09-17`. */
export function formatLongDate(date: string, language: Language): string {
  const day = new Date(date);
  const weekdayName = WEEKDAY_NAMES[language][day.getUTCDay()];
  return `${weekdayName}, ${formatShortDate(date, language)} ${day.getUTCFullYear()}`;
}
