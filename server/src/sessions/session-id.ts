import { z } from 'zod';
import { dateSchema, idSchema } from '../http/field-schemas.js';

export interface SessionKey {
  slotId: string;
  date: string;
}

export function formatSessionId(slotId: string, date: string): string {
  return `${slotId}_${date}`;
}

export const sessionIdSchema = z
  .string()
  .transform((sessionId, context): SessionKey => {
    const [slotId = '', date = '', ...otherParts] = sessionId
      .toLowerCase()
      .split('_');
    if (
      otherParts.length > 0 ||
      !idSchema.safeParse(slotId).success ||
      !dateSchema.safeParse(date).success
    ) {
      context.addIssue('must be <slotId>_<yyyy-MM-dd>');
    }
    return { slotId, date };
  })
  .describe('<slotId>_<yyyy-MM-dd>');
