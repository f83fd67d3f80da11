import deburr from 'lodash/deburr';
import type { Student } from '../types/api';

export const OTHER_INDEX_LETTER = '#';
export const INDEX_LETTERS = [
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  OTHER_INDEX_LETTER,
];

const APOSTROPHES = /['`´‘’‛′ʹʻʼ]/g;
const WORD_SEPARATORS = /[\s.,()"“”‐-―-]+/g;
const LATIN_INITIAL = /^[a-z]/;
const NON_ASCII = /[^ -~]/;

/** The keys are computed once for each student, because `localeCompare` is slow on Hermes. */
export interface RosterEntry {
  student: Student;
  sortKey: string;
  searchKey: string;
  indexLetter: string;
}

/** Lower case words separated by single spaces, without accents or apostrophes. */
export function normalizeName(name: string): string {
  const lowerCaseName = name.replace(APOSTROPHES, '').toLowerCase();
  // NFD separates the accents; deburr removes them and maps letters such as ø, ł, ß and đ.
  const unaccentedName = NON_ASCII.test(lowerCaseName)
    ? deburr(lowerCaseName.normalize('NFD'))
    : lowerCaseName;
  return unaccentedName.replace(WORD_SEPARATORS, ' ').trim();
}

export function getIndexLetter(name: string): string {
  const normalizedName = normalizeName(name);
  return LATIN_INITIAL.test(normalizedName)
    ? normalizedName.charAt(0).toUpperCase()
    : OTHER_INDEX_LETTER;
}

/** Orders names by code unit, with names outside A–Z last. */
export function getSortKey(name: string): string {
  const normalizedName = normalizeName(name);
  return `${LATIN_INITIAL.test(normalizedName) ? 0 : 1}${normalizedName}`;
}

/** Every word with a leading space. O'Neil yields both "oneil" and "neil". */
function getSearchKey(name: string): string {
  const splitAtApostrophes = name.replace(APOSTROPHES, ' ');
  return splitAtApostrophes === name
    ? ` ${normalizeName(name)}`
    : ` ${normalizeName(name)} ${normalizeName(splitAtApostrophes)}`;
}

export function createRosterEntry(student: Student): RosterEntry {
  return {
    student,
    sortKey: getSortKey(student.displayName),
    searchKey: getSearchKey(student.displayName),
    indexLetter: getIndexLetter(student.displayName),
  };
}

/** Students with the same name are ordered by id, so their tiles never swap. */
export function compareRosterEntries(
  first: RosterEntry,
  second: RosterEntry,
): number {
  if (first.sortKey === second.sortKey) {
    return first.student.id < second.student.id ? -1 : 1;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Each word of `query` must start a word of the name. A blank query returns `roster` itself. */
export function searchRoster<Entry extends Pick<RosterEntry, 'searchKey'>>(
  roster: Entry[],
  query: string,
): Entry[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') {
    return roster;
  }
  // Some scripts have no spaces between words, so a non-Latin term matches at any position.
  const patterns = normalizedQuery
    .split(' ')
    .map(term => (LATIN_INITIAL.test(term) ? ` ${term}` : term));
  return roster.filter(entry =>
    patterns.every(pattern => entry.searchKey.includes(pattern)),
  );
}

export function splitName(name: string): {
  firstName: string;
  remainder: string;
} {
  const [firstName = '', ...otherWords] = name.trim().split(/\s+/);
  return { firstName, remainder: otherWords.join(' ') };
}
