import { z } from 'zod';
import { choice, conversationEntrySchema, recordId } from '#rules';
import { pageFields } from '../db/paging.js';
import { createEntry, deleteEntry, editEntry, listEntries, readEntry } from '../domain/casework/conversation.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';
import { DONE } from './mount.js';

const leadField = { lead_id: recordId('Choose a student.') };

export const conversationRoutes = [
  {
    method: 'get',
    path: '/conversation-entries',
    summary: "A student's conversation log",
    access: 'read_leads',
    query: z.object({ ...leadField, order: choice(['oldest', 'newest']).default('oldest'), ...pageFields }),
    handle: ({ user, query }) => listEntries(user, query),
  },
  {
    method: 'post',
    path: '/conversation-entries',
    summary: 'Log a message, call, email or meeting. Nothing is sent.',
    access: 'work_leads',
    body: conversationEntrySchema.extend({ ...createFields, ...leadField }),
    handle: ({ user, body }) => createEntry(user, body),
  },
  {
    method: 'get',
    path: '/conversation-entries/:id',
    summary: 'An entry of a conversation log',
    access: 'read_leads',
    handle: async ({ user, id }) => ({ data: await readEntry(user, id) }),
  },
  {
    method: 'patch',
    path: '/conversation-entries/:id',
    summary: "Correct one's own entry",
    access: 'work_leads',
    body: conversationEntrySchema.partial().extend({ ...editFields, ...unchangeable('lead_id') }),
    handle: async ({ user, id, body }) => ({ data: await editEntry(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/conversation-entries/:id',
    summary: "Delete one's own entry",
    access: 'work_leads',
    handle: ({ user, id }) => deleteEntry(user, id).then(() => DONE),
  },
];
