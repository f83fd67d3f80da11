import { ApiError } from '../http/api-error.js';
import { LIMITS } from '../limits.js';
import {
  MAX_COLUMN_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_CELL_COUNT,
} from './import-limits.js';

const FILE_ERRORS = {
  file_empty: { message: 'file holds no student rows' },
  file_unsupported: { message: 'file is not CSV, TSV, plain text or .xlsx' },
  quote_unclosed: { message: 'file has an unmatched quotation mark' },
  workbook_unreadable: { message: 'archive is not a valid .xlsx workbook' },
  workbook_too_large: {
    message: `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes or ${MAX_WORKBOOK_CELL_COUNT} cells`,
  },
  too_many_rows: {
    message: `file has more than ${LIMITS.studentsPerGymMax} student rows`,
    limit: LIMITS.studentsPerGymMax,
  },
  too_many_columns: {
    message: `file has more than ${MAX_COLUMN_COUNT} columns`,
    limit: MAX_COLUMN_COUNT,
  },
  name_column_missing: {
    message:
      'no column is titled Name, or First Name and Last Name; add the title or pass columnRoles',
  },
  columns_ambiguous: {
    message: 'two columns have the same role; remove one or pass columnRoles',
  },
  sheets_ambiguous: {
    message: 'several sheets hold a roster; pass sheetIndex',
  },
  ladder_empty: { message: 'gym has no belts to assign to students' },
};

/** `reason` goes out as `details.reason`, which the app words for its users. */
export function createFileError(
  reason: keyof typeof FILE_ERRORS,
  rowNumber?: number,
): ApiError {
  const { message, ...details } = FILE_ERRORS[reason];
  return new ApiError(
    'import_unreadable',
    rowNumber === undefined ? message : `${message} in row ${rowNumber}`,
    { details: { ...details, reason, rowNumber } },
  );
}
