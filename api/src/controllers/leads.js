import { z } from 'zod';
import { choice, LEAD_FIELDS, LEAD_STATUSES, leadChangesSchema, leadFiltersSchema, leadSchema, optional, recordId, shortText } from '#rules';
import { pageFields } from '../db/paging.js';
import { duplicatesOf, duplicatesOfTyped } from '../domain/leads/duplicates.js';
import { readFile } from '../domain/leads/file.js';
import { listHistory } from '../domain/leads/history.js';
import { listLeads, suggestValues } from '../domain/leads/list.js';
import { mergeLeads } from '../domain/leads/merge.js';
import { changeStatus, createLead, deleteLead, editLead } from '../domain/leads/write.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';
import { DONE } from './mount.js';

const ownerField = { owner_id: optional(recordId()) };

// `alsoTakes` names the fields that the domain checks, once it knows in which country to read phone numbers.
export const leadRoutes = [
  {
    method: 'get',
    path: '/leads',
    summary: 'List leads',
    access: 'read_leads',
    query: leadFiltersSchema.extend(pageFields),
    handle: ({ user, query }) => listLeads(user, query),
  },
  {
    method: 'post',
    path: '/leads',
    summary: 'Add a lead. An admin names its owner.',
    access: 'work_leads',
    body: z.looseObject({ ...createFields, ...ownerField }),
    alsoTakes: leadSchema(),
    handle: ({ user, body }) => createLead(user, body),
  },
  {
    method: 'get',
    path: '/leads/suggestions',
    summary: 'The places, sources, intakes and destinations in use',
    access: 'read_leads',
    handle: async ({ user }) => ({ data: await suggestValues(user) }),
  },
  {
    method: 'post',
    path: '/leads/duplicate-check',
    summary: 'Leads with the phone or email being typed. It is a POST to keep those out of URLs.',
    access: 'work_leads',
    body: z.object({ phone: optional(shortText()), email: optional(shortText()), lead_id: optional(recordId()), ...ownerField }),
    transaction: false,
    handle: async ({ user, body }) => ({ data: await duplicatesOfTyped(user, body) }),
  },
  {
    method: 'get',
    path: '/leads/:id',
    summary: 'A lead with the first screen of its file',
    access: 'read_leads',
    handle: async ({ user, id }) => ({ data: await readFile(user, id) }),
  },
  {
    method: 'patch',
    path: '/leads/:id',
    summary: "Edit a lead's profile",
    access: 'work_leads',
    body: z.looseObject({ ...editFields, ...unchangeable('status', 'owner_id', 'org_id') }),
    alsoTakes: leadChangesSchema(),
    handle: async ({ user, id, body }) => ({ data: await editLead(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/leads/:id',
    summary: 'Delete a lead. An admin can restore it for 30 days.',
    access: 'work_leads',
    handle: ({ user, id }) => deleteLead(user, id).then(() => DONE),
  },
  {
    method: 'post',
    path: '/leads/:id/status',
    summary: "Change a lead's status",
    access: 'work_leads',
    body: z.object({ status: choice(LEAD_STATUSES) }),
    handle: async ({ user, id, body }) => ({ data: await changeStatus(user, id, body.status) }),
  },
  {
    method: 'get',
    path: '/leads/:id/history',
    summary: 'Everything that happened to a student, newest first',
    access: 'read_leads',
    query: z.object(pageFields),
    handle: ({ user, id, query }) => listHistory(user, id, query),
  },
  {
    method: 'get',
    path: '/leads/:id/duplicates',
    summary: "The organisation's other leads with this phone or email",
    access: 'read_leads',
    handle: async ({ user, id }) => ({ data: await duplicatesOf(user, id), next_cursor: null }),
  },
  {
    method: 'post',
    path: '/leads/:id/merge',
    summary: "Merge a duplicate into this lead. `take` names the fields in which the duplicate's value wins.",
    access: 'work_leads',
    body: z.object({ duplicate_id: recordId('Choose the duplicate.'), take: z.array(choice(LEAD_FIELDS), 'List the fields to take.').optional() }),
    handle: async ({ user, id, body }) => ({ data: await mergeLeads(user, id, body) }),
  },
];
