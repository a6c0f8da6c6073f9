import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PASSWORD = 'sample password';
const COMMAND = path.join(__dirname, '../../../api/bin/admissions.js');

/** Calls the API directly, as another device would. Each verb resolves with `data` and insists on success. */
export function clientOf(url, token) {
  async function send(method, route, body) {
    const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
    const answer = await (await fetch(url + route, { method, headers, body: JSON.stringify(body) })).json();
    if (!answer.ok) throw new Error(`${method} ${route} was refused: ${JSON.stringify(answer)}`);
    return answer;
  }
  async function all(route, cursor) {
    const { data, next_cursor } = await send('GET', cursor ? `${route}${route.includes('?') ? '&' : '?'}cursor=${cursor}` : route);
    return next_cursor ? [...data, ...(await all(route, next_cursor))] : data;
  }
  const verb = (method) => async (route, body) => (await send(method, route, body)).data;
  return { get: verb('GET'), post: verb('POST'), patch: verb('PATCH'), delete: verb('DELETE'), all };
}

/** The real API on an in-memory database, in a process of its own. */
export async function startStandIn() {
  const env = { ...process.env, PORT: '0', HOST: '127.0.0.1', SAMPLE_PASSWORD: PASSWORD };
  const server = spawn(process.execPath, [COMMAND, 'stand-in'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const url = await new Promise((resolve, reject) => {
    server.once('exit', (code) => reject(new Error(`The stand-in ended with code ${code}.`)));
    server.stdout.on('data', (output) => {
      const [address] = String(output).match(/http:\/\/[\d.]+:\d+/) ?? [];
      if (address) resolve(address);
    });
  });

  return {
    url,
    async clientFor(name, portal = 'counsellor') {
      const { token, user } = await clientOf(url).post('/auth/login', { email: `${name}@sample.test`, password: PASSWORD, portal });
      return { ...clientOf(url, token), user };
    },
    async stop() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
