import { createHash, randomBytes } from 'node:crypto';

export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

/** Only the hash is stored, so a copy of the database lets nobody in. */
export function newToken() {
  const token = randomBytes(32).toString('base64url');
  return { token, token_hash: hashToken(token) };
}
