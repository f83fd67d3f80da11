import { normalizeText } from '../http/field-schemas.js';
import { MAX_QUOTED_TEXT_LENGTH } from './import-limits.js';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼ`´]/g;
const WORDS = /[\p{L}\p{M}\p{N}]+/gu;

/** Gives text that the API accepts as a name: NFC, single spaces and no control characters. */
export function sanitizeText(text: string): string {
  return normalizeText(text.replace(/[\p{Cc}\p{Cs}]/gu, ' '));
}

/** Also drops the invisible characters that text copied from a web page carries. */
export function cleanText(text: string): string {
  return sanitizeText(text.replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, ''));
}

/** Cuts text that a reply quotes. */
export function shortenText(text: string): string {
  return sanitizeText(text.slice(0, MAX_QUOTED_TEXT_LENGTH));
}

/** Equal for names that differ only in case, accents, spacing or the kind of apostrophe. */
export function getNameKey(text: string): string {
  return cleanText(text)
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return getNameKey(text).match(WORDS) ?? [];
}

/** Like `getNameKey`, and also drops punctuation and spaces: "Att. Since Test" gives "attsincetest". */
export function getTermKey(text: string): string {
  return splitWords(text).join('');
}

/** Builds a lookup from each term's key to the value that it is listed under. */
export function indexTerms<Value>(
  termsByValue: [Value, string[]][],
): Map<string, Value> {
  return new Map(
    termsByValue.flatMap(([value, terms]) =>
      terms.map((term): [string, Value] => [getTermKey(term), value]),
    ),
  );
}

/** Splits a comma-separated vocabulary, which reads better than a long array. */
export function listTerms(terms: string): string[] {
  return terms.split(',').map(term => term.trim());
}
