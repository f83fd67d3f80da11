import {
  assignColumnRole,
  computeOutcomes,
  createDefaultDecisions,
  decideOneRowPerName,
  findNextStep,
} from './import-draft';

function buildRow(rowNumber, overrides = {}) {
  return {
    rowNumber,
    studentId: null,
    displayName: 'Lucas Silva',
    changedFields: [],
    ...overrides,
  };
}

function buildUpdate(rowNumber) {
  return buildRow(rowNumber, { studentId: 'lucas', changedFields: ['rank'] });
}

function buildPreview(overrides = {}) {
  return {
    problem: null,
    rows: [],
    skippedRows: [],
    unknownRanks: [],
    namesakeGroups: [],
    ...overrides,
  };
}

/** Rows 2 and 3 share a name with each other, and with `studentCount` students. */
function buildNamesakePreview(studentCount) {
  const rowNumbers = [2, 3];
  const choices = rowNumbers.map(rowNumber => ({
    rowNumber,
    options:
      studentCount === 0
        ? [buildRow(rowNumber)]
        : [buildRow(rowNumber), buildUpdate(rowNumber)],
  }));
  const plan =
    studentCount === 0
      ? { rows: rowNumbers.map(rowNumber => buildRow(rowNumber)) }
      : {
          skippedRows: rowNumbers.map(rowNumber => ({
            rowNumber,
            reason: 'namesake_undecided',
          })),
        };
  return buildPreview({
    ...plan,
    namesakeGroups: [{ displayName: 'Lucas Silva', studentCount, choices }],
  });
}

describe('findNextStep', () => {
  const unknownRanks = [{ text: 'Coral', beltId: null }];

  it('goes straight to the review when there is no question', () => {
    expect(findNextStep(buildPreview())).toBe('review');
  });

  it('stays on the columns while they have a problem', () => {
    const preview = buildPreview({ problem: 'name_column_missing' });

    expect(findNextStep(preview, 'columns')).toBe('columns');
  });

  it('asks about an unknown rank', () => {
    expect(findNextStep(buildPreview({ unknownRanks }))).toBe('ranks');
  });

  it('moves on when staff leave a rank unmapped', () => {
    expect(findNextStep(buildPreview({ unknownRanks }), 'ranks')).toBe(
      'review',
    );
  });
});

it.each([
  ['rank', ['firstName', 'ignore', 'rank']],
  ['name', ['ignore', 'rank', 'name']],
])('takes the role %s from the column that had it', (role, expectedRoles) => {
  const columns = [{ role: 'firstName' }, { role: 'rank' }, { role: 'ignore' }];

  const preview = assignColumnRole(buildPreview({ columns }), 2, role);

  expect(preview.columns.map(column => column.role)).toEqual(expectedRoles);
});

describe('namesakes', () => {
  it('are both added by default when the gym has neither', () => {
    const preview = buildNamesakePreview(0);

    const { added } = computeOutcomes(preview, createDefaultDecisions(preview));

    expect(added).toHaveLength(2);
  });

  it('are skipped by default when either could be an existing student', () => {
    const preview = buildNamesakePreview(1);

    const outcomes = computeOutcomes(preview, createDefaultDecisions(preview));

    expect(outcomes).toMatchObject({
      added: [],
      updated: [],
      skipped: [{}, {}],
    });
  });

  it.each([
    [0, { added: [buildRow(2)], updated: [] }],
    [1, { added: [], updated: [buildUpdate(2)] }],
  ])(
    'keep their first row on request, with %i existing students',
    (studentCount, expectedRows) => {
      const preview = buildNamesakePreview(studentCount);

      const outcomes = computeOutcomes(
        preview,
        decideOneRowPerName(preview.namesakeGroups),
      );

      expect(outcomes).toMatchObject({
        ...expectedRows,
        skipped: [{ rowNumber: 3, reason: 'namesake_skipped' }],
      });
    },
  );
});
