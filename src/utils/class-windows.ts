import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { DAYS_PER_WEEK, MINUTE_MS } from '../constants/time';
import type { Cancellation, ClassSlot } from '../types/api';
import { addDays, getGymDate, getGymInstantMs, getWeekday } from './gym-time';

/** A slot that is cancelled beyond this many days has no next occurrence. */
const MAX_LOOKAHEAD_DAYS = 5 * 366;

export interface ClassOccurrence {
  sessionId: string;
  slotId: string;
  date: string;
  title: string;
  startTime: string;
  endTime: string;
  startsAtMs: number;
  opensAtMs: number;
  closesAtMs: number;
}

export interface ScheduleState {
  /** The earlier start comes first. */
  openClasses: ClassOccurrence[];
  /** The earliest class whose window has not opened yet. */
  nextClass: ClassOccurrence | null;
}

export interface ScheduleInput {
  slots: readonly ClassSlot[];
  cancellations: readonly Cancellation[];
  timeZone: string;
  nowMs: number;
}

export function getSessionId(slotId: string, date: string): string {
  return `${slotId}_${date}`;
}

export function parseSessionId(sessionId: string): {
  slotId: string;
  date: string;
} {
  const separatorIndex = sessionId.lastIndexOf('_');
  return {
    slotId: sessionId.slice(0, separatorIndex),
    date: sessionId.slice(separatorIndex + 1),
  };
}

export function createOccurrence(
  slot: ClassSlot,
  date: string,
  timeZone: string,
): ClassOccurrence {
  const startsAtMs = getGymInstantMs(date, slot.startTime, timeZone);
  return {
    sessionId: getSessionId(slot.id, date),
    slotId: slot.id,
    date,
    title: slot.title,
    startTime: slot.startTime,
    endTime: slot.endTime,
    startsAtMs,
    opensAtMs: startsAtMs - slot.openBeforeMin * MINUTE_MS,
    closesAtMs: startsAtMs + slot.closeAfterStartMin * MINUTE_MS,
  };
}

/** A cancellation with no `slotId` applies to every slot. */
export function findCancellation(
  cancellations: readonly Cancellation[],
  slotId: string,
  date: string,
): Cancellation | undefined {
  return cancellations.find(
    cancellation =>
      (cancellation.slotId === null || cancellation.slotId === slotId) &&
      cancellation.startDate <= date &&
      date <= cancellation.endDate,
  );
}

/** The first date on or after `fromDate` that falls on `weekday`. */
export function getNextWeekdayDate(fromDate: string, weekday: number): string {
  const dayCount =
    (weekday - getWeekday(fromDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(fromDate, dayCount);
}

/** The first occurrence of `slot` from `fromDate` whose window has not closed. */
function findUnclosedOccurrence(
  slot: ClassSlot,
  fromDate: string,
  { cancellations, timeZone, nowMs }: ScheduleInput,
): ClassOccurrence | null {
  let date = getNextWeekdayDate(fromDate, slot.weekday);
  for (;;) {
    const cancellation = findCancellation(cancellations, slot.id, date);
    if (!cancellation) {
      const occurrence = createOccurrence(slot, date, timeZone);
      if (nowMs < occurrence.closesAtMs) {
        return occurrence;
      }
    } else if (cancellation.endDate > addDays(fromDate, MAX_LOOKAHEAD_DAYS)) {
      return null;
    }
    const lastSkippedDate = cancellation?.endDate ?? date;
    date = getNextWeekdayDate(addDays(lastSkippedDate, 1), slot.weekday);
  }
}

export function getScheduleState(input: ScheduleInput): ScheduleState {
  const { slots, timeZone, nowMs } = input;
  // Yesterday's window may extend past midnight.
  const yesterday = addDays(getGymDate(nowMs, timeZone), -1);
  const openClasses: ClassOccurrence[] = [];
  const upcomingClasses: ClassOccurrence[] = [];

  for (const slot of slots) {
    let occurrence = findUnclosedOccurrence(slot, yesterday, input);
    if (occurrence && occurrence.opensAtMs <= nowMs) {
      openClasses.push(occurrence);
      const followingDate = addDays(occurrence.date, 1);
      occurrence = findUnclosedOccurrence(slot, followingDate, input);
    }
    if (occurrence) {
      upcomingClasses.push(occurrence);
    }
  }

  return {
    openClasses: sortBy(openClasses, occurrence => occurrence.startsAtMs),
    nextClass:
      minBy(upcomingClasses, occurrence => occurrence.startsAtMs) ?? null,
  };
}
