import { Transaction } from 'sequelize';
import { logFailure } from '../log.js';
import { currentTransaction, database, runWithin } from './connection.js';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

// Sequelize would send BEGIN and COMMIT through its whole query machinery, which is a large part of a short write.
async function commitOrRollBack(work, followUps) {
  const pool = database.sequelize.connectionManager;
  const connection = await pool.getConnection();
  const transaction = Object.assign(new Transaction(database.sequelize), { connection, followUps });
  async function end(command) {
    transaction.finished = command;
    try {
      await connection.query(command);
    } catch (error) {
      // The session may still be inside the transaction.
      await pool.destroyConnection(connection);
      throw error;
    }
    pool.releaseConnection(connection);
  }

  let result;
  try {
    await connection.query('begin');
    result = await runWithin(transaction, work);
  } catch (error) {
    await end('rollback').catch(() => {});
    throw error;
  }
  await end('commit');
  return result;
}

/** Runs `work` in a transaction, or within the one under way. After a deadlock it runs again, so it must touch nothing but the database. */
export async function inTransaction(work, attempt = 1) {
  if (currentTransaction()) return work();
  const followUps = [];
  let result;
  try {
    result = await commitOrRollBack(work, followUps);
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
