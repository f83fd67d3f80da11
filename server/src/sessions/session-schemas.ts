import { z } from 'zod';
import { checkInSchema } from '../check-ins/check-in-schemas.js';
import {
  dateSchema,
  idSchema,
  replyDateSchema,
  replyIdSchema,
  replyTimeSchema,
  replyTimestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';
import { sessionIdSchema } from './session-id.js';

export const sessionSchema = z
  .object({
    id: z.string().describe('<slotId>_<yyyy-MM-dd>'),
    slotId: replyIdSchema,
    date: replyDateSchema,
    title: z.string(),
    startTime: replyTimeSchema,
    endTime: replyTimeSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;

const sessionSummarySchema = z
  .object({
    ...sessionSchema.shape,
    checkInCount: z.int(),
    cancelled: z.boolean(),
  })
  .meta({ id: 'SessionSummary' });

export const sessionListSchema = z
  .object({
    sessions: z
      .array(sessionSummarySchema)
      .describe('Latest date first, then by start time.'),
    previousDate: replyDateSchema
      .nullable()
      .describe(
        'The latest date before `from` that has a session: the `to` of the next page.',
      ),
  })
  .meta({ id: 'SessionList' });
export type SessionList = z.output<typeof sessionListSchema>;

const sessionCheckInSchema = z
  .object({
    ...checkInSchema.shape,
    studentName: z
      .string()
      .nullable()
      .describe('Null when the student is deleted.'),
    deviceName: z.string().nullable(),
    removedAt: replyTimestampSchema.nullable(),
    removedByName: z.string().nullable(),
  })
  .meta({ id: 'SessionCheckIn' });
export type SessionCheckIn = z.output<typeof sessionCheckInSchema>;

export const sessionCheckInListSchema = z
  .object({
    session: sessionSchema,
    checkIns: z
      .array(sessionCheckInSchema)
      .describe('Active and removed check-ins, earliest first.'),
  })
  .meta({ id: 'SessionCheckInList' });

export const sessionRangeSchema = z.object({
  from: dateSchema.optional().describe('Defaults to `to`.'),
  to: dateSchema
    .optional()
    .describe("Inclusive. Defaults to today in the gym's time zone."),
});

export const sessionParamsSchema = z.object({ sessionId: sessionIdSchema });

export const manualCheckInRequestSchema = z
  .object({ id: idSchema, studentId: idSchema })
  .meta({ id: 'ManualCheckInRequest' });
export type ManualCheckIn = z.output<typeof manualCheckInRequestSchema>;

export const manualCheckInsRequestSchema = z
  .object({
    checkIns: z
      .array(manualCheckInRequestSchema)
      .min(1)
      .max(LIMITS.batchMaxSize),
  })
  .meta({ id: 'ManualCheckInsRequest' });

export const manualCheckInsReplySchema = z
  .object({
    checkIns: z
      .array(checkInSchema)
      .describe('A student who was already checked in has status `duplicate`.'),
    revision: z.int(),
  })
  .meta({ id: 'ManualCheckInsReply' });
