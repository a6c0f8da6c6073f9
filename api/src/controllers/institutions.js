import { z } from 'zod';
import { pageFields } from '../db/paging.js';
import { listInstitutions } from '../domain/institutions.js';

export const institutionRoutes = [
  {
    method: 'get',
    path: '/institutions',
    summary: 'List the institution catalogue by name',
    access: 'read_institutions',
    query: z.object(pageFields),
    handle: ({ query }) => listInstitutions(query),
  },
];
