import { z } from 'zod';
import { readHome } from '../domain/home.js';
import { zoneField } from '../middleware/input.js';

export const homeRoutes = [
  {
    method: 'get',
    path: '/home',
    summary: "Everything on a counsellor's Home",
    access: 'counsel',
    query: z.object(zoneField),
    handle: async ({ user, query }) => ({ data: await readHome(user, query.tz) }),
  },
];
