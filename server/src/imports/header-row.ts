import { findTitleRole, isGenericNameTitle } from './column-titles.js';

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export const HEADER_SEARCH_ROW_COUNT = 30;

const GENERIC_TITLE_SCORE = 0.5;

/** Blank rows are dropped; the others keep their numbers. */
export function createTableRows(records: string[][]): TableRow[] {
  return records.flatMap((cells, index) =>
    cells.some(cell => cell.trim() !== '')
      ? [{ rowNumber: index + 1, cells }]
      : [],
  );
}

/** Counts the known titles in a row. "Active" alone is a value as often as a title. */
export function scoreHeader(row: TableRow | undefined): number {
  const cells = row?.cells ?? [];
  const roles = new Set(cells.flatMap(cell => findTitleRole(cell) ?? []));
  const hasGenericTitle = isGenericNameTitle(cells[0] ?? '');
  if (roles.size === 1 && roles.has('status') && !hasGenericTitle) {
    return 0;
  }
  return roles.size + (hasGenericTitle ? GENERIC_TITLE_SCORE : 0);
}

/** The row with the most known titles, which passes over a report's heading. */
export function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  let bestRow: TableRow | undefined;
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    if (scoreHeader(row) > scoreHeader(bestRow)) {
      bestRow = row;
    }
  }
  return bestRow;
}
