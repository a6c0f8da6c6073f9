import { request } from './http';
import { online } from './network';
import { guardedSecrets } from './storage/keystore';

const NAME = 'revocations';
let turn = Promise.resolve();

const waitingTokens = async () => JSON.parse((await guardedSecrets.get(NAME)) ?? '[]');

/** Changes to the list take turns. Requests do not, so that a silent link never delays storing a token. */
function revise(change) {
  turn = turn
    .then(async () => {
      const tokens = change(await waitingTokens());
      await (tokens.length ? guardedSecrets.set(NAME, JSON.stringify(tokens)) : guardedSecrets.remove(NAME));
    })
    .catch((error) => console.warn('A sign-out could not be recorded.', error.message));
  return turn;
}

async function send(token) {
  const failure = await request({ method: 'POST', path: '/auth/logout', token }).then(
    () => null,
    (error) => error
  );
  if (!failure || failure.endsSession) await revise((tokens) => tokens.filter((other) => other !== token));
}

/** Ends a session on the server: now, or else when the server can next be reached. */
export function revokeSession(token) {
  revise((tokens) => [...tokens, token]);
  send(token);
}

/** Sends what is waiting, now and at each reconnection. Returns the function that stops it. */
export function watchRevocations() {
  const sendWaiting = () =>
    turn.then(waitingTokens).then(
      (tokens) => tokens.forEach(send),
      () => {}
    );
  sendWaiting();
  return online.subscribe((isOnline) => isOnline && sendWaiting());
}
