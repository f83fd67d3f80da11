import { describe, expect, it } from 'vitest';
import {
  blue,
  eighthKyu,
  greyWhite,
  previewFile,
  purple,
  white,
  yellowStripe,
} from './preview-builders.js';

it.each([
  ['Blue', blue, 0],
  ['blue belt', blue, 0],
  ['White Belt 1 Stripe', white, 1],
  ['Blue Belt - 2 stripes', blue, 2],
  ['Blue (3 stripes)', blue, 3],
  ['Blue, two stripes', blue, 2],
  ['Blue Belt w/ 2 Stripes', blue, 2],
  ['4 stripe purple', purple, 4],
  ['Blue 2', blue, 2],
  ['Gray-White', greyWhite, 0],
  ['Faixa cinza e branca 2º grau', greyWhite, 2],
  ['Cinturón morado, 3 rayas', purple, 3],
  ['Unranked', white, 0],
  ['', white, 0],
  ['8th Kyu', eighthKyu, 0],
  ['White 1 Yellow Stripe', yellowStripe, 0],
])('reads the rank "%s"', async (rank, belt, stripes) => {
  const { rows } = await previewFile(`Name,Rank\nErin Walsh,"${rank}"`);

  expect(rows).toMatchObject([{ beltId: belt.id, stripes }]);
});

it.each([
  ['member', true],
  ['Student', true],
  ['ACTIVE', true],
  ['yes', true],
  ['', true],
  ['frozen', false],
  ['Canceled', false],
  ['inactive', false],
  ['no', false],
])('reads the status "%s"', async (status, active) => {
  const { rows } = await previewFile(`Name,Status\nErin Walsh,${status}`);

  expect(rows).toMatchObject([{ active }]);
});

it.each([
  ['7,00', 7],
  ['７', 7],
  ['7 classes', 7],
  ['1,234', 1234],
  ['1.234', 1234],
  ['1 234', 1234],
])('reads the class count "%s"', async (text, classesSinceLastAward) => {
  const { rows } = await previewFile(
    `Name;Att. Since Test\nErin Walsh;${text}`,
  );

  expect(rows).toMatchObject([{ classesSinceLastAward }]);
});

it.each([
  [',Blue,,,', 'name_missing', ''],
  [`${'Long '.repeat(9)},Blue,,,`, 'name_too_long', ''],
  ['=====,,,,', 'not_a_student', ''],
  ['erin@example.com,Blue,,,', 'not_a_student', ''],
  ['Walsh, Erin,Blue,1,2,active', 'extra_cells', ''],
  ['Erin Walsh,Coral,,,', 'rank_unknown', 'Coral'],
  ['Erin Walsh,Blue,many,,', 'stripes_invalid', 'many'],
  ['Erin Walsh,Blue,5,,', 'too_many_stripes', 'Blue'],
  ['Erin Walsh,Blue 2 stripes,3,,', 'stripes_conflict', 'Blue 2 stripes'],
  ['Erin Walsh,Blue,,-3,', 'class_count_invalid', '-3'],
  ['Erin Walsh,Blue,,1.000,', 'class_count_invalid', '1.000'],
  ['Erin Walsh,Blue,,99999999,', 'class_count_invalid', '99999999'],
  ['Erin Walsh,Blue,,,lead', 'status_unknown', 'lead'],
])('skips "%s" as %s', async (line, reason, value) => {
  const preview = await previewFile(
    `Name,Belt,Stripes,Att. Since Test,Status\n${line}`,
  );

  expect(preview).toMatchObject({
    rows: [],
    skippedRows: [{ rowNumber: 2, reason, value }],
  });
});

describe('an unknown rank', () => {
  const FILE =
    'Name,Rank\nAna Paz,Coral Belt 1 stripe\nTom Lee,coral\nErin Walsh,7th Kyu';

  it('is listed once for all its spellings', async () => {
    const { unknownRanks } = await previewFile(FILE);

    expect(unknownRanks).toEqual([
      { text: 'Coral Belt', rowCount: 2, beltId: null },
      { text: '7th Kyu', rowCount: 1, beltId: null },
    ]);
  });

  it('takes the mapped belt and keeps the stripes of each row', async () => {
    const rankMappings = JSON.stringify([
      { text: 'Coral Belt', beltId: purple.id },
      { text: '7th Kyu', beltId: blue.id },
    ]);

    const { rows } = await previewFile(FILE, { query: { rankMappings } });

    expect(rows).toMatchObject([
      { beltId: purple.id, stripes: 1 },
      { beltId: purple.id, stripes: 0 },
      { beltId: blue.id, stripes: 0 },
    ]);
  });
});
