import { z } from 'zod';
import { filterSwitch, optional, recordId, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { listCounsellors } from '../domain/admin/counsellors.js';

export const handoverRoutes = [
  {
    method: 'get',
    path: '/counsellors',
    summary: 'The counsellors in reach by name, with former ones who still own leads',
    access: ['view_leads', 'view_tasks'],
    query: z.object({ q: optional(shortText()), org_id: optional(recordId()), active: filterSwitch(), ...pageFields }),
    handle: ({ user, query }) => listCounsellors(user, query),
  },
];
