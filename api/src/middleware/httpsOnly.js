import { forbidden } from '../refusal.js';

/** Whether a request came over our own TLS, or from a declared proxy that received it over HTTPS. It also judges sockets, which bypass Express. */
export function arrivedSecurely(app, { socket, headers }) {
  return Boolean(socket.encrypted) || (app.get('trust proxy fn')(socket.remoteAddress, 0) && /^(https|wss)\b/i.test(headers['x-forwarded-proto']));
}

/** A balancer may ask for health directly. */
export function httpsOnly(request, _response, next) {
  if (request.path === '/health' || arrivedSecurely(request.app, request)) return next();
  next(forbidden('This server answers only over HTTPS. A proxy in front of it must be named in TRUSTED_PROXY and send X-Forwarded-Proto.'));
}
