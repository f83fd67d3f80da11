import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { createPreview } from '../../src/imports/create-preview.js';
import { previewQuerySchema } from '../../src/imports/import-schemas.js';
import type { ExistingStudent } from '../../src/imports/plan-row.js';
import { readSheets } from '../../src/imports/read-sheets.js';

function buildBelt(name: string, maxStripes = 4) {
  return { id: randomUUID(), name, maxStripes };
}

export const white = buildBelt('White');
export const greyWhite = buildBelt('Grey/White');
export const blue = buildBelt('Blue');
export const purple = buildBelt('Purple');
export const eighthKyu = buildBelt('8th Kyu', 0);
export const yellowStripe = buildBelt('White 1 Yellow Stripe', 0);

export function buildStudent(
  overrides: Partial<ExistingStudent> = {},
): ExistingStudent {
  return {
    id: randomUUID(),
    displayName: 'Erin Walsh',
    beltId: blue.id,
    stripes: 2,
    classesSinceLastAward: 7,
    active: true,
    ...overrides,
  };
}

export function buildFileError(reason: string) {
  return { body: { code: 'import_unreadable', details: { reason } } };
}

interface PreviewOptions {
  students?: ExistingStudent[];
  query?: Record<string, string>;
}

export async function previewFile(
  file: string | Buffer,
  { students = [], query = {} }: PreviewOptions = {},
) {
  return createPreview(
    await readSheets(Buffer.from(file)),
    {
      belts: [white, greyWhite, blue, purple, eighthKyu, yellowStripe],
      students,
    },
    previewQuerySchema.parse(query),
  );
}

export async function previewNames(file: string | Buffer) {
  return (await previewFile(file)).rows.map(row => row.displayName);
}

export function buildSheetXml(rows: (string | number | boolean)[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      return typeof value === 'string'
        ? `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`
        : `<c r="${address}" t="${typeof value === 'number' ? 'n' : 'b'}"><v>${Number(value)}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** The smallest .xlsx archive that holds the given worksheet XML under each sheet name. */
export function buildWorkbook(xmlBySheetName: Record<string, string>) {
  const sheets = Object.entries(xmlBySheetName);
  const schema =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetElements = sheets.map(
    ([name], index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationshipElements = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="rId${index}" Type="${schema}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${schema}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationshipElements.join('')}</Relationships>`,
    ],
    ...sheets.map(([, xml], index) => [`xl/worksheets/sheet${index}.xml`, xml]),
  ];
  return Buffer.from(
    zipSync(
      Object.fromEntries(
        entries.map(([path, xml = '']) => [path, strToU8(xml)]),
      ),
    ),
  );
}
