import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type {
  ImportColumnRole,
  ImportNamesakeGroup,
  ImportPreview,
  ImportRow,
  ImportSkippedRow,
} from '../../types/api';

export type ImportStep = 'columns' | 'ranks' | 'namesakes' | 'review';

/** By row number: the option that staff chose, or null to skip the row. */
export type NamesakeDecisions = Record<number, ImportRow | null>;

export interface ImportSource {
  name: string;
  bytes: ArrayBuffer;
}

export interface ImportDraft {
  source: ImportSource;
  /** Staff edit its column roles and rank mappings, which the next preview request sends. */
  preview: ImportPreview;
  decisions: NamesakeDecisions;
  step: ImportStep;
}

export type SkippedRow = Omit<ImportSkippedRow, 'reason'> & {
  reason: ImportSkippedRow['reason'] | 'namesake_skipped';
};

export interface ImportOutcomes {
  added: ImportRow[];
  updated: ImportRow[];
  skipped: SkippedRow[];
  unchangedCount: number;
}

const STEP_ORDER: ImportStep[] = ['columns', 'ranks', 'namesakes', 'review'];

/** The first step after `completedStep` that has a question for staff. */
export function findNextStep(
  preview: ImportPreview,
  completedStep?: ImportStep,
): ImportStep {
  if (preview.problem) {
    return 'columns';
  }
  const hasQuestion: Record<ImportStep, boolean> = {
    columns: false,
    ranks: preview.unknownRanks.some(rank => rank.beltId === null),
    namesakes: preview.namesakeGroups.length > 0,
    review: true,
  };
  const startIndex = completedStep ? STEP_ORDER.indexOf(completedStep) + 1 : 0;
  return (
    STEP_ORDER.slice(startIndex).find(step => hasQuestion[step]) ?? 'review'
  );
}

/** A role belongs to one column, and a full name and a first name exclude each other. */
export function assignColumnRole(
  preview: ImportPreview,
  columnIndex: number,
  role: ImportColumnRole,
): ImportPreview {
  const replacedRoles: ImportColumnRole[] =
    role === 'name' || role === 'firstName' ? ['name', 'firstName'] : [role];
  const columns = preview.columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, role };
    }
    return replacedRoles.includes(column.role)
      ? { ...column, role: 'ignore' as const }
      : column;
  });
  return { ...preview, columns };
}

/** Starts each open question at the server's default: a new student, unless the gym has a student of that name. */
export function createDefaultDecisions(
  preview: ImportPreview,
): NamesakeDecisions {
  const plannedRowNumbers = new Set(preview.rows.map(row => row.rowNumber));
  return Object.fromEntries(
    preview.namesakeGroups
      .flatMap(group => group.choices)
      .filter(choice => plannedRowNumbers.has(choice.rowNumber))
      .map(choice => [choice.rowNumber, choice.options[0] ?? null]),
  );
}

/** Some systems export a row for each membership, so one student has several. Each of `groups` has one student at most. */
export function decideOneRowPerName(
  groups: ImportNamesakeGroup[],
): NamesakeDecisions {
  const decisions: NamesakeDecisions = {};
  for (const group of groups) {
    group.choices.forEach(({ rowNumber, options }, index) => {
      const keptOption = options.find(
        option => (option.studentId === null) === (group.studentCount === 0),
      );
      decisions[rowNumber] = (index === 0 && keptOption) || null;
    });
  }
  return decisions;
}

export function computeOutcomes(
  preview: ImportPreview,
  decisions: NamesakeDecisions,
): ImportOutcomes {
  const rows = preview.rows.filter(row => !(row.rowNumber in decisions));
  const skipped: SkippedRow[] = preview.skippedRows.filter(
    row => !(row.rowNumber in decisions),
  );
  for (const { displayName, choices } of preview.namesakeGroups) {
    for (const { rowNumber } of choices) {
      const decision = decisions[rowNumber];
      if (decision) {
        rows.push(decision);
      } else if (decision === null) {
        skipped.push({
          rowNumber,
          displayName,
          reason: 'namesake_skipped',
          value: '',
        });
      }
    }
  }

  const [added, matched] = partition(
    sortBy(rows, row => row.rowNumber),
    row => row.studentId === null,
  );
  const updated = matched.filter(row => row.changedFields.length > 0);
  return {
    added,
    updated,
    skipped: sortBy(skipped, row => row.rowNumber),
    unchangedCount: matched.length - updated.length,
  };
}
