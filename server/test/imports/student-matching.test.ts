import { describe, expect, it } from 'vitest';
import {
  blue,
  buildStudent,
  previewFile,
  purple,
  white,
} from './preview-builders.js';

const HEADER = 'Name,Belt,Stripes,Att. Since Test,Status';

function previewLines(lines: string[], students = [buildStudent()]) {
  return previewFile([HEADER, ...lines].join('\n'), { students });
}

it('matches a name in another case and without accents, and keeps its spelling', async () => {
  const student = buildStudent({ displayName: 'José O’Neil' });

  const { rows } = await previewLines(["JOSE o'neil,,,,"], [student]);

  expect(rows).toMatchObject([
    { studentId: student.id, displayName: 'José O’Neil', changedFields: [] },
  ]);
});

it.each(['Erin Walsh,,,,', 'Erin Walsh,Unranked,-,N/A,', 'Erin Walsh,Blue,,,'])(
  'erases nothing with "%s"',
  async line => {
    const { rows } = await previewLines([line]);

    expect(rows).toMatchObject([
      { beltId: blue.id, stripes: 2, changedFields: [] },
    ]);
  },
);

it('starts another belt with no stripes', async () => {
  const { rows } = await previewLines(['Erin Walsh,Purple,,,']);

  expect(rows).toMatchObject([
    { beltId: purple.id, stripes: 0, changedFields: ['rank'] },
  ]);
});

it('lists each field that changes', async () => {
  const { rows } = await previewLines(['Erin Walsh,Blue,2,9,frozen']);

  expect(rows).toMatchObject([{ changedFields: ['classCount', 'active'] }]);
});

describe('namesakes', () => {
  const blueLucas = buildStudent({ displayName: 'Lucas Silva' });
  const whiteLucas = buildStudent({
    displayName: 'Lucas Silva',
    beltId: white.id,
  });

  it('keeps two new rows with one name apart, and puts them to staff', async () => {
    const preview = await previewLines([
      'Lucas Silva,Blue,,,',
      'Lucas Silva,White,,,',
    ]);

    expect(preview).toMatchObject({
      rows: [{ studentId: null }, { studentId: null }],
      namesakeGroups: [{ choices: [{ rowNumber: 2 }, { rowNumber: 3 }] }],
    });
  });

  it('asks nothing when each row repeats one of the students', async () => {
    const preview = await previewLines(
      ['Lucas Silva,White,2,7,', 'Lucas Silva,Blue,2,7,'],
      [blueLucas, whiteLucas],
    );

    expect(preview).toMatchObject({
      rows: [{ studentId: whiteLucas.id }, { studentId: blueLucas.id }],
      namesakeGroups: [],
    });
  });

  it('does not guess which of two students a row changes', async () => {
    const preview = await previewLines(
      ['Lucas Silva,Purple,,,'],
      [blueLucas, whiteLucas],
    );

    expect(preview).toMatchObject({
      rows: [],
      skippedRows: [{ reason: 'namesake_undecided' }],
    });
    expect(preview.namesakeGroups[0]?.choices[0]?.options).toMatchObject([
      { studentId: null },
      { studentId: blueLucas.id },
      { studentId: whiteLucas.id },
    ]);
  });

  it('does not update a student when a skipped row has the same name', async () => {
    const { rows } = await previewLines(
      ['Lucas Silva,Coral,,,', 'Lucas Silva,White,,,'],
      [blueLucas],
    );

    expect(rows).toEqual([]);
  });
});

describe('an edited export', () => {
  const student = buildStudent();

  it('renames the student whose id is in the row', async () => {
    const { rows } = await previewFile(
      `Name,BowIn ID\nErin Walsh-Lee,${student.id}`,
      { students: [student] },
    );

    expect(rows).toMatchObject([
      { studentId: student.id, changedFields: ['name'] },
    ]);
  });

  it('adds a copied row that has another name', async () => {
    const { rows } = await previewFile(
      `Name,BowIn ID\nAna Paz,${student.id}\nErin Walsh,${student.id}`,
      { students: [student] },
    );

    expect(rows).toMatchObject([
      { displayName: 'Ana Paz', studentId: null },
      { displayName: 'Erin Walsh', studentId: student.id },
    ]);
  });
});
