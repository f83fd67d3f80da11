import { z } from 'zod';
import { checkInSource, checkInStatus } from '../db/schema.js';
import { deviceIdSchema } from '../devices/device-schemas.js';
import {
  createTextSchema,
  idSchema,
  replyIdSchema,
  replyTimestampSchema,
  timestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';
import { sessionIdSchema } from '../sessions/session-id.js';

export const checkInSchema = z
  .object({
    id: replyIdSchema,
    gymId: replyIdSchema,
    sessionId: z.string(),
    studentId: replyIdSchema,
    createdAt: replyTimestampSchema,
    deviceId: z.string(),
    status: z.enum(checkInStatus.enumValues).meta({ id: 'CheckInStatus' }),
    source: z.enum(checkInSource.enumValues).meta({ id: 'CheckInSource' }),
    undoneAt: replyTimestampSchema.nullable(),
    removedBy: replyIdSchema.nullable(),
    reason: z.string().nullable(),
  })
  .meta({ id: 'CheckIn' });
export type CheckIn = z.output<typeof checkInSchema>;

export const checkInReplySchema = z
  .object({ checkIn: checkInSchema, revision: z.int() })
  .meta({ id: 'CheckInReply' });
export type CheckInReply = z.output<typeof checkInReplySchema>;

const sentAtSchema = timestampSchema
  .optional()
  .describe(
    "The device's clock when it sent the request, to correct for its error.",
  );

export const createCheckInRequestSchema = z
  .object({
    id: idSchema,
    gymId: idSchema,
    sessionId: sessionIdSchema,
    studentId: idSchema,
    deviceId: deviceIdSchema,
    createdAt: timestampSchema,
    sentAt: sentAtSchema,
  })
  .meta({ id: 'CreateCheckInRequest' });

export const undoCheckInRequestSchema = z
  .object({ undoneAt: timestampSchema, sentAt: sentAtSchema })
  .meta({ id: 'UndoCheckInRequest' });

export const removeCheckInRequestSchema = z
  .object({ reason: createTextSchema(LIMITS.removalReasonMaxLength) })
  .meta({ id: 'RemoveCheckInRequest' });
