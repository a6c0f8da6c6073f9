import { z } from 'zod';
import { requirementSchema } from '#rules';
import { pageFields } from '../db/paging.js';
import { createRequirement, deleteRequirement, editRequirement, listRequirements } from '../domain/casework/requirements.js';
import { createFields, editFields } from '../middleware/input.js';
import { DONE } from './mount.js';

export const requirementRoutes = [
  {
    method: 'get',
    path: '/applications/:id/requirements',
    summary: "An application's conditions and deadlines",
    access: 'read_cases',
    query: z.object(pageFields),
    handle: ({ user, id, query }) => listRequirements(user, id, query),
  },
  {
    method: 'post',
    path: '/applications/:id/requirements',
    summary: 'Add a condition or deadline',
    access: 'work_leads',
    body: requirementSchema.extend(createFields),
    handle: ({ user, id, body }) => createRequirement(user, id, body),
  },
  {
    method: 'patch',
    path: '/requirements/:id',
    summary: 'Edit a requirement, or tick it off',
    access: 'work_leads',
    body: requirementSchema.partial().extend(editFields),
    handle: async ({ user, id, body }) => ({ data: await editRequirement(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/requirements/:id',
    summary: 'Delete a requirement',
    access: 'work_leads',
    handle: ({ user, id }) => deleteRequirement(user, id).then(() => DONE),
  },
];
