import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

// Excel runs a CSV cell that starts like a formula, unless an apostrophe comes first. Text that already has such apostrophes gets one more,
// so that reading takes off exactly the one that writing put on.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
export const unguardFormula = (cell) => (cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell);

// Without it Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff';
const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

export const csvText = (rows) => BYTE_ORDER_MARK + csvLines(rows);

async function* csvChunks(header, batches) {
  yield csvText([header]);
  for await (const rows of batches) yield csvLines(rows);
}

async function writeXlsx(header, batches, destination) {
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const sheet = workbook.addWorksheet('Leads', { views: [{ state: 'frozen', ySplit: 1 }] });
  // Cells formatted as text stay text when someone edits them, too.
  sheet.columns = header.map((title) => ({ header: title, width: 20, style: { numFmt: '@' } }));
  async function fill() {
    for await (const rows of batches) {
      if (stream.destroyed) return;
      for (const row of rows) sheet.addRow(row).commit();
    }
    await workbook.commit();
  }
  await Promise.all([pipeline(stream, destination), fill()]);
}

/** Streams a header and batches of rows of text. */
export const writeSheet = (format, header, batches, destination) =>
  format === 'xlsx' ? writeXlsx(header, batches, destination) : pipeline(csvChunks(header, batches), destination);
