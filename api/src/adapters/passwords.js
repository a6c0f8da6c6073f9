import { Piscina } from 'piscina';

// bcrypt in JavaScript would hold up every other request, so it runs on a thread of its own.
const workers = new Piscina({
  filename: new URL('passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30000,
});

export const hashPassword = (password) => workers.run({ password }, { name: 'hash' });

export const passwordMatches = (password, storedHash) => workers.run({ password, storedHash }, { name: 'verify' });
