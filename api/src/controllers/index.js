import { accountRoutes } from './accounts.js';
import { applicationRoutes } from './applications.js';
import { assistantRoutes } from './assistant.js';
import { authRoutes } from './auth.js';
import { conversationRoutes } from './conversation.js';
import { handoverRoutes } from './handover.js';
import { documentRoutes } from './documents.js';
import { healthRoutes } from './health.js';
import { homeRoutes } from './home.js';
import { institutionRoutes } from './institutions.js';
import { leadRoutes } from './leads.js';
import { meRoutes } from './me.js';
import { noteRoutes } from './notes.js';
import { notificationRoutes } from './notifications.js';
import { organisationRoutes } from './organisations.js';
import { oversightRoutes } from './oversight.js';
import { requirementRoutes } from './requirements.js';
import { supportRoutes } from './support.js';
import { sheetRoutes } from './sheets.js';
import { syncRoutes } from './sync.js';
import { taskRoutes } from './tasks.js';

/** Every route of the API. A fixed path must come before a path with an id that would also match it. */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...supportRoutes,
  ...assistantRoutes,
  ...homeRoutes,
  ...handoverRoutes,
  ...leadRoutes,
  ...applicationRoutes,
  ...requirementRoutes,
  ...taskRoutes,
  ...noteRoutes,
  ...conversationRoutes,
  ...documentRoutes,
  ...notificationRoutes,
  ...institutionRoutes,
  ...organisationRoutes,
  ...accountRoutes,
  ...oversightRoutes,
  ...sheetRoutes,
  ...syncRoutes,
];
