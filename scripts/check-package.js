// Installs the server outside the checkout, from a tarball and from a git URL, and does the main job on each.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { doMainJob } from './package/mainJob.js';
import { serveSample } from './package/serveSample.js';
import { npm, root, run } from './run.js';

const scratch = mkdtempSync(join(tmpdir(), 'admissions-package-'));

/** What a clone would hold if the checkout were committed now. */
async function freshRepository() {
  const cwd = join(scratch, 'repository');
  const files = (await run('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], { quiet: true })).split('\0');
  for (const file of files.filter((each) => each && existsSync(join(root, each)))) cpSync(join(root, file), join(cwd, file));
  const git = (...args) => run('git', ['-c', 'user.name=Package check', '-c', 'user.email=check@example.org', ...args], { cwd, quiet: true });
  await git('init');
  await git('add', '--all');
  await git('commit', '--no-gpg-sign', '--message', 'Package check');
  return cwd;
}

async function checkInstallFrom(name, source) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{ "private": true }');
  await npm(['install', '--no-audit', '--no-fund', '--prefer-offline', source], { cwd, quiet: true });

  const installed = readdirSync(join(cwd, 'node_modules'), { recursive: true });
  const phoneParts = installed.filter((path) => /(^|node_modules[/\\])@?react(-native[^/\\]*)?$/.test(path));
  assert.deepEqual(phoneParts, [], 'The installed server pulls in React Native');

  const server = await serveSample(cwd);
  try {
    await doMainJob(server);
  } finally {
    await server.stop();
  }
  console.log(`${name}: installed, served the sample and did the main job`);
}

try {
  const repository = await freshRepository();
  const tarball = (await npm(['pack', '--pack-destination', scratch], { cwd: repository, quiet: true })).trim().split('\n').at(-1);
  await checkInstallFrom('tarball', join(scratch, tarball));
  await checkInstallFrom('git', `git+${pathToFileURL(repository)}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
