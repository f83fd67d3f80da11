import type { ConfirmedRow } from './import-schemas.js';
import { getNameKey } from './text-keys.js';

interface NamedStudent {
  id: string;
  displayName: string;
}

export function groupByName<Item extends { displayName: string }>(
  items: Item[],
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getNameKey(item.displayName);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Counts `students` by name key, under the names that they have once `rows` are saved. */
export function countNamesakes(
  students: NamedStudent[],
  rows: ConfirmedRow[],
): Map<string, number> {
  const renames = new Map(
    rows
      .filter(row => row.changedFields.includes('name'))
      .map(row => [row.studentId, row.displayName]),
  );
  const counts = new Map<string, number>();
  for (const student of students) {
    const key = getNameKey(renames.get(student.id) ?? student.displayName);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the rows that still have to be added. When the gym has more students of a name than the
 * preview saw, a retry or another device has added that many of the rows already.
 */
export function findUnsavedAdditions(
  students: NamedStudent[],
  rows: ConfirmedRow[],
): ConfirmedRow[] {
  const namesakeCounts = countNamesakes(students, rows);
  const additions = groupByName(rows.filter(row => row.studentId === null));
  return [...additions].flatMap(([nameKey, group]) => {
    const savedCount =
      (namesakeCounts.get(nameKey) ?? 0) - group[0].namesakeCount;
    return group.slice(Math.max(0, savedCount));
  });
}
