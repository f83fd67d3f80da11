import type { TFunction } from 'i18next';
import { z } from 'zod';

// Schemas for text fields, with messages in the users' language.

export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.required'))
    .max(maxLength, t('common.validation.maxLength', { max: maxLength }));
}

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email(t('common.validation.email')));
}

export function createIntegerSchema(
  t: TFunction,
  min: number,
  max: number,
): z.ZodType<number, string> {
  const message = t('common.validation.integerRange', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(value => value >= min && value <= max, message);
}

/** A blank field gives null. */
export function createOptionalIntegerSchema(
  t: TFunction,
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : text))
    .pipe(createIntegerSchema(t, min, max).nullable());
}
