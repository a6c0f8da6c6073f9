import { adminAccess } from './admin.js';
import { assistantAccess } from './assistant.js';
import { coreAccess } from './core.js';
import { settingsAccess } from './settings.js';
import { sheetAccess } from './sheets.js';
import { syncAccess } from './sync.js';
import { documentAccess } from './documents.js';
import { insightAccess } from './insights.js';

/**
 * For each route: [who may call it, how to prepare a call that would succeed, options].
 * A call is { id, query, body, token }; `body` may be FormData. It is prepared anew after each write that succeeds.
 * Options: `own` prepares it for each caller; `once` is for public routes, where a session makes no difference.
 */
export const ACCESS_TABLE = {
  ...coreAccess,
  ...settingsAccess,
  ...assistantAccess,
  ...sheetAccess,
  ...syncAccess,
  ...adminAccess,
  ...documentAccess,
  ...insightAccess,
};
