import { searchTerms } from '#rules';
import { allOf, raw, rows, sql } from '../../db/query.js';
import { filterConditions, LEAD_ROW } from '../leads/list.js';
import { visibleLeads } from '../visibility.js';
import { withoutContacts } from './contacts.js';

export const MOST_CHOICES = 5;
const SHORTEST_BEGINNING = 3;

/** Students with these whole names or, failing that, with names that begin so. A phone or an email matches as it does in the list's search. */
export async function findStudents(user, name, filter = {}) {
  const terms = searchTerms(name);
  if (terms.length === 0) return [];
  const find = (...conditions) =>
    rows(sql`select ${raw(LEAD_ROW)} from leads l where ${allOf(visibleLeads(user), filterConditions({ ...filter, q: name }), ...conditions)}
      order by l.active_at desc, l.id desc limit ${MOST_CHOICES + 1}`);
  if (withoutContacts(name) !== name) return find();

  // The spaces let the trigram index serve even a name of two letters.
  const holding = (ending) => terms.map((term) => sql`(l.search_text like ${term + ending} or l.search_text like ${`% ${term}${ending}`})`);
  const whole = await find(...holding(' %'));
  return whole.length > 0 || terms.every((term) => term.length < SHORTEST_BEGINNING) ? whole : find(...holding('%'));
}
