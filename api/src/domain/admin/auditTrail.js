import { ordering, page } from '../../db/paging.js';
import { allOf, iso, join, raw, sql } from '../../db/query.js';
import { nameOf } from '../casework/views.js';
import { STUDENT_NAME } from '../leads/list.js';
import { leadScope, organisationScope, within } from '../visibility.js';
import { BY_FULL_NAME } from './counsellors.js';

const NEWEST_FIRST = ordering('desc', ['e.at', 'timestamptz'], ['e.seq', 'integer']);

const inReach = (admin) => within(organisationScope(admin), 'e');

// Events hold ids only. Names are looked up as they are now, and a student's only for those who may see the lead.
function selectFor(admin) {
  const student = (id) => sql`(select ${raw(STUDENT_NAME)} from leads l where l.id = ${raw(id)} and ${within(leadScope(admin))})`;
  return sql`select e.id, e.seq, e.kind, e.org_id, (select name from organisations where id = e.org_id) as org_name,
    e.actor_id, ${raw(nameOf('e.actor_id', 'actor_name'))}, e.record_type, e.record_id, e.details - 'lead_ids' as details, ${raw(iso('e.at'))},
    case e.record_type
      when 'account' then (select full_name from users where id = e.record_id)
      when 'organisation' then (select name from organisations where id = e.record_id)
      when 'institution' then (select name from institutions where id = e.record_id)
      when 'lead' then ${student('e.record_id')}
      when 'application' then ${student('(select lead_id from applications where id = e.record_id)')} end as record_name,
    case when e.kind = 'leads_reassigned' then (select full_name from users where id = (e.details->>'to')::uuid) end as to_name
    from audit_events e`;
}

/** A lead is also found in the events of its applications, of its merge, and of each reassignment that included it. */
function aboutRecord(id) {
  const mentions = [{ document_id: id }, { application_id: id }, { duplicate_id: id }, { lead_ids: [id] }].map(
    (part) => sql`e.details @> ${JSON.stringify(part)}::jsonb`
  );
  return sql`(e.record_id = any(array(select id from applications where lead_id = ${id}) || ${id}::uuid) or ${join(mentions, ' or ')})`;
}

/** `person` finds both what someone did and what happened to their account, such as a failed sign-in. */
export function listAuditEvents(admin, { person, actor_id, record_id, kind, org_id, ...paging }) {
  const where = allOf(
    inReach(admin),
    person && sql`(e.actor_id = ${person} or e.record_id = ${person})`,
    actor_id && sql`e.actor_id = ${actor_id}`,
    record_id && aboutRecord(record_id),
    kind && sql`e.kind = ${kind}`,
    org_id && sql`e.org_id = ${org_id}`
  );
  return page({ select: selectFor(admin), where, order: NEWEST_FIRST }, paging);
}

/** The people whom the trail names. Its reader may not be allowed the list of accounts. */
export function listAuditedPeople(admin, paging) {
  const namedAs = (column) => sql`exists (select from audit_events e where ${raw(column)} = u.id and ${inReach(admin)})`;
  const where = sql`(${namedAs('e.actor_id')} or ${namedAs('e.record_id')})`;
  return page({ select: raw('select u.id, u.full_name from users u'), where, order: BY_FULL_NAME }, paging);
}
