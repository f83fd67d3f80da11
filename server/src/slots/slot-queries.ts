import { randomUUID } from 'node:crypto';
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../db/database.js';
import { cancellations, classSlots } from '../db/schema.js';
import {
  ApiError,
  assertWithinLimit,
  createFieldError,
  requireRow,
} from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import type { ClassSlot, NewSlot, SlotChanges } from './slot-schemas.js';

const MINUTES_PER_DAY = 1440;

export type SlotRow = typeof classSlots.$inferSelect;
type SlotTimes = Pick<SlotRow, 'weekday' | 'startTime' | 'endTime'>;

function matchSlots(gymId: string, slotId?: string): SQL | undefined {
  return and(
    eq(classSlots.gymId, gymId),
    isNull(classSlots.deletedAt),
    slotId ? eq(classSlots.id, slotId) : undefined,
  );
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertToSlot(row: SlotRow): ClassSlot {
  const durationMin =
    (parseMinuteOfDay(row.endTime) -
      parseMinuteOfDay(row.startTime) +
      MINUTES_PER_DAY) %
    MINUTES_PER_DAY;
  return {
    ...row,
    closeAfterStartMin: row.closeAfterStartMin ?? durationMin,
    closesAtEnd: row.closeAfterStartMin === null,
  };
}

export function listSlotRows(
  executor: Executor,
  gymId: string,
): Promise<SlotRow[]> {
  return executor
    .select()
    .from(classSlots)
    .where(matchSlots(gymId))
    .orderBy(classSlots.weekday, classSlots.startTime);
}

export async function getSlotRow(
  executor: Executor,
  gymId: string,
  slotId: string,
): Promise<SlotRow> {
  return requireRow(
    await executor.select().from(classSlots).where(matchSlots(gymId, slotId)),
    'slot',
    slotId,
  );
}

/** A deleted slot keeps its row, so that past and still-queued check-ins have a slot to refer to. */
export async function findSlotRowIncludingDeleted(
  executor: Executor,
  gymId: string,
  slotId: string,
): Promise<SlotRow | undefined> {
  const [row] = await executor
    .select()
    .from(classSlots)
    .where(and(eq(classSlots.gymId, gymId), eq(classSlots.id, slotId)));
  return row;
}

/** The exclusion constraint enforces the same rule, but its error does not describe the other slot. */
async function assertValidTimes(
  transaction: Executor,
  gymId: string,
  slotId: string,
  times: SlotTimes,
): Promise<void> {
  if (times.startTime === times.endTime) {
    throw createFieldError('endTime', 'must differ from startTime');
  }
  const [otherSlot] = await transaction
    .select()
    .from(classSlots)
    .where(
      and(
        matchSlots(gymId),
        ne(classSlots.id, slotId),
        sql`get_week_minutes(weekday, start_time, end_time) && get_week_minutes(${times.weekday}, ${times.startTime}, ${times.endTime})`,
      ),
    )
    .orderBy(classSlots.weekday, classSlots.startTime)
    .limit(1);
  if (otherSlot) {
    const { id, title, weekday, startTime, endTime } = otherSlot;
    throw new ApiError(
      'slot_overlap',
      `the slot overlaps slotId ${id} (${title}, weekday ${weekday}, ${startTime}-${endTime})`,
      {
        details: { slotId: id, title, weekday, startTime, endTime },
      },
    );
  }
}

export async function updateSlot(
  transaction: Executor,
  gymId: string,
  slotId: string,
  changes: SlotChanges,
  now: Date,
): Promise<ClassSlot> {
  const savedRow = await getSlotRow(transaction, gymId, slotId);
  const row = { ...savedRow, ...changes };
  if (row.weekday !== savedRow.weekday) {
    row.weekdayChangedAt = now;
  }
  await assertValidTimes(transaction, gymId, slotId, row);
  return convertToSlot(
    getOnlyRow(
      await transaction
        .update(classSlots)
        .set(row)
        .where(matchSlots(gymId, slotId))
        .returning(),
    ),
  );
}

/** Repeating an id updates that slot, so that a form edited before its retry loses nothing. */
export async function createSlot(
  transaction: Executor,
  gymId: string,
  newSlot: NewSlot,
  now: Date,
): Promise<ClassSlot> {
  const { id = randomUUID(), ...fields } = {
    openBeforeMin: LIMITS.openBeforeMinDefault,
    closeAfterStartMin: null,
    ...newSlot,
  };
  if (await findSlotRowIncludingDeleted(transaction, gymId, id)) {
    return updateSlot(transaction, gymId, id, fields, now);
  }
  assertWithinLimit(
    'slots',
    (await transaction.$count(classSlots, matchSlots(gymId))) + 1,
    LIMITS.slotsPerGymMax,
  );
  await assertValidTimes(transaction, gymId, id, fields);
  return convertToSlot(
    getOnlyRow(
      await transaction
        .insert(classSlots)
        .values({ ...fields, id, gymId, createdAt: now })
        .returning(),
    ),
  );
}

export async function deleteSlot(
  transaction: Executor,
  gymId: string,
  slotId: string,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .update(classSlots)
    .set({ deletedAt: now })
    .where(matchSlots(gymId, slotId))
    .returning();
  requireRow(rows, 'slot', slotId);
  await transaction
    .delete(cancellations)
    .where(
      and(eq(cancellations.gymId, gymId), eq(cancellations.slotId, slotId)),
    );
}
