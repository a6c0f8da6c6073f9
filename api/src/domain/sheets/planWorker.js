import { DATE_ORDERS, LIMITS, localDate, MOST_IMPORT_COLUMNS } from '#rules';
import { readSheets } from '../../adapters/sheetReader.js';
import { csvText } from '../../adapters/sheetWriter.js';
import { invalid, Refusal } from '../../refusal.js';
import { findHeader, hasContent, matchColumns } from './columns.js';
import { dateReader, examineDates } from './dates.js';
import { cellValue, DATE_FIELDS, rowReader } from './rowReader.js';

const BATCH_ROWS = 1000;
const PROBLEMS_SHOWN = 20;
const CONTACT_DETAILS = /\S@\S+\.|\d{8}/;

const shorten = (text) => [...text].slice(0, 80).join('');

/** Of several sheets, the one whose header names the most fields. */
async function readTable(bytes) {
  const sheets = (bytes.length ? await readSheets(bytes) : []).filter(({ rows }) => rows.some(hasContent));
  if (!sheets.length) throw invalid({ file: 'This file is empty.' });
  const [{ name, rows, header }] = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }))
    .sort((a, b) => b.header.matched - a.header.matched);
  const titles = rows[header.index];
  if (!header.matched && titles.some((title) => CONTACT_DETAILS.test(title))) {
    throw invalid({ file: 'This file has no header. Add a first row that names the columns, such as Name, Phone and Email.' });
  }
  const body = rows.map((cells, index) => ({ row: index + 1, cells })).filter(({ row, cells }) => row > header.index + 1 && hasContent(cells));
  if (!body.length) throw invalid({ file: 'This file has a header but no rows under it.' });
  if (body.length > LIMITS.importRows)
    throw new Refusal('too_large', `This file has more than ${LIMITS.importRows.toLocaleString('en')} rows. Split it.`);

  const width = titles.findLastIndex((title, index) => title.trim() || body.some(({ cells }) => cellValue(cells[index]))) + 1;
  if (width > MOST_IMPORT_COLUMNS)
    throw new Refusal('too_large', `This file has more than ${MOST_IMPORT_COLUMNS} columns. Delete those that you do not need.`);
  const headers = titles.slice(0, width).map((title, index) => shorten(title.trim()) || `Column ${index + 1}`);
  return { sheet: sheets.length > 1 ? name : null, headers, body };
}

/** A date column takes one order. `readings` shows an example both ways, and `order` is null while the person must choose. */
function describeDates(values, chosenOrder, today) {
  const { order, example } = examineDates(values);
  if (!example) return null;
  const readings = Object.fromEntries(DATE_ORDERS.map((candidate) => [candidate, dateReader(candidate, today)(example)]));
  return { order: chosenOrder ?? order, example: shorten(example), readings };
}

async function plan({ bytes, choices, now }) {
  const { sheet, headers, body } = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const mapping = choices.mapping ?? matchColumns(headers);
  if (mapping.length !== headers.length) throw invalid({ mapping: `Name a field, or null, for each of the ${headers.length} columns.` });

  const today = localDate(now, 'UTC');
  const columns = headers.map((header, index) => {
    const values = body.map(({ cells }) => cellValue(cells[index])).filter(Boolean);
    const dates = DATE_FIELDS.includes(mapping[index]) ? describeDates(values, choices.date_orders?.[index], today) : null;
    return { header, example: shorten(values[0] ?? ''), dates };
  });
  // Until an order is chosen, either will do for counting the rows. The commit insists on the choice.
  const dateReaders = columns.map(({ dates }) => dateReader(dates?.order ?? 'day_first', today));
  const readRow = rowReader({ ...choices, headers, mapping, dateReaders, now });

  const [batches, problems] = [[], []];
  for (let start = 0; start < body.length; start += BATCH_ROWS) {
    const read = body.slice(start, start + BATCH_ROWS).map(({ row, cells }) => ({ row, ...readRow(cells) }));
    read.forEach((result, index) => result.problem && problems.push({ ...result, cells: body[start + index].cells }));
    // As text, a batch costs the main thread little until its turn comes.
    batches.push(JSON.stringify(read.filter(({ lead }) => lead)));
  }
  return {
    ...{ sheet, columns, mapping, batches, invalid: problems.length },
    problems: problems.slice(0, PROBLEMS_SHOWN).map(({ row, problem }) => ({ row, problem })),
    problemsCsv: problems.length
      ? csvText([['Row', 'Problem', ...headers], ...problems.map(({ row, problem, cells }) => [row, problem, ...cells])])
      : null,
  };
}

/** A refusal does not survive the way between threads as an error, so it goes as data. */
export default (task) =>
  plan(task).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, extra: error.extra } };
  });
