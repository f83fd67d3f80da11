import {
  findTitleRole,
  isGenericNameTitle,
  isPrivateTitle,
} from './column-titles.js';
import { findHeaderRow, type TableRow } from './header-row.js';
import type { ColumnRole, ImportColumn } from './import-schemas.js';
import { looksLikeRank } from './parse-rank.js';
import { cleanText, getNameKey, shortenText } from './text-keys.js';

export interface LayoutChoices {
  /** 0 when the file has no header. */
  headerRow?: number | undefined;
  /** By column index. */
  columnRoles?: ColumnRole[] | undefined;
}

export interface ColumnLayout {
  header: TableRow | undefined;
  dataRows: TableRow[];
  /** By column index. */
  roles: ColumnRole[];
}

const SAMPLE_COUNT = 3;
const SAMPLE_SEARCH_ROW_COUNT = 50;
const PRIVATE_VALUE_PATTERN = /@|(\d\D{0,2}){5}/;

/** Also removes the quotes of `Erin, "Blue"`, which CSV treats as text because of the space. */
export function getCellText(row: TableRow | undefined, index: number): string {
  const text = cleanText(row?.cells[index] ?? '');
  return /^"([^"]*)"$/.exec(text)?.[1]?.trim() ?? text;
}

function listColumnValues(rows: TableRow[], index: number): string[] {
  return rows.map(row => getCellText(row, index));
}

function countFilledColumns(rows: TableRow[]): number {
  return rows.reduce(
    (count, row) =>
      Math.max(count, row.cells.findLastIndex(cell => cell.trim() !== '') + 1),
    0,
  );
}

/** An empty or repeated column leaves no doubt about which column holds the role. */
function ignoreRedundantColumns(
  roles: ColumnRole[],
  dataRows: TableRow[],
): ColumnRole[] {
  const contents = roles.map((role, index) =>
    role === 'ignore' || roles.indexOf(role) === roles.lastIndexOf(role)
      ? undefined
      : getNameKey(listColumnValues(dataRows, index).join('|')),
  );
  return roles.map((role, index) => {
    const content = contents[index];
    const isRedundant =
      content !== undefined &&
      (/^\|*$/.test(content) ||
        contents.some(
          (other, otherIndex) =>
            otherIndex < index &&
            roles[otherIndex] === role &&
            other === content,
        ));
    return isRedundant ? 'ignore' : role;
  });
}

function detectTitledRoles(
  header: TableRow,
  dataRows: TableRow[],
): ColumnRole[] {
  const roles = header.cells.map(title => findTitleRole(title) ?? 'ignore');
  if (roles.includes('firstName') && roles.includes('lastName')) {
    // Beside them, "Name" repeats both or names somebody else.
    return ignoreRedundantColumns(
      roles.map(role => (role === 'name' ? 'ignore' : role)),
      dataRows,
    );
  }
  const genericIndex = header.cells.findIndex(isGenericNameTitle);
  if (!roles.includes('name') && genericIndex >= 0) {
    roles[genericIndex] = 'name';
  }
  return ignoreRedundantColumns(roles, dataRows);
}

/** With no titles, only a list of names, or of names and ranks, is certain. */
function detectUntitledRoles(rows: TableRow[]): ColumnRole[] {
  const columnCount = countFilledColumns(rows);
  if (columnCount === 1) {
    return ['name'];
  }
  const isRankList =
    columnCount === 2 &&
    listColumnValues(rows, 1).every(text => text === '' || looksLikeRank(text));
  return isRankList ? ['name', 'rank'] : [];
}

export function findColumnLayout(
  rows: TableRow[],
  choices: LayoutChoices,
): ColumnLayout {
  const header =
    choices.headerRow === undefined
      ? findHeaderRow(rows)
      : rows.find(row => row.rowNumber === choices.headerRow);
  const dataRows = rows.filter(row => row.rowNumber > (header?.rowNumber ?? 0));
  const roles =
    choices.columnRoles ??
    (header
      ? detectTitledRoles(header, dataRows)
      : detectUntitledRoles(dataRows));
  return { header, dataRows, roles };
}

export function findColumnProblem(
  roles: ColumnRole[],
): 'name_column_missing' | 'columns_ambiguous' | null {
  const usedRoles = roles.filter(role => role !== 'ignore');
  if (!usedRoles.includes('name') && !usedRoles.includes('firstName')) {
    return 'name_column_missing';
  }
  return new Set(usedRoles).size < usedRoles.length
    ? 'columns_ambiguous'
    : null;
}

function listSamples(rows: TableRow[], index: number): string[] {
  const samples = new Set<string>();
  for (const row of rows) {
    const text = getCellText(row, index);
    if (text !== '' && !PRIVATE_VALUE_PATTERN.test(text)) {
      samples.add(shortenText(text));
    }
    if (samples.size === SAMPLE_COUNT) {
      break;
    }
  }
  return [...samples];
}

/** Describes each column, in file order, so that staff can correct its role. */
export function describeColumns(layout: ColumnLayout): ImportColumn[] {
  const { header, dataRows, roles } = layout;
  const length = countFilledColumns(header ? [header, ...dataRows] : dataRows);
  const sampleRows = dataRows.slice(0, SAMPLE_SEARCH_ROW_COUNT);
  return Array.from({ length }, (_item, index) => {
    const title = shortenText(getCellText(header, index));
    const role = roles[index] ?? 'ignore';
    const isPrivate = role === 'ignore' && isPrivateTitle(title);
    return {
      title,
      role,
      samples: isPrivate ? [] : listSamples(sampleRows, index),
    };
  });
}
