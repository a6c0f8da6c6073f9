import { foldedWords, KEYED_FILTERS, matchKey } from '#rules';
import { join, raw, rows, sql } from '../../db/query.js';
import { leadScope, organisationScope, within } from '../visibility.js';
import { runsFrom, spellingsOf } from './words.js';

const MOST_SOURCES = 1000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';
/** A phrase that is several of these, like Delhi, is taken as the first unless the question says which. */
const FIELD_ORDER = ['city', 'state', 'region', 'source', 'owner', 'org_id'];

/**
 * The first live lead at or after a place in the index of a field's keys and organisations. Asked as an equality,
 * the planner prefers to read through a whole organisation for each phrase that is no place at all.
 */
function firstFrom(field, key, orgId) {
  const column = raw(`${field}_key`);
  return sql`(select ${column} as key, ${raw(field)} as value, org_id, owner_id from leads
    where (${column}, org_id) >= (${key}, ${orgId}::uuid) and deleted_at is null order by ${column}, org_id limit 1)`;
}

/** Those of the keys, which `asked` selects as `key`, that a visible lead has in this field. */
function inUse(user, field, asked) {
  const scope = leadScope(user);
  return sql`select ${field}::text as field, l.key, l.value from (${asked}) asked, lateral ${firstFrom(field, raw('asked.key'), scope.org_id ?? FIRST_ID)} l
    where l.key = asked.key and ${within(scope)}`;
}

function valuesInUse(user, keys) {
  const lookUps = KEYED_FILTERS.map((field) => inUse(user, field, sql`select unnest(${keys}::text[]) as key`));
  return rows(join(lookUps, ' union all '));
}

/** Sources are few, so they can be walked from one key to the next and matched by a single word: "fair" for "Education fair". */
function sourcesInUse(user) {
  const after = (key) => sql`(select source_key from leads where source_key > ${key} and deleted_at is null order by source_key limit 1)`;
  const everySource = sql`with recursive walk(key) as (${after('')} union all select ${after(raw('walk.key'))} from walk where key is not null)
    select key from walk limit ${MOST_SOURCES}`;
  return rows(inUse(user, 'source', everySource));
}

function namesInReach(user) {
  const scope = organisationScope(user);
  return rows(sql`select 'owner' as field, u.id as value, u.full_name as name from users u
      where ${within(scope, 'u')} and (u.role = 'counsellor' or (select true from leads where owner_id = u.id and deleted_at is null order by active_at limit 1))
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
