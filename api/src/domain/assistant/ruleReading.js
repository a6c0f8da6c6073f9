import { clock } from '../../clock.js';
import { readConditions } from './conditions.js';
import { sinceReader } from './dates.js';
import { is, partsOf, stretchesOf } from './parts.js';
import { ASKS_TO_WRITE, FORECAST } from './phrases.js';
import { findStudents } from './students.js';
import { vocabularyFor } from './vocabulary.js';
import { isCapitalised, isPossessive, keyOfWords, typedText, withoutPossessive, wordsOf } from './words.js';

const MOST_NAMES_TRIED = 4;
const YES_OR_NO = /^(is|was|has|does|did)$/;
const DEGREE = /^(so|such|very|low|high|highly|ranked|applications?|\d{1,3})$/;

/** What no answer may do, whoever reads the question. */
export function refusalOf(question) {
  const text = keyOfWords(wordsOf(question));
  if (FORECAST.test(text)) return { reason: 'forecast' };
  return ASKS_TO_WRITE.test(text) ? { reason: 'writing' } : null;
}

/** Some words mean something only by where they stand. */
function readByPosition(parts) {
  return parts.map((part, index) => {
    const [key, next] = [keyOfWords(part.words), parts[index + 1]];
    // "Open" is a condition in "open leads", and a verb in "open Priya's file" and "open the list".
    if (key === 'open' && index === 0 && next && !is(next, 'list', 'condition')) return { kind: 'filler', words: part.words };
    if (key === 'top' && is(next, 'list')) return { kind: 'condition', filter: { priority: true }, words: part.words };
    return part;
  });
}

/** In "locate Rhea Fernandes" the verb is unknown, and only the capitals tell it from the name. */
function capitalisedPart(words) {
  const run = words.slice(words.findIndex(isCapitalised), words.findLastIndex(isCapitalised) + 1);
  return run.length > 0 && run.length < words.length ? [run] : [];
}

/** In "why is manav so low" no capital ends the name. The whole is tried first, since Low is a surname too. */
function partBeforeDegree(words) {
  const end = words.findIndex(({ key }) => DEGREE.test(key));
  return end > 0 ? [words.slice(0, end)] : [];
}

/** The runs of words that could be a student's name. "Kate North" may be one, even where North is a region; "in North" is not. */
function possibleNames(parts) {
  const isPlace = (part) => is(part, 'named') && !part.meanings[0].name && is(parts[parts.indexOf(part) - 1], 'place', 'cue');
  const isPartOfName = (part) =>
    is(part, 'unknown', 'contact') || (is(part, 'named') && (!isPlace(part) || is(parts[parts.indexOf(part) + 1], 'unknown')));
  return stretchesOf(parts, isPartOfName)
    .map((words) => words.slice(0, words.findIndex(isPossessive) + 1 || words.length))
    .flatMap((words) => [words, ...capitalisedPart(words), ...partBeforeDegree(words)])
    .slice(0, MOST_NAMES_TRIED);
}

/** In "why is Priya lost", the status is a claim that the explanation confirms or corrects, and not a way to find her. */
const isClaim = (part) =>
  is(part, 'explain', 'negation', 'alternative', 'but') ||
  ['status', 'priority', 'open', 'never_contacted'].some((key) => part.filter?.[key]) ||
  DEGREE.test(part.words[0].key);

async function readAboutStudent(user, question, parts, intent) {
  let missed = null;
  for (const words of possibleNames(parts)) {
    const isSpent = (part) => words.includes(part.words[0]) || is(part, 'naming') || (intent === 'explanation' && isClaim(part));
    const conditions = readConditions(
      question,
      parts.map((part) => (isSpent(part) ? { kind: 'filler', words: part.words } : part))
    );
    if (conditions.declined) return conditions;
    const name = withoutPossessive(typedText(question, words));
    const students = await findStudents(user, name, conditions.filter);
    if (students.length > 0) return { ...conditions, intent, name, students };

    // "Qualified in Atlantis" is a list with a word unknown, and "Zebediah in Pune" a student who is not there.
    const first = parts.findIndex((part) => part.words.includes(words[0]));
    const isStranger = parts.some((part) => is(part, 'unknown', 'contact') && words.includes(part.words[0]));
    const startsAsList = parts.slice(0, first).some((part) => is(part, 'condition', 'named', 'added', 'time', 'topic', 'since', 'cue'));
    if (isStranger && !startsAsList) missed ??= { declined: { reason: 'nobody', quoted: name, narrowed: Object.keys(conditions.filter).length > 0 } };
  }
  return missed;
}

/**
 * The built-in reader. A reading is {declined}, or an `intent` ('filter', 'card' or 'explanation') with `filter`, `names` and `not_understood`.
 * One about a student also has the `name` that was looked for and the `students` found.
 */
export async function readByRules(user, question, zone) {
  const words = wordsOf(question);
  const parts = readByPosition(partsOf(words, { vocabulary: await vocabularyFor(user, words), since: sinceReader(clock.now(), zone) }));
  const has = (...kinds) => parts.some((part) => is(part, ...kinds));
  const wantsExplanation = has('explain', 'status') || (YES_OR_NO.test(words[0]?.key) && has('condition'));
  const aboutStudent = !has('list') && (await readAboutStudent(user, question, parts, wantsExplanation ? 'explanation' : 'card'));
  if (aboutStudent) return aboutStudent;

  const conditions = readConditions(question, parts);
  const asksNothing = !conditions.declined && !has('list') && Object.keys(conditions.filter).length === 0;
  return asksNothing ? { declined: { reason: 'unclear' }, not_understood: conditions.not_understood } : { ...conditions, intent: 'filter' };
}
