import { holds } from '#rules';
import { allOf, join, raw, sql } from '../db/query.js';

// The one place that decides who sees which leads. A scope is the columns that a lead must match; null matches nothing.
// The SQL conditions expect leads as `l`, applications as `a`, institutions as `i` and tasks as `t`.

/** How far an admin's permissions reach. */
export const organisationScope = (user) => (holds(user, 'all_orgs') ? {} : { org_id: user.org_id });

export function leadScope(user) {
  if (user.role === 'counsellor') return holds(user, 'org_leads') ? { org_id: user.org_id } : { owner_id: user.id };
  return holds(user, 'view_leads') ? organisationScope(user) : null;
}

export const covers = (scope, record) => Boolean(scope) && Object.entries(scope).every(([column, value]) => record[column] === value);

export const within = (scope, table = 'l') =>
  scope ? allOf(...Object.entries(scope).map(([column, value]) => sql`${raw(`${table}.${column}`)} = ${value}`)) : sql`false`;

const liveLeadsWithin = (scope) => sql`l.deleted_at is null and ${within(scope)}`;

/**
 * Naming the few deleted leads spares a count its join with all the others.
 * `not exists` would become a join, which compares every record with every deleted lead while the statistics say that there are none.
 */
const onLiveLead = (leadId) => raw(`exists (select from leads gone where gone.id = ${leadId} and gone.deleted_at is not null) is false`);

const reachesAll = (scope) => scope && !Object.keys(scope).length;

export const visibleLeads = (user) => liveLeadsWithin(leadScope(user));

/** The institutions whose cases this account follows. */
export const institutionScope = (user) => (user.role === 'institution' ? { org_id: user.org_id } : null);

export function visibleApplications(user) {
  if (user.role === 'institution') return allOf(onLiveLead('a.lead_id'), within(institutionScope(user), 'i'));
  return reachesAll(leadScope(user)) ? onLiveLead('a.lead_id') : visibleLeads(user);
}

/** The leads whose tasks this account sees. It may not see the leads themselves. */
const taskScope = (user) => (holds(user, 'view_tasks') ? organisationScope(user) : leadScope(user));

/** The part of a scope that lies in one organisation. */
const narrowed = (scope, org_id) => (scope && (scope.org_id ?? org_id) === org_id ? { ...scope, org_id } : null);

function onTaskLeadWithin(scope) {
  if (reachesAll(scope)) return sql`t.lead_id is not null and ${onLiveLead('t.lead_id')}`;
  return sql`exists (select from leads l where l.id = t.lead_id and ${liveLeadsWithin(scope)})`;
}

/**
 * A task follows its lead, and one without a lead is its assignee's alone. With `orgId`, only those on that organisation's leads.
 * A count adds up the kinds, as each has an index of its own.
 */
export const visibleTaskKinds = (user, orgId) =>
  orgId
    ? [onTaskLeadWithin(narrowed(taskScope(user), orgId))]
    : [onTaskLeadWithin(taskScope(user)), sql`t.lead_id is null and t.assignee_id = ${user.id}`];

export const visibleTasks = (user, orgId) => sql`(${join(visibleTaskKinds(user, orgId), ' or ')})`;

/** An admin with the dashboard may count the leads and tasks in their reach without seeing them. Never read rows as this account. */
export const asCounter = (user) =>
  holds(user, 'view_dashboard') ? { ...user, permissions: [...user.permissions, 'view_leads', 'view_tasks'] } : user;
