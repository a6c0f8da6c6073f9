import { lead } from './targets.js';
import * as who from './who.js';

export const syncAccess = {
  'GET /sync/manifest': [who.inRole('counsellor')],
  'GET /sync/files': [who.inRole('counsellor'), async (world) => ({ query: `ids=${(await lead(world)).id}` })],
  'GET /sync/tasks': [who.inRole('counsellor')],
};
