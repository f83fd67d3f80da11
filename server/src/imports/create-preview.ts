import { LIMITS } from '../limits.js';
import {
  describeColumns,
  findColumnLayout,
  findColumnProblem,
} from './column-layout.js';
import { findHeaderRow, scoreHeader } from './header-row.js';
import { createFileError } from './import-errors.js';
import { MAX_FOOTER_ROW_COUNT } from './import-limits.js';
import type { ImportPreview, PreviewQuery } from './import-schemas.js';
import { createLadder } from './ladder.js';
import type { RankBelt } from './parse-rank.js';
import { planImport } from './plan-import.js';
import type { ExistingStudent } from './plan-row.js';
import type { RosterSheet } from './read-sheets.js';
import { createRosterRecords } from './roster-records.js';

export interface ImportTarget {
  /** In ladder order. */
  belts: RankBelt[];
  students: ExistingStudent[];
}

/** Without a choice, a workbook's cover or summary sheet gives way to the sheets with a roster header. */
function listCandidateSheets(
  sheets: RosterSheet[],
  sheetIndex: number | undefined,
): RosterSheet[] {
  if (sheetIndex !== undefined) {
    return sheets.slice(sheetIndex, sheetIndex + 1);
  }
  const titledSheets = sheets.filter(
    sheet => scoreHeader(findHeaderRow(sheet.rows)) >= 1,
  );
  return titledSheets.length > 0 ? titledSheets : sheets;
}

export function createPreview(
  sheets: RosterSheet[],
  target: ImportTarget,
  query: PreviewQuery,
): ImportPreview {
  const [sheet, ...otherSheets] = listCandidateSheets(sheets, query.sheetIndex);
  if (!sheet) {
    throw createFileError('file_empty');
  }
  const layout = findColumnLayout(sheet.rows, query);
  if (layout.dataRows.length === 0 && query.headerRow === undefined) {
    throw createFileError('file_empty');
  }

  const problem =
    otherSheets.length > 0
      ? 'sheets_ambiguous'
      : findColumnProblem(layout.roles);
  if (problem && query.onProblem === 'refuse') {
    throw createFileError(problem);
  }
  if (
    layout.dataRows.length >
    LIMITS.studentsPerGymMax + MAX_FOOTER_ROW_COUNT
  ) {
    throw createFileError('too_many_rows');
  }

  const records = problem ? [] : createRosterRecords(layout);
  const studentRecords = records.filter(record => !record.defect);
  if (studentRecords.length > LIMITS.studentsPerGymMax) {
    throw createFileError('too_many_rows');
  }
  const ladder = createLadder(target.belts, query.rankMappings ?? []);
  return {
    ...planImport(records, target.students, ladder),
    problem,
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex: sheets.indexOf(sheet),
    headerRow: layout.header?.rowNumber ?? 0,
    likelyHeaderRow:
      (findHeaderRow(sheet.rows) ?? sheet.rows[0])?.rowNumber ?? 0,
    columns: describeColumns(layout),
    unknownRanks: ladder.listUnknownRanks(
      studentRecords.map(record => record.rank),
    ),
  };
}
