import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { invalid, Refusal } from '../refusal.js';
import { checkWorkbookSize, MOST_FILLED_ROWS, tooManyColumns, tooManyRows } from './sheetLimits.js';
import { unguardFormula } from './sheetWriter.js';

// Offered the other code pages too, the detector misreads Western and Chinese names in short files.
const GUESSED = 'utf-8 utf-8-sig utf-16 utf-16-le utf-16-be cp1252 cp1251 cp1253 cp1255 cp1256 gb18030'.split(' ');
const DELIMITERS = [',', ';', '\t', '|'];
// Excel may write empty cells up to its last column.
const WIDEST_SPREADSHEET = 16384;
const TOP = { preview: 100, skipEmptyLines: 'greedy', newline: '\n' };
// Excel obeys this first line and does not show it, so it is no row.
const SEPARATOR_LINE = /^"?sep=."?\n/i;

const unsupported = (what) => new Refusal('unsupported_type', `${what} Save it as CSV or XLSX and try again.`);

function readText(bytes, { codePage, rateTop }) {
  const encoding = codePage ?? chardet.detect(bytes, { includeEncodings: GUESSED, maxBytes: bytes.length, compatNames: false }).encoding;
  const decoded = encoding && iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
  if (decoded === null || decoded.includes('\0'))
    throw unsupported('This file is not a spreadsheet, or its text is in an encoding that cannot be read.');
  const text = decoded.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');

  // A title above the table misleads the parser's guess, so the guess only breaks a tie.
  const top = text.slice(0, 256 * 1024);
  const [{ delimiter }] = [Papa.parse(top, { ...TOP, delimitersToGuess: DELIMITERS }).meta.delimiter, ...DELIMITERS]
    .map((delimiter) => ({ delimiter, rating: rateTop(Papa.parse(top, { ...TOP, delimiter }).data) }))
    .sort((a, b) => b.rating - a.rating);

  const rows = [];
  let row = 0;
  function step({ data: cells, errors }) {
    row += 1;
    if (cells.length > WIDEST_SPREADSHEET) throw tooManyColumns();
    // After a stray quote the rows run together, and no row can be trusted.
    if (errors.length) throw invalid({ file: `Row ${row} has a quotation mark that is not closed properly.` });
    if (cells.some((cell) => cell.trim()) && rows.push({ row, cells: cells.map(unguardFormula) }) > MOST_FILLED_ROWS) throw tooManyRows();
  }
  Papa.parse(text, { delimiter, newline: '\n', step });
  return [{ rows, encoding }];
}

// A workbook's dates have no zone, so only the day is kept.
const cellText = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

const filledRows = (data) =>
  data.flatMap((cells, index) => (cells.some((cell) => cell !== null) ? { row: index + 1, cells: cells.map(cellText) } : []));

async function readXlsx(bytes) {
  try {
    await checkWorkbookSize(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unsupported('This workbook is damaged, or is not an XLSX file.');
  }
}

/**
 * Each sheet of a CSV, TSV or XLSX file, with its filled rows as { row, cells }, numbered as a spreadsheet shows them. The type is judged by content.
 * A text file also has the `encoding` that it was read in: `codePage`, or else a guess.
 * `rateTop` is given a text file's first rows as each delimiter splits them, and the highest rating wins.
 */
export async function readSheets(bytes, textOptions) {
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (ext === 'xlsx' || ext === 'zip') return readXlsx(bytes);
  if (ext === 'cfb') throw unsupported('This is an old XLS workbook, or one with a password.');
  if (['pdf', 'jpg', 'png', 'ods', 'docx', 'xml'].includes(ext)) throw unsupported(`This is a ${ext.toUpperCase()} file.`);
  return readText(bytes, textOptions);
}
