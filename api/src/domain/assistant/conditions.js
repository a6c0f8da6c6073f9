import { is, stretchesOf } from './parts.js';
import { isCapitalised, typedText, withoutPossessive } from './words.js';

const CONTRASTS = ['never_contacted', 'needs_owner', 'no_region'];
const UNREAD = ['unknown', 'explain', 'cue', 'added', 'time', 'topic', 'naming'];

const significantBefore = (parts, index) => parts.slice(0, index).findLast((part) => !is(part, 'filler', 'place'));

/** The part has done its work, so it will not be reported as unread. */
function spend(part) {
  part.kind = 'filler';
}

/** "New Delhi" is not a status and a city, nor "South Africa" a region, when neither is a place in use. */
function spoilHalfKnownPlaces(parts) {
  parts.forEach((part, index) => {
    const [before, after] = [parts[index - 1], parts[index + 1]];
    const isNewPlace = part.words[0].key === 'new' && is(part, 'condition') && is(before, 'place', 'cue') && is(after, 'named', 'unknown');
    if (isNewPlace && !['of', 'for'].includes(before.words[0].key)) [part.kind, after.kind] = ['unknown', 'unknown'];
    const joined = (other) => is(other, 'unknown') && isCapitalised(other.words[0]) && isCapitalised(part.words[0]) && other !== parts[0];
    if (is(part, 'named') && (joined(after) || joined(before))) part.kind = 'unknown';
  });
}

/** A cue such as "state" settles the field of the name after it or, failing that, before it. */
function applyCues(parts) {
  parts.forEach((cue, index) => {
    if (!is(cue, 'cue')) return;
    const next = parts.slice(index + 1).find((part) => !is(part, 'filler', 'place'));
    const fits = (part) => is(part, 'named') && !part.cued && part.meanings.some(({ field }) => field === cue.field);
    const named = [next, parts[index - 1]].find(fits);
    if (named) Object.assign(named, { cued: true, meanings: named.meanings.filter(({ field }) => field === cue.field) });
    if (named || (is(next, 'cue') && next.field === cue.field)) spend(cue);
    else if (is(parts[index + 1], 'named')) parts[index + 1].kind = 'unknown';
  });
}

/** The words after "named" are a search, whatever else they could mean. */
function readSearches(parts, question) {
  parts.forEach((part, index) => {
    if (is(part, 'contact')) Object.assign(part, { kind: 'condition', filter: { q: part.words[0].text } });
    if (!is(part, 'naming')) return;
    const rest = parts.slice(index + 1);
    const end = rest.findIndex((other) => !is(other, 'unknown', 'named'));
    const name = rest.slice(0, end < 0 ? rest.length : end);
    if (name.length === 0) return;
    const words = name.flatMap((other) => other.words);
    Object.assign(part, { kind: 'condition', filter: { q: typedText(question, words) } });
    name.forEach(spend);
  });
}

/** The only date that a list can filter by is the day a lead was added. "Lost this month" is about another. */
function readDates(parts) {
  parts.forEach((part, index) => {
    if (!is(part, 'since')) return;
    const before = significantBefore(parts, index);
    if (before?.filter?.never_contacted) part.kind = 'negation';
    else if (is(before, 'unknown', 'explain', 'time', 'topic') || (before?.filter?.status && before.filter.status !== 'new')) part.kind = 'unknown';
    else part.kind = 'condition';
    if (is(before, 'added')) spend(before);
    // As on the dashboard, "new leads this week" are those added this week, whatever their status is by now.
    const adjective = is(before, 'list') && parts[parts.indexOf(before) - 1];
    if (adjective?.filter?.status === 'new') spend(adjective);
  });
}

/** Why the filters cannot say what is asked, if they cannot. */
function obstacleIn(parts) {
  const excepts = (part, index) => {
    const next = parts.slice(index + 1).find((other) => !is(other, 'filler'));
    return is(part, 'but') && !CONTRASTS.some((key) => next?.filter?.[key]);
  };
  const negation = parts.find((part, index) => is(part, 'negation') || excepts(part, index));
  if (negation) return { reason: 'negation' };
  return parts.some((part) => is(part, 'alternative')) ? { reason: 'alternative' } : null;
}

/** The likeliest meaning of a name, with `rivals` when the name fits several equally well. */
export function settleName({ meanings }) {
  const [likeliest] = meanings;
  const rivals = meanings.filter(
    ({ field, partial, value }) => field === likeliest.field && partial === likeliest.partial && value !== likeliest.value
  );
  const isOpen = rivals.length > 0 && (likeliest.name || likeliest.partial);
  return { ...likeliest, rivals: isOpen ? [likeliest, ...rivals].map(({ name, value }) => name ?? value) : null };
}

/**
 * Reads the parts of a question as a list's conditions: {filter, names, not_understood}, or {declined} where any list would mislead.
 * Every word ends up as a condition, as a word with no bearing, or in `not_understood`.
 */
export function readConditions(question, givenParts) {
  const parts = givenParts.map((part) => ({ ...part }));
  readSearches(parts, question);
  spoilHalfKnownPlaces(parts);
  applyCues(parts);
  readDates(parts);
  const obstacle = obstacleIn(parts);
  if (obstacle) return { declined: obstacle };

  const [filter, names] = [{}, {}];
  for (const part of parts.filter((part) => is(part, 'condition', 'named'))) {
    const named = is(part, 'named') && settleName(part);
    if (named.rivals) return { declined: { reason: 'ambiguous', quoted: withoutPossessive(typedText(question, part.words)), options: named.rivals } };
    const [[field, value]] = named ? [[named.field, named.value]] : Object.entries(part.filter);
    if (field in filter && filter[field] !== value) return { declined: { reason: 'alternative' } };
    filter[field] = value;
    if (named.name) names[field] = named.name;
  }
  const not_understood = stretchesOf(parts, (part) => is(part, ...UNREAD)).map((words) => typedText(question, words));
  return { filter, names, not_understood };
}
