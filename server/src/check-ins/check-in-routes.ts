import { assertSelectedGym, staffAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { removeCheckIn, undoCheckIn } from './cancel-check-in.js';
import {
  checkInReplySchema,
  createCheckInRequestSchema,
  removeCheckInRequestSchema,
  undoCheckInRequestSchema,
} from './check-in-schemas.js';
import {
  commitCheckIn,
  createCheckInReply,
  type NewCheckIn,
} from './create-check-in.js';
import { convertToServerTime } from './device-clock.js';

export const checkInRoutes = [
  defineRoute({
    method: 'post',
    path: '/checkins',
    operationId: 'createCheckIn',
    tag: 'checkIns',
    summary: 'Record a tap at the kiosk',
    access: staffAccess,
    input: { body: createCheckInRequestSchema },
    status: 201,
    isIdempotentById: true,
    reply: checkInReplySchema,
    async handle({ context, caller, body, response }) {
      assertSelectedGym(caller.gymId, body.gymId);
      const newCheckIn: NewCheckIn = {
        gymId: caller.gymId,
        id: body.id,
        session: body.sessionId,
        studentId: body.studentId,
        source: 'kiosk',
        deviceId: body.deviceId,
        createdAt: convertToServerTime(
          body.createdAt,
          body.sentAt,
          context.getNow(),
        ),
        deviceCreatedAt: new Date(body.createdAt),
      };
      const result = await commitCheckIn(context.database, newCheckIn);
      return createCheckInReply(response, result);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/checkins/{id}/undo',
    operationId: 'undoCheckIn',
    tag: 'checkIns',
    summary: 'Undo a tap at the kiosk',
    access: staffAccess,
    input: { params: idParamsSchema, body: undoCheckInRequestSchema },
    reply: checkInReplySchema,
    handle({ context, caller: { gymId }, params, body }) {
      const times = {
        undoneAt: convertToServerTime(
          body.undoneAt,
          body.sentAt,
          context.getNow(),
        ),
        deviceUndoneAt: new Date(body.undoneAt),
      };
      return runGymTransaction(
        context.database,
        gymId,
        async (transaction, revision) => ({
          checkIn: await undoCheckIn(transaction, gymId, params.id, times),
          revision,
        }),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/checkins/{id}/remove',
    operationId: 'removeCheckIn',
    tag: 'checkIns',
    summary: 'Remove a check-in, giving a reason',
    access: staffAccess,
    input: { params: idParamsSchema, body: removeCheckInRequestSchema },
    reply: checkInReplySchema,
    handle: ({ context, caller, params, body }) =>
      runGymTransaction(
        context.database,
        caller.gymId,
        async (transaction, revision) => ({
          checkIn: await removeCheckIn(
            transaction,
            caller,
            params.id,
            body.reason,
            context.getNow(),
          ),
          revision,
        }),
      ),
  }),
];
