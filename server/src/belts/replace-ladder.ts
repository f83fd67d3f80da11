import type { Executor } from '../db/database.js';
import { ApiError } from '../http/api-error.js';
import {
  createBelt,
  deleteBelt,
  listBelts,
  requireBelt,
  updateBelt,
} from './belt-queries.js';
import type { Belt, BeltFields } from './belt-schemas.js';

const OPTIONAL_FIELD_DEFAULTS = {
  accentColorHex: null,
  classesPerStripe: null,
  classesBeforePromotion: null,
};

interface LadderEdit {
  belts: (BeltFields & { id?: string })[];
  /** When given, no other belt may be deleted. */
  knownBeltIds: string[] | undefined;
}

/**
 * Makes the gym's ladder equal to `entries`. An entry with no id takes over a belt of the same name
 * that no other entry lists, so repeating a request keeps the same belts.
 */
export async function replaceLadder(
  transaction: Executor,
  gymId: string,
  { belts: entries, knownBeltIds }: LadderEdit,
  now: Date,
): Promise<Belt[]> {
  const ladder = await listBelts(transaction, gymId);
  const unlistedBelts = new Set(
    ladder.filter(belt => !entries.some(entry => entry.id === belt.id)),
  );
  const newEntries: BeltFields[] = [];

  for (const [index, { id, ...fields }] of entries.entries()) {
    const belt = id
      ? requireBelt(ladder, id, `belts.${index}.id`)
      : [...unlistedBelts].find(candidate => candidate.name === fields.name);
    if (belt) {
      unlistedBelts.delete(belt);
      await updateBelt(transaction, gymId, belt.id, {
        ...OPTIONAL_FIELD_DEFAULTS,
        ...fields,
      });
    } else {
      newEntries.push(fields);
    }
  }
  // Deleting comes before creating, so that a full ladder can be replaced within the limit.
  for (const belt of unlistedBelts) {
    if (knownBeltIds && !knownBeltIds.includes(belt.id)) {
      throw new ApiError(
        'ladder_changed',
        `beltId ${belt.id} is in neither belts nor knownBeltIds`,
      );
    }
    await deleteBelt(transaction, gymId, belt.id, now);
  }
  for (const fields of newEntries) {
    await createBelt(transaction, gymId, fields);
  }
  return listBelts(transaction, gymId);
}
