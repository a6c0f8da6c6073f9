import { z } from 'zod';
import { optional, recordId, shortText } from '#rules';
import { answerQuestion } from '../domain/assistant/copilot.js';
import { readSnapshot, refreshSnapshot } from '../domain/assistant/snapshot.js';
import { zoneField } from '../middleware/input.js';

export const assistantRoutes = [
  {
    method: 'get',
    path: '/leads/:id/snapshot',
    summary: "A student's summary and next actions",
    access: 'read_leads',
    query: z.object(zoneField),
    handle: async ({ user, id, query }) => ({ data: await readSnapshot(user, id, query.tz) }),
  },
  {
    method: 'post',
    path: '/leads/:id/snapshot',
    summary: 'Make and save a new snapshot',
    access: 'work_leads',
    body: z.object(zoneField),
    transaction: false,
    handle: async ({ user, id, body }) => ({ data: await refreshSnapshot(user, id, body.tz) }),
  },
  {
    method: 'post',
    path: '/copilot',
    summary: 'Find a student, explain a status or suggest a filter. It only reads. With `lead_id` it explains that student.',
    access: 'use_copilot',
    body: z.object({ question: shortText('Type a question.'), lead_id: optional(recordId()), ...zoneField }),
    transaction: false,
    handle: async ({ user, body }) => ({ data: await answerQuestion(user, body) }),
  },
];
