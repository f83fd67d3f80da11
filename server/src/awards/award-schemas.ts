import { z } from 'zod';
import {
  hasUniqueValues,
  idSchema,
  replyIdSchema,
  replyTimestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

const awardKindSchema = z.enum(['stripe', 'belt']).meta({ id: 'AwardKind' });

export const progressAwardSchema = z
  .object({
    id: replyIdSchema,
    studentId: replyIdSchema,
    kind: awardKindSchema,
    fromBeltId: replyIdSchema,
    toBeltId: replyIdSchema,
    stripesAfter: z.int(),
    awardedBy: replyIdSchema,
    awardedByName: z.string(),
    at: replyTimestampSchema,
  })
  .meta({ id: 'ProgressAward' });
export type ProgressAward = z.output<typeof progressAwardSchema>;

export const createAwardRequestSchema = z
  .object({
    id: idSchema,
    kind: awardKindSchema,
    toBeltId: idSchema
      .optional()
      .describe('For kind `belt`. Defaults to the next belt of the ladder.'),
  })
  .meta({ id: 'CreateAwardRequest' });

const newAwardSchema = z
  .object({ ...createAwardRequestSchema.shape, studentId: idSchema })
  .meta({ id: 'NewAward' });
export type NewAward = z.output<typeof newAwardSchema>;

export const createAwardsRequestSchema = z
  .object({
    awards: z
      .array(newAwardSchema)
      .min(1)
      .max(LIMITS.batchMaxSize)
      .refine(
        awards => hasUniqueValues(awards.map(award => award.studentId)),
        'must not repeat a studentId',
      ),
  })
  .meta({ id: 'CreateAwardsRequest' });

export const awardListSchema = z
  .object({ awards: z.array(progressAwardSchema) })
  .meta({ id: 'AwardList' });
export const awardParamsSchema = z.object({ id: idSchema, awardId: idSchema });
