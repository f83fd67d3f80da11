import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { escapeLeadingApostrophe } from './formula-escaping.js';

export type CsvRow = (string | number)[];

function formatRows(rows: CsvRow[], hasByteOrderMark: boolean): string {
  return stringify(rows, {
    // Excel reads a file as UTF-8 only when it starts with the mark.
    bom: hasByteOrderMark,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where the list separator is a semicolon, Excel would start a cell, perhaps a formula, after one.
    quoted_match: /[;\t|]/,
    cast: { string: escapeLeadingApostrophe },
  });
}

/** Requests the next of `pages` only when the client has taken the previous one. */
export function createCsvStream(
  titles: string[],
  pages: AsyncIterable<CsvRow[]> | CsvRow[][],
): Readable {
  async function* generateChunks(): AsyncGenerator<string> {
    yield formatRows([titles], true);
    for await (const rows of pages) {
      yield formatRows(rows, false);
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
