import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../db/database.js';
import { cancellations } from '../db/schema.js';
import { assertWithinLimit, requireRow } from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import { getSlotRow } from '../slots/slot-queries.js';
import type { Cancellation, NewCancellation } from './cancellation-schemas.js';

export function listCancellations(
  executor: Executor,
  gymId: string,
): Promise<Cancellation[]> {
  return executor
    .select()
    .from(cancellations)
    .where(eq(cancellations.gymId, gymId))
    .orderBy(cancellations.startDate, cancellations.id);
}

export async function createCancellation(
  transaction: Executor,
  gymId: string,
  fields: NewCancellation,
): Promise<Cancellation> {
  if (fields.slotId) {
    await getSlotRow(transaction, gymId, fields.slotId);
  }
  const rows = await transaction
    .insert(cancellations)
    .values({ ...fields, gymId })
    .onConflictDoUpdate({
      target: [cancellations.gymId, cancellations.id],
      set: fields,
    })
    .returning();
  const cancellationCount = await transaction.$count(
    cancellations,
    eq(cancellations.gymId, gymId),
  );
  assertWithinLimit(
    'cancellations',
    cancellationCount,
    LIMITS.cancellationsPerGymMax,
  );
  return getOnlyRow(rows);
}

export async function deleteCancellation(
  transaction: Executor,
  gymId: string,
  id: string,
): Promise<void> {
  const rows = await transaction
    .delete(cancellations)
    .where(and(eq(cancellations.gymId, gymId), eq(cancellations.id, id)))
    .returning();
  requireRow(rows, 'cancellation', id);
}
