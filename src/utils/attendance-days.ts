import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {
  Cancellation,
  ClassSlot,
  SessionSummary,
  Snapshot,
} from '../types/api';
import { findCancellation, getSessionId } from './class-windows';
import { addDays, getDayDifference, getWeekday } from './gym-time';

export const DAYS_PER_PAGE = 7;

export interface DayPage {
  from: string;
  to: string;
  dates: string[];
}

/** The seven days that contain `date`. Pages are counted back from `latestDate`. */
export function getDayPage(date: string, latestDate: string): DayPage {
  const pageIndex = Math.floor(
    getDayDifference(date, latestDate) / DAYS_PER_PAGE,
  );
  const to = addDays(latestDate, -pageIndex * DAYS_PER_PAGE);
  const from = addDays(to, 1 - DAYS_PER_PAGE);
  return {
    from,
    to,
    dates: range(DAYS_PER_PAGE).map(index => addDays(from, index)),
  };
}

/** The snapshot holds the sessions from yesterday on, so they can be shown offline. */
export function isDateCached(date: string, today: string): boolean {
  return date >= addDays(today, -1);
}

interface CachedSchedule {
  slots: ClassSlot[];
  cancellations: Cancellation[];
  sessions: Snapshot['sessions'];
}

/** A stored session keeps the title and times that it had, so it takes precedence over its slot. */
export function listCachedSessions(
  date: string,
  { slots, cancellations, sessions }: CachedSchedule,
): SessionSummary[] {
  const storedSessions = sessions.filter(session => session.date === date);
  const scheduledSessions = slots
    .filter(slot => slot.weekday === getWeekday(date))
    .map(slot => ({
      ...slot,
      id: getSessionId(slot.id, date),
      slotId: slot.id,
      checkIns: [],
    }));
  const summaries = uniqBy(
    [...storedSessions, ...scheduledSessions],
    session => session.id,
  ).map(({ id, slotId, title, startTime, endTime, checkIns }) => ({
    id,
    slotId,
    date,
    title,
    startTime,
    endTime,
    checkInCount: checkIns.length,
    cancelled: findCancellation(cancellations, slotId, date) !== undefined,
  }));
  return sortBy(summaries, session => session.startTime);
}
