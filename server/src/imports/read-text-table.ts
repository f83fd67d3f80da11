import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import {
  createTableRows,
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  scoreHeader,
  type TableRow,
} from './header-row.js';
import { createFileError } from './import-errors.js';
import { MAX_COLUMN_COUNT } from './import-limits.js';
import { looksLikeRank } from './parse-rank.js';

/** What Excel, Numbers and Google Sheets write. A short file fits too many others by chance. */
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (encoding === null) {
    throw createFileError('file_unsupported');
  }
  return iconv.decode(bytes, encoding);
}

function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    skipEmptyLines: 'greedy',
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  const records = data.map(cells => cells.slice(0, MAX_COLUMN_COUNT));
  return scoreHeader(findHeaderRow(createTableRows(records)));
}

/** Known titles decide first, because a heading or "Last, First" names mislead a guess from cell counts. */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  const bestScore = Math.max(...scores);
  return Papa.parse(text, {
    delimitersToGuess: DELIMITERS.filter(
      (_delimiter, index) => scores[index] === bestScore,
    ),
    delimiter:
      scores.indexOf(bestScore) === scores.lastIndexOf(bestScore)
        ? DELIMITERS[scores.indexOf(bestScore)]
        : undefined,
    skipEmptyLines: 'greedy',
    preview: HEADER_SEARCH_ROW_COUNT,
  }).meta.delimiter;
}

/** True when the commas of a one-column list belong to "Last, First" names. */
function isNameList(rows: TableRow[]): boolean {
  const secondCells = rows.flatMap(row => row.cells.slice(1, 2));
  const dataCells = secondCells.filter(
    cell => looksLikeRank(cell) || /[\d@]/.test(cell),
  );
  return (
    rows.every(row => row.cells.length <= 2) &&
    secondCells.every(cell => cell === '' || cell.startsWith(' ')) &&
    dataCells.length * 2 < secondCells.length &&
    (findHeaderRow(rows)?.cells.length ?? 1) === 1
  );
}

export function readTextTable(bytes: Buffer): TableRow[] {
  // A file edited in two programs mixes line endings, and papaparse expects one kind.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });

  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw createFileError('quote_unclosed', (quoteError.row ?? 0) + 1);
  }

  const rows = createTableRows(data);
  if (delimiter === ',' && isNameList(rows)) {
    return rows.map(row => ({ ...row, cells: [row.cells.join(',')] }));
  }
  return rows;
}
