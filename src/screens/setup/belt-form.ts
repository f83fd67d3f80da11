import type { TFunction } from 'i18next';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { API_LIMITS } from '../../constants/api-limits.generated';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../i18n/field-schemas';
import type { Student } from '../../types/api';
import {
  countHoldersAbove,
  parseColorCode,
  type BeltFields,
} from '../../utils/ladder';
import { normalizeName } from '../../utils/names';

export interface BeltValues {
  name: string;
  colorHex: string;
  accentColorHex: string | null;
  maxStripes: number;
  classesPerStripe: string;
  classesBeforePromotion: string;
}

export type BeltForm = UseFormReturn<BeltValues, unknown, BeltFields>;
export type BeltControl = Control<BeltValues, unknown, BeltFields>;

export function getInitialBeltValues(belt: BeltFields): BeltValues {
  return {
    name: belt.name,
    colorHex: belt.colorHex,
    accentColorHex: belt.accentColorHex,
    maxStripes: belt.maxStripes,
    classesPerStripe: String(belt.classesPerStripe ?? ''),
    classesBeforePromotion: String(belt.classesBeforePromotion ?? ''),
  };
}

export function createBeltSchema(
  t: TFunction,
  otherBeltNames: string[],
  holders: Student[],
): z.ZodType<BeltFields, BeltValues> {
  const takenNames = otherBeltNames.map(normalizeName);
  const colorSchema = z
    .string()
    .transform(parseColorCode)
    .pipe(z.string(t('setup.belt.colorCodeInvalid')));
  return z.object({
    name: createTextSchema(t, API_LIMITS.beltNameMaxLength).refine(
      name => !takenNames.includes(normalizeName(name)),
      t('setup.belt.nameTaken'),
    ),
    colorHex: colorSchema,
    accentColorHex: colorSchema.nullable(),
    maxStripes: z.number().superRefine((maxStripes, context) => {
      const count = countHoldersAbove(holders, maxStripes);
      if (count > 0) {
        context.addIssue(t('setup.belt.stripesInUse', { count }));
      }
    }),
    classesPerStripe: createOptionalIntegerSchema(
      t,
      API_LIMITS.classesPerStripeMin,
      API_LIMITS.classesPerStripeMax,
    ),
    classesBeforePromotion: createOptionalIntegerSchema(
      t,
      API_LIMITS.classesBeforePromotionMin,
      API_LIMITS.classesBeforePromotionMax,
    ),
  });
}
