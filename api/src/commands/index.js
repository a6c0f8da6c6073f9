import { stageBackup } from '../backup/stage.js';
import { createOperator, resetLinkFor } from '../domain/admin/operator.js';

/** The commands' work on the database, done by whichever process holds it. Input and result are JSON. */
export const DATABASE_WORK = {
  'create-operator': { run: createOperator, makesLink: true, startsDatabase: true },
  'reset-link': { run: ({ email }) => resetLinkFor(email), makesLink: true },
  backup: { run: stageBackup },
};
