import type { Readable } from 'node:stream';
import { listBelts } from '../belts/belt-queries.js';
import type { Executor } from '../db/database.js';
import { listStudents } from '../students/student-queries.js';
import { createCsvStream } from './csv-stream.js';
import { STUDENT_COLUMN_TITLES } from './student-columns.js';

const nameCollator = new Intl.Collator('en');

export async function exportStudents(
  transaction: Executor,
  gymId: string,
): Promise<Readable> {
  const belts = await listBelts(transaction, gymId);
  const beltNames = new Map(belts.map(belt => [belt.id, belt.name]));
  const rows = (await listStudents(transaction, gymId))
    .sort((first, second) =>
      nameCollator.compare(first.displayName, second.displayName),
    )
    .map(student => [
      student.displayName,
      beltNames.get(student.beltId) ?? '',
      student.stripes,
      student.classesSinceLastAward,
      student.active ? 'Active' : 'Inactive',
      student.lastClassDate ?? '',
      student.id,
    ]);
  return createCsvStream(STUDENT_COLUMN_TITLES, [rows]);
}
