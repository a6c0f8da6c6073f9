import { z } from 'zod';
import { institutionSchema, optional, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { createInstitution, editInstitution, listInstitutions, readInstitution } from '../domain/admin/institutions.js';
import { createFields, editFields } from '../middleware/input.js';

export const institutionRoutes = [
  {
    method: 'get',
    path: '/institutions',
    summary: 'List the institution catalogue by name',
    access: 'read_institutions',
    query: z.object({ q: optional(shortText()), ...pageFields }),
    handle: ({ user, query }) => listInstitutions(user, query),
  },
  {
    method: 'post',
    path: '/institutions',
    summary: 'Add an institution. `org_id` links it to the organisation whose users follow its cases.',
    access: 'manage_institutions',
    body: institutionSchema.extend(createFields),
    handle: ({ user, body }) => createInstitution(user, body),
  },
  {
    method: 'get',
    path: '/institutions/:id',
    summary: 'An institution',
    access: 'read_institutions',
    handle: async ({ user, id }) => ({ data: await readInstitution(user, id) }),
  },
  {
    method: 'patch',
    path: '/institutions/:id',
    summary: 'Edit, link or unlink an institution',
    access: 'manage_institutions',
    body: institutionSchema.partial().extend(editFields),
    handle: async ({ user, id, body }) => ({ data: await editInstitution(user, id, body) }),
  },
];
