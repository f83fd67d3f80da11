import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { checkIns, classSessions, students } from '../db/schema.js';
import { formatSessionId, type SessionKey } from '../sessions/session-id.js';
import type { CheckIn } from './check-in-schemas.js';

export type CheckInRow = typeof checkIns.$inferSelect;

/** The join condition between `check_ins` and `class_sessions`. */
export const CHECK_IN_SESSION_JOIN = and(
  eq(checkIns.gymId, classSessions.gymId),
  eq(checkIns.sessionDate, classSessions.date),
  eq(checkIns.slotId, classSessions.slotId),
);

/** The join condition between `check_ins` and `students`. */
export const CHECK_IN_STUDENT_JOIN = and(
  eq(checkIns.gymId, students.gymId),
  eq(checkIns.studentId, students.id),
);

export function matchCheckIn(gymId: string, id: string): SQL | undefined {
  return and(eq(checkIns.gymId, gymId), eq(checkIns.id, id));
}

export function matchSessionCheckIns(
  gymId: string,
  session: SessionKey,
): SQL | undefined {
  return and(
    eq(checkIns.gymId, gymId),
    eq(checkIns.sessionDate, session.date),
    eq(checkIns.slotId, session.slotId),
  );
}

export function convertToCheckIn(row: CheckInRow): CheckIn {
  return { ...row, sessionId: formatSessionId(row.slotId, row.sessionDate) };
}

export async function findCheckInRow(
  executor: Executor,
  gymId: string,
  id: string,
): Promise<CheckInRow | undefined> {
  const [row] = await executor
    .select()
    .from(checkIns)
    .where(matchCheckIn(gymId, id));
  return row;
}
