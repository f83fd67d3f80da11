import { strFromU8, Unzip, UnzipInflate, type Unzipped } from 'fflate';
import { createFileError } from './import-errors.js';
import {
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_CELL_COUNT,
} from './import-limits.js';

/** Deflate expands about 1,000 times at most, so one chunk overshoots the limit by 4 MB at most. */
const CHUNK_BYTES = 4096;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const POSITION_ATTRIBUTE_PATTERN = /\sr\s*=\s*["']([^\d"']{0,20})([^"']*)/g;

/** Counts the bytes as they inflate, because the sizes that an archive declares can be false. */
function inflateXmlEntries(archive: Buffer): Unzipped {
  const entries: Unzipped = {};
  let unpackedBytes = 0;
  const unzip = new Unzip(entry => {
    if (!XML_ENTRY_PATTERN.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        entries[entry.name] = Buffer.concat(chunks);
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createFileError('workbook_too_large');
    }
  }
  return entries;
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** The reader allocates every cell above and left of the last one, however few hold a value. */
function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let cellRowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(
    POSITION_ATTRIBUTE_PATTERN,
  )) {
    const rowNumber = Number(digits) || 0;
    rowCount = Math.max(rowCount, rowNumber);
    if (letters !== '') {
      cellRowCount = Math.max(cellRowCount, rowNumber);
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
  }
  return Math.max(rowCount, cellRowCount * columnCount);
}

/** Returns the XML entries of an .xlsx archive, and refuses one that would exhaust memory. */
export function unpackWorkbook(archive: Buffer): Unzipped {
  const entries = inflateXmlEntries(archive);
  const cellCount = Object.values(entries)
    .map(entry => strFromU8(entry))
    .filter(xml => xml.includes('sheetData'))
    .reduce((total, xml) => total + countAllocatedCells(xml), 0);
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
    throw createFileError('workbook_too_large');
  }
  return entries;
}
