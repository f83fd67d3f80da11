import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';
import { addDays } from '../utils/gym-time';

const DATE_FORMATS = {
  /** Sat 9 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sat, 9 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Saturday 9 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 9 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/** Weekday `n` falls `n` days after this date. */
const ANY_SUNDAY = '2023-12-31';

/** Belt names that already say "belt", in any of the app's languages, or that are grades such as "8th Kyu". */
const COMPLETE_BELT_NAME = /belt|cintur[oó]n|cinta|faixa|\d/i;

/**
 * Dates are `yyyy-MM-dd` and times are `HH:mm`, already in the gym's time zone.
 * A formatted date or weekday starts with a capital letter in every language.
 */
export interface Formatters {
  languageTag: string;
  uses24HourClock: boolean;
  formatTime(time: string): string;
  /** "18:00–19:00", "6:00–7:00 PM" or "11:00 AM–12:30 PM" */
  formatTimeRange(startTime: string, endTime: string): string;
  formatDate(date: string, format: DateFormat): string;
  /** "Today", "Yesterday", or the date, with its year when that is not the current one. */
  formatRelativeDate(date: string, today: string): string;
  /** Monday is 1. */
  formatWeekday(weekday: number, length: 'short' | 'long'): string;
  /** At most one decimal place. */
  formatNumber(value: number): string;
  /** "Blue belt" */
  formatBeltName(name: string): string;
  /** "Blue belt · 2 stripes" */
  formatRank(beltName: string, stripes: number): string;
}

function isBeforeNoon(time: string): boolean {
  return time < '12:00';
}

/** "18:30" gives "6:30". */
function convertTo12Hour(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}`;
}

export function createFormatters(
  t: TFunction,
  languageTag: string,
  uses24HourClock: boolean,
): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so each is made once, on first use.
  const getDateFormatter = memoize(
    (format: DateFormat) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_FORMATS[format],
        timeZone: 'UTC',
      }),
  );
  const getNumberFormatter = memoize(
    () => new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 }),
  );

  function formatTime(time: string): string {
    if (uses24HourClock) {
      return time;
    }
    return t(isBeforeNoon(time) ? 'common.timeAm' : 'common.timePm', {
      time: convertTo12Hour(time),
    });
  }

  function formatTimeRange(startTime: string, endTime: string): string {
    const sharesSuffix =
      !uses24HourClock && isBeforeNoon(startTime) === isBeforeNoon(endTime);
    const startText = sharesSuffix
      ? convertTo12Hour(startTime)
      : formatTime(startTime);
    return `${startText}–${formatTime(endTime)}`;
  }

  function formatDate(date: string, format: DateFormat): string {
    return upperFirst(getDateFormatter(format).format(new Date(date)));
  }

  function formatRelativeDate(date: string, today: string): string {
    if (date === today) {
      return t('common.today');
    }
    if (date === addDays(today, -1)) {
      return t('common.yesterday');
    }
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'short' : 'dayMonthYear');
  }

  function formatBeltName(name: string): string {
    return COMPLETE_BELT_NAME.test(name)
      ? name
      : t('common.beltName', { name });
  }

  function formatRank(beltName: string, stripes: number): string {
    return stripes === 0
      ? formatBeltName(beltName)
      : `${formatBeltName(beltName)} · ${t('common.stripes', { count: stripes })}`;
  }

  return {
    languageTag,
    uses24HourClock,
    formatTime,
    formatDate,
    formatRelativeDate,
    formatBeltName,
    formatTimeRange,
    formatWeekday: (weekday, length) =>
      formatDate(addDays(ANY_SUNDAY, weekday), `${length}Weekday`),
    formatNumber: value => getNumberFormatter().format(value),
    // Every tile needs its rank, and a gym has few distinct ones.
    formatRank: memoize(
      formatRank,
      (beltName, stripes) => `${stripes} ${beltName}`,
    ),
  };
}
