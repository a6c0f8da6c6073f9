import { toPage } from '../../db/paging.js';
import { asArray, iso, PREPARED, raw, rows, sql } from '../../db/query.js';
import { notAvailable } from '../../refusal.js';
import { savedSnapshot } from '../assistant/basis.js';
import * as views from '../casework/views.js';
import { visibleLeads } from '../visibility.js';
import { findLead } from './find.js';
import { LEAD_ROW } from './list.js';
import { TAKES_LEADS } from './owners.js';

const FIRST_SCREEN_ROWS = 30;
const MOST_TASKS = 200;
const MOST_DOCUMENTS = 200;

const countOf = (table) => `(select count(*) from ${table} where lead_id = l.id)`;

const selectFiles = (pageRows) =>
  raw(
    sql`select ${raw(LEAD_ROW)}, l.date_of_birth, l.nationality, l.guardian_name, l.guardian_phone, l.education, l.consent, l.consent_on,
    l.revision, l.score_inputs, (select default_country from organisations where id = l.org_id) as default_country,
    (select ${TAKES_LEADS} from users u where u.id = l.owner_id) as owner_active,
    (select count(*)::integer from leads other where other.org_id = l.org_id and other.deleted_at is null and other.id <> l.id
      and (other.phone = l.phone or other.email = l.email)) as duplicate_count,
    ${asArray(sql`select ${views.APPLICATION_COLUMNS}, a.lead_id, ${views.APPLICATION_REQUIREMENTS}, ${views.APPLICATION_TIMELINE}
      from applications a join institutions i on i.id = a.institution_id where a.lead_id = l.id order by a.created_at, a.id`)} as applications,
    ${asArray(sql`select ${views.TASK_COLUMNS} from tasks t where t.lead_id = l.id
      order by t.done_at desc nulls first, t.due_at, t.id limit ${raw(`${MOST_TASKS}`)}`)} as tasks,
    ${asArray(sql`${views.NOTES} where n.lead_id = l.id order by ${views.NOTE_ORDER.by} limit ${raw(`${pageRows + 1}`)}`)} as notes,
    ${asArray(sql`${views.ENTRIES} where c.lead_id = l.id order by ${views.ENTRY_ORDERS.newest.by} limit ${raw(`${pageRows + 1}`)}`)} as conversation,
    ${asArray(sql`${views.DOCUMENTS} where d.lead_id = l.id order by ${views.DOCUMENT_ORDER.by} limit ${raw(`${MOST_DOCUMENTS}`)}`)} as documents,
    (select row_to_json(s) from (select lead_id, summary, next_actions, basis, ${raw(iso('generated_at'))} from snapshots where lead_id = l.id) s) as snapshot,
    ${raw(`json_build_object('notes', ${countOf('notes')}, 'conversation', ${countOf('conversation_entries')}, 'tasks', ${countOf('tasks')})`)} as counts
    from leads l`.text
  );

const SELECT_FIRST_SCREEN = selectFiles(FIRST_SCREEN_ROWS);

function withPages(file, pageRows) {
  const notes = toPage(file.notes, views.NOTE_ORDER, pageRows);
  const conversation = toPage(file.conversation, views.ENTRY_ORDERS.newest, pageRows);
  return {
    ...file,
    snapshot: savedSnapshot(file),
    notes: notes.data,
    conversation: conversation.data,
    next_cursors: { notes: notes.next_cursor, conversation: conversation.next_cursor },
  };
}

/** Those of the files that the account may see, in one query, each with its newest `pageRows` notes and entries. */
export async function readFiles(user, ids, pageRows) {
  const files = await rows(sql`${selectFiles(pageRows)} where l.id = any(${ids}) and ${visibleLeads(user)}`);
  return files.map((file) => withPages(file, pageRows));
}

/** A lead with everything that its first screen needs. A merged-away id gives the survivor. */
export async function readFile(user, id) {
  const [file] = await rows(sql`${SELECT_FIRST_SCREEN} where l.id = ${id} and ${visibleLeads(user)}`, PREPARED);
  if (file) return withPages(file, FIRST_SCREEN_ROWS);
  const lead = await findLead(user, id);
  if (lead.id === id) throw notAvailable();
  return readFile(user, lead.id);
}
