import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../db/database.js';
import { authSessions, devices } from '../db/schema.js';
import { requireRow } from '../http/api-error.js';
import type { Device } from './device-schemas.js';

// Devices are not in the snapshot, so these writes leave the gym's revision alone.

function matchDevice(gymId: string, deviceId: string): SQL | undefined {
  return and(eq(devices.gymId, gymId), eq(devices.deviceId, deviceId));
}

/** A new sign-in readmits a revoked device. Its earlier sign-ins stay revoked. */
export async function registerDevice(
  executor: Executor,
  device: Device,
): Promise<Device> {
  return getOnlyRow(
    await executor
      .insert(devices)
      .values(device)
      .onConflictDoUpdate({
        target: [devices.gymId, devices.deviceId],
        set: { lastSeen: device.lastSeen, revokedAt: null },
      })
      .returning(),
  );
}

export async function updateLastSeen(
  executor: Executor,
  gymId: string,
  deviceId: string,
  now: Date,
): Promise<void> {
  await executor
    .update(devices)
    .set({ lastSeen: now })
    .where(matchDevice(gymId, deviceId));
}

export function listDevices(
  executor: Executor,
  gymId: string,
): Promise<Device[]> {
  return executor
    .select()
    .from(devices)
    .where(and(eq(devices.gymId, gymId), isNull(devices.revokedAt)))
    .orderBy(desc(devices.lastSeen), devices.deviceId);
}

export async function renameDevice(
  executor: Executor,
  gymId: string,
  deviceId: string,
  name: string,
): Promise<Device> {
  const rows = await executor
    .update(devices)
    .set({ name })
    .where(matchDevice(gymId, deviceId))
    .returning();
  return requireRow(rows, 'device', deviceId);
}

export async function revokeDevice(
  transaction: Executor,
  gymId: string,
  deviceId: string,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .update(devices)
    .set({ revokedAt: now })
    .where(matchDevice(gymId, deviceId))
    .returning();
  requireRow(rows, 'device', deviceId);
  await transaction
    .update(authSessions)
    .set({ revokedAt: now })
    .where(
      and(eq(authSessions.gymId, gymId), eq(authSessions.deviceId, deviceId)),
    );
}
