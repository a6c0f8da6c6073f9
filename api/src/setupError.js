import { isOutage } from './db/outage.js';
import { Refusal } from './refusal.js';

/** A problem that the operator can mend. */
export class SetupError extends Error {}

export class FolderInUseError extends SetupError {}

/** What the command line prints for a failure: one sentence, unless the fault is the program's own. */
export function explain(error) {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (isOutage(error)) return 'DATABASE_URL: the connection to PostgreSQL was lost. Run the command again.';
  return error.syscall ? error.message : `${error.name}: ${error.message}\n${error.stack}`;
}
