import { LIMITS } from '../limits.js';
import type {
  ChangedField,
  ImportRow,
  SkippedRow,
  SkipReason,
} from './import-schemas.js';
import type { Ladder } from './ladder.js';
import type { ParsedRank, RankBelt } from './parse-rank.js';
import { parseActive, parseCount, parseStripes } from './parse-values.js';
import type { RosterRecord } from './roster-records.js';
import { shortenText } from './text-keys.js';

export interface ExistingStudent {
  id: string;
  displayName: string;
  beltId: string;
  stripes: number;
  classesSinceLastAward: number;
  active: boolean;
}

/** Undefined stands for a blank cell, which keeps what the student has. */
interface RowValues {
  belt: RankBelt | undefined;
  stripes: number | undefined;
  classCount: number | undefined;
  active: boolean | undefined;
}

export function isSkippedRow(row: object): row is SkippedRow {
  return 'reason' in row;
}

export function skipRecord(
  record: RosterRecord,
  reason: SkipReason,
  value = '',
): SkippedRow {
  return {
    rowNumber: record.rowNumber,
    displayName: shortenText(record.displayName),
    reason,
    value: shortenText(value),
  };
}

export function findNameDefect(record: RosterRecord): SkipReason | undefined {
  if (record.defect) {
    return record.defect;
  }
  if (record.displayName === '') {
    return 'name_missing';
  }
  return [...record.displayName].length > LIMITS.studentNameMaxLength
    ? 'name_too_long'
    : undefined;
}

function parseRowValues(
  record: RosterRecord,
  rank: ParsedRank,
): RowValues | SkippedRow {
  if (!rank.belt && rank.beltText !== '') {
    return skipRecord(record, 'rank_unknown', rank.beltText);
  }

  const stripes = parseStripes(record.stripes);
  if (stripes === undefined && record.stripes !== '') {
    return skipRecord(record, 'stripes_invalid', record.stripes);
  }
  if (stripes !== undefined && stripes !== (rank.stripes ?? stripes)) {
    return skipRecord(record, 'stripes_conflict', record.rank);
  }

  const classCount = parseCount(record.classCount);
  if (
    record.classCount !== '' &&
    (classCount ?? Infinity) > LIMITS.classCountMax
  ) {
    return skipRecord(record, 'class_count_invalid', record.classCount);
  }

  const active = parseActive(record.status);
  if (active === undefined && record.status !== '') {
    return skipRecord(record, 'status_unknown', record.status);
  }
  return {
    belt: rank.belt,
    stripes: stripes ?? rank.stripes,
    classCount,
    active,
  };
}

export function listChangedFields(
  student: ExistingStudent,
  next: Omit<ExistingStudent, 'id'>,
): ChangedField[] {
  const changes: [ChangedField, boolean][] = [
    ['name', next.displayName !== student.displayName],
    [
      'rank',
      next.beltId !== student.beltId || next.stripes !== student.stripes,
    ],
    [
      'classCount',
      next.classesSinceLastAward !== student.classesSinceLastAward,
    ],
    ['active', next.active !== student.active],
  ];
  return changes.filter(([, isChanged]) => isChanged).map(([field]) => field);
}

/** A match by name keeps the student's spelling; a match by id takes the file's. */
function chooseDisplayName(
  record: RosterRecord,
  student: ExistingStudent | undefined,
): string {
  return student && student.id !== record.studentId
    ? student.displayName
    : record.displayName;
}

/** Plans `record` as an update of `student`, or as a new student when that is undefined. */
export function planRow(
  record: RosterRecord,
  student: ExistingStudent | undefined,
  ladder: Ladder,
): ImportRow | SkippedRow {
  const currentBelt = ladder.beltsById.get(student?.beltId ?? '');
  // Two belts of a ladder may share a name; then it means the one that the student holds.
  const rank =
    currentBelt?.name === record.rank
      ? { beltText: record.rank, belt: currentBelt, stripes: undefined }
      : ladder.parseRank(record.rank);
  const values = parseRowValues(record, rank);
  if (isSkippedRow(values)) {
    return values;
  }

  const belt = values.belt ?? currentBelt ?? ladder.firstBelt;
  const stripes =
    values.stripes ?? (student?.beltId === belt.id ? student.stripes : 0);
  if (stripes > belt.maxStripes) {
    return skipRecord(record, 'too_many_stripes', belt.name);
  }

  const next = {
    displayName: chooseDisplayName(record, student),
    beltId: belt.id,
    stripes,
    classesSinceLastAward:
      values.classCount ?? student?.classesSinceLastAward ?? 0,
    active: values.active ?? student?.active ?? true,
  };
  return {
    ...next,
    rowNumber: record.rowNumber,
    studentId: student?.id ?? null,
    changedFields: student ? listChangedFields(student, next) : [],
    namesakeCount: 0,
  };
}
