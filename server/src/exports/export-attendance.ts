import type { Readable } from 'node:stream';
import { and, between, eq } from 'drizzle-orm';
import type { StaffCaller } from '../auth/access.js';
import { addDays } from '../calendar.js';
import {
  CHECK_IN_SESSION_JOIN,
  CHECK_IN_STUDENT_JOIN,
} from '../check-ins/check-in-queries.js';
import type { Executor } from '../db/database.js';
import { checkIns, classSessions, students } from '../db/schema.js';
import type { DateRange } from '../sessions/session-queries.js';
import { studentNameSql } from '../students/student-queries.js';
import { createCsvStream, type CsvRow } from './csv-stream.js';
import { STUDENT_ID_TITLE } from './student-columns.js';

const COLUMN_TITLES = [
  'Date',
  'Class',
  'Start',
  'End',
  'Student',
  'Checked In At',
  'Source',
  STUDENT_ID_TITLE,
];
const DELETED_STUDENT_NAME = 'Deleted student';
const PAGE_DAY_COUNT = 7;

/** The first days in `range` that have a session, so that a long gap costs no queries. */
async function findNextPage(
  executor: Executor,
  gymId: string,
  { from, to }: DateRange,
): Promise<DateRange | undefined> {
  const days = await executor
    .selectDistinct({ date: classSessions.date })
    .from(classSessions)
    .where(
      and(
        eq(classSessions.gymId, gymId),
        between(classSessions.date, from, to),
      ),
    )
    .orderBy(classSessions.date)
    .limit(PAGE_DAY_COUNT);
  const lastDay = days.at(-1);
  return lastDay && { from, to: lastDay.date };
}

async function listAttendanceRows(
  executor: Executor,
  caller: StaffCaller,
  { from, to }: DateRange,
): Promise<CsvRow[]> {
  const rows = await executor
    .select({
      date: classSessions.date,
      title: classSessions.title,
      startTime: classSessions.startTime,
      endTime: classSessions.endTime,
      studentName: studentNameSql,
      createdAt: checkIns.createdAt,
      source: checkIns.source,
      studentId: checkIns.studentId,
    })
    .from(checkIns)
    .innerJoin(classSessions, CHECK_IN_SESSION_JOIN)
    .innerJoin(students, CHECK_IN_STUDENT_JOIN)
    .where(
      and(
        eq(checkIns.gymId, caller.gymId),
        eq(checkIns.status, 'active'),
        between(checkIns.sessionDate, from, to),
      ),
    )
    .orderBy(
      classSessions.date,
      classSessions.startTime,
      classSessions.slotId,
      checkIns.createdAt,
      checkIns.id,
    );
  // The Swedish format is `yyyy-MM-dd HH:mm`. Luxon takes several times as long for each row.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: caller.timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return rows.map(row => [
    row.date,
    row.title,
    row.startTime,
    row.endTime,
    row.studentName ?? DELETED_STUDENT_NAME,
    timeFormat.format(row.createdAt),
    row.source === 'kiosk' ? 'Kiosk' : 'Staff',
    row.studentId,
  ]);
}

/** Holds one page in memory, and no database connection while it waits for the client. */
export function exportAttendance(
  executor: Executor,
  caller: StaffCaller,
  range: DateRange,
): Readable {
  async function* generatePages(): AsyncGenerator<CsvRow[]> {
    let page = await findNextPage(executor, caller.gymId, range);
    while (page) {
      yield await listAttendanceRows(executor, caller, page);
      const from = addDays(page.to, 1);
      page = await findNextPage(executor, caller.gymId, { from, to: range.to });
    }
  }
  return createCsvStream(COLUMN_TITLES, generatePages());
}
