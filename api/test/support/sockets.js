import { once } from 'node:events';
import { io } from 'socket.io-client';

/** A socket that closes with the test `t`. */
export function openSocket(t, url, token, options) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true, ...options });
  t.after(() => socket.close());
  return socket;
}

/** A connected socket, and every event that it has heard. */
export async function listenAt(t, url, { token }) {
  const socket = openSocket(t, url, token);
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  await once(socket, 'connect');
  return { socket, heard };
}
