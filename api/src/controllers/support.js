import { z } from 'zod';
import { supportRequestSchema } from '#rules';
import { pageFields } from '../db/paging.js';
import { listSupportRequests, readSupportRequest, sendSupportRequest } from '../domain/support.js';
import { createFields } from '../middleware/input.js';

const requestFields = supportRequestSchema.extend({ ...createFields, subject: supportRequestSchema.shape.subject.default('Support request') });

export const supportRoutes = [
  {
    method: 'post',
    path: '/support-requests',
    summary: "Write to the operator's admins. The `message` may be sent as `body`, like the text of a note.",
    access: 'signed_in',
    body: z.preprocess(({ body, ...fields }) => ({ message: body, ...fields }), requestFields),
    transaction: false,
    handle: ({ user, body }) => sendSupportRequest(user, body),
  },
  {
    method: 'get',
    path: '/support-requests',
    summary: 'Support requests, newest first',
    access: 'read_support',
    query: z.object(pageFields),
    handle: ({ query }) => listSupportRequests(query),
  },
  {
    method: 'get',
    path: '/support-requests/:id',
    summary: 'One support request',
    access: 'read_support',
    handle: async ({ id }) => ({ data: await readSupportRequest(id) }),
  },
];
