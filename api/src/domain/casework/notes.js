import { clock } from '../../clock.js';
import { page } from '../../db/paging.js';
import { firstRow, PREPARED, sql } from '../../db/query.js';
import { Note } from '../../models/index.js';
import { forbidden, invalid, notAvailable } from '../../refusal.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { findInFile, findLead, removeFromFile } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { findCase, notifyCase, refreshCase } from './cases.js';
import { NOTE_ORDER, NOTES } from './views.js';

const shownTo = (user) => (note) => (user.role === 'institution' ? { ...note, lead_id: null } : note);

const view = (user, id) => firstRow(sql`${NOTES} where n.id = ${id}`, PREPARED).then(shownTo(user));

/** A note is on an application, where its institution reads it, or else private to the file. */
async function findPlace(user, { lead_id, application_id }, options) {
  if (!lead_id && !application_id) throw invalid({ lead_id: 'Name a lead or an application.' });
  if (!application_id) return { lead: await findLead(user, lead_id, options) };
  const found = await findCase(user, application_id, options);
  // An institution is never told which lead a case belongs to.
  const isChecked = lead_id && user.role !== 'institution';
  if (isChecked && (await findLead(user, lead_id)).id !== found.lead.id) throw invalid({ application_id: "This is another student's application." });
  return found;
}

async function findNote(user, id, options) {
  if (user.role !== 'institution') return findInFile(user, Note, id, options);
  const { application_id } = (await Note.findByPk(id)) ?? {};
  if (!application_id) throw notAvailable();
  const { lead } = await findCase(user, application_id, options);
  const record = await Note.findByPk(id);
  if (!record) throw notAvailable();
  return { lead, record };
}

async function lockOwnNote(user, id) {
  const { lead, record } = await findNote(user, id, { lock: true });
  if (record.author_id !== user.id) throw forbidden('Only its author can change a note.');
  return { record, place: record.application_id ? await findCase(user, record.application_id) : { lead } };
}

export async function listNotes(user, { limit, cursor, ...place }) {
  const { lead, application } = await findPlace(user, place);
  const where = application ? sql`n.application_id = ${application.id}` : sql`n.lead_id = ${lead.id}`;
  const { data, next_cursor } = await page({ select: NOTES, where, order: NOTE_ORDER }, { limit, cursor });
  return { data: data.map(shownTo(user)), next_cursor };
}

export const readNote = (user, id) => findNote(user, id).then(() => view(user, id));

export function createNote(user, { id, body, ...place }) {
  return createOnce(user, 'note', id, {
    async create(id) {
      const found = await findPlace(user, place, { lock: true });
      await Note.create({ id, body, lead_id: found.lead.id, application_id: found.application?.id, author_id: user.id });
      await refreshLeads([found.lead.id]);
      if (found.application) await notifyCase(user, found, 'shared_note', (name) => `New note on ${name} at ${found.institution.name}`);
      return view(user, id);
    },
    read: (id) => readNote(user, id),
  });
}

export async function editNote(user, id, edit) {
  const { record, place } = await lockOwnNote(user, id);
  const changes = editedFields(shownTo(user)(record.get()), edit);
  if (changes.body) await record.update({ ...changes, edited_at: clock.now() });
  await refreshCase(place);
  return view(user, id);
}

export async function deleteNote(user, id) {
  const { record, place } = await lockOwnNote(user, id);
  await removeFromFile(record);
  await refreshCase(place);
}
