import { clock } from '../../clock.js';
import { page } from '../../db/paging.js';
import { firstRow, PREPARED, rows, sql } from '../../db/query.js';
import { ConversationEntry } from '../../models/index.js';
import { forbidden, invalid } from '../../refusal.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { findInFile, findLead, lockLead, removeFromFile } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { ENTRIES, ENTRY_ORDERS } from './views.js';

// A phone's clock may run a little ahead of the server's.
const CLOCK_SKEW_MS = 10 * 60 * 1000;

function notInFuture(at) {
  const now = clock.now();
  const time = at ? new Date(at) : now;
  if (time - now > CLOCK_SKEW_MS) throw invalid({ at: 'A conversation cannot be logged in the future.' });
  return time > now ? now : time;
}

const view = (id) => firstRow(sql`${ENTRIES} where c.id = ${id}`, PREPARED);

async function lockOwnEntry(user, id) {
  const found = await findInFile(user, ConversationEntry, id, { lock: true });
  if (found.record.author_id !== user.id) throw forbidden('Only its author can change an entry.');
  return found;
}

export async function listEntries(user, { lead_id, order, ...paging }) {
  const lead = await findLead(user, lead_id);
  return page({ select: ENTRIES, where: sql`c.lead_id = ${lead.id}`, order: ENTRY_ORDERS[order] }, paging, PREPARED);
}

export const readEntry = (user, id) => findInFile(user, ConversationEntry, id).then(() => view(id));

export function createEntry(user, { id, lead_id, channel, direction, body, at }) {
  return createOnce(user, 'conversation_entry', id, {
    async create(id) {
      const lead = await lockLead(user, lead_id);
      await rows(
        sql`insert into conversation_entries (id, lead_id, author_id, channel, direction, body, at)
          values (${id}, ${lead.id}, ${user.id}, ${channel}, ${direction}, ${body}, ${notInFuture(at)})`,
        PREPARED
      );
      await refreshLeads([lead.id]);
      return view(id);
    },
    read: (id) => readEntry(user, id),
  });
}

export async function editEntry(user, id, edit) {
  const { lead, record } = await lockOwnEntry(user, id);
  const changes = editedFields(record, edit);
  await record.update('at' in changes ? { ...changes, at: notInFuture(changes.at) } : changes);
  await refreshLeads([lead.id]);
  return view(id);
}

export async function deleteEntry(user, id) {
  const { lead, record } = await lockOwnEntry(user, id);
  await removeFromFile(record);
  await refreshLeads([lead.id]);
}
