import { isOutage } from './db/outage.js';

const QUIET_MS = 10000;
let outageLoggedAt = -Infinity;

// Every request and job fails alike while the database is away, so one line now and then says it all.
function logOutage(during, kind) {
  if (performance.now() - outageLoggedAt < QUIET_MS) return;
  outageLoggedAt = performance.now();
  console.error(`${during} failed, as the database cannot be reached: ${kind}`);
}

/** An error's message can quote student data, so only its kind and its place in the code are logged. */
export function logFailure(during, error) {
  const kind = `${error.name} ${error.original?.code ?? error.code ?? ''}`.trim();
  if (isOutage(error)) return logOutage(during, kind);
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  console.error([`${during} failed: ${kind}`, ...frames].join('\n'));
}
