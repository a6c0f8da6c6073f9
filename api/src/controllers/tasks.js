import { z } from 'zod';
import { choice, flag, instant, optional, recordId, TASK_GROUPS, taskSchema } from '#rules';
import { pageFields } from '../db/paging.js';
import { countTasks, listTasks, readTask } from '../domain/casework/taskList.js';
import { createTask, deleteTask, editTask } from '../domain/casework/tasks.js';
import { createFields, editFields, unchangeable, zoneField } from '../middleware/input.js';
import { DONE } from './mount.js';

const filters = { group: optional(choice(TASK_GROUPS)), lead_id: optional(recordId()), assignee: optional(recordId()), org_id: optional(recordId()) };

const completionFields = { done: flag().optional(), done_at: optional(instant()) };

export const taskRoutes = [
  {
    method: 'get',
    path: '/tasks',
    summary: "List a student's tasks, a counsellor's own, or the team's. The first page has counts by group.",
    access: 'read_tasks',
    query: z.object({ ...filters, ...zoneField, ...pageFields }),
    handle: async ({ user, query }) => ({ ...(await listTasks(user, query)), counts: query.cursor ? undefined : await countTasks(user, query) }),
  },
  {
    method: 'post',
    path: '/tasks',
    summary: 'Add a task',
    access: 'work_leads',
    body: taskSchema.extend({ ...createFields, ...completionFields, assignee_id: optional(recordId()) }),
    handle: ({ user, body }) => createTask(user, body),
  },
  {
    method: 'get',
    path: '/tasks/:id',
    summary: 'A task',
    access: 'read_tasks',
    handle: async ({ user, id }) => ({ data: await readTask(user, id) }),
  },
  {
    method: 'patch',
    path: '/tasks/:id',
    summary: 'Edit, complete or reopen a task',
    access: 'work_leads',
    body: taskSchema.partial().extend({ ...editFields, ...completionFields, change_id: optional(recordId()), ...unchangeable('assignee_id') }),
    handle: async ({ user, id, body }) => ({ data: await editTask(user, id, body) }),
  },
  {
    method: 'delete',
    path: '/tasks/:id',
    summary: 'Delete a task',
    access: 'work_leads',
    handle: ({ user, id }) => deleteTask(user, id).then(() => DONE),
  },
];
