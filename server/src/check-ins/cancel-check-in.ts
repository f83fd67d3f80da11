import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { checkIns } from '../db/schema.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import {
  convertToCheckIn,
  findCheckInRow,
  matchCheckIn,
  matchSessionCheckIns,
  type CheckInRow,
} from './check-in-queries.js';
import type { CheckIn } from './check-in-schemas.js';

async function getCheckInRow(
  transaction: Executor,
  gymId: string,
  id: string,
): Promise<CheckInRow> {
  const row = await findCheckInRow(transaction, gymId, id);
  if (!row) {
    throw createNotFoundError('check-in', id);
  }
  return row;
}

async function updateCheckIn(
  transaction: Executor,
  row: CheckInRow,
  changes: Partial<CheckInRow>,
): Promise<CheckIn> {
  const rows = await transaction
    .update(checkIns)
    .set(changes)
    .where(matchCheckIn(row.gymId, row.id))
    .returning();
  return convertToCheckIn(getOnlyRow(rows));
}

/** The duplicates that may replace `row`. */
function matchPromotableDuplicates(row: CheckInRow): SQL | undefined {
  return and(
    matchSessionCheckIns(row.gymId, {
      slotId: row.slotId,
      date: row.sessionDate,
    }),
    eq(checkIns.studentId, row.studentId),
    eq(checkIns.status, 'duplicate'),
    isNull(checkIns.removedAt),
  );
}

async function promoteEarliestDuplicate(
  transaction: Executor,
  undoneRow: CheckInRow,
): Promise<void> {
  const [duplicate] = await transaction
    .select()
    .from(checkIns)
    .where(matchPromotableDuplicates(undoneRow))
    .orderBy(checkIns.createdAt, checkIns.id)
    .limit(1);
  if (duplicate) {
    await updateCheckIn(transaction, duplicate, { status: 'active' });
  }
}

/** The timeout applies to the device's own two timestamps, so an undo may arrive hours late. */
export async function undoCheckIn(
  transaction: Executor,
  gymId: string,
  id: string,
  { undoneAt, deviceUndoneAt }: { undoneAt: Date; deviceUndoneAt: Date },
): Promise<CheckIn> {
  const row = await getCheckInRow(transaction, gymId, id);
  if (row.status === 'undone' || row.status === 'removed') {
    return convertToCheckIn(row);
  }
  if (
    !row.deviceCreatedAt ||
    deviceUndoneAt.getTime() - row.deviceCreatedAt.getTime() >
      LIMITS.undoTimeoutMs
  ) {
    throw new ApiError(
      'undo_expired',
      `undoneAt must be within ${LIMITS.undoTimeoutMs} ms of a kiosk check-in's createdAt`,
    );
  }
  const checkIn = await updateCheckIn(transaction, row, {
    status: 'undone',
    undoneAt,
  });
  if (row.status === 'active') {
    // A mistaken tap on one device must not erase the real tap on another.
    await promoteEarliestDuplicate(transaction, row);
  }
  return checkIn;
}

export async function removeCheckIn(
  transaction: Executor,
  caller: StaffCaller,
  id: string,
  reason: string,
  now: Date,
): Promise<CheckIn> {
  const row = await getCheckInRow(transaction, caller.gymId, id);
  if (row.status === 'removed') {
    return convertToCheckIn(row);
  }
  if (row.status !== 'active') {
    throw new ApiError(
      'check_in_not_active',
      `check-in ${id} has status ${row.status}`,
    );
  }
  // Staff ruled on the student's attendance, so no later undo may promote these duplicates.
  await transaction
    .update(checkIns)
    .set({ removedAt: now })
    .where(matchPromotableDuplicates(row));
  return updateCheckIn(transaction, row, {
    status: 'removed',
    removedAt: now,
    removedBy: caller.userId,
    removedByName: caller.displayName,
    reason,
  });
}
