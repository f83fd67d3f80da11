import { getNameKey, listTerms } from './text-keys.js';

const LIST_MARKER_PATTERN = /^(\d{1,4}[.)]|[-*•]) (?=\p{L})/u;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;
const NAME_PART_PATTERN = /^[\p{L}\p{M} .'’()"-]+$/u;
const PARTICLES = new Set(
  listTerms('da, das, de, del, der, di, do, dos, e, la, van, von, y'),
);
const NOT_A_NAME_PATTERNS = [
  /^(grand |sub)?totals?\b/i,
  /^(generated|exported|printed|report|source|page \d)\b/i,
  /^\d+ (students|members|rows|records)\b/i,
  /^[#*]/,
  /^[^\p{L}\p{N}]+$/u,
  /^\S+@\S+\.\S+$/,
  /^[\d(][\d ()/.-]*$/,
];

/** Turns "Silva, Lucas" into "Lucas Silva", and leaves "John Smith, Jr." as it is. */
function reorderLastFirst(name: string): string {
  const parts = name.split(',').map(part => part.trim());
  const suffixes = parts.filter(part => SUFFIX_PATTERN.test(part));
  const names = parts.filter(part => !SUFFIX_PATTERN.test(part));
  return names.length === 2 && names.every(part => NAME_PART_PATTERN.test(part))
    ? [...names.reverse(), ...suffixes].join(' ')
    : name;
}

export function parseFullName(text: string): string {
  return reorderLastFirst(
    text.replace(LIST_MARKER_PATTERN, '').replace(/ ?[,;]$/, ''),
  );
}

/** A "Name" column beside a "Last Name" column holds either the first name or the full one. */
export function appendLastName(name: string, lastName: string): string {
  const fullName = parseFullName(name);
  return getNameKey(fullName).endsWith(` ${getNameKey(lastName)}`)
    ? fullName
    : `${name} ${lastName}`.trim();
}

/** False for a report's footer, and for an email address, a phone number or a date. */
export function isPlausibleName(name: string): boolean {
  return !NOT_A_NAME_PATTERNS.some(pattern => pattern.test(name));
}

/** True when the program that wrote the file put every name in capitals, or none. */
export function isSingleCase(names: string[]): boolean {
  const text = names.join('');
  return text === text.toUpperCase() || text === text.toLowerCase();
}

function capitalizeWord(word: string, index: number, words: string[]): string {
  if (index > 0 && /^(ii|iii|iv)$/.test(word)) {
    return word.toUpperCase();
  }
  if (index > 0 && index < words.length - 1 && PARTICLES.has(word)) {
    return word;
  }
  return word.replace(/(?<=^|^mc|[-'’.("])\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

export function capitalizeName(name: string): string {
  return /^\p{L}/u.test(name) && NAME_PART_PATTERN.test(name)
    ? name.toLowerCase().split(' ').map(capitalizeWord).join(' ')
    : name;
}
