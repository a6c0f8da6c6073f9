import { z } from 'zod';
import { calendarDate, KEYED_FILTERS, LEAD_SORTS, LEAD_STATUSES, localDate, shortText } from '#rules';
import { askModel } from '../../adapters/languageModel.js';
import { clock } from '../../clock.js';
import { settleName } from './conditions.js';
import { startOfDate } from './dates.js';
import { findStudents } from './students.js';
import { vocabularyFor } from './vocabulary.js';
import { wordsOf } from './words.js';

const INSTRUCTIONS = `You read an administrator's question about student leads. You see no records.
"intent" is "card" to find one student, "explanation" to explain one student's status or score, "filter" for a list, and otherwise "declined".
"student" is that student's name. "filter" holds only the conditions asked for, with places, sources and names spelt as in the question:
"q" is a name to search for, "owner" a counsellor, "org_id" an agency, "created_since" the first day on which the leads were added.
A filter cannot say "not" or "or": decline those. Quote in "not_understood" every other condition that the filter cannot hold.`;

const NAMED_FIELDS = [...KEYED_FILTERS, 'owner', 'org_id'];
const SWITCHES = ['priority', 'open', 'needs_owner', 'no_region', 'never_contacted'];
const each = (fields, schema) => Object.fromEntries(fields.map((field) => [field, schema]));

const answerSchema = z.strictObject({
  intent: z.enum(['card', 'explanation', 'filter', 'declined']),
  student: shortText().optional(),
  filter: z
    .strictObject({
      ...each(['q', ...NAMED_FIELDS], shortText()),
      ...each(SWITCHES, z.literal(true)),
      status: z.enum(LEAD_STATUSES),
      sort: z.enum(LEAD_SORTS),
      created_since: calendarDate(),
    })
    .partial()
    .default({}),
  not_understood: z.array(shortText()).max(10).default([]),
});

/** The model's names stand only if they exist within the admin's reach. */
async function checkConditions(user, { created_since, ...asked }, zone) {
  const filter = { ...asked, ...(created_since && { created_since: startOfDate(created_since, zone).toISOString() }) };
  const [names, unknown] = [{}, []];
  for (const field of NAMED_FIELDS.filter((field) => field in asked)) {
    const words = wordsOf(asked[field]);
    const meanings = (await vocabularyFor(user, words))(words).filter((meaning) => meaning.field === field);
    const named = meanings.length > 0 && settleName({ meanings });
    if (named.rivals) return { declined: { reason: 'ambiguous', quoted: asked[field], options: named.rivals } };
    delete filter[field];
    if (named) filter[field] = named.value;
    else unknown.push(asked[field]);
    if (named.name) names[field] = named.name;
  }
  return { filter, names, unknown };
}

/** A reading like the built-in one. The model only reads the question; the records are looked up here. */
export async function readByModel(user, question, zone) {
  const answer = await askModel(INSTRUCTIONS, { question, today: localDate(clock.now(), zone) }, answerSchema);
  const { intent, student: name } = answer;
  if (intent === 'declined' || (intent !== 'filter' && !name)) return { declined: { reason: 'unclear' }, not_understood: answer.not_understood };
  const { declined, filter, names, unknown } = await checkConditions(user, answer.filter, zone);
  if (declined) return { declined };
  const reading = { intent, filter, names, not_understood: [...answer.not_understood, ...unknown] };
  if (intent === 'filter') return name ? { ...reading, filter: { q: name, ...filter } } : reading;
  const students = await findStudents(user, name, filter);
  return students.length > 0
    ? { ...reading, name, students }
    : { declined: { reason: 'nobody', quoted: name, narrowed: Object.keys(filter).length > 0 } };
}
