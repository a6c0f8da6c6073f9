import { finished } from 'node:stream';
import { LIMITS } from '#rules';
import { isOutage } from '../db/outage.js';
import { logFailure } from '../log.js';
import { idTaken, invalid, notAvailable, Refusal } from '../refusal.js';

const UNIQUE_VIOLATION = '23505';
const DISK_FULL = '53100';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return notAvailable();
  if (error.type === 'entity.too.large') return new Refusal('too_large', `A request may hold at most ${LIMITS.jsonBytes / 1024} KB.`);
  if (error.expose && error.status < 500) return invalid({ body: 'Send the request as JSON in UTF-8.' });
  if (isOutage(error)) return new Refusal('unavailable', 'The server cannot reach its database. Try again shortly.');
  const cause = error.original ?? error;
  if (cause.code === DISK_FULL) return new Refusal('storage_full', 'The server has no room left. Nothing was saved. Tell your administrator.');
  return cause.code === UNIQUE_VIOLATION && cause.constraint?.endsWith('_pkey') ? idTaken() : null;
}

export const refuseUnknownRoute = (_request, _response, next) => next(notAvailable());

export function answerFailure(error, request, response, _next) {
  const refusal = asRefusal(error);
  const isServerFault = !refusal || (refusal !== error && refusal.status >= 500);
  if (isServerFault) logFailure(`${request.method} ${request.route?.path ?? 'request'}`, error);
  if (response.headersSent) return response.destroy();
  if (!refusal) return response.status(500).json({ ok: false, code: 'server_error', error: 'Something went wrong on the server. Try again.' });
  const answer = { ok: false, code: refusal.code, error: refusal.message, ...refusal.extra };
  response.status(refusal.status);
  if (request.complete) response.json(answer);
  else answerWhileReceiving(request, response, JSON.stringify(answer));
}

/** Closing on a client that is still sending would reset the connection and lose the answer. So it is sent whole at once, and ended later. */
function answerWhileReceiving(request, response, json) {
  response.type('json').set('Content-Length', Buffer.byteLength(json)).write(json);
  finished(request.unpipe().resume(), () => response.end());
}
