import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../db/database.js';
import { belts, students } from '../db/schema.js';
import {
  ApiError,
  assertWithinLimit,
  createFieldError,
  requireRow,
} from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import type { Belt, BeltFields } from './belt-schemas.js';

function matchBelts(gymId: string, beltId?: string): SQL | undefined {
  return and(
    eq(belts.gymId, gymId),
    isNull(belts.deletedAt),
    beltId ? eq(belts.id, beltId) : undefined,
  );
}

/** The ladder, lowest belt first. A deleted belt keeps its row for the history, and is left out here. */
export function listBelts(executor: Executor, gymId: string): Promise<Belt[]> {
  return executor
    .select()
    .from(belts)
    .where(matchBelts(gymId))
    .orderBy(belts.order, belts.name, belts.id);
}

/** Throws 400 for `field` when `beltId` is not in `ladder`. */
export function requireBelt(
  ladder: Belt[],
  beltId: string,
  field: string,
): Belt {
  const belt = ladder.find(candidate => candidate.id === beltId);
  if (!belt) {
    throw createFieldError(
      field,
      `belt ${beltId} does not exist in this gym`,
      'unknown_belt',
    );
  }
  return belt;
}

async function assertNoHolders(
  transaction: Executor,
  belt: Belt,
  code: 'belt_in_use' | 'belt_stripes_in_use',
  holderFilter?: SQL,
): Promise<void> {
  const studentCount = await transaction.$count(
    students,
    and(
      eq(students.gymId, belt.gymId),
      eq(students.beltId, belt.id),
      isNull(students.deletedAt),
      holderFilter,
    ),
  );
  if (studentCount > 0) {
    throw new ApiError(
      code,
      `the change to beltId ${belt.id} invalidates the rank of ${studentCount} students`,
      {
        details: { beltId: belt.id, beltName: belt.name, studentCount },
      },
    );
  }
}

export async function createBelt(
  transaction: Executor,
  gymId: string,
  fields: BeltFields,
): Promise<Belt> {
  assertWithinLimit(
    'belts',
    (await transaction.$count(belts, matchBelts(gymId))) + 1,
    LIMITS.beltsPerGymMax,
  );
  return getOnlyRow(
    await transaction
      .insert(belts)
      .values({ ...fields, gymId })
      .returning(),
  );
}

export async function updateBelt(
  transaction: Executor,
  gymId: string,
  beltId: string,
  changes: Partial<BeltFields>,
): Promise<Belt> {
  const rows = await transaction
    .update(belts)
    .set({ ...changes, gymId })
    .where(matchBelts(gymId, beltId))
    .returning();
  const belt = requireRow(rows, 'belt', beltId);
  await assertNoHolders(
    transaction,
    belt,
    'belt_stripes_in_use',
    gt(students.stripes, belt.maxStripes),
  );
  return belt;
}

export async function deleteBelt(
  transaction: Executor,
  gymId: string,
  beltId: string,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .update(belts)
    .set({ deletedAt: now })
    .where(matchBelts(gymId, beltId))
    .returning();
  await assertNoHolders(
    transaction,
    requireRow(rows, 'belt', beltId),
    'belt_in_use',
  );
}
