import { DAY_MS, holds, matchKey, takesLeads } from '#rules';
import { clock } from '../../clock.js';
import { allOf, firstRow, join, raw, rows, sql } from '../../db/query.js';
import { countByStage } from '../casework/applicationList.js';
import { groupConditions } from '../casework/taskList.js';
import { filterConditions, topPriorityLeads } from '../leads/list.js';
import { asCounter, organisationScope, visibleLeads, visibleTaskKinds, within } from '../visibility.js';

const MOST_REGIONS = 8;
const CONVERSION_DAYS = 90;

const sumOf = (groups, field) => groups.reduce((sum, group) => sum + group[field], 0);
const largestFirst = (field) => (a, b) => b[field] - a[field];

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) (groups.get(keyOf(item)) ?? groups.set(keyOf(item), []).get(keyOf(item))).push(item);
  return groups;
}

/** Each figure is defined by the filters of `GET /leads` that list it, so the two cannot disagree. */
function figureFilters() {
  const now = clock.now();
  const since = (days) => ({ created_since: new Date(now - days * DAY_MS).toISOString() });
  return {
    new_7_days: since(7),
    new_30_days: since(30),
    new_90_days: since(CONVERSION_DAYS),
    converted: { ...since(CONVERSION_DAYS), status: 'converted' },
    open: { open: true },
    never_contacted: { never_contacted: true },
  };
}

/** The same reach, put so that the database can use its index of one organisation's live leads. */
const narrowedTo = (counter, org_id) =>
  org_id && holds(counter, 'all_orgs') ? { ...counter, org_id, permissions: counter.permissions.filter((held) => held !== 'all_orgs') } : counter;

/** One pass over the leads, in groups small enough to add up here by owner or by region. */
function countLeads(inScope, filters) {
  const counts = Object.entries(filters).map(([name, filter]) => sql`count(*) filter (where ${filterConditions(filter)})::integer as ${raw(name)}`);
  return rows(sql`select l.owner_id, l.region, count(*)::integer as leads, ${join(counts)} from leads l where ${inScope} group by 1, 2`);
}

function countOverdueTasks(counter, org_id) {
  const { overdue } = groupConditions('UTC');
  const kinds = visibleTaskKinds(counter, org_id).map((kind) => sql`select t.assignee_id from tasks t where ${kind} and ${overdue}`);
  return rows(sql`select assignee_id, count(*)::integer as count from (${join(kinds, ' union all ')}) t group by 1`);
}

/** The largest regions, each under its commonest spelling, then the leads without one. */
function byRegion(groups, scope) {
  const spellings = [...groupBy(groups, (group) => group.region)].map(([region, parts]) => ({ region, count: sumOf(parts, 'leads') }));
  const merged = [...groupBy(spellings.sort(largestFirst('count')), ({ region }) => matchKey(region)).values()]
    .map((parts) => ({ region: parts[0].region, count: sumOf(parts, 'count') }))
    .sort((a, b) => b.count - a.count || String(a.region).localeCompare(b.region));
  const named = merged.filter(({ region }) => region !== null);
  const shown = [...named.slice(0, MOST_REGIONS), ...merged.filter(({ region }) => region === null)];
  return {
    by_region: shown.map((row) => ({ ...row, filters: { ...scope, ...(row.region === null ? { no_region: true } : { region: row.region }) } })),
    other_regions: { regions: named.slice(MOST_REGIONS).length, count: sumOf(named.slice(MOST_REGIONS), 'count') },
  };
}

function loadsOf(counsellors, groups, overdue) {
  const leadsOf = groupBy(groups, (group) => group.owner_id);
  const overdueOf = new Map(overdue.map(({ assignee_id, count }) => [assignee_id, count]));
  return counsellors
    .map(({ id, full_name, org_name }) => ({
      id,
      full_name,
      org_name,
      open_leads: sumOf(leadsOf.get(id) ?? [], 'open'),
      overdue_tasks: overdueOf.get(id) ?? 0,
      never_contacted: sumOf(leadsOf.get(id) ?? [], 'never_contacted'),
    }))
    .sort(largestFirst('open_leads'));
}

/** Which steps of the first day are done, in the admin's whole reach. */
function readSetup(admin) {
  const counsellor = (statuses) =>
    sql`exists (select from users u where ${within(organisationScope(admin), 'u')} and role = 'counsellor' and status = any(${statuses}))`;
  return firstRow(sql`select exists (select from organisations where type = 'agency') as agency, exists (select from institutions) as institution,
    ${counsellor(['pending', 'active'])} as invitation, ${counsellor(['active'])} as counsellor,
    exists (select from leads l where ${visibleLeads(asCounter(admin))}) as lead`);
}

/** Figures for anyone with the dashboard. The parts that name students or counsellors are there only with `view_leads`. */
export async function readDashboard(admin, { org_id }) {
  const counter = narrowedTo(asCounter(admin), org_id);
  const scope = org_id ? { org_id } : {};
  const inScope = allOf(visibleLeads(counter), filterConditions(scope));
  const filters = figureFilters();

  const groups = await countLeads(inScope, filters);
  const overdue = await countOverdueTasks(counter, org_id);
  const staff = await rows(sql`select u.id, u.full_name, u.role, u.status, o.name as org_name from users u join organisations o on o.id = u.org_id
    where ${allOf(within(organisationScope(admin), 'u'), org_id && sql`u.org_id = ${org_id}`)} order by u.full_name`);
  const counsellors = staff.filter(takesLeads);
  const counsellorIds = new Set(counsellors.map(({ id }) => id));
  const ownerless = groups.filter(({ owner_id }) => !counsellorIds.has(owner_id));

  const figures = Object.entries(filters).map(([name, filter]) => [name, { count: sumOf(groups, name), filters: { ...scope, ...filter } }]);
  const leads = { ...Object.fromEntries(figures), needs_owner: { count: sumOf(ownerless, 'leads'), filters: { ...scope, needs_owner: true } } };
  return {
    leads,
    conversion_rate: leads.new_90_days.count ? leads.converted.count / leads.new_90_days.count : null,
    overdue_tasks: sumOf(overdue, 'count'),
    applications_by_stage: await countByStage(counter, scope),
    ...byRegion(groups, scope),
    setup: await readSetup(admin),
    ...(holds(admin, 'view_leads') && {
      priority: await topPriorityLeads(admin, scope),
      counsellors: loadsOf(counsellors, groups, overdue),
    }),
  };
}
