import { Piscina } from 'piscina';
import { settings } from '../settings.js';

// bcrypt in JavaScript would hold up every other request, so it runs on a thread of its own, which gives way on a busy machine.
const workers = new Piscina({
  filename: new URL('passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  niceIncrement: 5,
  idleTimeout: 30000,
});

// No environment variable sets the cost. Only a server that a test starts has a lower one.
const run = (name, task) => workers.run({ ...task, cost: settings.passwordCost }, { name });

export const hashPassword = (password) => run('hash', { password });

export const passwordMatches = (password, storedHash) => run('verify', { password, storedHash });
