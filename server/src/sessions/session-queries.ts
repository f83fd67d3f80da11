import { and, between, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import {
  CHECK_IN_STUDENT_JOIN,
  convertToCheckIn,
  matchSessionCheckIns,
} from '../check-ins/check-in-queries.js';
import type { Executor } from '../db/database.js';
import { checkIns, classSessions, devices, students } from '../db/schema.js';
import { createNotFoundError } from '../http/api-error.js';
import { findSlotRowIncludingDeleted } from '../slots/slot-queries.js';
import { studentNameSql } from '../students/student-queries.js';
import { formatSessionId, type SessionKey } from './session-id.js';
import type { Session, SessionCheckIn } from './session-schemas.js';

export interface DateRange {
  from: string;
  to: string;
}

export type CountedSession = Session & { checkInCount: number };

export function buildSession(
  { slotId, date }: SessionKey,
  {
    title,
    startTime,
    endTime,
  }: Pick<Session, 'title' | 'startTime' | 'endTime'>,
): Session {
  return {
    id: formatSessionId(slotId, date),
    slotId,
    date,
    title,
    startTime,
    endTime,
  };
}

/** The sessions that anyone ever checked in to, in chronological order, with their active check-in counts. */
export async function listStoredSessions(
  executor: Executor,
  gymId: string,
  { from, to }: DateRange,
): Promise<CountedSession[]> {
  const checkInCount = sql<number>`(
    select count(*)::int from check_ins
    where check_ins.gym_id = class_sessions.gym_id and check_ins.session_date = class_sessions.date
      and check_ins.slot_id = class_sessions.slot_id and check_ins.status = 'active'
  )`;
  const rows = await executor
    .select({ ...getTableColumns(classSessions), checkInCount })
    .from(classSessions)
    .where(
      and(
        eq(classSessions.gymId, gymId),
        between(classSessions.date, from, to),
      ),
    )
    .orderBy(classSessions.date, classSessions.startTime, classSessions.slotId);
  return rows.map(row => ({
    ...buildSession(row, row),
    checkInCount: row.checkInCount,
  }));
}

/** A session with no row yet takes its title and times from the slot. */
export async function getSession(
  executor: Executor,
  gymId: string,
  key: SessionKey,
): Promise<Session> {
  const [row] = await executor
    .select()
    .from(classSessions)
    .where(
      and(
        eq(classSessions.gymId, gymId),
        eq(classSessions.date, key.date),
        eq(classSessions.slotId, key.slotId),
      ),
    );
  const source =
    row ?? (await findSlotRowIncludingDeleted(executor, gymId, key.slotId));
  if (!source) {
    throw createNotFoundError('session', formatSessionId(key.slotId, key.date));
  }
  return buildSession(key, source);
}

export async function listSessionCheckIns(
  executor: Executor,
  gymId: string,
  key: SessionKey,
): Promise<SessionCheckIn[]> {
  const rows = await executor
    .select({
      ...getTableColumns(checkIns),
      studentName: studentNameSql,
      deviceName: devices.name,
    })
    .from(checkIns)
    .innerJoin(students, CHECK_IN_STUDENT_JOIN)
    .leftJoin(
      devices,
      and(
        eq(devices.gymId, checkIns.gymId),
        eq(devices.deviceId, checkIns.deviceId),
      ),
    )
    .where(
      and(
        matchSessionCheckIns(gymId, key),
        inArray(checkIns.status, ['active', 'removed']),
      ),
    )
    .orderBy(checkIns.createdAt, checkIns.id);
  return rows.map(row => ({ ...row, ...convertToCheckIn(row) }));
}
