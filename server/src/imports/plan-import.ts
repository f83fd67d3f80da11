import {
  MAX_COMPARED_NAMESAKE_COUNT,
  MAX_NAMESAKE_CANDIDATE_COUNT,
} from './import-limits.js';
import type { ImportRow, NamesakeGroup, SkippedRow } from './import-schemas.js';
import type { Ladder } from './ladder.js';
import {
  type ExistingStudent,
  findNameDefect,
  isSkippedRow,
  planRow,
  skipRecord,
} from './plan-row.js';
import type { RosterRecord } from './roster-records.js';
import { countNamesakes, groupByName } from './namesakes.js';
import { getNameKey } from './text-keys.js';

export interface ImportPlan {
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  namesakeGroups: NamesakeGroup[];
}

type PlannedRow = ImportRow | SkippedRow;

interface GroupPlan {
  plannedRows: PlannedRow[];
  choices: NamesakeGroup['choices'];
}

/** A copied spreadsheet row repeats its id, so a repeated id counts only beside the student's name. */
function matchById(
  records: RosterRecord[],
  students: ExistingStudent[],
): Map<RosterRecord, ExistingStudent> {
  const recordsById = new Map<string, RosterRecord[]>(
    students.map(student => [student.id, []]),
  );
  for (const record of records) {
    recordsById.get(record.studentId)?.push(record);
  }

  const matches = new Map<RosterRecord, ExistingStudent>();
  for (const student of students) {
    const candidates = recordsById.get(student.id) ?? [];
    const record =
      candidates.length === 1
        ? candidates[0]
        : candidates.find(
            ({ displayName }) => displayName === student.displayName,
          );
    if (record) {
      matches.set(record, student);
    }
  }
  return matches;
}

function isUnchanged(row: PlannedRow): boolean {
  return !isSkippedRow(row) && row.changedFields.length === 0;
}

/**
 * Plans rows that share a name with each other or with several students. A row that would change
 * nothing about one of the students is that student. The others are put to staff: until they
 * choose, a row is added if no student of that name is left, and is skipped if one is.
 */
function planNamesakes(
  records: RosterRecord[],
  students: ExistingStudent[],
  ladder: Ladder,
): GroupPlan {
  const plan: GroupPlan = { plannedRows: [], choices: [] };
  const unmatchedStudents = [...students];
  const unmatchedRecords: RosterRecord[] = [];
  for (const record of records) {
    const index = unmatchedStudents
      .slice(0, MAX_COMPARED_NAMESAKE_COUNT)
      .findIndex(student => isUnchanged(planRow(record, student, ladder)));
    if (index === -1) {
      unmatchedRecords.push(record);
    } else {
      const [student] = unmatchedStudents.splice(index, 1);
      plan.plannedRows.push(planRow(record, student, ladder));
    }
  }

  const candidates = unmatchedStudents.slice(0, MAX_NAMESAKE_CANDIDATE_COUNT);
  for (const record of unmatchedRecords) {
    const addition = planRow(record, undefined, ladder);
    const options = [
      addition,
      ...candidates.map(student => planRow(record, student, ladder)),
    ].filter((row): row is ImportRow => !isSkippedRow(row));
    const isAmbiguous = options.length > 0 && candidates.length > 0;
    plan.plannedRows.push(
      isAmbiguous ? skipRecord(record, 'namesake_undecided') : addition,
    );
    if (options.length > 0) {
      plan.choices.push({ rowNumber: record.rowNumber, options });
    }
  }
  return plan;
}

function planNameGroup(
  records: RosterRecord[],
  students: ExistingStudent[],
  ladder: Ladder,
): GroupPlan {
  if (records.length > 1 || students.length > 1) {
    return planNamesakes(records, students, ladder);
  }
  return {
    plannedRows: records.map(record => planRow(record, students[0], ladder)),
    choices: [],
  };
}

/** Decides what each record adds, updates or skips. It changes nothing. */
export function planImport(
  records: RosterRecord[],
  students: ExistingStudent[],
  ladder: Ladder,
): ImportPlan {
  const plannedRows: PlannedRow[] = [];
  const namedRecords: RosterRecord[] = [];
  for (const record of records) {
    const reason = findNameDefect(record);
    if (reason) {
      plannedRows.push(skipRecord(record, reason));
    } else {
      namedRecords.push(record);
    }
  }

  const idMatches = matchById(namedRecords, students);
  for (const [record, student] of idMatches) {
    plannedRows.push(planRow(record, student, ladder));
  }

  const matchedStudents = new Set(idMatches.values());
  const studentsByName = groupByName(
    students.filter(student => !matchedStudents.has(student)),
  );
  const recordsByName = groupByName(
    namedRecords.filter(record => !idMatches.has(record)),
  );
  const namesakeGroups: NamesakeGroup[] = [];
  for (const [nameKey, group] of recordsByName) {
    const namesakes = studentsByName.get(nameKey) ?? [];
    const plan = planNameGroup(group, namesakes, ladder);
    plannedRows.push(...plan.plannedRows);
    if (plan.choices.length > 0) {
      namesakeGroups.push({
        displayName: group[0].displayName,
        rowCount: group.length,
        studentCount: namesakes.length,
        choices: plan.choices,
      });
    }
  }

  plannedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  const rows = plannedRows.filter(
    (row): row is ImportRow => !isSkippedRow(row),
  );
  const namesakeCounts = countNamesakes(students, rows);
  const optionRows = namesakeGroups.flatMap(group =>
    group.choices.flatMap(choice => choice.options),
  );
  for (const row of [...rows, ...optionRows]) {
    row.namesakeCount = namesakeCounts.get(getNameKey(row.displayName)) ?? 0;
  }
  return {
    rows,
    skippedRows: plannedRows.filter(isSkippedRow),
    namesakeGroups,
  };
}
