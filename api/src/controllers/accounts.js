import { z } from 'zod';
import { ACCOUNT_STATUSES, accountChangesSchema, accountSchema, choice, optional, recordId, ROLES, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { changeAccount } from '../domain/admin/accountChanges.js';
import { listAccounts, readAccount } from '../domain/admin/accountList.js';
import { inviteAgain, issueAccount } from '../domain/admin/invitations.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';

const filters = { q: optional(shortText()), role: optional(choice(ROLES)), status: optional(choice(ACCOUNT_STATUSES)), org_id: optional(recordId()) };

export const accountRoutes = [
  {
    method: 'get',
    path: '/accounts',
    summary: 'List accounts by name',
    access: 'view_accounts',
    query: z.object({ ...filters, ...pageFields }),
    handle: ({ user, query }) => listAccounts(user, query),
  },
  {
    method: 'post',
    path: '/accounts',
    summary: "Issue an account, by default in the admin's own organisation. The first answer has its `invitation_url`.",
    access: 'manage_accounts',
    body: accountSchema.extend(createFields),
    handle: ({ user, body }) => issueAccount(user, body),
  },
  {
    method: 'get',
    path: '/accounts/:id',
    summary: 'An account',
    access: 'view_accounts',
    handle: async ({ user, id }) => ({ data: await readAccount(user, id) }),
  },
  {
    method: 'patch',
    path: '/accounts/:id',
    summary: 'Change the name, role, permissions or status. `successor_id` takes over the leads and open tasks of a counsellor who leaves.',
    access: 'manage_accounts',
    body: accountChangesSchema.extend({ ...editFields, ...unchangeable('email', 'org_id', 'password') }),
    handle: async ({ user, id, body }) => ({ data: await changeAccount(user, id, body) }),
  },
  {
    method: 'post',
    path: '/accounts/:id/invitation',
    summary: 'Make a new invitation link for an account that never set a password',
    access: 'manage_accounts',
    handle: async ({ user, id }) => ({ data: await inviteAgain(user, id) }),
  },
];
