import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

// Only Node's own modules here: `npm start` and `npm test` load this before anything is installed.

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a program in the repository's root and rejects if it fails. With `quiet`, gives its output instead of showing it. */
export async function run(program, args, { quiet = false, ...options } = {}) {
  const child = spawn(program, args, { cwd: root, stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit', ...options });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) child[stream]?.setEncoding('utf8').on('data', (text) => (output[stream] += text));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(`"${[program, ...args].join(' ')}" ended with ${signal ?? code}\n${output.stdout}${output.stderr}`.trim());
  return output.stdout;
}

export const node = (args, options) => run(process.execPath, args, options);

/** On Windows `npm` is a batch file, so use the script that npm says it is running from. */
export const npm = (args, options) => (process.env.npm_execpath ? node([process.env.npm_execpath, ...args], options) : run('npm', args, options));
