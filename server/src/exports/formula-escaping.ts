/** The characters that csv-stringify escapes with an apostrophe, after one or more apostrophes. */
const ESCAPED_FORMULA_PATTERN = /^'+[=+\-@\t\r＝＋－＠]/;

/** Text that only looks escaped gains an apostrophe too, so that `unescapeFormula` restores it. */
export function escapeLeadingApostrophe(text: string): string {
  return ESCAPED_FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
