import { DateTime } from 'luxon';

// A calendar date is a yyyy-MM-dd string, which sorts and compares chronologically.

export const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(
    'yyyy-MM-dd',
  );
}

export function getInstant(date: string, time: string, timeZone: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Counts both `from` and `to`. */
export function countDays(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** The dates from `from` to `to`, inclusive, that fall on `weekday`. */
export function listWeekdayDates(
  weekday: number,
  from: string,
  to: string,
): string[] {
  const dates = [];
  const firstDate = addDays(from, (weekday - getWeekday(from) + 7) % 7);
  for (let date = firstDate; date <= to; date = addDays(date, 7)) {
    dates.push(date);
  }
  return dates;
}
