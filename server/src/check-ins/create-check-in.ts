import { and, eq } from 'drizzle-orm';
import type { Response } from 'express';
import type pg from 'pg';
import type { Database, Executor } from '../db/database.js';
import { runGymStatement } from '../db/gym-transaction.js';
import { students } from '../db/schema.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import { formatSessionId, type SessionKey } from '../sessions/session-id.js';
import {
  convertToCheckIn,
  findCheckInRow,
  type CheckInRow,
} from './check-in-queries.js';
import type { CheckIn, CheckInReply } from './check-in-schemas.js';

export interface NewCheckIn extends Pick<
  CheckInRow,
  | 'gymId'
  | 'id'
  | 'studentId'
  | 'source'
  | 'deviceId'
  | 'createdAt'
  | 'deviceCreatedAt'
> {
  session: SessionKey;
}

export interface CheckInResult {
  checkIn: CheckIn;
  isRepeat: boolean;
}

/**
 * Returns no row when the id is taken, or when the gym has no such student or slot. Deleted students
 * and slots count, and the check-in window is not checked, so that a queued check-in is always saved.
 * The session's row may follow the check-in's, because foreign keys are checked at the statement's end.
 */
export const INSERT_CHECK_IN_SQL = `
  with slot as (
    select * from class_slots
    where gym_id = $1 and id = $3 and exists (select from students where gym_id = $1 and id = $5)
  ), new_check_in as (
    insert into check_ins (
      gym_id, id, slot_id, session_date, student_id, source, device_id, created_at, device_created_at, status
    )
    select $1, $2, $3, $4, $5, $6, $7, $8, $9,
      case when exists (
        select from check_ins
        where gym_id = $1 and student_id = $5 and session_date = $4 and slot_id = $3 and status = 'active'
      ) then 'duplicate' else 'active' end::check_in_status
    from slot
    on conflict (gym_id, id) do nothing
    returning status
  ), new_session as (
    insert into class_sessions (gym_id, date, slot_id, title, start_time, end_time)
    select $1, $4, $3, title, start_time, end_time from slot, new_check_in
    on conflict do nothing
  )
  select status from new_check_in`;

type InsertedRow = Pick<CheckInRow, 'status'>;

function buildInsertStatement(checkIn: NewCheckIn): pg.QueryConfig {
  return {
    name: 'insert_check_in',
    text: INSERT_CHECK_IN_SQL,
    values: [
      checkIn.gymId,
      checkIn.id,
      checkIn.session.slotId,
      checkIn.session.date,
      checkIn.studentId,
      checkIn.source,
      checkIn.deviceId,
      checkIn.createdAt.toISOString(),
      checkIn.deviceCreatedAt?.toISOString(),
    ],
  };
}

/** With no inserted row, finds the check-in that was repeated, or throws the reason for the refusal. */
async function getInsertResult(
  executor: Executor,
  newCheckIn: NewCheckIn,
  [insertedRow]: InsertedRow[],
): Promise<CheckInResult> {
  const { gymId, id, studentId, session } = newCheckIn;
  const sessionId = formatSessionId(session.slotId, session.date);
  if (insertedRow) {
    return {
      checkIn: {
        ...newCheckIn,
        sessionId,
        status: insertedRow.status,
        undoneAt: null,
        removedBy: null,
        reason: null,
      },
      isRepeat: false,
    };
  }

  const savedRow = await findCheckInRow(executor, gymId, id);
  if (!savedRow) {
    const studentCount = await executor.$count(
      students,
      and(eq(students.gymId, gymId), eq(students.id, studentId)),
    );
    throw studentCount === 0
      ? createNotFoundError('student', studentId)
      : createNotFoundError('session', sessionId);
  }
  const checkIn = convertToCheckIn(savedRow);
  if (checkIn.studentId !== studentId || checkIn.sessionId !== sessionId) {
    throw new ApiError(
      'id_conflict',
      `id ${id} is already used with another studentId or sessionId`,
    );
  }
  return { checkIn, isRepeat: true };
}

/** Idempotent by id. A second check-in of a student into a session is stored with status `duplicate`. */
export async function createCheckIn(
  transaction: Executor,
  newCheckIn: NewCheckIn,
): Promise<CheckInResult> {
  const { rows } = await transaction.$client.query<InsertedRow>(
    buildInsertStatement(newCheckIn),
  );
  return getInsertResult(transaction, newCheckIn, rows);
}

/** Like `createCheckIn`, as a transaction of its own that takes one round trip. */
export async function commitCheckIn(
  database: Database,
  newCheckIn: NewCheckIn,
): Promise<CheckInResult & { revision: number }> {
  const { rows, revision } = await runGymStatement<InsertedRow>(
    database,
    newCheckIn.gymId,
    buildInsertStatement(newCheckIn),
  );
  return { ...(await getInsertResult(database, newCheckIn, rows)), revision };
}

/** Call after the commit: the 409 for a duplicate must not roll its row back. */
export function createCheckInReply(
  response: Response,
  { checkIn, isRepeat, revision }: CheckInResult & { revision: number },
): CheckInReply {
  if (isRepeat) {
    response.status(200);
  } else if (checkIn.status === 'duplicate') {
    throw new ApiError(
      'duplicate',
      `studentId ${checkIn.studentId} already has an active check-in for sessionId ${checkIn.sessionId}`,
      {
        revision,
      },
    );
  }
  return { checkIn, revision };
}
