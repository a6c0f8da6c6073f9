import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { CLIENT_OPTIONS } from '../db/connection.js';
import { rows } from '../db/query.js';
import { logFailure } from '../log.js';

const GATHER_MS = 25;
const NEVER = new Promise(() => {});

const logRelayFailure = (error) => logFailure('Reaching the other processes', error);

/** What the adapter takes for a pool. It never gives a broken client back, so a real pool would lose a place at each restart of PostgreSQL. */
function listeningPool(connectionString) {
  let client, isClosed;
  return {
    query: async (text, values) => ({ rows: isClosed ? [] : await rows({ text, values }) }),
    async connect() {
      client = new pg.Client({ connectionString, ...CLIENT_OPTIONS, keepAliveInitialDelayMillis: 10000 });
      client.release = () => {};
      client.on('error', (error) => isClosed || logRelayFailure(error));
      const failure = await client.connect().then(() => undefined, Object);
      // The adapter tries again after any outcome, even once it is closed.
      if (isClosed) return NEVER;
      if (failure) throw failure;
      return client;
    },
    close() {
      isClosed = true;
      client.removeAllListeners('end').connection.stream.destroy();
    },
  };
}

/** Shares hints with the other servers on this PostgreSQL. `onHint` gets theirs. Delivery is not certain, nor in order. */
export function joinOtherProcesses(io, databaseUrl, onHint) {
  const pool = listeningPool(databaseUrl);
  io.adapter(createAdapter(pool, { errorHandler: logRelayFailure }));
  io.on('hints', (hints) => hints.forEach(onHint));

  // Each NOTIFY takes a lock that all commits share, so a busy server sends its hints together.
  const gathered = [];
  const flush = () => gathered.length && io.serverSideEmit('hints', gathered.splice(0));
  return {
    share: (hint) => gathered.push(hint) === 1 && setTimeout(flush, GATHER_MS),
    leave() {
      flush();
      io.sockets.adapter.close();
      pool.close();
    },
  };
}
