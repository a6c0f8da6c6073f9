import { inTransaction } from '../db/transaction.js';
import { checkInput, readJson } from '../middleware/input.js';
import { requirePermission } from '../middleware/permission.js';
import { requireSession } from '../middleware/session.js';

/**
 * A route is { method, path, summary, access, query, body, handle }.
 * - `access` is 'public', or what `requirePermission` takes.
 * - `handle` gets { user, id, query, body, request, response } and returns { data, status?, ...more }, or nothing if it answered by itself.
 * - Anything but a GET runs in one transaction, unless `transaction: false` says that it does slow work and opens its own.
 */
export function mountRoute(app, route) {
  const { method, path, access, handle, transaction = method !== 'get' } = route;
  const guards = access === 'public' ? [] : [requireSession, requirePermission(access)];

  app[method](path, ...guards, ...(route.body ? [readJson] : []), checkInput(route), async (request, response) => {
    const run = () => handle({ user: request.user, ...request.input, request, response });
    const answer = await (transaction ? inTransaction(run) : run());
    if (!answer) return;
    const { status = 200, ...rest } = answer;
    response.status(status).json({ ok: true, ...rest });
  });
}

/** The answer of a route that has nothing to send back. */
export const DONE = { data: null };

/** Waits for a file to be sent. A client that leaves midway is no failure. */
export const streamToClient = (sending) =>
  sending.catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
