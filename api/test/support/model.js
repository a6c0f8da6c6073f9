import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A stand-in for a chat-completions server, on loopback. It keeps every request and answers as it was last told to. */
export async function startModel() {
  const requests = [];
  let respond = (response) => response.writeHead(500).end();
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const reply = (response, answer) => {
    const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
  };
  const behave = (next) => {
    requests.length = 0;
    respond = next;
  };
  return {
    env: { ASSISTANT_URL: `http://127.0.0.1:${server.address().port}`, ASSISTANT_MODEL: 'stand-in' },
    requests,
    /** `next` gets the raw response. */
    behave,
    reply,
    answer: (answer) => behave((response) => reply(response, answer)),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
