import { holds } from '#rules';
import { allOf, raw, sql } from '../db/query.js';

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

/** The same for a record on a lead. Where every lead is in reach it names the few deleted ones, which spares a count its join with all the others. */
const onLiveLeadWithin = (scope, leadId) =>
  scope && !Object.keys(scope).length
    ? raw(`not exists (select from leads gone where gone.id = ${leadId} and gone.deleted_at is not null)`)
    : liveLeadsWithin(scope);

export const visibleLeads = (user) => liveLeadsWithin(leadScope(user));

/** The institutions whose cases this account follows. */
export const institutionScope = (user) => (user.role === 'institution' ? { org_id: user.org_id } : null);

export const visibleApplications = (user) =>
  user.role === 'institution' ? sql`l.deleted_at is null and ${within(institutionScope(user), 'i')}` : onLiveLeadWithin(leadScope(user), 'a.lead_id');

/** The leads whose tasks this account sees. It may not see the leads themselves. */
const taskScope = (user) => (holds(user, 'view_tasks') ? organisationScope(user) : leadScope(user));

/** A task follows its lead, and one without a lead is its assignee's alone. */
export const visibleTasks = (user) =>
  sql`((t.lead_id is null and t.assignee_id = ${user.id}) or (t.lead_id is not null and ${onLiveLeadWithin(taskScope(user), 't.lead_id')}))`;

/** An admin with the dashboard may count the leads and tasks in their reach without seeing them. Never read rows as this account. */
export const asCounter = (user) =>
  holds(user, 'view_dashboard') ? { ...user, permissions: [...user.permissions, 'view_leads', 'view_tasks'] } : user;
