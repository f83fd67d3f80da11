import type { Executor } from '../db/database.js';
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

/**
 * Makes the gym's ladder equal to `entries`. An entry with no id takes over a belt of the same name
 * that no other entry lists, so repeating a request keeps the same belts.
 */
export async function replaceLadder(
  transaction: Executor,
  gymId: string,
  entries: (BeltFields & { id?: string })[],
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
    await deleteBelt(transaction, gymId, belt.id, now);
  }
  for (const fields of newEntries) {
    await createBelt(transaction, gymId, fields);
  }
  return listBelts(transaction, gymId);
}
