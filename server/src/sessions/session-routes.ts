import { staffAccess } from '../auth/access.js';
import { countDays, getLocalDate } from '../calendar.js';
import { checkInReplySchema } from '../check-ins/check-in-schemas.js';
import { createCheckInReply } from '../check-ins/create-check-in.js';
import { getOnlyRow } from '../db/database.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { createFieldError } from '../http/api-error.js';
import { defineRoute } from '../http/route.js';
import { LIMITS } from '../limits.js';
import { listSessions } from './list-sessions.js';
import { createManualCheckIns } from './manual-check-ins.js';
import { getSession, listSessionCheckIns } from './session-queries.js';
import {
  manualCheckInRequestSchema,
  manualCheckInsReplySchema,
  manualCheckInsRequestSchema,
  sessionCheckInListSchema,
  sessionListSchema,
  sessionParamsSchema,
  sessionRangeSchema,
} from './session-schemas.js';

export const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/sessions',
    operationId: 'listSessions',
    tag: 'sessions',
    summary:
      'List the sessions of a date range, including those that nobody checked in to',
    access: staffAccess,
    input: { query: sessionRangeSchema },
    reply: sessionListSchema,
    handle({ context, caller, query }) {
      const {
        to = getLocalDate(context.getNow(), caller.timeZone),
        from = to,
      } = query;
      if (from > to || countDays(from, to) > LIMITS.sessionRangeMaxDays) {
        throw createFieldError(
          'from',
          `must start a range of 1 to ${LIMITS.sessionRangeMaxDays} days that ends on ${to}`,
        );
      }
      return listSessions(context.database, caller, { from, to });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/sessions/{sessionId}/checkins',
    operationId: 'listSessionCheckIns',
    tag: 'sessions',
    summary: "List a session's active and removed check-ins",
    access: staffAccess,
    input: { params: sessionParamsSchema },
    reply: sessionCheckInListSchema,
    handle: async ({ context, caller, params }) => ({
      session: await getSession(
        context.database,
        caller.gymId,
        params.sessionId,
      ),
      checkIns: await listSessionCheckIns(
        context.database,
        caller.gymId,
        params.sessionId,
      ),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/sessions/{sessionId}/checkins',
    operationId: 'createManualCheckIn',
    tag: 'sessions',
    summary: 'Add a student to a session',
    access: staffAccess,
    input: { params: sessionParamsSchema, body: manualCheckInRequestSchema },
    status: 201,
    isIdempotentById: true,
    reply: checkInReplySchema,
    async handle({ context, caller, params, body, response }) {
      const result = await runGymTransaction(
        context.database,
        caller.gymId,
        async (transaction, revision) => ({
          ...getOnlyRow(
            await createManualCheckIns(
              transaction,
              caller,
              params.sessionId,
              [body],
              context.getNow(),
            ),
          ),
          revision,
        }),
      );
      return createCheckInReply(response, result);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/sessions/{sessionId}/checkins/batch',
    operationId: 'createManualCheckIns',
    tag: 'sessions',
    summary: 'Add several students to a session: all of them or none',
    access: staffAccess,
    input: { params: sessionParamsSchema, body: manualCheckInsRequestSchema },
    status: 201,
    reply: manualCheckInsReplySchema,
    handle: ({ context, caller, params, body }) =>
      runGymTransaction(
        context.database,
        caller.gymId,
        async (transaction, revision) => {
          const results = await createManualCheckIns(
            transaction,
            caller,
            params.sessionId,
            body.checkIns,
            context.getNow(),
          );
          return { checkIns: results.map(result => result.checkIn), revision };
        },
      ),
  }),
];
