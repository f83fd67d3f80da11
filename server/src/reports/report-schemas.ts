import { z } from 'zod';
import { progressAwardSchema } from '../awards/award-schemas.js';
import { checkInSchema } from '../check-ins/check-in-schemas.js';
import {
  idSchema,
  replyDateSchema,
  replyIdSchema,
  replyTimeSchema,
  replyTimestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

const beltNameFields = { fromBeltName: z.string(), toBeltName: z.string() };

const historyCheckInSchema = z
  .object({
    type: z.literal('checkIn'),
    at: replyTimestampSchema,
    ...checkInSchema.pick({
      id: true,
      sessionId: true,
      status: true,
      source: true,
      reason: true,
    }).shape,
    date: replyDateSchema,
    title: z.string(),
    startTime: replyTimeSchema,
    removedByName: z.string().nullable(),
  })
  .meta({ id: 'HistoryCheckIn' });

const historyAwardSchema = z
  .object({
    type: z.literal('award'),
    ...progressAwardSchema.shape,
    ...beltNameFields,
    revertible: z.boolean(),
  })
  .meta({ id: 'HistoryAward' });

const historyCorrectionSchema = z
  .object({
    type: z.literal('correction'),
    id: replyIdSchema,
    at: replyTimestampSchema,
    fromBeltId: replyIdSchema,
    toBeltId: replyIdSchema,
    ...beltNameFields,
    stripesBefore: z.int(),
    stripesAfter: z.int(),
    changedByName: z.string(),
  })
  .meta({ id: 'HistoryCorrection' });

const historyEntrySchema = z
  .discriminatedUnion('type', [
    historyCheckInSchema,
    historyAwardSchema,
    historyCorrectionSchema,
  ])
  .meta({ id: 'HistoryEntry' });
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const historyPageSchema = z
  .object({
    entries: z
      .array(historyEntrySchema)
      .describe(
        'Latest first. Undone check-ins and reverted awards are left out.',
      ),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.output<typeof historyPageSchema>;

const cursorSchema = z.string().transform((cursor, context) => {
  const [, timeMs, id = ''] = /^(-?\d{1,13})_(.*)$/.exec(cursor) ?? [];
  if (!idSchema.safeParse(id).success) {
    context.addIssue('must be the nextCursor of a previous page');
  }
  return { at: new Date(Number(timeMs)), id };
});

export const historyQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.historyPageSizeMax)
    .optional()
    .meta({ type: 'integer' }),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

export const studentAttendanceSchema = z
  .object({
    from: replyDateSchema.describe('A Monday.'),
    to: replyDateSchema.describe("Today in the gym's time zone."),
    days: z
      .array(
        z
          .object({ date: replyDateSchema, checkInCount: z.int() })
          .meta({ id: 'AttendanceDayCount' }),
      )
      .describe('Only the days with a check-in, earliest first.'),
  })
  .meta({ id: 'StudentAttendance' });
export type StudentAttendance = z.output<typeof studentAttendanceSchema>;

const attendanceTotalsSchema = z.object({
  sessionCount: z.int().describe('Sessions with at least one active check-in.'),
  checkInCount: z.int(),
  averagePerSession: z.number(),
});
export type AttendanceTotals = z.output<typeof attendanceTotalsSchema>;

export const attendanceTrendSchema = z
  .object({
    ...attendanceTotalsSchema.shape,
    weeks: z
      .array(
        z
          .object({
            weekStart: replyDateSchema,
            ...attendanceTotalsSchema.shape,
          })
          .meta({ id: 'TrendWeek' }),
      )
      .describe(
        '12 weeks from Monday, earliest first. The last is the current week.',
      ),
    classes: z
      .array(
        z
          .object({ title: z.string(), ...attendanceTotalsSchema.shape })
          .meta({ id: 'TrendClass' }),
      )
      .describe('Highest average first.'),
  })
  .meta({ id: 'AttendanceTrend' });
export type AttendanceTrend = z.output<typeof attendanceTrendSchema>;
