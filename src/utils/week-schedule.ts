import sortBy from 'lodash/sortBy';
import { WEEKDAYS } from '../constants/time';
import type { Cancellation, ClassSlot } from '../types/api';
import {
  findCancellation,
  getNextWeekdayDate,
  type ClassOccurrence,
} from './class-windows';

export type SlotStatus = 'open' | 'cancelled' | 'scheduled';

export interface ScheduleEntry {
  slot: ClassSlot;
  /** The slot's next date, which may be today. */
  date: string;
  status: SlotStatus;
}

export interface ScheduleDay {
  weekday: number;
  isToday: boolean;
  entries: ScheduleEntry[];
}

interface WeekInput {
  slots: ClassSlot[];
  cancellations: Cancellation[];
  openClasses: ClassOccurrence[];
  today: string;
}

export function listDaySlots(slots: ClassSlot[], weekday: number): ClassSlot[] {
  return sortBy(
    slots.filter(slot => slot.weekday === weekday),
    slot => slot.startTime,
  );
}

function getSlotStatus(
  slotId: string,
  date: string,
  { cancellations, openClasses }: WeekInput,
): SlotStatus {
  if (openClasses.some(openClass => openClass.slotId === slotId)) {
    return 'open';
  }
  return findCancellation(cancellations, slotId, date)
    ? 'cancelled'
    : 'scheduled';
}

/** Monday to Sunday. */
export function buildWeekSchedule(input: WeekInput): ScheduleDay[] {
  return WEEKDAYS.map(weekday => {
    const date = getNextWeekdayDate(input.today, weekday);
    return {
      weekday,
      isToday: date === input.today,
      entries: listDaySlots(input.slots, weekday).map(slot => ({
        slot,
        date,
        status: getSlotStatus(slot.id, date, input),
      })),
    };
  });
}
