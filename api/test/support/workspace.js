import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clock } from '../../src/clock.js';
import { readUsers, startSession } from '../../src/domain/access/sessions.js';
import { sql } from '../../src/db/query.js';
import { jobs } from '../../src/jobs/index.js';
import { startServer } from '../../src/server.js';
import { readSettings } from '../../src/settings.js';
import { apiClient } from './client.js';
import { freshDatabase } from './database.js';

export const SAMPLE_PASSWORD = 'sample password';
const CHEAPEST_HASH = 4;

/**
 * The real server on a new database, in this process, with the stand-in's switch. One runs at a time.
 * `env` holds settings as an operator gives them. Jobs run only by `runJobs`, unless `jobs` is true.
 * Passwords are hashed at the real cost only with `slowPasswords`.
 */
export async function startWorkspace({ sample = true, jobs: runsJobs = false, env = {}, slowPasswords = false } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'admissions-test-'));
  const { drop, ...databaseSettings } = await freshDatabase();
  const settings = { ...readSettings({ PORT: '0', DATA_DIR: dataDir, SAMPLE_PASSWORD, ...env }), ...databaseSettings };
  if (!slowPasswords) settings.passwordCost = CHEAPEST_HASH;
  const { url, stop } = await startServer(settings, { sample, standIn: true, jobs: runsJobs, logRequests: false });

  /** A client with a new session for a sample account's name or any account's email. */
  async function signIn(name) {
    const [user] = await readUsers(sql`u.email = ${name.includes('@') ? name : `${name}@sample.test`}`);
    return { ...apiClient(url, await startSession(user.id)), user, id: user.id };
  }

  return {
    url,
    dataDir,
    password: SAMPLE_PASSWORD,
    signedOut: apiClient(url),
    signIn,
    /** Clients for several accounts, by name. */
    signInAll: async (...names) => Object.fromEntries(await Promise.all(names.map(async (name) => [name, await signIn(name)]))),
    /** The server's clock runs on from `time`, or is real again without one. */
    setClock(time) {
      const offset = time === undefined ? 0 : new Date(time) - Date.now();
      clock.use(() => Date.now() + offset);
    },
    async runJobs() {
      for (const job of jobs) await job.run();
    },
    async stop() {
      await stop();
      clock.use();
      await drop?.();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
