import { leadFiltersSchema } from '#rules';
import { hasModel } from '../../adapters/languageModel.js';
import { allOf, firstRow, sql } from '../../db/query.js';
import { filterConditions } from '../leads/list.js';
import { visibleLeads } from '../visibility.js';
import { withoutContacts } from './contacts.js';
import { explainLead } from './explanation.js';
import { readByModel } from './modelReading.js';
import { readByRules, refusalOf } from './ruleReading.js';
import { MOST_CHOICES } from './students.js';

const MOST_COUNTED = 1000;
const allowedFilter = leadFiltersSchema.strict();

const WHY_DECLINED = {
  writing: () => 'I can only read. Open the student or the list to make changes.',
  forecast: () => 'I do not predict outcomes. Admission, visa and scholarship decisions rest with institutions and authorities.',
  negation: () => 'A list cannot leave something out, so I cannot answer that. Ask for what you do want, such as “new leads in Pune”.',
  alternative: () => 'A list takes one value for each filter, so I cannot answer that. Ask for them one at a time.',
  ambiguous: ({ quoted, options }) =>
    `“${quoted}” could mean ${options.slice(0, MOST_CHOICES).join(' or ')}. Ask again with the whole name, or pick it in the Leads filters.`,
  nobody: ({ quoted, narrowed }) =>
    `I found no student matching “${quoted}”${narrowed ? ' and the rest of the question' : ''}. Check the spelling, or ask by phone number or email.`,
  unclear: () => 'I can find a student, explain a status or score, or list leads by status, place, source, counsellor or date added.',
};

const decline = (declined, not_understood = []) => ({
  type: 'explanation',
  explanation: WHY_DECLINED[declined.reason](declined),
  declined: declined.reason,
  not_understood,
});

async function read(user, question, zone) {
  const refusal = refusalOf(question);
  if (refusal) return { declined: refusal };
  // Contact details never go to a model. Nor does what no filter can say, which a model would be tempted to drop.
  const byRules = await readByRules(user, question, zone);
  const isSettled = ['negation', 'alternative'].includes(byRules.declined?.reason) || withoutContacts(question) !== question;
  return hasModel() && !isSettled ? readByModel(user, question, zone) : byRules;
}

async function answerWithList(user, { filter, names, not_understood }) {
  if (not_understood.length > 0 && Object.keys(filter).length === 0) return decline({ reason: 'unclear' }, not_understood);
  const checked = allowedFilter.parse(filter);
  const { found } = await firstRow(sql`select count(*)::integer as found
    from (select from leads l where ${allOf(visibleLeads(user), filterConditions(checked))} limit ${MOST_COUNTED + 1}) matching`);
  return { type: 'filter', filter: checked, names, count: Math.min(found, MOST_COUNTED), more: found > MOST_COUNTED, not_understood };
}

function offerChoice({ intent, name, students, filter, not_understood }) {
  const more = students.length > MOST_CHOICES;
  return {
    type: 'explanation',
    explanation: `${more ? `More than ${MOST_CHOICES}` : students.length} students match “${name}”. Which one do you mean?`,
    choices: students.slice(0, MOST_CHOICES),
    choice_for: intent,
    ...(more && { filter: allowedFilter.parse({ ...filter, q: name }) }),
    not_understood,
  };
}

/** Every answer has `not_understood`: the words of the question that had no effect on it. */
export async function answerQuestion(user, { question, lead_id, tz }) {
  if (lead_id) return { type: 'explanation', ...(await explainLead(user, lead_id, tz)), not_understood: [] };
  const reading = await read(user, question, tz);
  const { declined, intent, students, not_understood } = reading;
  if (declined) return decline(declined, not_understood);
  if (intent === 'filter') return answerWithList(user, reading);
  if (students.length > 1) return offerChoice(reading);
  if (intent === 'card') return { type: 'card', card: students[0], not_understood };
  return { type: 'explanation', ...(await explainLead(user, students[0].id, tz)), not_understood };
}
