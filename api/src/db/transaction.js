import { logFailure } from '../log.js';
import { currentTransaction, database } from './connection.js';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** Runs `work` in a transaction, or within the one under way. After a deadlock it runs again, so it must touch nothing but the database. */
export async function inTransaction(work, attempt = 1) {
  if (currentTransaction()) return work();
  const followUps = [];
  let result;
  try {
    result = await database.sequelize.transaction((transaction) => {
      transaction.followUps = followUps;
      return work();
    });
  } catch (error) {
    if ((error.original ?? error).code === DEADLOCK && attempt < ATTEMPTS) return inTransaction(work, attempt + 1);
    throw error;
  }
  for (const followUp of followUps) await runFollowUp(followUp);
  return result;
}

// The change is already committed, so a failure here must not turn its answer into an error.
async function runFollowUp(followUp) {
  try {
    await followUp();
  } catch (error) {
    logFailure('A step after a commit', error);
  }
}

/** Unlike Sequelize's hook of this name, it does not run when the commit fails. */
export const afterCommit = (followUp) => currentTransaction().followUps.push(followUp);
