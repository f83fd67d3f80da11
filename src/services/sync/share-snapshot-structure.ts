import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Snapshot } from '../../types/api';

/** Matches items by id, because an insertion shifts every later index. */
function shareItems<Item extends { id: string }>(
  previousItems: Item[],
  nextItems: Item[],
): Item[] {
  const previousItemsById = new Map(previousItems.map(item => [item.id, item]));
  const items = nextItems.map(item =>
    copyWithStructuralSharing(previousItemsById.get(item.id), item),
  );
  const isUnchanged =
    items.length === previousItems.length &&
    items.every((item, index) => item === previousItems[index]);
  return isUnchanged ? previousItems : items;
}

/** Equals `next`, but reuses every unchanged object of `previous`, so that its components do not re-render. */
export function shareSnapshotStructure(
  previous: Snapshot,
  next: Snapshot,
): Snapshot {
  return {
    ...next,
    gym: copyWithStructuralSharing(previous.gym, next.gym),
    belts: shareItems(previous.belts, next.belts),
    students: shareItems(previous.students, next.students),
    slots: shareItems(previous.slots, next.slots),
    cancellations: shareItems(previous.cancellations, next.cancellations),
    sessions: shareItems(previous.sessions, next.sessions),
  };
}
