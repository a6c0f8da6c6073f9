import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

const refusal = (status, code) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ ok: false, code, error: `A ${status} for the test.` }));

/** What can happen to a request short of reaching the server. */
const MISHAPS = {
  dropRequest: (response) => response.destroy(),
  hang() {},
  serverError: refusal(500, 'internal'),
  rateLimit: refusal(429, 'rate_limited'),
  wifiSignInPage: (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Welcome to the fair</h1>'),
  proxyNotFound: (response) => response.writeHead(404, { 'content-type': 'text/html' }).end('<h1>Not found</h1>'),
};

/**
 * A proxy between the app and the API. Set `fate` to a function of the request that returns a mishap's name, 'dropReply', or nothing.
 * `log` lists each request that reached the server, with its status.
 */
export async function openWeakLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const tunnels = new Set();
  const link = { fate: () => undefined, socketsAllowed: true, log: [] };

  const proxy = http.createServer(async (request, response) => {
    // Each restart loads axios anew, and kept-alive sockets would gather its listeners.
    response.setHeader('connection', 'close');
    const bytes = await buffer(request).catch(() => null);
    if (!bytes) return;
    const { method, url, headers } = request;
    const seen = {
      method,
      url,
      path: url.split('?')[0],
      token: headers.authorization?.split(' ')[1],
      body: bytes.length ? JSON.parse(bytes) : undefined,
    };
    const fate = await link.fate(seen);
    if (MISHAPS[fate]) return MISHAPS[fate](response);
    const forwarded = http.request({ hostname, port, method, path: url, headers, agent: false }, (answer) => {
      link.log.push({ ...seen, status: answer.statusCode });
      if (fate === 'dropReply') answer.resume().on('end', () => response.destroy());
      else answer.pipe(response.writeHead(answer.statusCode, { ...answer.headers, connection: 'close' }));
    });
    forwarded.on('error', () => response.destroy()).end(bytes);
  });

  proxy.on('upgrade', (request, socket) => {
    if (!link.socketsAllowed) return socket.destroy();
    const upstream = net.connect(port, hostname);
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${request.url} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
    function cut() {
      tunnels.delete(cut);
      [socket, upstream].forEach((end) => end.destroy());
    }
    tunnels.add(cut);
    [socket, upstream].forEach((end) => end.on('error', cut).on('close', cut));
    socket.pipe(upstream).pipe(socket);
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    openSockets: () => tunnels.size,
    cutSockets: () => [...tunnels].forEach((cut) => cut()),
    close() {
      link.cutSockets();
      proxy.closeAllConnections();
      proxy.close();
    },
  });
}
