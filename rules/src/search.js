import { dialledForms } from './phone.js';
import { isPriority } from './score.js';
import { fold, foldedWords, fullName, matchKey } from './text.js';
import { millis } from './time.js';

const WRITTEN_WITHOUT_SPACES = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const PHONE_LIKE = /^[\d\s+().\p{Pd}]+$/u;

/** The filters that match a lead's field of the same name, whatever its case and accents. */
export const KEYED_FILTERS = ['source', 'city', 'state', 'region'];

const squash = (text) => foldedWords(text).join('');

/** The text that a search looks in. The server stores it, and the app makes it from saved leads. Institutions search only up to the bar. */
function searchText({ first_name, last_name, email, phone, second_phone }) {
  const name = fullName({ first_name, last_name });
  const joined = WRITTEN_WITHOUT_SPACES.test(name) ? [squash(name), squash(last_name) + squash(first_name)] : [];
  const digits = (number) => (number ? dialledForms(number) : []);
  return [...name.split(/\s+/).map(squash), ...joined, squash(email), ...digits(phone), '|', ...digits(second_phone)].filter(Boolean).join(' ');
}

/** A lead matches when its search text holds every term. Terms are only letters and digits. */
export function searchTerms(query) {
  const folded = fold(query ?? '');
  if (PHONE_LIKE.test(folded)) return [squash(folded.replace('(0)', ''))].filter(Boolean);
  return [...new Set(folded.split(/\s+/).flatMap((part) => (part.includes('@') ? squash(part) : foldedWords(part))))].filter(Boolean);
}

/** What the filters and the sort by name compare. */
export const leadKeys = (lead) => ({
  search_text: searchText(lead),
  name_key: matchKey(fullName(lead)),
  source_key: matchKey(lead.source),
  city_key: matchKey(lead.city),
  state_key: matchKey(lead.state),
  region_key: matchKey(lead.region),
});

/** Makes the test for a list's filters. The leads it is given must carry their `leadKeys`. */
export function leadMatches(filters) {
  const terms = searchTerms(filters.q);
  const keys = KEYED_FILTERS.map((field) => [`${field}_key`, matchKey(filters[field])]).filter(([, key]) => key);
  return (lead) =>
    (!filters.status || lead.status === filters.status) &&
    (!filters.owner || lead.owner_id === filters.owner) &&
    (String(filters.priority) !== 'true' || isPriority(lead)) &&
    keys.every(([column, key]) => lead[column] === key) &&
    terms.every((term) => lead.search_text.includes(term));
}

export const leadSort = ({ sort, priority }) => sort ?? (String(priority) === 'true' ? 'score' : 'activity');

const ascending = (a, b) => Number(a > b) - Number(a < b);

// A sort asks for each lead's time some twenty times, and parsing it was most of the cost. Leads are replaced, never changed.
const activeTimes = new WeakMap();
function activeAt(lead) {
  if (!activeTimes.has(lead)) activeTimes.set(lead, millis(lead.last_activity_at ?? lead.created_at));
  return activeTimes.get(lead);
}

const byActivity = (a, b) => activeAt(b) - activeAt(a) || ascending(b.id, a.id);
const ORDERS = {
  activity: byActivity,
  score: (a, b) => b.engagement_score - a.engagement_score || byActivity(a, b),
  name: (a, b) => ascending(a.name_key, b.name_key) || ascending(a.id, b.id),
  created: (a, b) => millis(b.created_at) - millis(a.created_at) || ascending(b.id, a.id),
};

/** The order in which the server lists leads for these filters. */
export const compareLeads = (filters) => ORDERS[leadSort(filters)];
