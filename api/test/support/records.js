import { randomInt } from 'node:crypto';
import { DAY_MS } from '#rules';
import { clock } from '../../src/clock.js';

// Invented records, made through the API as the given client.

export const inDays = (days) => new Date(+clock.now() + days * DAY_MS).toISOString();

export const addLead = (client, fields) => client.must.post('/leads', { first_name: 'Invented', phone: `+918${randomInt(1e8, 1e9)}`, ...fields });

export const addTask = (client, lead, fields) => client.must.post('/tasks', { lead_id: lead?.id, title: 'Follow up', due_at: inDays(2), ...fields });

export const addNote = (client, lead, fields) => client.must.post('/notes', { lead_id: lead.id, body: 'A note', ...fields });

export const addEntry = (client, lead, fields) =>
  client.must.post('/conversation-entries', { lead_id: lead.id, channel: 'message', direction: 'in', body: 'Hello', ...fields });

/** The sample's `institution` account follows Northmoor, and `institution2` Lakehaven. */
export async function addApplication(client, lead, { at = 'Northmoor', ...fields } = {}) {
  const institution = (await client.all('/institutions')).find(({ name }) => name.includes(at));
  return client.must.post('/applications', {
    lead_id: lead.id,
    institution_id: institution.id,
    programme: 'MSc Physics',
    intake: 'May 2028',
    ...fields,
  });
}
