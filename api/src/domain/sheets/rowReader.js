import {
  DAY_MS,
  issuesByField,
  leadKeys,
  leadSchema,
  LEVELS,
  LIMITS,
  longText,
  matchKey,
  mayLackPlus,
  optional,
  withoutInvisibleMarks,
} from '#rules';
import { instantOn } from './dates.js';

export const DATE_FIELDS = ['date_of_birth', 'consent_on', 'created_at'];
const PHONE_FIELDS = ['phone', 'second_phone', 'guardian_phone'];

const LEVEL_WORDS = {
  foundation: /^(foundation|pathway)/,
  bachelor: /^(bachelor|under ?grad|ug$)/,
  master: /^(master|post ?grad|pg$|mba$|msc$)/,
  doctorate: /^(doctor|ph ?d$)/,
};
const ANSWERS = { yes: true, y: true, true: true, 1: true, no: false, n: false, false: false, 0: false };
// Free text is kept as written, but where a dash could only be an error it means that there is no value.
const CHECKED_FIELDS = [...DATE_FIELDS, ...PHONE_FIELDS, 'email', 'level', 'consent'];
const NOTHING = /^(-+|—|–|#?n\/?a|null|none|nil)$/i;
const TYPE_AS_TEXT = 'Format the column as text and type it again.';
const noteSchema = optional(longText());

export function cellValue(cell = '') {
  const text = cell.trim();
  return withoutInvisibleMarks(text) ? text : '';
}

/** "Nair, Priya" and "Priya Nair" are the same. With a last name in a column of its own, a "Name" column holds the rest. */
function splitName({ full_name, first_name, last_name }) {
  if (!full_name || first_name) return {};
  if (last_name) return { first_name: full_name.endsWith(` ${last_name}`) ? full_name.slice(0, -last_name.length) : full_name };
  const [before, ...after] = full_name.split(',');
  if (after.join('').trim()) return { first_name: after.join(','), last_name: before };
  const words = before.trim().split(/\s+/);
  return words.length > 1 ? { first_name: words.slice(0, -1).join(' '), last_name: words.at(-1) } : { first_name: words[0] };
}

/** What a spreadsheet has destroyed cannot be told from what is left. */
function lostInformation(field, text, country) {
  if (/\ufffd|^\?{2,}/.test(text)) return 'Some letters were lost when the file was saved. Save it as XLSX or as CSV UTF-8.';
  if (!PHONE_FIELDS.includes(field)) return null;
  if (/^[\d.,]+e\+?\d+$/i.test(text)) return `The spreadsheet rounded this number. ${TYPE_AS_TEXT}`;
  if (/^-\d+$/.test(text)) return `The spreadsheet took this number for a sum. ${TYPE_AS_TEXT}`;
  if (mayLackPlus(text.replace(/\.0$/, ''), country)) return `This looks like a foreign number that has lost its +. ${TYPE_AS_TEXT}`;
  return null;
}

/** Gives { value } as the Lead Form would take it, or { problem }. */
function readCell(field, text, { readDate, country, now }) {
  const lost = lostInformation(field, text, country);
  if (lost) return { problem: lost };
  // Lead advertisements write "p:" before a number, and a sheet may show a number with a decimal point.
  if (PHONE_FIELDS.includes(field)) return { value: text.replace(/^(p:|tel:|')|\.0$/gi, '').replace(/^="(.*)"$/, '$1') };
  if (field === 'email') return { value: text.replace(/^mailto:/i, '') };
  if (field === 'level') return { value: LEVELS.find((level) => LEVEL_WORDS[level]?.test(matchKey(text))) ?? matchKey(text) };
  if (field === 'consent') return Object.hasOwn(ANSWERS, matchKey(text)) ? { value: ANSWERS[matchKey(text)] } : { problem: 'Write yes or no.' };
  if (!DATE_FIELDS.includes(field)) return { value: text };

  const date = readDate(text);
  if (!date || date < '1900') return { problem: 'This is not a date in the order of its column. Write it like 2026-03-04.' };
  if (field !== 'created_at') return { value: date };
  const at = instantOn(date, text);
  return at - now > DAY_MS ? { problem: 'An enquiry cannot be dated in the future.' } : { value: new Date(Math.min(at, now)) };
}

/** Makes the reader of a sheet's rows. It gives { lead, note }, or { problem } naming the column and the cause. */
export function rowReader({ headers, mapping, dateReaders, country, source, keep_unmatched, now }) {
  const schema = leadSchema(country);
  return function readRow(cells) {
    if (cells.slice(headers.length).some(cellValue)) return { problem: 'This row has more cells than the header, so its values may have shifted.' };
    const [typed, columnOf, unmatched] = [{}, {}, []];
    for (const [index, header] of headers.entries()) {
      const text = cellValue(cells[index]);
      const field = mapping[index] === 'phone' && 'phone' in typed ? 'second_phone' : mapping[index];
      if (!text || (CHECKED_FIELDS.includes(field) && NOTHING.test(text))) continue;
      if (!field || field in typed) {
        unmatched.push(`${header}: ${text}`);
        continue;
      }
      const { value, problem } = readCell(field, text, { readDate: dateReaders[index], country, now });
      if (problem) return { problem: `${header}: ${problem}` };
      [typed[field], columnOf[field]] = [value, header];
    }

    const { data, error } = schema.safeParse(Object.assign(typed, splitName(typed), { source: typed.source ?? source }));
    if (error) {
      const problems = Object.entries(issuesByField(error.issues)).map(([field, text]) => (columnOf[field] ? `${columnOf[field]}: ${text}` : text));
      return { problem: [...new Set(problems)].join(' ') };
    }
    const note = noteSchema.safeParse(keep_unmatched ? unmatched.join('\n') : '');
    if (note.error) return { problem: `The other columns do not fit in a note of ${LIMITS.longText.toLocaleString('en')} characters.` };
    if (data.second_phone === data.phone) data.second_phone = undefined;
    // Spreading these into a new object would take a tenth of the import's time.
    return { lead: Object.assign(data, leadKeys(data), { created_at: typed.created_at }), note: note.data };
  };
}
