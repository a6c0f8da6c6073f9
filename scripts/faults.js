// `npm run faults`: kills servers and restarts PostgreSQL under write load, and then checks that nothing acknowledged was lost.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { cleanUp, launch, scratchFolder, serve, until } from '../api/test/support/program.js';
import { audit } from './faults/audit.js';
import { startLoad } from './faults/load.js';
import { startCluster } from './postgres.js';

const { short } = parseArgs({ options: { short: { type: 'boolean' } } }).values;
const KILLS = short ? 3 : 50;

/** Runs `count` servers under load while `harm` has its way with them, and reports. */
async function trial(name, { count = 1, databaseUrl }, harm) {
  const started = performance.now();
  const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: databaseUrl };
  let load;
  try {
    const servers = await Promise.all(Array.from({ length: count }, () => serve(env)));
    const counsellor = await servers[0].signIn('counsellor');
    const [institution] = await counsellor.all('/institutions');
    // A dead server's port may be anyone's by now, so it gets no more requests.
    const urls = () => servers.filter((server) => server.isRunning()).map(({ url }) => url);
    load = startLoad({ urls, token: counsellor.token, institutionId: institution.id });
    async function writeAWhile() {
      const goal = load.acknowledged + randomInt(10, 80);
      await until(() => load.acknowledged >= goal);
    }

    await writeAWhile();
    await harm({ env, servers, writeAWhile });
    await Promise.all([load.stop(), ...servers.map((server) => server.stop('SIGKILL'))]);

    const problems = [...load.problems, ...(await audit(env, load.promised))];
    const seconds = Math.round((performance.now() - started) / 1000);
    console.log(`${name}: ${load.acknowledged} writes acknowledged, ${load.unavailable} told 503, ${problems.length} problems, ${seconds} s`);
    for (const problem of problems.slice(0, 20)) console.log(`  ${problem}`);
    if (problems.length) process.exitCode = 1;
  } finally {
    await Promise.all([load?.stop(), cleanUp(env.DATA_DIR)]);
  }
}

async function killAgainAndAgain({ env, servers, writeAWhile }) {
  for (let kill = 0; kill < KILLS; kill++) {
    await servers[0].stop('SIGKILL');
    const starting = performance.now();
    servers[0] = await serve(env);
    const startMs = performance.now() - starting;
    await writeAWhile();
    if (kill % 10 !== 1) continue;
    // Now and then one more dies while it is still recovering from the last.
    await servers[0].stop('SIGKILL');
    const recovering = launch(['serve', '--sample'], env);
    await pause(startMs * (0.5 + Math.random() / 2));
    await recovering.stop('SIGKILL');
    servers[0] = await serve(env);
    await writeAWhile();
  }
}

const restartPostgres =
  (cluster) =>
  async ({ servers, writeAWhile }) => {
    const health = () => Promise.all(servers.map(async (server) => (await server.signedOut.get('/health')).status));
    for (const mode of ['fast', 'immediate']) {
      await cluster.stop(mode);
      assert.deepEqual(await health(), [503, 503]);
      await cluster.start();
      await until(async () => (await health()).every((status) => status === 200));
      await writeAWhile();
    }
  };

await trial(`Embedded, ${KILLS} kills`, {}, killAgainAndAgain);

const cluster = await startCluster();
try {
  await Promise.all(['kills', 'restarts'].map(cluster.createDatabase));
  await trial(`PostgreSQL, ${KILLS} kills`, { databaseUrl: cluster.url('kills') }, killAgainAndAgain);
  await trial('PostgreSQL stopped and then crashed under two servers', { count: 2, databaseUrl: cluster.url('restarts') }, restartPostgres(cluster));
} finally {
  await cluster.remove();
}
