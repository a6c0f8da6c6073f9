import { foldedWords, KEYED_FILTERS, matchKey } from '#rules';
import { join, raw, rows, sql } from '../../db/query.js';
import { organisationScope, visibleLeads, within } from '../visibility.js';
import { runsFrom, spellingsOf } from './words.js';

const MOST_SOURCES = 200;
/** A phrase that is several of these, like Delhi, is taken as the first unless the question says which. */
const FIELD_ORDER = ['city', 'state', 'region', 'source', 'owner', 'org_id'];

/** Each key costs one step into an index, however many leads there are. */
function valuesInUse(user, keys) {
  const lookUp = (field) => sql`select ${field}::text as field, asked.key, found.value from unnest(${keys}::text[]) asked(key),
    lateral (select ${raw(field)} as value from leads l where ${raw(`l.${field}_key`)} = asked.key and ${visibleLeads(user)}
      order by ${raw(`l.${field}_key`)}, l.org_id limit 1) found`;
  return rows(join(KEYED_FILTERS.map(lookUp), ' union all '));
}

/** Sources are few, so they can be walked from one key to the next and matched by a single word: "fair" for "Education fair". */
function sourcesInUse(user) {
  const next = (after) => sql`(select l.source_key as key, l.source as value from leads l where l.source_key > ${after} and ${visibleLeads(user)}
    order by l.source_key limit 1)`;
  return rows(sql`with recursive walk as (${next('')} union all select step.* from walk, lateral ${next(raw('walk.key'))} step)
    select * from walk limit ${MOST_SOURCES}`);
}

function namesInReach(user) {
  const scope = organisationScope(user);
  return rows(sql`select 'owner' as field, u.id as value, u.full_name as name from users u
      where ${within(scope, 'u')} and (u.role = 'counsellor' or (select true from leads where owner_id = u.id and deleted_at is null limit 1))
    union all select 'org_id', o.id, o.name from (select id, id as org_id, name, type from organisations) o
      where o.type = 'agency' and ${within(scope, 'o')}`);
}

/** A counsellor goes by any one of their names, and an agency by its first words. */
function shortNames({ field, name }) {
  const words = foldedWords(name);
  if (field === 'org_id') return words.slice(1).map((_, index) => words.slice(0, index + 1).join(' '));
  return words.length > 1 ? [...words, `${words[0]} ${words.at(-1)}`] : [];
}

/**
 * What the words of a question may name, within what the admin may see. The function that it resolves to takes a run of words
 * and gives the meanings {field, value, name?, partial?}, the likeliest first.
 */
export async function vocabularyFor(user, words) {
  const keys = new Set(words.flatMap((_, start) => runsFrom(words, start).flatMap(spellingsOf)));
  const [values, sources, names] = await Promise.all([valuesInUse(user, [...keys]), sourcesInUse(user), namesInReach(user)]);

  const meanings = new Map();
  const add = (key, meaning) => keys.has(key) && meanings.set(key, [...(meanings.get(key) ?? []), meaning]);
  for (const { key, ...meaning } of values) add(key, meaning);
  for (const named of names) {
    add(matchKey(named.name), named);
    for (const key of new Set(shortNames(named))) add(key, { ...named, partial: true });
  }
  for (const { key, value } of sources.filter(({ key }) => key.includes(' '))) {
    add(key.replaceAll(' ', ''), { field: 'source', value });
    for (const word of key.split(' ').filter((word) => word.length > 3)) add(word, { field: 'source', value, partial: true });
  }

  const rank = ({ field, partial }) => FIELD_ORDER.indexOf(field) + (partial ? FIELD_ORDER.length : 0);
  const meaningsOf = (key) => (meanings.get(key) ?? []).toSorted((a, b) => rank(a) - rank(b));
  return (run) => spellingsOf(run).flatMap(meaningsOf);
}
