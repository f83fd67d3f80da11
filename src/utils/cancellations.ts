import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { DAYS_PER_WEEK } from '../constants/time';
import type { Cancellation, ClassSlot } from '../types/api';
import { findCancellation, getNextWeekdayDate } from './class-windows';
import { addDays, getDayDifference } from './gym-time';

/** The number of class occurrences from `startDate` to `endDate`, inclusive. */
export function countClassesInRange(
  slots: ClassSlot[],
  startDate: string,
  endDate: string,
): number {
  return sumBy(slots, slot => {
    const firstDate = getNextWeekdayDate(startDate, slot.weekday);
    const dayCount = getDayDifference(firstDate, endDate);
    return dayCount < 0 ? 0 : Math.floor(dayCount / DAYS_PER_WEEK) + 1;
  });
}

/** The first date from `fromDate` on which `slot` takes place. */
export function getNextUncancelledDate(
  slot: ClassSlot,
  cancellations: Cancellation[],
  fromDate: string,
): string {
  const date = getNextWeekdayDate(fromDate, slot.weekday);
  const cancellation = findCancellation(cancellations, slot.id, date);
  return cancellation
    ? getNextUncancelledDate(
        slot,
        cancellations,
        addDays(cancellation.endDate, 1),
      )
    : date;
}

/** Soonest first. Leaves out those that have ended, and those whose class has moved to another weekday. */
export function listUpcomingCancellations(
  cancellations: Cancellation[],
  slots: ClassSlot[],
  today: string,
): Cancellation[] {
  const upcomingCancellations = cancellations.filter(
    ({ slotId, startDate, endDate }) =>
      endDate >= today &&
      (slotId === null ||
        countClassesInRange(
          slots.filter(slot => slot.id === slotId),
          startDate,
          endDate,
        ) > 0),
  );
  return sortBy(upcomingCancellations, cancellation => cancellation.startDate);
}
