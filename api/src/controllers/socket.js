import { Server } from 'socket.io';
import { liveHints } from '../adapters/live.js';
import { authenticate, usersBySession } from '../domain/access/sessions.js';
import { covers, leadScope } from '../domain/visibility.js';
import { logFailure } from '../log.js';
import { Refusal } from '../refusal.js';

const userRoom = (id) => `user ${id}`;
const scopeRoom = (scope) => `leads ${JSON.stringify(scope)}`;
const roomsOf = (user) => [userRoom(user.id), scopeRoom(leadScope(user))];

function joinRooms(socket, user) {
  for (const room of socket.rooms) if (room !== socket.id) socket.leave(room);
  socket.join(roomsOf(user));
}

/** For each type of hint: the rooms that may care, and what one socket is then told. */
const DELIVERIES = {
  leads: {
    rooms: ({ leads }) => leads.flatMap(({ org_id, owner_id }) => [{}, { org_id }, { owner_id }].map(scopeRoom)),
    deliver(socket, user, { leads }) {
      for (const lead of leads) if (covers(leadScope(user), lead)) socket.emit('lead:changed', { lead_id: lead.id });
    },
  },
  notification: { rooms: ({ user_id }) => [userRoom(user_id)], deliver: (socket, _user, { id }) => socket.emit('notification:new', { id }) },
  account: { rooms: ({ user_id }) => [userRoom(user_id)], deliver: joinRooms },
};

/** Rooms only narrow the search. Each listener's session and account are read again before it is told anything. */
async function deliverHere(io, hint) {
  const { rooms, deliver } = DELIVERIES[hint.type];
  const ids = new Set(rooms(hint).flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]));
  const sockets = [...ids].map((id) => io.sockets.sockets.get(id)).filter(Boolean);
  if (!sockets.length) return;
  const users = await usersBySession(sockets.map((socket) => socket.data.sessionId));
  for (const socket of sockets) {
    const user = users.get(socket.data.sessionId);
    if (user) deliver(socket, user, hint);
    else socket.disconnect(true);
  }
}

async function admit(socket, next) {
  try {
    const { token } = socket.handshake.auth;
    socket.data = await authenticate(typeof token === 'string' ? token : undefined);
    next();
  } catch (error) {
    const code = error instanceof Refusal ? error.code : 'unavailable';
    next(Object.assign(new Error(code), { data: { code } }));
  }
}

export function openSocketServer(httpServer, { isOffline }) {
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 4096, allowRequest: (_request, answer) => answer(null, !isOffline()) });
  const onHint = (hint) => {
    if (!isOffline()) deliverHere(io, hint).catch((error) => logFailure('A live update', error));
  };
  io.use(admit);
  io.on('connection', (socket) => joinRooms(socket, socket.data.user));
  liveHints.on('hint', onHint);

  return function closeSockets() {
    liveHints.off('hint', onHint);
    io.engine.close();
  };
}
