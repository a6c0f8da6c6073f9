import { io } from 'socket.io-client';
import { createBackoff } from '../backoff';
import { apiUrl } from '../device/config';
import { online } from '../network';

export const POLL_EVERY_MS = 15_000;
const LONGEST_RECONNECT_WAIT_MS = 30_000;

/**
 * Delivers the server's news over a socket, and by polling while the socket is down. A message is one of:
 * `{ type: 'notification', id }`, `{ type: 'lead', lead_id }`, `{ type: 'application', application_id }`,
 * `{ type: 'account' }` when the account may have changed, and `{ type: 'gap' }` when any news may have been missed.
 */
export function createPushService({ token, request }) {
  const handlers = new Set();
  const delivered = new Set();
  const emit = (message) => handlers.forEach((handler) => handler(message));
  // The server's own time of the newest notification: undefined until it is known, null when there is none.
  let since;
  let stop = null;

  function deliverNotification({ id }) {
    if (delivered.has(id)) return;
    delivered.add(id);
    emit({ type: 'notification', id });
  }

  async function pollNotifications() {
    const first = since === undefined;
    const answer = await request({ path: '/notifications', params: first ? { limit: 1 } : { since } }).catch(() => null);
    if (!answer || !stop) return;
    const oldestFirst = [...answer.data].reverse();
    since = oldestFirst.at(-1)?.created_at ?? since ?? null;
    oldestFirst.forEach(first ? ({ id }) => delivered.add(id) : deliverNotification);
  }

  function catchUp() {
    emit({ type: 'gap' });
    pollNotifications();
  }

  function register() {
    if (stop) return;
    // The library would not reconnect after the server turned it away, so one backoff of ours covers every kind of drop.
    const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
    const reconnects = createBackoff(() => online.get() && socket.connect(), LONGEST_RECONNECT_WAIT_MS);
    const polling = setInterval(() => !socket.connected && online.get() && catchUp(), POLL_EVERY_MS);

    socket.on('notification:new', deliverNotification);
    socket.on('lead:changed', ({ lead_id }) => emit({ type: 'lead', lead_id }));
    socket.on('application:changed', ({ application_id }) => emit({ type: 'application', application_id }));
    socket.on('account:changed', () => emit({ type: 'account' }));
    socket.on('connect_error', reconnects.schedule);
    socket.on('connect', () => {
      reconnects.reset();
      catchUp();
    });
    // Catching up also finds out whether the signal or the session has gone.
    socket.on('disconnect', () => {
      reconnects.schedule();
      catchUp();
    });

    const stopWatching = online.subscribe((isOnline) => {
      if (!isOnline || socket.connected) return;
      reconnects.reset();
      socket.connect();
    });

    stop = () => {
      stopWatching();
      clearInterval(polling);
      reconnects.reset();
      socket.off().disconnect();
    };
    pollNotifications();
  }

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      stop?.();
      stop = null;
    },
  };
}
