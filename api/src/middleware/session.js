import { authenticate } from '../domain/access/sessions.js';

export async function requireSession(request, _response, next) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  Object.assign(request, await authenticate(token));
  next();
}
