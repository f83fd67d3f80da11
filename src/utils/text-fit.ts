import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

const FULL_WIDTH_CHARACTER = /[mwMW@\u1100-\u11FF\u2E80-\uFFEF]/;
const NARROW_CHARACTER = /[ijlftrI .,'’-]/;
const CAPITAL_LETTER = /[A-ZÀ-ÞА-Я]/;

/** In ems, slightly above the widths of Noto Sans Bold. */
function estimateCharacterWidth(character: string): number {
  if (FULL_WIDTH_CHARACTER.test(character)) {
    return 1;
  }
  if (NARROW_CHARACTER.test(character)) {
    return 0.38;
  }
  return CAPITAL_LETTER.test(character) ? 0.73 : 0.64;
}

export interface FontSizeRange {
  min: number;
  max: number;
}

export interface TextFit {
  fontSize: number;
  /** More than 1 only at the smallest size. */
  lineCount: number;
}

/**
 * The largest size at which `text` fits `width` on one line. It is an estimate,
 * so that a list of fixed-height rows needs no measuring pass.
 */
export function fitText(
  text: string,
  width: number,
  { min, max }: FontSizeRange,
): TextFit {
  const widthEm = sumBy([...text], estimateCharacterWidth);
  const fontSize = clamp(Math.floor(width / widthEm), min, max);
  return { fontSize, lineCount: Math.ceil((widthEm * fontSize) / width) };
}
