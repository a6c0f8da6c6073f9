import axios from 'axios';
import { createBackoff } from './backoff';
import { apiUrl } from './device/config';
import { watchLink } from './link';
import { createObservable } from './observable';

const PROBE_TIMEOUT_MS = 10_000;
const LONGEST_PROBE_WAIT_MS = 10_000;

/** Whether the server answers. A phone can show full signal and reach nothing, so the device's own word is only a hint. */
export const online = createObservable(true);

const probes = createBackoff(checkConnection, LONGEST_PROBE_WAIT_MS);
let watching = false;

export function markOffline() {
  online.set(false);
  if (watching) probes.schedule();
}

/** While offline, asks the server whether it is back. */
export async function checkConnection() {
  if (online.get()) return;
  const answer = await axios.get(`${apiUrl}/health`, { timeout: PROBE_TIMEOUT_MS }).catch(() => null);
  if (!answer?.data?.ok) return online.get() ? undefined : markOffline();
  probes.reset();
  online.set(true);
}

export function watchNetwork() {
  watching = true;
  const stopWatchingLink = watchLink((connected) => {
    probes.reset();
    if (connected) checkConnection();
    else markOffline();
  });
  return () => {
    watching = false;
    probes.reset();
    stopWatchingLink();
  };
}
