import { z } from 'zod';

export const operationSchema = z.object({
  opId: z.string(),
  /** The position in the gym's queue. Timestamps cannot order it, because the device clock may change. */
  sequence: z.number(),
  type: z.enum(['create', 'undo']),
  checkInId: z.string(),
  payload: z.object({
    gymId: z.string(),
    sessionId: z.string(),
    studentId: z.string(),
    deviceId: z.string(),
    /** On the device clock: `createdAt` for a create, and `undoneAt` for an undo. */
    occurredAt: z.iso.datetime(),
  }),
  attempts: z.number(),
  /** The API's error code once the operation is set aside. */
  lastError: z.string().nullable(),
  /** Once acknowledged, the first revision that is known to include the operation. */
  acknowledgedRevision: z.number().nullable(),
});

export type Operation = z.infer<typeof operationSchema>;

export function isSetAside(operation: Operation): boolean {
  return operation.lastError !== null;
}

export function isAcknowledged(operation: Operation): boolean {
  return operation.acknowledgedRevision !== null;
}

export function isPending(operation: Operation): boolean {
  return !isAcknowledged(operation) && !isSetAside(operation);
}

export function isIncludedInRevision(
  { acknowledgedRevision }: Operation,
  revision: number,
): boolean {
  return acknowledgedRevision !== null && acknowledgedRevision <= revision;
}
