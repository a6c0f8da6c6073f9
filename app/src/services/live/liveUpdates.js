import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { online } from '../network';
import { refreshScreens } from '../queries';
import { leadOfRead } from '../reads';
import { createThrottle } from './throttle';

const REST_MS = { counsellor: 500, other: 3000, longest: 5000, sync: 3000 };
const RECHECK_USER_MS = 60_000;
const ROUTINE_SYNC_MS = 5 * 60_000;

/** Keeps open screens, the saved caseload and the user record current while an account is signed in. */
export function createLiveUpdates({ push, sync, outbox, recheckUser, keepsCaseload }) {
  const changedLeads = new Set();
  const syncs = createThrottle(sync, () => REST_MS.sync);
  // An admin hears of every lead in the organisation, so their screens rest longer. Everyone's rest doubles while a burst lasts.
  const restMs = (streak) => Math.min(REST_MS.longest, (keepsCaseload() ? REST_MS.counsellor : REST_MS.other) * 2 ** streak);
  const refreshes = createThrottle(refreshChanged, restMs);
  let stops = [];

  function refreshChanged() {
    if (changedLeads.size === 0) return;
    refreshScreens((query) => !leadOfRead(query) || changedLeads.has(leadOfRead(query)));
    changedLeads.clear();
  }

  function refreshAll() {
    // This covers the news that is waiting, which is often the echo of this device's own write.
    changedLeads.clear();
    refreshScreens();
    syncs.request();
  }

  function catchUp() {
    recheckUser();
    outbox.resume();
    refreshAll();
  }

  function onMessage({ type, lead_id }) {
    if (type === 'gap') return catchUp();
    if (type === 'account') return recheckUser();
    changedLeads.add(lead_id);
    refreshes.request();
    syncs.request();
  }

  function every(ms, action) {
    const timer = setInterval(() => focusManager.isFocused() && action(), ms);
    return () => clearInterval(timer);
  }

  return {
    refreshAll,
    start() {
      const appState = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
        if (state === 'active') catchUp();
      });
      stops = [
        () => appState.remove(),
        push.onMessage(onMessage),
        online.subscribe((isOnline) => isOnline && catchUp()),
        every(RECHECK_USER_MS, recheckUser),
        every(ROUTINE_SYNC_MS, syncs.request),
      ];
      push.register();
      outbox.resume();
      syncs.request();
    },
    stop() {
      [...stops, syncs.stop, refreshes.stop, push.unregister].forEach((stop) => stop());
    },
  };
}
