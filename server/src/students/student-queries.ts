import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { students } from '../db/schema.js';
import { requireRow } from '../http/api-error.js';
import type { Student } from './student-schemas.js';

export type StudentRow = typeof students.$inferSelect;

const activeCheckInsSql = sql`check_ins
  where check_ins.gym_id = students.gym_id and check_ins.student_id = students.id and check_ins.status = 'active'`;

const checkInsAfterAwardSql = sql`${activeCheckInsSql}
  and check_ins.created_at > coalesce(students.last_award_at, '-infinity')`;

/** The number of active check-ins since the last award, for the current row of `students`. */
export const checkInsSinceAwardSql = sql<number>`(select count(*)::int from ${checkInsAfterAwardSql})`;

/** The name of the current row of `students`, or null when the student is deleted. */
export const studentNameSql = sql<
  string | null
>`nullif(students.display_name, '')`;

function formatTimestamp(column: Column): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns rows in their final form: mapping them in Drizzle, with three Dates each, doubles the cost of a snapshot. */
async function selectStudents(
  executor: Executor,
  filter: SQL | undefined,
): Promise<Student[]> {
  const { rows } = await executor.execute<Student>(sql`
    select id, gym_id as "gymId", display_name as "displayName", belt_id as "beltId", stripes, active,
      greatest(0, class_count_offset + recent.check_in_count) as "classesSinceLastAward",
      coalesce(recent.last_date, (select max(session_date) from ${activeCheckInsSql})) as "lastClassDate",
      ${formatTimestamp(students.lastAwardAt)} as "lastAwardAt",
      ${formatTimestamp(students.createdAt)} as "createdAt",
      ${formatTimestamp(students.updatedAt)} as "updatedAt"
    from students,
      -- One index scan serves both figures for a student who has attended since the last award.
      lateral (select count(*)::int as check_in_count, max(session_date) as last_date from ${checkInsAfterAwardSql}) recent
    where ${filter}
    order by id`);
  return rows;
}

/** Matches the gym's students that are not deleted, or one of them. */
export function matchStudents(
  gymId: string,
  studentId?: string,
): SQL | undefined {
  return and(
    eq(students.gymId, gymId),
    isNull(students.deletedAt),
    studentId ? eq(students.id, studentId) : undefined,
  );
}

/** Active and inactive students, in id order. */
export function listStudents(
  executor: Executor,
  gymId: string,
): Promise<Student[]> {
  return selectStudents(executor, matchStudents(gymId));
}

export async function getStudent(
  executor: Executor,
  gymId: string,
  studentId: string,
): Promise<Student> {
  const rows = await selectStudents(executor, matchStudents(gymId, studentId));
  return requireRow(rows, 'student', studentId);
}

export async function getStudentRow(
  executor: Executor,
  gymId: string,
  studentId: string,
): Promise<StudentRow> {
  return requireRow(
    await executor
      .select()
      .from(students)
      .where(matchStudents(gymId, studentId)),
    'student',
    studentId,
  );
}
