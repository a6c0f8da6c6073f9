import * as who from './who.js';

export const insightAccess = {
  'GET /insights': [who.inRole('institution')],
  'GET /applications/counts': [who.listsLeads],
};
