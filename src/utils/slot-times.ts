import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../constants/time';
import type { ClassSlot } from '../types/api';

// Times are `HH:mm` on a wall clock, and wrap at midnight.

const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_MIN = 60;

export type SlotTimes = Pick<ClassSlot, 'startTime' | 'endTime'>;

export interface CheckInWindow {
  opensAt: string;
  closesAt: string;
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function addMinutes(time: string, minuteCount: number): string {
  const date = new Date(0);
  date.setUTCMinutes(parseMinuteOfDay(time) + minuteCount);
  return date.toISOString().slice(11, 16);
}

export function endsOnNextDay({ startTime, endTime }: SlotTimes): boolean {
  return endTime < startTime;
}

export function getDurationMin(times: SlotTimes): number {
  const differenceMin =
    parseMinuteOfDay(times.endTime) - parseMinuteOfDay(times.startTime);
  return endsOnNextDay(times) ? differenceMin + MINUTES_PER_DAY : differenceMin;
}

/** A null `closeAfterStartMin` closes the window at the end of the class. */
export function getCheckInWindow(
  { startTime, endTime }: SlotTimes,
  openBeforeMin: number,
  closeAfterStartMin: number | null,
): CheckInWindow {
  return {
    opensAt: addMinutes(startTime, -openBeforeMin),
    closesAt:
      closeAfterStartMin === null
        ? endTime
        : addMinutes(startTime, closeAfterStartMin),
  };
}

/** One hour from 18:00, or from the end of the last of `daySlots` when that is later. */
export function suggestSlotTimes(daySlots: SlotTimes[]): SlotTimes {
  const startTime = daySlots
    .map(slot => slot.endTime)
    .reduce(
      (latest, endTime) => (endTime > latest ? endTime : latest),
      DEFAULT_START_TIME,
    );
  return { startTime, endTime: addMinutes(startTime, DEFAULT_DURATION_MIN) };
}
