import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { clock } from '../clock.js';
import { firstRow, sql } from '../db/query.js';
import { logFailure } from '../log.js';
import { jobs } from './index.js';

const TICK_MS = 5000;

/** Of all the processes, one wins each turn of a job. */
function claimTurn({ name, everySeconds }) {
  const now = clock.now();
  return firstRow(sql`insert into job_runs (name, next_at) values (${name}, ${new Date(+now + everySeconds * 1000)})
    on conflict (name) do update set next_at = excluded.next_at where job_runs.next_at <= ${now} returning name`);
}

async function takeTurn(job) {
  try {
    if (await claimTurn(job)) await job.run();
  } catch (error) {
    logFailure(`The job ${job.name}`, error);
  }
}

/** Each job has its own loop, so a slow one delays no other. Resolves once those marked `beforeServing` have caught up. */
export async function startJobs() {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);
  const tick = (job) => pause(Math.max(TICK_MS, job.everySeconds * 100), true, { signal: stopping.signal }).catch(() => false);
  for (const job of jobs) if (job.beforeServing) await job.run();
  const loops = jobs.map(async (job) => {
    do await takeTurn(job);
    while (await tick(job));
  });
  return async function stopJobs() {
    stopping.abort();
    await Promise.all(loops);
  };
}
