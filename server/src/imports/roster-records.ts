import { unescapeFormula } from '../exports/formula-escaping.js';
import { type ColumnLayout, getCellText } from './column-layout.js';
import type { TableRow } from './header-row.js';
import type { ColumnRole } from './import-schemas.js';
import {
  appendLastName,
  capitalizeName,
  isPlausibleName,
  isSingleCase,
  parseFullName,
} from './parse-name.js';
import { clearNamePlaceholder, clearPlaceholder } from './parse-values.js';
import { sanitizeText } from './text-keys.js';

/** The text of the columns that an import uses. Every other cell is dropped here. */
export interface RosterRecord {
  rowNumber: number;
  displayName: string;
  studentId: string;
  rank: string;
  stripes: string;
  classCount: string;
  status: string;
  defect: 'not_a_student' | 'extra_cells' | undefined;
}

function hasExtraCells(row: TableRow, header: TableRow | undefined): boolean {
  return row.cells
    .slice(header?.cells.length ?? Infinity)
    .some(cell => cell.trim() !== '');
}

function getRoleText(
  row: TableRow,
  roles: ColumnRole[],
  role: ColumnRole,
): string {
  return unescapeFormula(getCellText(row, roles.indexOf(role)));
}

function parseDisplayName(row: TableRow, roles: ColumnRole[]): string {
  function getName(role: ColumnRole): string {
    return clearNamePlaceholder(getRoleText(row, roles, role));
  }

  if (!roles.includes('lastName')) {
    return parseFullName(
      getName(roles.includes('name') ? 'name' : 'firstName'),
    );
  }
  return roles.includes('name')
    ? appendLastName(getName('name'), getName('lastName'))
    : `${getName('firstName')} ${getName('lastName')}`.trim();
}

function createRecord(row: TableRow, layout: ColumnLayout): RosterRecord {
  const { header, roles } = layout;
  function getText(role: ColumnRole): string {
    return clearPlaceholder(getRoleText(row, roles, role));
  }

  const nameRole = roles.includes('name') ? 'name' : 'firstName';
  const nameIndex = roles.indexOf(nameRole);
  const studentId = getText('studentId').toLowerCase();
  const record = {
    rowNumber: row.rowNumber,
    studentId,
    rank: getText('rank'),
    stripes: getText('stripes'),
    classCount: getText('classCount'),
    status: getText('status'),
    defect: hasExtraCells(row, header) ? ('extra_cells' as const) : undefined,
  };

  // A row that BowIn exported holds the name exactly as staff entered it.
  if (studentId !== '') {
    const name = sanitizeText(row.cells[nameIndex] ?? '');
    return { ...record, displayName: unescapeFormula(name) };
  }

  const displayName = parseDisplayName(row, roles);
  const isRepeatedHeader =
    displayName !== '' && getText(nameRole) === getCellText(header, nameIndex);
  return isRepeatedHeader || !isPlausibleName(displayName)
    ? { ...record, displayName, defect: 'not_a_student' }
    : { ...record, displayName };
}

export function createRosterRecords(layout: ColumnLayout): RosterRecord[] {
  const records = layout.dataRows.map(row => createRecord(row, layout));
  const names = records
    .filter(record => record.defect === undefined)
    .map(record => record.displayName);
  if (layout.roles.includes('studentId') || !isSingleCase(names)) {
    return records;
  }
  return records.map(record => ({
    ...record,
    displayName: capitalizeName(record.displayName),
  }));
}
