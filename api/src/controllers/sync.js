import { z } from 'zod';
import { optional, recordId, shortText } from '#rules';
import { readFilesToKeep, readManifest, readOwnTasks } from '../domain/sync.js';

const MOST_IDS = 100;

const idList = z
  .string('Name the leads, with commas between their ids.')
  .transform((text) => text.split(','))
  .pipe(z.array(recordId()).max(MOST_IDS, `Ask for at most ${MOST_IDS} files at a time.`));

export const syncRoutes = [
  {
    method: 'get',
    path: '/sync/manifest',
    summary: 'The revisions of the leads and tasks to keep for offline work, or null if `unless` is still their digest',
    access: 'counsel',
    query: z.object({ unless: optional(shortText()) }),
    handle: async ({ user, query }) => ({ data: await readManifest(user, query.unless) }),
  },
  {
    method: 'get',
    path: '/sync/files',
    summary: 'Several files at once. Those out of reach are left out.',
    access: 'counsel',
    query: z.object({ ids: idList }),
    handle: async ({ user, query }) => ({ data: await readFilesToKeep(user, query.ids) }),
  },
  {
    method: 'get',
    path: '/sync/tasks',
    summary: "A counsellor's open and lately done tasks, with their revision",
    access: 'counsel',
    handle: async ({ user }) => ({ data: await readOwnTasks(user) }),
  },
];
