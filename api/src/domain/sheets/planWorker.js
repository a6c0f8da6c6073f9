import { move, transferableSymbol, valueSymbol } from 'piscina';
import { CODE_PAGES, DATE_ORDERS, localDate } from '#rules';
import { csvText } from '../../adapters/sheetWriter.js';
import { invalid, Refusal } from '../../refusal.js';
import { matchColumns } from './columns.js';
import { dateReader, examineDates } from './dates.js';
import { cellValue, DATE_FIELDS, rowReader } from './rowReader.js';
import { readTable, shorten } from './table.js';

const BATCH_ROWS = 1000;
const PROBLEMS_SHOWN = 20;
const SPELLINGS_SHOWN = 6;

/** Only a person can tell that a code page is the right one. Each of the `examples` has a letter that those before it lack. */
function describeLetters(encoding, body) {
  if (!CODE_PAGES.includes(encoding)) return null;
  const [examples, seen] = [[], new Set()];
  for (const cell of body.flatMap(({ cells }) => cells)) {
    const letter = cell.match(/\P{ASCII}/gu)?.find((found) => found.trim() && !seen.has(found));
    if (!letter) continue;
    const example = shorten(cell.slice(Math.max(0, cell.indexOf(letter) - 40)).toWellFormed());
    for (const shown of example) seen.add(shown);
    if (examples.push(example) === SPELLINGS_SHOWN) break;
  }
  return examples.length ? { code_page: encoding, examples } : null;
}

/** A date column takes one order. `readings` shows an example both ways, and unless the values have `settled` it, `order` is null until the person chooses. */
function describeDates(values, chosenOrder, today) {
  const { order, example } = examineDates(values);
  if (!example) return null;
  const readings = Object.fromEntries(DATE_ORDERS.map((candidate) => [candidate, dateReader(candidate, today)(example)]));
  return { order: chosenOrder ?? order, settled: order !== null, example: shorten(example), readings };
}

async function plan({ bytes, choices, now }) {
  const { sheet, encoding, headers, body } = await readTable(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), choices.code_page);
  const letters = describeLetters(encoding, body);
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
  while (body.length) {
    const good = [];
    for (const { row, cells } of body.splice(0, BATCH_ROWS)) {
      const { lead, note, problem } = readRow(cells);
      if (problem) problems.push({ row, problem, cells });
      else good.push({ row, lead, note });
    }
    // As bytes, a batch passes to the main thread without a copy, and costs it little until its turn comes.
    batches.push(new TextEncoder().encode(JSON.stringify(good)));
  }
  return {
    ...{ sheet, letters, columns, mapping, batches, invalid: problems.length },
    problems: problems.slice(0, PROBLEMS_SHOWN).map(({ row, problem }) => ({ row, problem })),
    problemsCsv: problems.length
      ? csvText([['Row', 'Problem', ...headers], ...problems.map(({ row, problem, cells }) => [row, problem, ...cells])])
      : null,
  };
}

const movingBatches = (result) => move({ [transferableSymbol]: result.batches.map(({ buffer }) => buffer), [valueSymbol]: result });

/** A refusal does not survive the way between threads as an error, so it goes as data. */
export default (task) =>
  plan(task).then(movingBatches, (error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, extra: error.extra } };
  });
