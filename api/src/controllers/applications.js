import { z } from 'zod';
import { applicationSchema, choice, optional, recordId, shortText, stageEventSchema, STAGES } from '#rules';
import { pageFields } from '../db/paging.js';
import { readApplication } from '../domain/casework/applicationList.js';
import { addStageEvent, createApplication, deleteApplication, editApplication, listStageEvents } from '../domain/casework/applications.js';
import { countApplications, listCases, readInsights } from '../domain/casework/insights.js';
import { createFields, editFields, unchangeable } from '../middleware/input.js';
import { DONE } from './mount.js';

const filters = {
  q: optional(shortText()),
  stage: optional(choice(STAGES)),
  intake: optional(shortText()),
  lead_id: optional(recordId()),
  institution_id: optional(recordId()),
  owner: optional(recordId()),
  org_id: optional(recordId()),
};

export const applicationRoutes = [
  {
    method: 'get',
    path: '/applications',
    summary: "List applications, or the cases of an institution. The first page has counts by stage, and an institution's also its insights.",
    access: 'read_cases',
    query: z.object({ ...filters, ...pageFields }),
    handle: ({ user, query }) => listCases(user, query),
  },
  {
    method: 'get',
    path: '/applications/counts',
    summary: 'Count the applications that match the filters, by stage, intake and institution',
    access: 'read_leads',
    query: z.object(filters),
    handle: async ({ user, query }) => ({ data: await countApplications(user, query) }),
  },
  {
    method: 'get',
    path: '/insights',
    summary: "An institution's cases, counted by stage and by intake",
    access: 'follow_cases',
    handle: async ({ user }) => ({ data: await readInsights(user) }),
  },
  {
    method: 'post',
    path: '/applications',
    summary: 'Start an application, as a draft unless a stage is given',
    access: 'work_leads',
    body: applicationSchema.extend({ ...createFields, lead_id: recordId('Choose a student.') }),
    handle: ({ user, body }) => createApplication(user, body),
  },
  {
    method: 'get',
    path: '/applications/:id',
    summary: 'An application with its requirements and timeline',
    access: 'read_cases',
    handle: async ({ user, id }) => ({ data: await readApplication(user, id) }),
  },
  {
    method: 'patch',
    path: '/applications/:id',
    summary: "Edit an application's programme or intake",
    access: 'work_leads',
    body: applicationSchema.extend({ ...editFields, ...unchangeable('lead_id', 'institution_id', 'stage') }),
    handle: async ({ user, id, body }) => ({ data: await editApplication(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/applications/:id',
    summary: 'Delete a draft that was never submitted',
    access: 'work_leads',
    handle: ({ user, id }) => deleteApplication(user, id).then(() => DONE),
  },
  {
    method: 'get',
    path: '/applications/:id/stage-events',
    summary: "An application's timeline, oldest first",
    access: 'read_cases',
    query: z.object(pageFields),
    handle: ({ user, id, query }) => listStageEvents(user, id, query),
  },
  {
    method: 'post',
    path: '/applications/:id/stage-events',
    summary: 'Move an application to another stage',
    access: 'work_cases',
    body: stageEventSchema.extend(createFields),
    handle: ({ user, id, body }) => addStageEvent(user, id, body),
  },
];
