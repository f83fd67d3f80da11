import { INDEX_LETTERS, type RosterEntry } from './names';

/** Maps each letter that has students to the index of its first one. `roster` is sorted. */
export function indexFirstEntries(roster: RosterEntry[]): Map<string, number> {
  const firstIndexes = new Map<string, number>();
  roster.forEach(({ indexLetter }, index) => {
    if (!firstIndexes.has(indexLetter)) {
      firstIndexes.set(indexLetter, index);
    }
  });
  return firstIndexes;
}

/** A letter with no students leads to the next one that has some, or else to the last one. */
export function findNearestLetter(
  firstIndexes: Map<string, number>,
  letter: string,
): string | undefined {
  const followingLetters = INDEX_LETTERS.slice(INDEX_LETTERS.indexOf(letter));
  return (
    followingLetters.find(candidate => firstIndexes.has(candidate)) ??
    [...firstIndexes.keys()].at(-1)
  );
}
