import { z } from 'zod';
import { LIMITS } from '../limits.js';

// PostgreSQL rejects NUL, and an unpaired surrogate has no UTF-8 form.
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;
const YEAR_RANGE_MESSAGE = `year must be from ${LIMITS.yearMin} to ${LIMITS.yearMax}`;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= LIMITS.yearMin && year <= LIMITS.yearMax;
}

/** A non-empty string with no control characters. */
export function createStringSchema(
  maxLength: number,
  baseSchema = z.string(),
): z.ZodString {
  return baseSchema
    .min(1)
    .max(maxLength)
    .refine(
      value => !FORBIDDEN_CHARACTER_PATTERN.test(value),
      'must not contain control characters',
    );
}

/** Normalizes to NFC, trims, and replaces each run of white space with one space. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize();
}

/** Text that a person typed. The length is checked after `normalizeText`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createStringSchema(maxLength, z.string().overwrite(normalizeText));
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const clientIdSchema = idSchema
  .optional()
  .describe('Made by the client, so that a retry saves once.');
export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

// Replies hold values from typed columns, so their formats are documented without being checked again.
export const replyIdSchema = z.string().meta({ format: 'uuid' });
export const replyDateSchema = z.string().meta({ format: 'date' });
export const replyTimeSchema = z
  .string()
  .describe('HH:mm in the time zone of the gym.');
export const replyTimestampSchema = z.date();

export function hasUniqueValues(values: unknown[]): boolean {
  const definedValues = values.filter(value => value !== undefined);
  return new Set(definedValues).size === definedValues.length;
}
