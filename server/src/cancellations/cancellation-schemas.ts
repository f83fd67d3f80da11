import { z } from 'zod';
import {
  clientIdSchema,
  dateSchema,
  idSchema,
  replyDateSchema,
  replyIdSchema,
} from '../http/field-schemas.js';

export const cancellationSchema = z
  .object({
    id: replyIdSchema,
    slotId: replyIdSchema.nullable().describe('Null cancels every class.'),
    startDate: replyDateSchema,
    endDate: replyDateSchema.describe('Inclusive.'),
  })
  .meta({ id: 'Cancellation' });
export type Cancellation = z.output<typeof cancellationSchema>;

export const createCancellationRequestSchema = z
  .object({
    id: clientIdSchema,
    slotId: idSchema.nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(range => range.startDate <= range.endDate, {
    path: ['endDate'],
    message: 'must not be before startDate',
  })
  .meta({ id: 'CreateCancellationRequest' });
export type NewCancellation = z.output<typeof createCancellationRequestSchema>;
