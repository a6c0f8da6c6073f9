import { rows, sql } from '../db/query.js';
import { DONE } from './mount.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 once the server and its database can serve',
    access: 'public',
    handle: () => rows(sql`select 1`).then(() => DONE),
  },
];
