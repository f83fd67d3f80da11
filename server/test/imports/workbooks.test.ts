import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { MAX_UNPACKED_BYTES } from '../../src/imports/import-limits.js';
import {
  blue,
  buildSheetXml,
  buildWorkbook,
  buildFileError,
  previewFile,
  previewNames,
} from './preview-builders.js';

const ADULTS_XML = buildSheetXml([['Name'], ['Erin Walsh']]);
const CHILDREN_XML = buildSheetXml([['Name'], ['Ana Paz']]);

function buildOversizeWorkbook() {
  return buildWorkbook({ Roster: ' '.repeat(MAX_UNPACKED_BYTES) + ADULTS_XML });
}

it('reads text, number and boolean cells below a title', async () => {
  const workbook = buildWorkbook({
    Roster: buildSheetXml([
      ['Northside roster'],
      [],
      ['Name', 'Belt', 'Stripes', 'Att. Since Test', 'Active'],
      ['José Silva', 'Blue', 2, 7, false],
    ]),
  });

  expect((await previewFile(workbook)).rows).toMatchObject([
    {
      rowNumber: 4,
      displayName: 'José Silva',
      beltId: blue.id,
      stripes: 2,
      classesSinceLastAward: 7,
      active: false,
    },
  ]);
});

it('passes over a cover sheet', async () => {
  const workbook = buildWorkbook({
    Cover: buildSheetXml([['Membership report']]),
    Roster: ADULTS_XML,
  });

  expect(await previewNames(workbook)).toEqual(['Erin Walsh']);
});

it('does not choose between two roster sheets', async () => {
  const workbook = buildWorkbook({ Adults: ADULTS_XML, Kids: CHILDREN_XML });

  await expect(previewFile(workbook)).rejects.toMatchObject(
    buildFileError('sheets_ambiguous'),
  );
});

it('reads the sheet that sheetIndex names', async () => {
  const workbook = buildWorkbook({ Adults: ADULTS_XML, Kids: CHILDREN_XML });

  const preview = await previewFile(workbook, { query: { sheetIndex: '1' } });

  expect(preview).toMatchObject({
    sheetNames: ['Adults', 'Kids'],
    rows: [{ displayName: 'Ana Paz' }],
  });
});

it('refuses a workbook that unpacks past the limit', async () => {
  await expect(previewFile(buildOversizeWorkbook())).rejects.toMatchObject(
    buildFileError('workbook_too_large'),
  );
});

it('refuses an oversize workbook that declares a small size', async () => {
  const workbook = buildOversizeWorkbook();
  const declaredSize = Buffer.alloc(4);
  declaredSize.writeUInt32LE(MAX_UNPACKED_BYTES + ADULTS_XML.length);
  workbook.writeUInt32LE(100, workbook.indexOf(declaredSize));
  workbook.writeUInt32LE(100, workbook.lastIndexOf(declaredSize));

  await expect(previewFile(workbook)).rejects.toMatchObject(
    buildFileError('workbook_too_large'),
  );
});

it('refuses a small workbook with a value in the last cell of the sheet', async () => {
  const workbook = buildWorkbook({
    Roster: ADULTS_XML.replace('r="2"', 'r="1048576"').replace(
      'r="A2"',
      'r="XFD1048576"',
    ),
  });

  await expect(previewFile(workbook)).rejects.toMatchObject(
    buildFileError('workbook_too_large'),
  );
});

it.each([
  ['is cut short', buildWorkbook({ Roster: ADULTS_XML }).subarray(0, 200)],
  ['is another kind of archive', zipSync({ 'content.xml': strToU8('<a/>') })],
])('names the cause when the workbook %s', async (_title, bytes) => {
  await expect(previewFile(Buffer.from(bytes))).rejects.toMatchObject(
    buildFileError('workbook_unreadable'),
  );
});
