import { z } from 'zod';
import { choice, optional, ORGANISATION_TYPES, organisationSchema, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { createOrganisation, editOrganisation, listOrganisations, readOrganisation } from '../domain/admin/organisations.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';

export const organisationRoutes = [
  {
    method: 'get',
    path: '/organisations',
    summary: 'List organisations by name',
    access: 'read_organisations',
    query: z.object({ q: optional(shortText()), type: optional(choice(ORGANISATION_TYPES)), ...pageFields }),
    handle: ({ query }) => listOrganisations(query),
  },
  {
    method: 'post',
    path: '/organisations',
    summary: 'Add an organisation',
    access: 'manage_orgs',
    body: organisationSchema.extend(createFields),
    handle: ({ user, body }) => createOrganisation(user, body),
  },
  {
    method: 'get',
    path: '/organisations/:id',
    summary: 'An organisation',
    access: 'read_organisations',
    handle: async ({ id }) => ({ data: await readOrganisation(id) }),
  },
  {
    method: 'patch',
    path: '/organisations/:id',
    summary: 'Rename an organisation or change its phone country',
    access: 'manage_orgs',
    body: organisationSchema.partial().extend({ ...editFields, ...unchangeable('type') }),
    handle: async ({ user, id, body }) => ({ data: await editOrganisation(user, id, body) }),
  },
];
