import { sweepLooseFiles } from '../adapters/files.js';
import { dropSpentAttempts } from '../adapters/rateLimits.js';
import { dropAbandonedStaging } from '../backup/staging.js';
import { keepUpEmbedded, vacuumEmbedded } from '../db/upkeep.js';
import { eraseDeletedAccounts } from '../domain/access/deletion.js';
import { dropExpiredLinks } from '../domain/access/links.js';
import { dropIdleSessions } from '../domain/access/sessions.js';
import { eraseLapsedLeads } from '../domain/admin/erasure.js';
import { raiseDueReminders } from '../domain/casework/reminders.js';
import { rescoreLapsedLeads } from '../domain/leads/scoring.js';
import { dropOldSpreadsheets } from '../domain/sheets/imports.js';

const HOUR = 3600;

/** Each job is a sweep of whatever is due by the clock, so a turn that is missed or cut short is made up by the next. */
export const jobs = [
  { name: 'lapsed-scores', everySeconds: 15, beforeServing: true, run: rescoreLapsedLeads },
  { name: 'reminders', everySeconds: 5, run: raiseDueReminders },
  { name: 'loose-files', everySeconds: 600, run: sweepLooseFiles },
  { name: 'removed-leads', everySeconds: HOUR, run: eraseLapsedLeads },
  { name: 'embedded-upkeep', everySeconds: 30, run: keepUpEmbedded },
  { name: 'embedded-vacuum', everySeconds: 24 * HOUR, run: vacuumEmbedded },
  { name: 'abandoned-staging', everySeconds: HOUR, run: dropAbandonedStaging },
  { name: 'deleted-accounts', everySeconds: HOUR, run: eraseDeletedAccounts },
  { name: 'old-spreadsheets', everySeconds: HOUR, run: dropOldSpreadsheets },
  { name: 'idle-sessions', everySeconds: HOUR, run: dropIdleSessions },
  { name: 'expired-links', everySeconds: HOUR, run: dropExpiredLinks },
  { name: 'spent-attempts', everySeconds: HOUR, run: dropSpentAttempts },
];
