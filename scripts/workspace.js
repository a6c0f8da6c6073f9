import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './run.js';

// The command that called us hands down its own flags, as in `npm install --global` or `npm pack --dry-run`.
const HERE = ['--global=false', '--dry-run=false'];

// Keeps stdout for the caller, as in `npm pack --silent` or `--json`.
const TO_STDERR = { stdio: ['ignore', process.stderr, process.stderr] };

/** Brings node_modules in line with the lock. No package needs its install script, and ours would call this again. */
export function install() {
  const command = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  return npm([...command, ...HERE, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'], TO_STDERR);
}

export const buildBrowserVersion = () => npm(['run', '--silent', ...HERE, 'build'], TO_STDERR);
