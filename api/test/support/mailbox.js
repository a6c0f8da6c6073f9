import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server. `next()` resolves with the next message to arrive. */
export async function startMailbox() {
  const messages = [];
  const arrivals = new EventEmitter();
  const keep = (message) => void arrivals.emit('message', messages[messages.push(message) - 1]);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => simpleParser(stream).then(keep).then(done, done),
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    messages,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    next: () => once(arrivals, 'message').then(([message]) => message),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
