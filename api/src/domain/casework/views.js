import { ordering } from '../../db/paging.js';
import { asArray, iso, raw, sql } from '../../db/query.js';
import { STUDENT_NAME } from '../leads/list.js';

// Each part of a file as the API answers with it. The file and the parts' own routes share these.

export const nameOf = (userColumn, name) => `(select full_name from users where id = ${userColumn}) as ${name}`;

export const NOTES = raw(`select n.id, n.seq, n.lead_id, n.application_id, n.author_id, ${nameOf('n.author_id', 'author_name')}, n.body,
  ${iso('n.created_at')}, ${iso('n.edited_at')} from notes n`);
export const NOTE_ORDER = ordering('desc', ['n.created_at', 'timestamptz'], ['n.seq', 'integer']);

export const ENTRIES = raw(`select c.id, c.seq, c.lead_id, c.author_id, ${nameOf('c.author_id', 'author_name')}, c.channel, c.direction, c.body,
  ${iso('c.at')} from conversation_entries c`);
const ENTRY_KEYS = [
  ['c.at', 'timestamptz'],
  ['c.seq', 'integer'],
];
export const ENTRY_ORDERS = { oldest: ordering('asc', ...ENTRY_KEYS), newest: ordering('desc', ...ENTRY_KEYS) };

export const DOCUMENTS = raw(`select d.id, d.lead_id, d.kind, d.name, d.mime, d.size_bytes, d.status, d.rejection_reason, d.expires_on, d.uploaded_by,
  ${nameOf('d.uploaded_by', 'uploaded_by_name')}, ${iso('d.created_at')} from documents d`);
export const DOCUMENT_ORDER = ordering('desc', ['d.created_at', 'timestamptz'], ['d.id', 'uuid']);

/** Needs the task's lead as `l`. */
export const TASK_COLUMNS =
  raw(`t.id, t.lead_id, nullif(${STUDENT_NAME}, '') as lead_name, t.assignee_id, ${nameOf('t.assignee_id', 'assignee_name')},
  t.title, ${iso('t.due_at')}, ${iso('t.remind_at')}, t.done, ${iso('t.done_at')}`);

export const STAGE_EVENTS =
  raw(`select e.id, e.seq, e.application_id, e.from_stage, e.to_stage, e.note, e.by_user, ${nameOf('e.by_user', 'by_user_name')},
  ${iso('e.at')} from stage_events e`);

export const REQUIREMENTS = raw('select r.id, r.seq, r.application_id, r.title, r.due_on, r.met from requirements r');

/** Needs the application's lead as `l` and its institution as `i`. An institution may see all of these; `lead_id` is added for the agency. */
export const APPLICATION_COLUMNS = raw(`a.id, ${STUDENT_NAME} as student_name, a.institution_id, i.name as institution_name, a.programme, a.intake,
  a.stage, ${iso('a.stage_changed_at')}, ${iso('a.updated_at')}, ${iso('a.created_at')}`);

// PostgreSQL drops a left join that a query does not use.
export const APPLICATIONS_FROM = raw('from applications a left join leads l on l.id = a.lead_id left join institutions i on i.id = a.institution_id');

export const APPLICATION_REQUIREMENTS = sql`${asArray(sql`${REQUIREMENTS} where r.application_id = a.id order by r.seq`)} as requirements`;
export const APPLICATION_TIMELINE = sql`${asArray(sql`${STAGE_EVENTS} where e.application_id = a.id order by e.seq`)} as stage_events`;
