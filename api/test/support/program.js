import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SAMPLE_ACCOUNTS, sampleEmail } from '../../src/sample/accounts.js';
import { apiClient } from './client.js';
import { QUICK_WASM } from './database.js';
import { SAMPLE_PASSWORD } from './workspace.js';

// The `admissions` command in a process of its own, as an operator runs it.

const PROGRAM = fileURLToPath(new URL('../../bin/admissions.js', import.meta.url));
const GIVE_UP_MS = 120000;

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Waits until `condition` gives something, and gives that. */
export async function until(condition) {
  const deadline = AbortSignal.timeout(GIVE_UP_MS);
  for (; !deadline.aborted; await pause(20)) {
    const outcome = await condition();
    if (outcome) return outcome;
  }
  assert.fail(`This never came true: ${condition}`);
}

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'admissions-test-'));

/** Ends every program that still runs, and then removes these folders. */
export async function cleanUp(...folders) {
  await Promise.all([...running].map((child) => child.kill('SIGKILL') && once(child, 'close')));
  for (const folder of folders) await rm(folder, { recursive: true, force: true });
}

/** `ended` gives { code, stdout, stderr }. `nodeOptions` go to Node itself. */
export function launch(args, env, nodeOptions = [QUICK_WASM]) {
  const options = { cwd: path.dirname(PROGRAM), env: { PATH: process.env.PATH, PORT: '0', SAMPLE_PASSWORD, ...env } };
  const child = spawn(process.execPath, [...nodeOptions, PROGRAM, ...args], options);
  const printed = { stdout: '', stderr: '' };
  for (const stream of Object.keys(printed)) child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  running.add(child);
  const ended = once(child, 'close').then(([code]) => running.delete(child) && { code, ...printed });
  return { pid: child.pid, printed, ended, isRunning: () => running.has(child), stop: (signal = 'SIGTERM') => (child.kill(signal), ended) };
}

/** Runs a command that must succeed, and gives what it printed. */
export async function command(args, env) {
  const { code, stdout, stderr } = await launch(args, env).ended;
  assert.equal(code, 0, stderr);
  return stdout.trim();
}

/** Runs a command that must fail with one line. */
export async function assertCommandFails(args, env, message) {
  const program = launch(args, env);
  await until(() => !program.isRunning() || program.printed.stdout);
  const { code, stderr } = await program.stop('SIGKILL');
  assert.equal(code, 1, stderr);
  assert.match(stderr, message);
  assert.equal(stderr.trim().split('\n').length, 1, stderr);
}

export async function serve(env, { sample = true, nodeOptions } = {}) {
  const program = launch(['serve', ...(sample ? ['--sample'] : [])], env, nodeOptions);
  const url = await until(() => {
    assert.ok(program.isRunning(), program.printed.stderr);
    return program.printed.stdout.match(/(http\S+)\/app\//)?.[1];
  });
  const signedOut = apiClient(url);
  async function signIn(name) {
    const credentials = { email: sampleEmail(name), password: SAMPLE_PASSWORD, portal: SAMPLE_ACCOUNTS[name].role };
    const { token, user } = await signedOut.must.post('/auth/login', credentials);
    return { ...apiClient(url, token), id: user.id };
  }
  return { ...program, url, signedOut, signIn };
}
