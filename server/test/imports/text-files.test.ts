import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  buildFileError,
  previewFile,
  previewNames,
} from './preview-builders.js';

const ACCENTED_NAMES = [
  'José Silva',
  'João',
  'Núñez',
  'Søren',
  'Émile Zola',
  'Zoë Müller',
  'Conceição Araújo',
  'Sean O’Neil',
  'Björn Åberg',
  'Inês',
];

describe.each([
  ['UTF-8', 'utf8', false],
  ['UTF-8 with a byte order mark', 'utf8', true],
  ['Windows-1252', 'windows-1252', false],
  ['UTF-16 little-endian', 'utf16le', true],
  ['UTF-16 big-endian', 'utf16be', true],
])('a short file in %s', (_title, encoding, addBOM) => {
  function encodeText(text: string) {
    return Buffer.from(iconv.encode(text, encoding, { addBOM }));
  }

  it.each(ACCENTED_NAMES)('keeps %s intact under a header', async name => {
    const file = encodeText(`Name\tBelt\r\n${name}\tBlue\r\n`);

    expect(await previewNames(file)).toEqual([name]);
  });

  it.each(ACCENTED_NAMES)('keeps %s intact on its own', async name => {
    expect(await previewNames(encodeText(name))).toEqual([name]);
  });
});

it('decodes Windows-1252 when the only accent is near the end of a large file', async () => {
  const rows = Array.from(
    { length: 2000 },
    (_item, index) => `Student ${index},${'note '.repeat(100)}`,
  );
  const text = ['Name,Notes', ...rows, 'José Silva,'].join('\r\n');

  const names = await previewNames(
    Buffer.from(iconv.encode(text, 'windows-1252')),
  );

  expect(names.at(-1)).toBe('José Silva');
});

describe('a file as people save it', () => {
  const CLEAN_FILE =
    'Name,Belt,Stripes,Classes Since Promotion,Status\nErin Walsh,Blue,2,7,active\nJoão da Silva,White,0,3,inactive\n';

  async function previewValues(file: string) {
    const { rows } = await previewFile(file);
    return rows.map(row => ({ ...row, rowNumber: undefined }));
  }

  it.each([
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['a "sep=" line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['carriage returns', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['a title above the header', `Students\nMay 3, 2026\n\n${CLEAN_FILE}`],
    [
      'a title with commas above semicolons',
      `Northside, Leeds, May\n${CLEAN_FILE.replaceAll(',', ';')}`,
    ],
    ['blank rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,\n')],
    ['an empty first column', CLEAN_FILE.replace(/^(?=.)/gm, ',')],
    ['capitals', CLEAN_FILE.toUpperCase()],
    ['no capitals', CLEAN_FILE.toLowerCase()],
    ['stray spaces', CLEAN_FILE.replaceAll(' ', '  ').replaceAll(',', ' , ')],
    ['non-breaking spaces', CLEAN_FILE.replaceAll(' ', '\u00a0')],
    ['decimal numbers', CLEAN_FILE.replace(/\d/g, '$&.00')],
    ['a totals row', `${CLEAN_FILE}Total,,2,10,\n`],
    ['a repeated header', `${CLEAN_FILE}${CLEAN_FILE.split('\n')[0]}`],
    ['"Last, First" names', CLEAN_FILE.replace('Erin Walsh', '"Walsh, Erin"')],
    [
      'Portuguese titles and values',
      'Nome;Faixa;Graus;Aulas desde a graduação;Situação\nErin Walsh;Faixa azul;2;7;Ativa\nJoão da Silva;Branca;0;3;Trancado',
    ],
    [
      'Spanish titles and values',
      'Nombre;Apellidos;Cinturón;Clases desde la promoción;Activo\nErin;Walsh;Azul 2 grados;7;Sí\nJoão;da Silva;Cinturón blanco;3;No',
    ],
  ])('gives the clean result with %s', async (_title, file) => {
    const expectedRows = await previewValues(CLEAN_FILE);

    expect(expectedRows).toHaveLength(2);
    expect(await previewValues(file)).toEqual(expectedRows);
  });
});

it('numbers rows as a spreadsheet does, with a multi-line note as one row', async () => {
  const { rows } = await previewFile(
    'Roster\n\nName,Notes\nErin Walsh,"one\ntwo"\n\nAna Paz,',
  );

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

describe('a pasted list', () => {
  it.each([
    ['one name a line', 'Erin Walsh\nAna Paz'],
    ['"Last, First" names', 'Walsh, Erin\nPaz, Ana'],
    ['both orders', 'Name\nWalsh, Erin\nAna Paz'],
    ['numbering', '1. Erin Walsh\n2. Ana Paz'],
    ['bullets', '• Erin Walsh\n- Ana Paz'],
    ['trailing commas', 'Erin Walsh,\nAna Paz,'],
    ['a belt after each name', 'Erin Walsh, Blue\nAna Paz, White'],
  ])('is read with %s', async (_title, text) => {
    expect(await previewNames(text)).toEqual(['Erin Walsh', 'Ana Paz']);
  });

  it('keeps a suffix after the name', async () => {
    expect(await previewNames('John Smith, Jr.')).toEqual(['John Smith, Jr.']);
  });

  it('keeps initials in capitals among ordinary names', async () => {
    expect(await previewNames('AJ\nAna Paz')).toEqual(['AJ', 'Ana Paz']);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['is empty', '', 'file_empty'],
    ['holds a header alone', 'Name,Belt\n', 'file_empty'],
    ['is a PDF', '%PDF-1.7\n1 0 obj', 'file_unsupported'],
    ['has 600 columns', `Name${',x'.repeat(600)}`, 'too_many_columns'],
    ['has 5,001 names', 'Erin Walsh\n'.repeat(5001), 'too_many_rows'],
  ])('names the cause when it %s', async (_title, file, reason) => {
    await expect(previewFile(file)).rejects.toMatchObject(
      buildFileError(reason),
    );
  });

  it('names the row of a quote that is never closed', async () => {
    await expect(
      previewFile('Name,Belt\nAna Paz,Blue\n"Erin Walsh,Blue\nTom Lee,Blue'),
    ).rejects.toMatchObject({
      body: { details: { reason: 'quote_unclosed', rowNumber: 3 } },
    });
  });
});
