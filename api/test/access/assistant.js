import { at, lead } from './targets.js';
import * as who from './who.js';

export const assistantAccess = {
  'GET /leads/:id/snapshot': [who.readsFile, at(lead)],
  'POST /leads/:id/snapshot': [who.worksFile, at(lead)],
  // An admin of another organisation is answered, and the question must not bring the marker back by echo.
  'POST /copilot': [who.adminWith('view_leads', 'use_copilot'), () => ({ body: { question: `find ${who.MARKER.slice(0, -2)}` } })],
};
