import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { students } from '../db/schema.js';
import { requireRow } from '../http/api-error.js';
import type { Student } from './student-schemas.js';

export type StudentRow = typeof students.$inferSelect;

const activeCheckInsSql = sql`check_ins
  where check_ins.gym_id = students.gym_id and check_ins.student_id = students.id and check_ins.status = 'active'`;

/** The number of active check-ins since the last award, for the current row of `students`. */
export const checkInsSinceAwardSql = sql<number>`(
  select count(*)::int from ${activeCheckInsSql} and check_ins.created_at > coalesce(students.last_award_at, '-infinity')
)`;

/** The name of the current row of `students`, or null when the student is deleted. */
export const studentNameSql = sql<
  string | null
>`nullif(students.display_name, '')`;

const STUDENT_COLUMNS = {
  id: students.id,
  gymId: students.gymId,
  displayName: students.displayName,
  beltId: students.beltId,
  stripes: students.stripes,
  classesSinceLastAward: sql<number>`greatest(0, students.class_count_offset + ${checkInsSinceAwardSql})`,
  active: students.active,
  lastAwardAt: students.lastAwardAt,
  lastClassDate: sql<
    string | null
  >`(select max(check_ins.session_date) from ${activeCheckInsSql})`,
  createdAt: students.createdAt,
  updatedAt: students.updatedAt,
};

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
  return executor
    .select(STUDENT_COLUMNS)
    .from(students)
    .where(matchStudents(gymId))
    .orderBy(students.id);
}

export async function getStudent(
  executor: Executor,
  gymId: string,
  studentId: string,
): Promise<Student> {
  const rows = await executor
    .select(STUDENT_COLUMNS)
    .from(students)
    .where(matchStudents(gymId, studentId));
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
