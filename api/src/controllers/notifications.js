import { z } from 'zod';
import { flag, instant, optional } from '#rules';
import { pageFields } from '../db/paging.js';
import { listNotifications, markAllRead, markRead } from '../domain/notifications.js';
import { DONE } from './mount.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'The inbox, newest first, with the count of unread items',
    access: 'signed_in',
    query: z.object({ since: optional(instant()), ...pageFields }),
    handle: ({ user, query }) => listNotifications(user, query),
  },
  {
    method: 'post',
    path: '/notifications/read-all',
    summary: 'Mark the whole inbox as read',
    access: 'signed_in',
    handle: ({ user }) => markAllRead(user).then(() => DONE),
  },
  {
    method: 'patch',
    path: '/notifications/:id',
    summary: 'Mark an item as read or unread',
    access: 'signed_in',
    body: z.object({ read: flag().default(true) }),
    handle: async ({ user, id, body }) => ({ data: await markRead(user, id, body.read) }),
  },
];
