import { splitStripes } from './parse-rank.js';
import { getTermKey, indexTerms, listTerms } from './text-keys.js';

const PLACEHOLDER_PATTERN = /^([-–—]+|#?n\/?a|null)$/i;
/** Narrower, because Na and Null are real names. */
const NAME_PLACEHOLDER_PATTERN = /^([-–—]+|#?N\/A|n\/a|NULL|null)$/;
/** Matches the separator of "1,234" and "1.234". "7.000" could be 7 or 7,000, so it stays and is refused. */
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^\d{1,3})[., ](?!000)(?=\d{3}(?!\d))/;
/** A spreadsheet may format a whole number as "7.00" or "7,0". */
const COUNT_PATTERN =
  /^'?\+?(\d{1,9})(?:[.,]0{1,2})?(?: ?(?:class(?:es)?|clases?|aulas?))?$/i;

const ACTIVE_BY_STATUS = indexTerms([
  [
    true,
    listTerms(`active, member, student, active member, active student, current,
      enrolled, trial, yes, y, true, 1, activo, activa, alumno, miembro, sí,
      verdadero, ativo, ativa, aluno, membro, sim, verdadeiro`),
  ],
  [
    false,
    listTerms(`inactive, not active, frozen, freeze, on hold, hold, paused, suspended,
      canceled, cancelled, expired, former, former member, former student, ex-member,
      alumni, archived, deactivated, terminated, no, n, false, 0, inactivo, inactiva,
      baja, congelado, cancelado, cancelada, suspendido, falso, inativo, inativa,
      trancado, trancada, suspenso, não`),
  ],
]);

/** Exports write "-" or "N/A" where they have no value. */
export function clearPlaceholder(text: string): string {
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

export function clearNamePlaceholder(text: string): string {
  return NAME_PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns undefined when `text` is not a whole number. */
export function parseCount(text: string): number | undefined {
  const plainText = text
    .normalize('NFKC')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '');
  const digits = COUNT_PATTERN.exec(plainText)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Takes "2" or "2 stripes", and returns undefined for anything else. */
export function parseStripes(text: string): number | undefined {
  const { beltText, stripes } = splitStripes(text);
  return beltText === '' ? stripes : parseCount(text);
}

/** Returns undefined when `text` is not a known status. */
export function parseActive(text: string): boolean | undefined {
  return ACTIVE_BY_STATUS.get(getTermKey(text));
}
