import { zipSync } from 'fflate';
import readXlsxFile, {
  type CellValue,
  type Sheet,
} from 'read-excel-file/universal';
import { ApiError } from '../http/api-error.js';
import { createTableRows, type TableRow } from './header-row.js';
import { createFileError } from './import-errors.js';
import { MAX_COLUMN_COUNT } from './import-limits.js';
import { readTextTable } from './read-text-table.js';
import { unpackWorkbook } from './unpack-workbook.js';

export interface RosterSheet {
  /** Empty for a text file. */
  name: string;
  rows: TableRow[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    // Repacked without compression, so the reader sees only the entries that were measured.
    return await readXlsxFile(zipSync(unpackWorkbook(bytes), { level: 0 }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createFileError('workbook_unreadable');
  }
}

function formatCell(cell: CellValue | null): string {
  return cell instanceof Date
    ? (cell.toJSON() ?? '').slice(0, 10)
    : String(cell ?? '');
}

async function readAllSheets(bytes: Buffer): Promise<RosterSheet[]> {
  if (!bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return [{ name: '', rows: readTextTable(bytes) }];
  }
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: createTableRows(data.map(cells => cells.map(formatCell))),
  }));
}

/** Reads a CSV, TSV or .xlsx file, or a list of names, and returns the sheets that hold any text. */
export async function readSheets(bytes: Buffer): Promise<RosterSheet[]> {
  if (bytes.length === 0) {
    return [];
  }
  const sheets = await readAllSheets(bytes);
  const isTooWide = sheets.some(sheet =>
    sheet.rows.some(row => row.cells.length > MAX_COLUMN_COUNT),
  );
  if (isTooWide) {
    throw createFileError('too_many_columns');
  }
  return sheets.filter(sheet => sheet.rows.length > 0);
}
