import { z } from 'zod';
import { staffAccess } from '../auth/access.js';
import { getLocalDate } from '../calendar.js';
import { runTransaction } from '../db/database.js';
import { dateSchema } from '../http/field-schemas.js';
import { csvFileSchema, defineRoute, type Route } from '../http/route.js';
import { exportAttendance } from './export-attendance.js';
import { exportStudents } from './export-students.js';

const exportRangeSchema = z
  .object({
    from: dateSchema.describe("In the gym's time zone."),
    to: dateSchema.describe('Inclusive.'),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'must not be before `from`',
  });

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/exports/students.csv',
    operationId: 'exportStudents',
    tag: 'exports',
    summary: 'Every student, in a file that imports back unchanged',
    access: staffAccess,
    input: {},
    reply: csvFileSchema,
    handle: async ({ context, caller: { gymId, timeZone } }) => ({
      fileName: `students-${getLocalDate(context.getNow(), timeZone)}.csv`,
      content: await runTransaction(
        context.database,
        transaction => exportStudents(transaction, gymId),
        'consistentRead',
      ),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/exports/attendance.csv',
    operationId: 'exportAttendance',
    tag: 'exports',
    summary: 'The active check-ins of a date range, streamed',
    access: staffAccess,
    input: { query: exportRangeSchema },
    reply: csvFileSchema,
    handle: ({ context: { database }, caller, query }) =>
      Promise.resolve({
        fileName: `attendance-${query.from}-to-${query.to}.csv`,
        content: exportAttendance(database, caller, query),
      }),
  }),
];
