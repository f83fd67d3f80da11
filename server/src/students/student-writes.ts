import { and, eq, sql } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { listBelts, requireBelt } from '../belts/belt-queries.js';
import type { Belt } from '../belts/belt-schemas.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { rankChanges, students } from '../db/schema.js';
import {
  assertWithinLimit,
  createFieldError,
  requireRow,
} from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import {
  checkInsSinceAwardSql,
  getStudent,
  getStudentRow,
  matchStudents,
} from './student-queries.js';
import type { NewStudent, Student, StudentChanges } from './student-schemas.js';

export interface Rank {
  beltId: string;
  stripes: number;
}

/** The columns that every row of `rank_changes` has, whether it is an award or a correction. */
export function buildRankChange(
  caller: StaffCaller,
  student: Rank & { id: string },
  newRank: Rank,
  now: Date,
): Omit<typeof rankChanges.$inferInsert, 'kind'> {
  return {
    gymId: caller.gymId,
    studentId: student.id,
    fromBeltId: student.beltId,
    toBeltId: newRank.beltId,
    stripesBefore: student.stripes,
    stripesAfter: newRank.stripes,
    changedBy: caller.userId,
    changedByName: caller.displayName,
    at: now,
  };
}

/** `fieldPrefix` is the path of `rank` in the request, such as `rows.3.`. */
export function assertValidRank(
  ladder: Belt[],
  rank: Rank,
  fieldPrefix = '',
): void {
  const { maxStripes } = requireBelt(
    ladder,
    rank.beltId,
    `${fieldPrefix}beltId`,
  );
  if (rank.stripes > maxStripes) {
    throw createFieldError(
      `${fieldPrefix}stripes`,
      `must not exceed the belt's maxStripes of ${maxStripes}`,
      'too_many_stripes',
    );
  }
}

/** A changed rank is a correction: it keeps the class count and appears in the history. */
export async function updateStudent(
  transaction: Executor,
  caller: StaffCaller,
  studentId: string,
  { classesSinceLastAward, ...changes }: StudentChanges,
  now: Date,
): Promise<Student> {
  const { gymId } = caller;
  const student = await getStudentRow(transaction, gymId, studentId);
  const rank = {
    beltId: changes.beltId ?? student.beltId,
    stripes: changes.stripes ?? student.stripes,
  };
  if (rank.beltId !== student.beltId || rank.stripes !== student.stripes) {
    assertValidRank(await listBelts(transaction, gymId), rank);
    await transaction.insert(rankChanges).values({
      ...buildRankChange(caller, student, rank, now),
      kind: 'correction',
    });
  }
  const classCountOffset =
    classesSinceLastAward === undefined
      ? undefined
      : sql`${classesSinceLastAward} - ${checkInsSinceAwardSql}`;
  await transaction
    .update(students)
    .set({ ...changes, classCountOffset, updatedAt: now })
    .where(matchStudents(gymId, studentId));
  return getStudent(transaction, gymId, studentId);
}

/** Repeating an id updates that student, so that a form edited before its retry loses nothing. */
export async function createStudent(
  transaction: Executor,
  caller: StaffCaller,
  { id, ...fields }: NewStudent,
  now: Date,
): Promise<Student> {
  const { gymId } = caller;
  if (
    id &&
    (await transaction.$count(
      students,
      and(eq(students.gymId, gymId), eq(students.id, id)),
    )) > 0
  ) {
    return updateStudent(transaction, caller, id, fields, now);
  }
  assertValidRank(await listBelts(transaction, gymId), fields);
  assertWithinLimit(
    'students',
    (await transaction.$count(students, matchStudents(gymId))) + 1,
    LIMITS.studentsPerGymMax,
  );
  const student = getOnlyRow(
    await transaction
      .insert(students)
      .values({
        ...fields,
        id,
        gymId,
        classCountOffset: fields.classesSinceLastAward,
        createdAt: now,
        updatedAt: now,
      })
      .returning({ id: students.id }),
  );
  return getStudent(transaction, gymId, student.id);
}

/** Erases the name and keeps the row, so that past and still-queued check-ins have a student to refer to. */
export async function deleteStudent(
  transaction: Executor,
  gymId: string,
  studentId: string,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .update(students)
    .set({ displayName: '', active: false, updatedAt: now, deletedAt: now })
    .where(matchStudents(gymId, studentId))
    .returning({ id: students.id });
  requireRow(rows, 'student', studentId);
}
