import { staffAccess } from '../auth/access.js';
import { getLocalDate } from '../calendar.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { getStudentRow } from '../students/student-queries.js';
import {
  getAttendanceTrend,
  getStudentAttendance,
} from './attendance-reports.js';
import {
  attendanceTrendSchema,
  historyPageSchema,
  historyQuerySchema,
  studentAttendanceSchema,
} from './report-schemas.js';
import { getHistoryPage } from './student-history.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/students/{id}/history',
    operationId: 'getStudentHistory',
    tag: 'reports',
    summary:
      "Read a page of a student's check-ins, awards and rank corrections",
    access: staffAccess,
    input: { params: idParamsSchema, query: historyQuerySchema },
    reply: historyPageSchema,
    async handle({ context, caller, params, query }) {
      const student = await getStudentRow(
        context.database,
        caller.gymId,
        params.id,
      );
      return getHistoryPage(context.database, caller.gymId, student.id, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/students/{id}/attendance',
    operationId: 'getStudentAttendance',
    tag: 'reports',
    summary: "Count a student's check-ins for each day of the last six months",
    access: staffAccess,
    input: { params: idParamsSchema },
    reply: studentAttendanceSchema,
    async handle({ context, caller, params }) {
      const student = await getStudentRow(
        context.database,
        caller.gymId,
        params.id,
      );
      return getStudentAttendance(
        context.database,
        caller.gymId,
        student.id,
        getLocalDate(context.getNow(), caller.timeZone),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/attendance-trend',
    operationId: 'getAttendanceTrend',
    tag: 'reports',
    summary:
      'Count the check-ins of the last 12 weeks, by week and by class title',
    access: staffAccess,
    input: {},
    reply: attendanceTrendSchema,
    handle: ({ context, caller }) =>
      getAttendanceTrend(
        context.database,
        caller.gymId,
        getLocalDate(context.getNow(), caller.timeZone),
      ),
  }),
];
