import { clock } from '../../clock.js';
import { readConditions } from './conditions.js';
import { sinceReader } from './dates.js';
import { partsOf, stretchesOf } from './parts.js';
import { ASKS_TO_WRITE, FORECAST } from './phrases.js';
import { findStudents } from './students.js';
import { vocabularyFor } from './vocabulary.js';
import { isPossessive, keyOfWords, typedText, withoutPossessive, wordsOf } from './words.js';

const MOST_NAMES_TRIED = 4;
const NAME_KINDS = ['unknown', 'named', 'contact'];

/** What no answer may do, whoever reads the question. */
export function refusalOf(question) {
  const text = keyOfWords(wordsOf(question));
  if (FORECAST.test(text)) return { reason: 'forecast' };
  return ASKS_TO_WRITE.test(text) ? { reason: 'writing' } : null;
}

async function partsOfQuestion(user, question, zone) {
  const words = wordsOf(question);
  // "Open" is a condition in "open leads", and a verb in "open Priya's file" and "open the list of lost leads".
  const isVerb = words[0]?.key === 'open' && !/^(leads|students|enquiries|and)$/.test(words[1]?.key);
  const asked = isVerb ? words.slice(1) : words;
  const parts = partsOf(asked, { vocabulary: await vocabularyFor(user, asked), since: sinceReader(clock.now(), zone) });
  const isAdjective = isVerb && parts[0]?.kind === 'condition' && parts[0].filter.priority;
  return isAdjective ? [{ kind: 'condition', filter: { open: true }, words: [words[0]] }, ...parts] : parts;
}

/** The runs of words that could be a student's name. "Kate North" may be one, even where North is a region. */
function possibleNames(parts) {
  const stretches = stretchesOf(parts, ({ kind }) => NAME_KINDS.includes(kind));
  const untilPossessive = (words) => words.slice(0, words.findIndex(isPossessive) + 1 || words.length);
  const isLonePlace = (words) =>
    parts.some(
      (part, index) =>
        part.kind === 'named' &&
        part.words.length === words.length &&
        part.words[0] === words[0] &&
        ['place', 'cue'].includes(parts[index - 1]?.kind) &&
        !part.meanings[0].name
    );
  return stretches
    .filter((words) => !isLonePlace(words))
    .map(untilPossessive)
    .slice(0, MOST_NAMES_TRIED);
}

/** In "why is Priya lost", the status is a claim that the explanation confirms or corrects, and not a way to find her. */
const isClaim = ({ kind, filter, words }) =>
  ['explain', 'negation', 'alternative', 'but', 'since'].includes(kind) ||
  (kind === 'condition' && !filter.q) ||
  /^(so|such|low|high|very|\d{1,3})$/.test(words[0].key);

async function readAboutStudent(user, question, parts, intent) {
  const names = possibleNames(parts);
  for (const words of names) {
    const rest = parts.map((part) => (words.includes(part.words[0]) || part.kind === 'naming' ? { ...part, kind: 'filler' } : part));
    const conditions = readConditions(
      question,
      intent === 'explanation' ? rest.map((part) => (isClaim(part) ? { ...part, kind: 'filler' } : part)) : rest
    );
    if (conditions.declined) return conditions;
    const name = withoutPossessive(typedText(question, words));
    const students = await findStudents(user, name, conditions.filter);
    if (students.length > 0) return { ...conditions, intent, name, students };
  }
  return null;
}

/**
 * The built-in reader. A reading is {declined}, or an `intent` ('filter', 'card' or 'explanation') with `filter`, `names` and `not_understood`.
 * One about a student also has the `name` that was looked for and the `students` found.
 */
export async function readByRules(user, question, zone) {
  const parts = await partsOfQuestion(user, question, zone);
  const has = (...kinds) => parts.some(({ kind }) => kinds.includes(kind));
  if (!has('list')) {
    const intent = has('explain', 'status') ? 'explanation' : 'card';
    const reading = await readAboutStudent(user, question, parts, intent);
    if (reading) return reading;
    const stranger = possibleNames(parts).find((words) =>
      parts.some((part) => ['unknown', 'contact'].includes(part.kind) && words.includes(part.words[0]))
    );
    const isAboutStudent =
      stranger &&
      (has('explain') ||
        !parts
          .slice(
            0,
            parts.findIndex((part) => part.words.includes(stranger[0]))
          )
          .some(({ kind }) => kind === 'condition'));
    if (isAboutStudent) return { declined: { reason: 'nobody', quoted: withoutPossessive(typedText(question, stranger)) } };
  }
  const conditions = readConditions(question, parts);
  const isEmpty = !conditions.declined && Object.keys(conditions.filter).length === 0;
  return isEmpty && !has('list')
    ? { declined: { reason: 'unclear' }, not_understood: conditions.not_understood }
    : { ...conditions, intent: 'filter' };
}
