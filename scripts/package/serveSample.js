import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs the `admissions` command installed in `folder`, with none of this shell's settings. */
export async function serveSample(folder) {
  const password = randomUUID();
  const child = spawn(join(folder, 'node_modules/.bin/admissions'), ['serve', '--sample'], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: join(folder, 'data'), SAMPLE_PASSWORD: password },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 300_000,
  });
  const ended = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (text) => {
      output += text;
      const address = output.match(/(http:\S+)\/app\//)?.[1];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error(`The installed server ended without printing its address.\n${output}`)), reject);
  });
  return { url, password, stop: () => (child.kill(), ended) };
}
