import { and, eq, lt, max } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  listWeekdayDates,
} from '../calendar.js';
import { listCancellations } from '../cancellations/cancellation-queries.js';
import type { Cancellation } from '../cancellations/cancellation-schemas.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { classSessions } from '../db/schema.js';
import { listSlotRows, type SlotRow } from '../slots/slot-queries.js';
import {
  buildSession,
  listStoredSessions,
  type CountedSession,
  type DateRange,
} from './session-queries.js';
import type { Session, SessionList } from './session-schemas.js';

/** A slot's sessions are listed from this long before it got its weekday, so that staff can enter recent attendance. */
const BACKFILL_DAY_COUNT = 14;

function listScheduledSessions(
  slots: SlotRow[],
  timeZone: string,
  { from, to }: DateRange,
): CountedSession[] {
  return slots.flatMap(slot => {
    const firstListedDate = addDays(
      getLocalDate(slot.weekdayChangedAt ?? slot.createdAt, timeZone),
      -BACKFILL_DAY_COUNT,
    );
    return listWeekdayDates(slot.weekday, from, to)
      .filter(date => date >= firstListedDate)
      .map(date => ({
        ...buildSession({ slotId: slot.id, date }, slot),
        checkInCount: 0,
      }));
  });
}

function isCancelled(
  { slotId, date }: Session,
  cancellations: Cancellation[],
): boolean {
  return cancellations.some(
    cancellation =>
      cancellation.startDate <= date &&
      date <= cancellation.endDate &&
      (cancellation.slotId === null || cancellation.slotId === slotId),
  );
}

async function findPreviousDate(
  executor: Executor,
  caller: StaffCaller,
  slots: SlotRow[],
  date: string,
): Promise<string | null> {
  const { storedDate } = getOnlyRow(
    await executor
      .select({ storedDate: max(classSessions.date) })
      .from(classSessions)
      .where(
        and(
          eq(classSessions.gymId, caller.gymId),
          lt(classSessions.date, date),
        ),
      ),
  );
  const previousWeek = {
    from: addDays(date, -DAYS_PER_WEEK),
    to: addDays(date, -1),
  };
  const scheduledDates = listScheduledSessions(
    slots,
    caller.timeZone,
    previousWeek,
  ).map(session => session.date);
  return (
    [...scheduledDates, storedDate]
      .filter(candidate => candidate !== null)
      .sort()
      .at(-1) ?? null
  );
}

/** The stored sessions in `range`, and the scheduled ones that nobody checked in to. */
export async function listSessions(
  executor: Executor,
  caller: StaffCaller,
  range: DateRange,
): Promise<SessionList> {
  const slots = await listSlotRows(executor, caller.gymId);
  const cancellations = await listCancellations(executor, caller.gymId);
  const storedSessions = await listStoredSessions(
    executor,
    caller.gymId,
    range,
  );
  const storedIds = new Set(storedSessions.map(session => session.id));
  const emptySessions = listScheduledSessions(
    slots,
    caller.timeZone,
    range,
  ).filter(session => !storedIds.has(session.id));
  const sessions = [...storedSessions, ...emptySessions]
    .map(session => ({
      ...session,
      cancelled: isCancelled(session, cancellations),
    }))
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) ||
        first.startTime.localeCompare(second.startTime),
    );
  return {
    sessions,
    previousDate: await findPreviousDate(executor, caller, slots, range.from),
  };
}
