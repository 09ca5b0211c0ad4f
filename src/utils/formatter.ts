import {
  countDaysBetween,
  formatInteger,
  formatQuantity,
  formatRupiah,
  formatSignedRupiah,
  getBusinessDate,
  getBusinessTime,
  type Language,
  type Timestamp,
  type TimeZone,
  type Unit,
} from '@kilau/domain';
import moment from 'moment';
import 'moment/locale/id';
import {i18n} from '../i18n';

interface FormatterOptions {
  language: Language;
  timeZone: TimeZone;
  /** The current business date in `timeZone`. */
  today: string;
}

const RELATIVE_DAY_KEYS: Record<
  number,
  'common.yesterday' | 'common.today' | 'common.tomorrow'
> = {
  [-1]: 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** A `date` parameter is a business date, `YYYY-MM-DD`. */
export function createFormatter({language, timeZone, today}: FormatterOptions) {
  const t = i18n.getFixedT(language);

  const formatPattern = (date: string, pattern: string) =>
    moment.utc(date).locale(language).format(pattern);
  const getYearPattern = (date: string) =>
    date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
  const formatDayMonth = (date: string) =>
    formatPattern(date, `D MMM${getYearPattern(date)}`);
  const formatDate = (date: string) =>
    formatPattern(date, `ddd, D MMM${getYearPattern(date)}`);
  const formatTime = (timestamp: Timestamp) =>
    getBusinessTime(timestamp, timeZone);

  function formatNumber(value: number) {
    return formatQuantity(value, language).replace(/^\d+/, digits =>
      formatInteger(Number(digits), language),
    );
  }

  function getRelativeDayName(date: string) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return key && t(key);
  }

  return {
    language,
    timeZone,
    today,
    /** `Rp17,500` */
    rupiah: (amount: number) => formatRupiah(amount, language),
    /** `+Rp500` */
    signedRupiah: (amount: number) => formatSignedRupiah(amount, language),
    /** `17,500` or `2.5` */
    number: formatNumber,
    /** `2.5 kg` or `3 items` */
    quantity: (quantity: number, unit: Unit) =>
      t(`common.quantity.${unit}`, {
        count: quantity,
        quantity: formatNumber(quantity),
      }),
    /** `Wed, 13 Jan`, with the year unless it is the current one. */
    date: formatDate,
    /** `date` in a moment pattern. */
    datePattern: formatPattern,
    /** `Today`, `Yesterday`, `Tomorrow` or `Wed, 13 Jan` */
    relativeDate: (date: string) =>
      getRelativeDayName(date) ?? formatDate(date),
    /** `5 – 11 Jan` */
    dateRange(from: string, to: string) {
      if (from === to) {
        return formatDayMonth(to);
      }
      if (from.slice(0, 4) !== to.slice(0, 4)) {
        return `${formatPattern(from, 'D MMM YYYY')} – ${formatPattern(to, 'D MMM YYYY')}`;
      }
      const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
      return `${formatPattern(from, isSameMonth ? 'D' : 'D MMM')} – ${formatDayMonth(to)}`;
    },
    /** `08:42` */
    time: formatTime,
    /** `Today 08:42` or `7 Jan 08:42` */
    dateTime(timestamp: Timestamp) {
      const date = getBusinessDate(timestamp, timeZone);
      return `${getRelativeDayName(date) ?? formatDayMonth(date)} ${formatTime(timestamp)}`;
    },
    /** `11 Jan 2027, 08:42` */
    fullDateTime: (timestamp: Timestamp) =>
      `${formatPattern(getBusinessDate(timestamp, timeZone), 'D MMM YYYY')}, ${formatTime(timestamp)}`,
    /** `5 minutes ago` */
    elapsedTime: (timestamp: Timestamp, now: Timestamp) =>
      moment.min(moment(timestamp), moment(now)).locale(language).from(now),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
