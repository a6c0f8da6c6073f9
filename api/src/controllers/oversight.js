import { z } from 'zod';
import { optional, recordId, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { listAuditedPeople, listAuditEvents } from '../domain/admin/auditTrail.js';
import { readDashboard } from '../domain/admin/dashboard.js';

const anId = optional(recordId());

export const oversightRoutes = [
  {
    method: 'get',
    path: '/dashboard',
    summary: "The admin's figures, those about leads with the filters that list them",
    access: 'view_dashboard',
    query: z.object({ org_id: anId }),
    handle: async ({ user, query }) => ({ data: await readDashboard(user, query) }),
  },
  {
    method: 'get',
    path: '/audit-events',
    summary: 'The audit trail, newest first. `person` finds acts by an account and on it.',
    access: 'view_audit',
    query: z.object({ person: anId, actor_id: anId, record_id: anId, org_id: anId, kind: optional(shortText()), ...pageFields }),
    handle: ({ user, query }) => listAuditEvents(user, query),
  },
  {
    method: 'get',
    path: '/audit-events/people',
    summary: 'The people whom the audit trail names',
    access: 'view_audit',
    query: z.object(pageFields),
    handle: ({ user, query }) => listAuditedPeople(user, query),
  },
];
