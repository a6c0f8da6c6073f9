import { Server } from 'socket.io';
import { liveHints } from '../adapters/live.js';
import { joinOtherProcesses } from '../adapters/otherProcesses.js';
import { authenticate, usersBySession } from '../domain/access/sessions.js';
import { covers, institutionScope, leadScope } from '../domain/visibility.js';
import { logFailure } from '../log.js';
import { Refusal } from '../refusal.js';

const RECHECK_MS = 5000;

const userRoom = (id) => `user ${id}`;
const scopeRoom = (scope) => `leads ${JSON.stringify(scope)}`;
const caseRoom = (scope) => `cases ${JSON.stringify(scope)}`;
const roomsOf = (user) => [userRoom(user.id), scopeRoom(leadScope(user)), caseRoom(institutionScope(user))];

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
  // An institution is never told which lead a case belongs to.
  application: {
    rooms: ({ org_id }) => [caseRoom({ org_id })],
    deliver(socket, user, { id, org_id }) {
      if (covers(institutionScope(user), { org_id })) socket.emit('application:changed', { application_id: id });
    },
  },
  notification: { rooms: ({ user_id }) => [userRoom(user_id)], deliver: (socket, _user, { id }) => socket.emit('notification:new', { id }) },
  account: {
    rooms: ({ user_id }) => [userRoom(user_id)],
    deliver(socket, user) {
      joinRooms(socket, user);
      socket.emit('account:changed', { id: user.id });
    },
  },
};

/** Reads each socket's session and account again, and closes those that no longer hold. */
async function withLiveUsers(sockets, act) {
  if (!sockets.length) return;
  const users = await usersBySession(sockets.map((socket) => socket.data.sessionId));
  for (const socket of sockets) {
    const user = users.get(socket.data.sessionId);
    if (!user) socket.disconnect(true);
    else if (socket.connected) act(socket, user);
  }
}

/** Rooms only narrow the search. Who is told is decided from the account as it is now. */
async function deliverHere(io, hint) {
  const { rooms, deliver } = DELIVERIES[hint.type];
  const ids = new Set(rooms(hint).flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]));
  const sockets = [...ids].map((id) => io.sockets.sockets.get(id)).filter(Boolean);
  await withLiveUsers(sockets, (socket, user) => deliver(socket, user, hint));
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

/** Each process tells its own sockets. With `databaseUrl`, the processes share their hints. */
export function openSocketServer(httpServer, { isOffline, isSecure, databaseUrl }) {
  const allowRequest = (request, answer) => answer(null, !isOffline() && isSecure(request));
  const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: 4096, allowRequest });
  const logLiveFailure = (error) => logFailure('A live update', error);
  const tellSockets = (hint) => isOffline() || deliverHere(io, hint).catch(logLiveFailure);
  const others = databaseUrl ? joinOtherProcesses(io, databaseUrl, tellSockets) : undefined;
  function onHint(hint) {
    tellSockets(hint);
    others?.share(hint);
  }
  io.use(admit);
  io.on('connection', (socket) => joinRooms(socket, socket.data.user));
  liveHints.on('hint', onHint);
  // A hint from another process can be lost, and a session can lapse with none.
  const recheck = setInterval(() => withLiveUsers([...io.sockets.sockets.values()], joinRooms).catch(logLiveFailure), RECHECK_MS);

  return function closeSockets() {
    clearInterval(recheck);
    liveHints.off('hint', onHint);
    others?.leave();
    io.engine.close();
  };
}
