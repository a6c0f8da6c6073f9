import { CLOSED_STATUSES, fullName, KEYED_FILTERS, leadSort, matchKey, PRIORITY_SCORE, searchTerms } from '#rules';
import { ordering, page } from '../../db/paging.js';
import { allOf, asArray, firstRow, iso, join, PREPARED, raw, sql } from '../../db/query.js';
import { leadScope, visibleLeads } from '../visibility.js';
import { TAKES_LEADS } from './owners.js';

export const LEAD_ROW = `l.id, l.org_id, l.owner_id, (select full_name from users where id = l.owner_id) as owner_name, l.first_name, l.last_name,
  l.email, l.phone, l.second_phone, l.city, l.state, l.region, l.country_interest, l.level, l.intake, l.source, l.status, l.engagement_score,
  ${iso('l.last_activity_at')}, ${iso('l.created_at')}`;

export const STUDENT_NAME = "concat_ws(' ', l.first_name, l.last_name)";

const ID = ['l.id', 'uuid'];
const ACTIVE_AT = ['l.active_at', 'timestamptz', (lead) => lead.last_activity_at ?? lead.created_at];
const ORDERS = {
  activity: ordering('desc', ACTIVE_AT, ID),
  score: ordering('desc', ['l.engagement_score', 'integer'], ACTIVE_AT, ID),
  name: ordering('asc', ['l.name_key', 'text', (lead) => matchKey(fullName(lead))], ID),
  created: ordering('desc', ['l.created_at', 'timestamptz'], ID),
};

const IS_OPEN = raw(`l.status not in (${CLOSED_STATUSES.map((status) => `'${status}'`).join(', ')})`);

// The same bytes and statistics, under a collation that the search index was not built with.
const UNINDEXED_TEXT = 'l.search_text collate "POSIX"';

/**
 * One condition for each term of a search, on `text` if that is given, or else on a lead's search text.
 * The search index needs three letters, which make four trigrams. For fewer, the planner would read all of it and then every lead.
 */
export const searchConditions = (q, text) =>
  searchTerms(q).map((term) => {
    const holdsTerm = (column) => sql`${raw(column)} like ${`%${term}%`}`;
    if (text) return holdsTerm(text);
    return sql`case when cardinality(show_trgm(${term})) > 3 then ${holdsTerm('l.search_text')} else ${holdsTerm(UNINDEXED_TEXT)} end`;
  });

/** What the filters ask of a lead. Lists, counts and exports share it, so that they agree. It does not check visibility. */
export function filterConditions(filters, searchText) {
  return allOf(
    filters.status && sql`l.status = ${filters.status}`,
    filters.owner && sql`l.owner_id = ${filters.owner}`,
    filters.org_id && sql`l.org_id = ${filters.org_id}`,
    filters.created_since && sql`l.created_at >= ${filters.created_since}`,
    (filters.priority || filters.open) && IS_OPEN,
    filters.priority && raw(`l.engagement_score >= ${PRIORITY_SCORE}`),
    filters.needs_owner && sql`l.owner_id = any(array(select id from users u where not ${TAKES_LEADS}))`,
    filters.never_contacted && sql`l.status = 'new' and not l.has_conversation`,
    filters.no_region && sql`l.region_key is null`,
    ...KEYED_FILTERS.map((field) => filters[field] && sql`${raw(`l.${field}_key`)} = ${matchKey(filters[field])}`),
    ...searchConditions(filters.q, searchText)
  );
}

/** One caseload is small whatever the filters, so one plan serves it. Wider scopes need a plan for their values. */
export const planFor = (user) => (leadScope(user)?.owner_id ? PREPARED : undefined);

export function listLeads(user, { limit, cursor, ...filters }) {
  // Reading one caseload is quicker than the search index of all leads.
  const where = allOf(visibleLeads(user), filterConditions(filters, planFor(user) && UNINDEXED_TEXT));
  const order = ORDERS[leadSort(filters)];
  // Few leads need an owner, which the planner cannot know. `offset 0` makes it find them first, rather than walk all leads in order.
  const query = filters.needs_owner
    ? { select: sql`select ${raw(LEAD_ROW)} from (select * from leads l where ${where} offset 0) l`, order }
    : { select: raw(`select ${LEAD_ROW} from leads l`), where, order };
  return page(query, { limit, cursor }, planFor(user));
}

const PRIORITY_LEADS = 10;

export const topPriorityLeads = async (user, filters) => (await listLeads(user, { ...filters, priority: true, limit: PRIORITY_LEADS })).data;

const SUGGESTED = [...KEYED_FILTERS, 'intake', 'country_interest'];
const MOST_SUGGESTIONS = 200;
const LEADS_CONSULTED = 2000;

/** The values in use among the most recently active leads that the account sees, commonest first, one spelling of each. */
export async function suggestValues(user) {
  const valuesOf = (field) =>
    sql`${asArray(sql`select ${raw(field)} as value from recent where ${raw(field)} is not null
      group by 1 order by count(*) desc, 1 limit ${MOST_SUGGESTIONS}`)} as ${raw(field)}`;
  const found = await firstRow(sql`with recent as (
      select ${raw(SUGGESTED.join(', '))} from leads l where ${visibleLeads(user)} order by ${ORDERS.activity.by} limit ${LEADS_CONSULTED})
    select ${join(SUGGESTED.map(valuesOf))}`);
  const oneSpellingEach = (items) => {
    const seen = new Set();
    return items.map(({ value }) => value).filter((value) => !seen.has(matchKey(value)) && seen.add(matchKey(value)));
  };
  return Object.fromEntries(SUGGESTED.map((field) => [field, oneSpellingEach(found[field])]));
}
