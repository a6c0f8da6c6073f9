import { LIMITS, MOST_IMPORT_COLUMNS } from '#rules';
import { tooManyColumns, tooManyRows, TOP_ROWS } from '../../adapters/sheetLimits.js';
import { readSheets } from '../../adapters/sheetReader.js';
import { invalid } from '../../refusal.js';
import { matchColumns } from './columns.js';

const holdsContact = (cell) => /\S@\S{1,60}\.|\d{8}|\d{3}[ -]\d{3}[ -]\d{3}|\d{5}[ -]\d{5}/.test(cell);

export const shorten = (text) => [...text.slice(0, 160)].slice(0, 80).join('');

const isFilled = (cell = '') => cell.trim() !== '';
const plain = (cell = '') => cell.trim().toLowerCase();
const fieldsIn = (cells) => matchColumns(cells.filter(isFilled).slice(0, MOST_IMPORT_COLUMNS).map(shorten)).filter(Boolean);

function namesPeople(cells) {
  const fields = cells.some(holdsContact) ? [] : fieldsIn(cells);
  return [
    ['first_name', 'full_name'],
    ['phone', 'email'],
  ].every((needed) => needed.some((field) => fields.includes(field)));
}

/** The row near the top that names the most fields, or else the fullest. Titles and notes may stand above it. */
function findHeader(rows) {
  const topRows = rows.slice(0, TOP_ROWS);
  // Once a row holds someone's details the table has begun, and a fuller header further down belongs to a second list.
  const firstPerson = topRows.findIndex((cells, index) => cells.some(holdsContact) && topRows.slice(0, index).some(namesPeople));
  const candidates = topRows.slice(0, firstPerson < 0 ? undefined : firstPerson).map((cells, index) => {
    const matched = fieldsIn(cells).length;
    return { index, matched: matched > 1 ? matched : 0, filled: cells.filter(isFilled).length };
  });
  return candidates.sort((a, b) => b.matched - a.matched || (a.matched ? 0 : b.filled - a.filled))[0];
}

function rateTop(topRows) {
  const header = findHeader(topRows);
  return header ? header.matched + Number(header.filled > 1) : 0;
}

/** Lists pasted under one another repeat the header. Under a header in another order, the values would land in the wrong fields. */
function withoutRepeatedHeaders(titles, rows) {
  const known = new Set(titles.filter(isFilled).map(plain));
  return rows.filter(({ row, cells }) => {
    const named = cells.filter((cell) => known.has(plain(cell))).length;
    // A ticked box of a form may hold its own column's title, so it takes most of the row to make a header.
    if (named < 2 || named * 2 <= cells.filter(isFilled).length || cells.some(holdsContact)) return true;
    if (cells.every((cell, index) => plain(cell) === plain(titles[index]))) return false;
    throw invalid({ file: `Row ${row} is a second header, with other columns. Import each list from a file of its own.` });
  });
}

/** Leaves out the columns that have neither a title nor a value. Cells past the header stay past it. */
function withoutBlankColumns(titles, rows) {
  const used = [...titles.keys()].filter((index) => isFilled(titles[index]) || rows.some(({ cells }) => isFilled(cells[index])));
  if (used.length > MOST_IMPORT_COLUMNS) throw tooManyColumns();
  const narrowed = ({ row, cells }) => ({ row, cells: [...used.map((index) => cells[index] ?? ''), ...cells.slice(titles.length)] });
  return {
    headers: used.map((index) => shorten(titles[index].trim()) || `Column ${index + 1}`),
    body: used.length < titles.length ? rows.map(narrowed) : rows,
  };
}

/** A file's `headers` and the `body` under them. Of several sheets it takes the one whose header names the most fields. */
export async function readTable(bytes, codePage) {
  const sheets = (bytes.length ? await readSheets(bytes, { codePage, rateTop }) : []).filter(({ rows }) => rows.length);
  if (!sheets.length) throw invalid({ file: 'This file is empty.' });
  const [{ name, rows, encoding, header }] = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows.map(({ cells }) => cells)) }))
    .sort((a, b) => b.header.matched - a.header.matched);
  const titles = rows[header.index].cells;
  if (!header.matched && titles.some(holdsContact)) {
    throw invalid({ file: 'This file has no header. Add a first row that names the columns, such as Name, Phone and Email.' });
  }
  const body = withoutRepeatedHeaders(titles, rows.slice(header.index + 1));
  if (!body.length) throw invalid({ file: 'This file has a header but no rows under it.' });
  if (body.length > LIMITS.importRows) throw tooManyRows();
  return { sheet: sheets.length > 1 ? name : null, encoding, ...withoutBlankColumns(titles, body) };
}
