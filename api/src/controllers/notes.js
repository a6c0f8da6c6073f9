import { z } from 'zod';
import { noteSchema, optional, recordId } from '#rules';
import { pageFields } from '../db/paging.js';
import { createNote, deleteNote, editNote, listNotes, readNote } from '../domain/casework/notes.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';
import { DONE } from './mount.js';

const place = { lead_id: optional(recordId()), application_id: optional(recordId()) };

export const noteRoutes = [
  {
    method: 'get',
    path: '/notes',
    summary: 'The notes of a file or of an application, newest first',
    access: 'read_cases',
    query: z.object({ ...place, ...pageFields }),
    handle: ({ user, query }) => listNotes(user, query),
  },
  {
    method: 'post',
    path: '/notes',
    summary: 'Add a note. One on an application is shared with its institution.',
    access: 'work_cases',
    body: noteSchema.extend({ ...createFields, ...place }),
    handle: ({ user, body }) => createNote(user, body),
  },
  {
    method: 'get',
    path: '/notes/:id',
    summary: 'A note',
    access: 'read_cases',
    handle: async ({ user, id }) => ({ data: await readNote(user, id) }),
  },
  {
    method: 'patch',
    path: '/notes/:id',
    summary: "Edit one's own note",
    access: 'work_cases',
    body: noteSchema.partial().extend({ ...editFields, ...unchangeable('lead_id', 'application_id') }),
    handle: async ({ user, id, body }) => ({ data: await editNote(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/notes/:id',
    summary: "Delete one's own note",
    access: 'work_cases',
    handle: ({ user, id }) => deleteNote(user, id).then(() => DONE),
  },
];
