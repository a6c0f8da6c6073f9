import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { LIMITS, MOST_IMPORT_COLUMNS } from '#rules';
import { Refusal } from '../refusal.js';

/** A header is looked for in this many filled rows. */
export const TOP_ROWS = 30;
export const MOST_FILLED_ROWS = LIMITS.importRows + TOP_ROWS;

const MOST_UNPACKED_MB = 100;
const MOST_CELLS = MOST_FILLED_ROWS * MOST_IMPORT_COLUMNS;
// What an empty row costs the reader, in cells.
const LEAST_WIDTH = 20;
const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

export const tooManyRows = () => new Refusal('too_large', `This file has more than ${LIMITS.importRows.toLocaleString('en')} rows. Split it.`);

export const tooManyColumns = () =>
  new Refusal('too_large', `This file has more than ${MOST_IMPORT_COLUMNS} columns. Delete those that you do not need.`);

const columnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to the last cell. A cell split between two chunks is missed here, which only makes the refusal slower. */
async function checkCells(stream) {
  let [filledRows, lastRow, lastColumn] = [0, null, 'A'];
  for await (const chunk of stream) {
    for (const [, column, row] of chunk.toString('latin1').matchAll(FILLED_CELL)) {
      if (row !== lastRow) [filledRows, lastRow] = [filledRows + 1, row];
      if ((column.length - lastColumn.length || Number(column > lastColumn)) > 0) lastColumn = column;
    }
    if (filledRows > MOST_FILLED_ROWS) throw tooManyRows();
    if (lastRow * Math.max(LEAST_WIDTH, columnNumber(lastColumn)) > MOST_CELLS) {
      throw new Refusal('too_large', `A sheet has values as far off as column ${lastColumn} and row ${lastRow}. Delete what lies outside the table.`);
    }
  }
}

/** Refuses a workbook that is too large, before it is read. yauzl stops at an entry that unpacks to more than it declares. */
export async function checkWorkbookSize(bytes) {
  const archive = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_MB * 1024 * 1024) {
    throw new Refusal('too_large', `This workbook unpacks to more than ${MOST_UNPACKED_MB} MB. Save the leads' sheet alone, or as CSV.`);
  }
  for (const entry of entries) await checkCells(await archive.openReadStreamPromise(entry));
}
