import { DAYS_PER_WEEK } from '../constants/time';

const DAYS_PER_YEAR = 365;

/** A unit is used once two of it have passed. */
const UNITS = [
  { unit: 'years', dayCount: DAYS_PER_YEAR },
  { unit: 'months', dayCount: DAYS_PER_YEAR / 12 },
  { unit: 'weeks', dayCount: DAYS_PER_WEEK },
] as const;

export interface Duration {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** Rounds down, so the result never overstates the time at a rank. */
export function roundDuration(dayCount: number): Duration {
  const match = UNITS.find(candidate => dayCount >= 2 * candidate.dayCount);
  return match
    ? { unit: match.unit, count: Math.floor(dayCount / match.dayCount) }
    : { unit: 'days', count: dayCount };
}
