import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { holderAddressFile } from '../db/embeddedFolder.js';
import { OWNER_ONLY } from '../disk.js';
import { hashToken, newToken } from '../domain/access/tokens.js';
import { explain, SetupError } from '../setupError.js';
import { DATABASE_WORK } from './index.js';

// Only one process can open the embedded database, so a running server does the commands' work for them.
// It listens on loopback, for whoever can read the token in its owner-only file.

async function perform(request) {
  try {
    const { name, input } = await json(request);
    return { result: await DATABASE_WORK[name].run(input) };
  } catch (error) {
    return { problem: explain(error) };
  }
}

/** Gives the way to stop, which waits for a command under way. */
export async function answerCommands(dataDir) {
  const { token, token_hash } = newToken();
  const server = http.createServer(async (request, response) => {
    if (hashToken(request.headers.authorization ?? '') !== token_hash) return response.writeHead(401).end();
    response.end(JSON.stringify(await perform(request)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await writeFile(holderAddressFile(dataDir), JSON.stringify({ port: server.address().port, token }), { mode: OWNER_ONLY.file });
  return async function stopAnswering() {
    await rm(holderAddressFile(dataDir), { force: true });
    await once(server.close(), 'close');
  };
}

/** Gives { result }, or nothing if no server is ready. */
export async function askServer(dataDir, name, input) {
  const address = await readFile(holderAddressFile(dataDir), 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (!address) return undefined;
  const request = http.request({ host: '127.0.0.1', port: address.port, method: 'POST', agent: false, headers: { authorization: address.token } });
  const answer = await once(request.end(JSON.stringify({ name, input })), 'response')
    .then(([response]) => json(response))
    .catch(() => ({ problem: 'The server stopped before it answered. Run the command again.' }));
  if (answer.problem) throw new SetupError(answer.problem);
  return answer;
}
