import { z } from 'zod';
import { createTextSchema, replyIdSchema } from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'must be #RRGGBB');
export const stripesSchema = z.int().min(0).max(LIMITS.stripesMax);
export const classesPerStripeSchema = z
  .int()
  .min(LIMITS.classesPerStripeMin)
  .max(LIMITS.classesPerStripeMax);

export const beltSchema = z
  .object({
    id: replyIdSchema,
    gymId: replyIdSchema,
    name: z.string(),
    colorHex: z.string(),
    accentColorHex: z.string().nullable(),
    order: z.int(),
    maxStripes: z.int(),
    classesPerStripe: z
      .int()
      .nullable()
      .describe("Null uses the gym's default."),
    classesBeforePromotion: z.int().nullable(),
  })
  .meta({ id: 'Belt' });
export type Belt = z.output<typeof beltSchema>;

export const createBeltRequestSchema = z
  .object({
    name: createTextSchema(LIMITS.beltNameMaxLength),
    colorHex: colorSchema,
    accentColorHex: colorSchema.nullish(),
    order: z.int().min(0).max(LIMITS.beltOrderMax),
    maxStripes: stripesSchema,
    classesPerStripe: classesPerStripeSchema.nullish(),
    classesBeforePromotion: z
      .int()
      .min(LIMITS.classesBeforePromotionMin)
      .max(LIMITS.classesBeforePromotionMax)
      .nullish(),
  })
  .meta({ id: 'CreateBeltRequest' });
export type BeltFields = z.output<typeof createBeltRequestSchema>;

export const updateBeltRequestSchema = createBeltRequestSchema
  .partial()
  .meta({ id: 'UpdateBeltRequest' });
