import { z } from 'zod';
import { filterSwitch, optional, reassignmentSchema, recordId, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { listCounsellors } from '../domain/admin/counsellors.js';
import { eraseLead } from '../domain/admin/erasure.js';
import { reassignLeads } from '../domain/admin/reassign.js';
import { listRemovedLeads, restoreLead } from '../domain/admin/removedLeads.js';
import { DONE } from './mount.js';

export const handoverRoutes = [
  {
    method: 'get',
    path: '/counsellors',
    summary: 'The counsellors in reach by name, with former ones who still own leads',
    access: ['view_leads', 'view_tasks'],
    query: z.object({ q: optional(shortText()), org_id: optional(recordId()), active: filterSwitch(), ...pageFields }),
    handle: ({ user, query }) => listCounsellors(user, query),
  },
  {
    method: 'post',
    path: '/leads/reassign',
    summary: 'Give some leads, or a whole caseload, to a counsellor with their open tasks',
    access: 'manage_leads',
    body: reassignmentSchema,
    handle: async ({ user, body }) => ({ data: await reassignLeads(user, body) }),
  },
  {
    method: 'get',
    path: '/leads/removed',
    summary: 'The deleted leads that can still be restored, latest first',
    access: 'manage_leads',
    query: z.object({ q: optional(shortText()), ...pageFields }),
    handle: ({ user, query }) => listRemovedLeads(user, query),
  },
  {
    method: 'post',
    path: '/leads/:id/restore',
    summary: 'Bring back a deleted lead with its file',
    access: 'manage_leads',
    handle: async ({ user, id }) => ({ data: await restoreLead(user, id) }),
  },
  {
    method: 'post',
    path: '/leads/:id/erase',
    summary: 'Erase a student for good, with their documents and every record merged into theirs',
    access: 'manage_leads',
    handle: ({ user, id }) => eraseLead(user, id).then(() => DONE),
  },
];
