import { sql } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { listBelts } from '../belts/belt-queries.js';
import type { Executor } from '../db/database.js';
import { assertWithinLimit, createNotFoundError } from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import {
  checkInsSinceAwardSql,
  listStudents,
} from '../students/student-queries.js';
import type { Student } from '../students/student-schemas.js';
import {
  assertValidRank,
  buildRankChange,
} from '../students/student-writes.js';
import type {
  ChangedField,
  ConfirmedRow,
  ImportResult,
} from './import-schemas.js';
import { findUnsavedAdditions } from './namesakes.js';
import { listChangedFields } from './plan-row.js';

interface StudentUpdate {
  student: Student;
  row: ConfirmedRow;
  /** Confirmed by staff, and not yet saved. */
  fields: ChangedField[];
}

/** Only the fields that the preview showed as changed, so a check-in or an award since then stands. */
function listUpdates(
  students: Student[],
  rows: ConfirmedRow[],
): StudentUpdate[] {
  const studentsById = new Map(students.map(student => [student.id, student]));
  return rows.flatMap(row => {
    if (row.studentId === null || row.changedFields.length === 0) {
      return [];
    }
    const student = studentsById.get(row.studentId);
    if (!student) {
      throw createNotFoundError('student', row.studentId);
    }
    const fields = listChangedFields(student, row).filter(field =>
      row.changedFields.includes(field),
    );
    return fields.length > 0 ? [{ student, row, fields }] : [];
  });
}

async function insertStudents(
  transaction: Executor,
  gymId: string,
  rows: ConfirmedRow[],
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    insert into students
      (gym_id, display_name, belt_id, stripes, class_count_offset, active, created_at, updated_at)
    select ${gymId}, "displayName", "beltId", stripes, "classesSinceLastAward", active, ${now}, ${now}
    from json_to_recordset(${JSON.stringify(rows)}) as imported
      ("displayName" text, "beltId" uuid, stripes smallint, "classesSinceLastAward" integer, active boolean)`);
}

async function updateStudents(
  transaction: Executor,
  gymId: string,
  updates: StudentUpdate[],
  now: Date,
): Promise<void> {
  const changes = updates.map(({ row, fields }) => ({
    id: row.studentId,
    displayName: fields.includes('name') ? row.displayName : null,
    beltId: fields.includes('rank') ? row.beltId : null,
    stripes: fields.includes('rank') ? row.stripes : null,
    classCount: fields.includes('classCount')
      ? row.classesSinceLastAward
      : null,
    active: fields.includes('active') ? row.active : null,
  }));
  await transaction.execute(sql`
    update students set
      display_name = coalesce(imported."displayName", students.display_name),
      belt_id = coalesce(imported."beltId", students.belt_id),
      stripes = coalesce(imported.stripes, students.stripes),
      class_count_offset = coalesce(imported."classCount" - ${checkInsSinceAwardSql}, students.class_count_offset),
      active = coalesce(imported.active, students.active),
      updated_at = ${now}
    from json_to_recordset(${JSON.stringify(changes)}) as imported
      (id uuid, "displayName" text, "beltId" uuid, stripes smallint, "classCount" integer, active boolean)
    where students.gym_id = ${gymId} and students.id = imported.id`);
}

/** Like an edit by hand, an imported rank is a correction that shows in the student's history. */
async function insertRankCorrections(
  transaction: Executor,
  caller: StaffCaller,
  updates: StudentUpdate[],
  now: Date,
): Promise<void> {
  const corrections = updates
    .filter(({ fields }) => fields.includes('rank'))
    .map(({ student, row }) => buildRankChange(caller, student, row, now));
  await transaction.execute(sql`
    insert into rank_changes
      (gym_id, student_id, kind, from_belt_id, to_belt_id, stripes_before, stripes_after, changed_by, changed_by_name, at)
    select "gymId", "studentId", 'correction', "fromBeltId", "toBeltId", "stripesBefore", "stripesAfter", "changedBy", "changedByName", at
    from json_to_recordset(${JSON.stringify(corrections)}) as imported
      ("gymId" uuid, "studentId" uuid, "fromBeltId" uuid, "toBeltId" uuid, "stripesBefore" smallint,
        "stripesAfter" smallint, "changedBy" uuid, "changedByName" text, at timestamptz)`);
}

/** Takes the same number of statements for any number of `rows`. */
export async function saveImport(
  transaction: Executor,
  caller: StaffCaller,
  rows: ConfirmedRow[],
  now: Date,
): Promise<ImportResult> {
  const { gymId } = caller;
  const ladder = await listBelts(transaction, gymId);
  rows.forEach((row, index) => assertValidRank(ladder, row, `rows.${index}.`));

  const students = await listStudents(transaction, gymId);
  const additions = findUnsavedAdditions(students, rows);
  const updates = listUpdates(students, rows);
  assertWithinLimit(
    'students',
    students.length + additions.length,
    LIMITS.studentsPerGymMax,
  );

  await insertStudents(transaction, gymId, additions, now);
  await updateStudents(transaction, gymId, updates, now);
  await insertRankCorrections(transaction, caller, updates, now);
  return {
    addedCount: additions.length,
    updatedCount: updates.length,
    unchangedCount: rows.length - additions.length - updates.length,
  };
}
