import type { Student } from '../types/api';
import { getSortKey, type RosterEntry } from './names';

/** Another student whose name differs at most in case, accents and punctuation. An active one is preferred. */
export function findNamesake(
  roster: RosterEntry[],
  { id, displayName }: Pick<Student, 'id' | 'displayName'>,
): Student | undefined {
  if (displayName.trim() === '') {
    return undefined;
  }
  const sortKey = getSortKey(displayName);
  const namesakes = roster
    .filter(entry => entry.sortKey === sortKey && entry.student.id !== id)
    .map(entry => entry.student);
  return namesakes.find(student => student.active) ?? namesakes[0];
}
