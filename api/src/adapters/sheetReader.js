import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import { invalid, Refusal } from '../refusal.js';
import { unguardFormula } from './sheetWriter.js';

const MOST_UNPACKED_MB = 100;

const unsupported = (what) => new Refusal('unsupported_type', `${what} Save it as CSV or XLSX and try again.`);

function readText(bytes) {
  const encoding = chardet.detect(bytes);
  const text = iconv.encodingExists(encoding) && iconv.decode(bytes, encoding);
  if (text === false || text.includes('\0')) throw unsupported('This file is not a spreadsheet, or its text is in an encoding that cannot be read.');
  const { meta } = Papa.parse(text, { preview: 50, skipEmptyLines: 'greedy', delimitersToGuess: [',', ';', '\t', '|'] });
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter: meta.delimiter, newline: '\n', transform: unguardFormula });
  // After a stray quote the rows run together, and no row can be trusted.
  if (errors.length) throw invalid({ file: `Row ${errors[0].row + 1} has a quotation mark that is not closed properly.` });
  return [{ rows: data }];
}

/** yauzl stops at an entry that unpacks to more than it declares, so the declared sizes can be trusted once all have been read. */
async function checkUnpackedSize(bytes) {
  const archive = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
  const entries = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_MB * 1024 * 1024) {
    throw new Refusal('too_large', `This workbook unpacks to more than ${MOST_UNPACKED_MB} MB. Save the leads' sheet alone, or as CSV.`);
  }
  for (const entry of entries) await finished((await archive.openReadStreamPromise(entry)).resume());
}

// A workbook's dates have no zone, so only the day is kept.
const cellText = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function readXlsx(bytes) {
  try {
    await checkUnpackedSize(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unsupported('This workbook is damaged, or is not an XLSX file.');
  }
}

/** Each sheet of a CSV, TSV or XLSX file as rows of text, with empty rows in place so that rows keep their numbers. The type is judged by content. */
export async function readSheets(bytes) {
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (ext === 'xlsx' || ext === 'zip') return readXlsx(bytes);
  if (ext === 'cfb') throw unsupported('This is an old XLS workbook, or one with a password.');
  if (['pdf', 'jpg', 'png', 'ods', 'docx', 'xml'].includes(ext)) throw unsupported(`This is a ${ext.toUpperCase()} file.`);
  return readText(bytes);
}
