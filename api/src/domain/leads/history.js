import { ordering, page } from '../../db/paging.js';
import { iso, raw, sql } from '../../db/query.js';
import { nameOf } from '../casework/views.js';
import { findLead } from './find.js';

const ORDER = ordering('desc', ['h.at', 'timestamptz'], ['h.id', 'uuid']);

// Changes of owner store ids, so that a former user's name is in no history.
const EVERYTHING = raw(`select h.id, h.kind, h.details, h.by_user, ${nameOf('h.by_user', 'by_user_name')}, ${iso('h.at')} from (
  select id, lead_id, kind, by_user, at, case when kind = 'owner' then details || jsonb_build_object(
      'from_name', (select full_name from users where id = (details->>'from')::uuid),
      'to_name', (select full_name from users where id = (details->>'to')::uuid)) else details end as details
    from lead_events
  union all select e.id, a.lead_id, 'stage', e.by_user, e.at,
      jsonb_build_object('application_id', a.id, 'institution_name', i.name, 'from', e.from_stage, 'to', e.to_stage, 'note', e.note)
    from stage_events e join applications a on a.id = e.application_id join institutions i on i.id = a.institution_id
  union all select id, lead_id, 'note', author_id, created_at, jsonb_build_object('body', body, 'application_id', application_id) from notes
  union all select id, lead_id, 'upload', uploaded_by, created_at, jsonb_build_object('name', name, 'kind', kind) from documents
  union all select id, lead_id, 'conversation', author_id, at, jsonb_build_object('channel', channel, 'direction', direction, 'body', body)
    from conversation_entries
  union all select id, lead_id, 'task_done', done_by, done_at, jsonb_build_object('title', title) from tasks where done
) h`);

/** Everything that happened to a student, newest first. */
export async function listHistory(user, id, paging) {
  const lead = await findLead(user, id);
  return page({ select: EVERYTHING, where: sql`h.lead_id = ${lead.id}`, order: ORDER }, paging);
}
