import * as who from './who.js';

export const adminAccess = {
  'GET /counsellors': [who.either(who.adminWith('view_leads'), who.adminWith('view_tasks'))],
};
