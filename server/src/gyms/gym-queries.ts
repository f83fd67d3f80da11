import { eq } from 'drizzle-orm';
import { hashPin } from '../auth/secrets.js';
import { getOnlyRow, type Executor } from '../db/database.js';
import { gyms } from '../db/schema.js';

export type GymRow = typeof gyms.$inferSelect;

export async function getGym(
  executor: Executor,
  gymId: string,
): Promise<GymRow> {
  return getOnlyRow(
    await executor.select().from(gyms).where(eq(gyms.id, gymId)),
  );
}

export async function updateGym(
  transaction: Executor,
  gymId: string,
  changes: Partial<GymRow>,
): Promise<GymRow> {
  return getOnlyRow(
    await transaction
      .update(gyms)
      .set(changes)
      .where(eq(gyms.id, gymId))
      .returning(),
  );
}

export function updateStaffPin(
  transaction: Executor,
  gymId: string,
  staffPin: string,
): Promise<GymRow> {
  return updateGym(transaction, gymId, {
    staffPinHash: hashPin(staffPin),
    staffPinLength: staffPin.length,
  });
}
