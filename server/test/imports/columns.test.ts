import { describe, expect, it } from 'vitest';
import {
  blue,
  buildFileError,
  previewFile,
  previewNames,
} from './preview-builders.js';

it.each([
  'Name\nErin Walsh',
  'First Name,Last Name\nErin,Walsh',
  'Last,First\nWalsh,Erin',
  'last_name,first_name\nWalsh,Erin',
  'Name,Last Name\nErin Walsh,Walsh',
  'Name,First Name,Last Name\nMaria Walsh,Erin,Walsh',
  'Email,Student,Belt\nerin@example.com,Erin Walsh,Blue',
])('finds the name in %j', async file => {
  expect(await previewNames(file)).toEqual(['Erin Walsh']);
});

it.each([
  ['Li,Na', 'Li Na'],
  ['Na,Kim', 'Na Kim'],
  ['Chris,Null', 'Chris Null'],
  ['José Luis,Luis', 'José Luis Luis'],
  ['Kaká,N/A', 'Kaká'],
  ['Kaká,-', 'Kaká'],
  ['Kaká,NULL', 'Kaká'],
])('reads the first and last name %s as %s', async (cells, expectedName) => {
  expect(await previewNames(`First Name,Last Name\n${cells}`)).toEqual([
    expectedName,
  ]);
});

it('counts the length of a name in characters, as the API does', async () => {
  const name = '𠮷'.repeat(40);

  expect(await previewNames(`Name\n${name}`)).toEqual([name]);
});

it.each(['Belt', 'Rank', 'Ranks', 'Current Belt', 'Belt/Rank'])(
  'reads the rank from "%s"',
  async title => {
    const { rows } = await previewFile(`Name,${title}\nErin Walsh,Blue`);

    expect(rows).toMatchObject([{ beltId: blue.id }]);
  },
);

it.each([
  ['Att. Since Test', 7],
  ['Classes Since Promotion', 7],
  ['Att. Total', 0],
  ['Lifetime Classes', 0],
])('gives "%s" a class count of %i', async (title, classesSinceLastAward) => {
  const { rows } = await previewFile(`Name,${title}\nErin Walsh,7`);

  expect(rows).toMatchObject([{ classesSinceLastAward }]);
});

it('leaves contact, birth-date and notes values out of the preview', async () => {
  const preview = await previewFile(
    'Name,Email,Mobile,Birth Date,Notes,Other\nErin Walsh,erin@example.com,555 0100,3 May 90,asthma,mum@example.com',
  );

  expect(JSON.stringify(preview)).not.toMatch(/example|555 01|May|asthma/);
});

describe('unclear columns', () => {
  const UNKNOWN_TITLES_FILE = 'Gürtel;Kämpfer\nBlue;Erin Walsh';

  it('refuses a file with no name column', async () => {
    await expect(previewFile(UNKNOWN_TITLES_FILE)).rejects.toMatchObject(
      buildFileError('name_column_missing'),
    );
  });

  it('refuses two rank columns that disagree', async () => {
    await expect(
      previewFile('Name,Belt,Rank\nErin Walsh,Blue,White'),
    ).rejects.toMatchObject(buildFileError('columns_ambiguous'));
  });

  it.each(['Blue,Blue', ',Blue'])(
    'accepts two rank columns that hold %s',
    async cells => {
      const { rows } = await previewFile(`Name,Belt,Rank\nErin Walsh,${cells}`);

      expect(rows).toMatchObject([{ beltId: blue.id }]);
    },
  );

  it('lists the columns with the problem when onProblem is report', async () => {
    const preview = await previewFile(UNKNOWN_TITLES_FILE, {
      query: { onProblem: 'report' },
    });

    expect(preview).toMatchObject({
      problem: 'name_column_missing',
      rows: [],
      columns: [
        { samples: ['Gürtel', 'Blue'] },
        { samples: ['Kämpfer', 'Erin Walsh'] },
      ],
    });
  });

  it('follows headerRow and columnRoles', async () => {
    const { rows } = await previewFile(UNKNOWN_TITLES_FILE, {
      query: { headerRow: '1', columnRoles: 'rank,name' },
    });

    expect(rows).toMatchObject([
      { displayName: 'Erin Walsh', beltId: blue.id },
    ]);
  });
});
