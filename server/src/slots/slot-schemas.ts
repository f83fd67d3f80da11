import { z } from 'zod';
import { DAYS_PER_WEEK } from '../calendar.js';
import {
  clientIdSchema,
  createTextSchema,
  hasUniqueValues,
  replyIdSchema,
  replyTimeSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const classSlotSchema = z
  .object({
    id: replyIdSchema,
    gymId: replyIdSchema,
    title: z.string(),
    weekday: z.int().describe('1 is Monday.'),
    startTime: replyTimeSchema,
    endTime: replyTimeSchema,
    openBeforeMin: z.int(),
    closeAfterStartMin: z.int(),
    closesAtEnd: z
      .boolean()
      .optional()
      .describe(
        'True when closeAfterStartMin follows the length of the class.',
      ),
  })
  .meta({ id: 'ClassSlot' });
export type ClassSlot = z.output<typeof classSlotSchema>;

const slotFieldsSchema = z.object({
  title: createTextSchema(LIMITS.slotTitleMaxLength),
  weekday: z.int().min(1).max(DAYS_PER_WEEK),
  startTime: timeSchema,
  endTime: timeSchema.describe('Earlier than startTime means the next day.'),
  openBeforeMin: z.int().min(0).max(LIMITS.openBeforeMinMax).optional(),
  closeAfterStartMin: z
    .int()
    .min(LIMITS.closeAfterStartMinMin)
    .max(LIMITS.closeAfterStartMinMax)
    .nullish()
    .describe('Null, the default, means until the class ends.'),
});

export const createSlotRequestSchema = slotFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'CreateSlotRequest' });
export type NewSlot = z.output<typeof createSlotRequestSchema>;

export const updateSlotRequestSchema = slotFieldsSchema
  .partial()
  .meta({ id: 'UpdateSlotRequest' });
export type SlotChanges = z.output<typeof updateSlotRequestSchema>;

export const createSlotsRequestSchema = z
  .object({
    slots: z
      .array(createSlotRequestSchema)
      .min(1)
      .max(DAYS_PER_WEEK)
      .refine(
        slots => hasUniqueValues(slots.map(slot => slot.id)),
        'must not repeat an id',
      ),
  })
  .meta({ id: 'CreateSlotsRequest' });

export const slotListSchema = z
  .object({ slots: z.array(classSlotSchema) })
  .meta({ id: 'SlotList' });
