// The API dates awards and students at the current time, so the past is written with SQL.
import { randomUUID } from 'node:crypto';
import uniq from 'lodash/uniq';
import { DAY_MS } from '../../src/constants/time';
import { API_SESSION_DEVICE } from '../server/api-session';
import { insertRows } from '../server/database';
import type { Owner } from '../server/messages';
import type { PastSession, StudentHistory } from './history';

function buildStudentRow(student: StudentHistory, nowMs: number): object {
  const createdAt = new Date(nowMs - student.profile.joinedDaysAgo * DAY_MS);
  return {
    id: student.id,
    display_name: student.profile.displayName,
    belt_id: student.belt.id,
    stripes: student.stripes,
    class_count_offset: student.classCountOffset,
    last_award_at: student.lastAwardAt,
    active: student.profile.active,
    created_at: createdAt,
    updated_at: student.lastAwardAt ?? createdAt,
  };
}

function buildSessionRow({ slot, date }: PastSession): object {
  return {
    date,
    slot_id: slot.id,
    title: slot.title,
    start_time: slot.startTime,
    end_time: slot.endTime,
  };
}

function buildCheckInRows(student: StudentHistory): object[] {
  return student.checkIns.map(({ session, createdAt }) => ({
    id: randomUUID(),
    slot_id: session.slot.id,
    session_date: session.date,
    student_id: student.id,
    status: 'active',
    source: 'kiosk',
    device_id: API_SESSION_DEVICE.deviceId,
    created_at: createdAt,
    device_created_at: createdAt,
  }));
}

function buildAwardRows(student: StudentHistory, owner: Owner): object[] {
  return student.awards.map(({ before, after }) => ({
    student_id: student.id,
    kind: before.belt === after.belt ? 'stripe' : 'belt',
    from_belt_id: before.belt.id,
    to_belt_id: after.belt.id,
    stripes_before: before.stripes,
    stripes_after: after.stripes,
    previous_class_count_offset: before.classCountOffset,
    previous_award_at: before.lastAwardAt,
    changed_by: owner.userId,
    changed_by_name: owner.displayName,
    at: after.lastAwardAt,
  }));
}

export async function insertHistory(
  databaseUrl: string,
  owner: Owner,
  students: StudentHistory[],
  nowMs: number,
): Promise<void> {
  const sessions = uniq(
    students.flatMap(({ checkIns }) => checkIns.map(({ session }) => session)),
  );
  const rowsByTable = {
    students: students.map(student => buildStudentRow(student, nowMs)),
    class_sessions: sessions.map(buildSessionRow),
    check_ins: students.flatMap(buildCheckInRows),
    rank_changes: students.flatMap(student => buildAwardRows(student, owner)),
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    const gymRows = rows.map(row => ({ gym_id: owner.gymId, ...row }));
    await insertRows(databaseUrl, tableName, gymRows);
  }
}
