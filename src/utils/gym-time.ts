import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { DAY_MS, MINUTE_MS } from '../constants/time';

// Dates are `yyyy-MM-dd` and times are `HH:mm`, both in the gym's time zone.

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone ${timeZone} is not a known IANA zone`);
  }
  return zone;
}

function formatLocalIsoString(instantMs: number, timeZone: string): string {
  const offsetMs = getZone(timeZone).utcOffset(instantMs) * MINUTE_MS;
  return new Date(instantMs - offsetMs).toISOString();
}

export function getGymDate(instantMs: number, timeZone: string): string {
  return formatLocalIsoString(instantMs, timeZone).slice(0, 10);
}

export function getGymTime(instantMs: number, timeZone: string): string {
  return formatLocalIsoString(instantMs, timeZone).slice(11, 16);
}

/** At a clock change, a skipped time moves forward and a repeated time is its first occurrence. */
export function getGymInstantMs(
  date: string,
  time: string,
  timeZone: string,
): number {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  return localMs + getZone(timeZone).parse(localMs) * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function getDayDifference(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
