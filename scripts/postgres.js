import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const output = async (...command) => (await run(...command)).stdout.trim();

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  return { uid: Number(await output('id', ['-u', 'postgres'])), gid: Number(await output('id', ['-g', 'postgres'])) };
}

/** A throwaway cluster on loopback, from the programs in PG_BIN or else where `pg_config` says. `parameters` are PostgreSQL's own settings. */
export async function startCluster(parameters = {}) {
  const programs = process.env.PG_BIN ?? (await output('pg_config', ['--bindir']));
  const [folder, owner, port] = await Promise.all([mkdtemp(path.join(tmpdir(), 'admissions-postgres-')), clusterOwner(), freePort()]);
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const control = (program, ...args) => run(path.join(programs, program), ['-D', path.join(folder, 'data'), ...args], { ...owner, cwd: folder });
  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: "''", ...parameters });

  const start = () => control('pg_ctl', '-l', 'log', '-w', '-o', options.map(([name, value]) => `-c ${name}=${value}`).join(' '), 'start');
  const stop = (mode = 'fast') => control('pg_ctl', '-m', mode, '-w', 'stop');
  await control('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: (database = 'postgres') => `postgres://postgres@127.0.0.1:${port}/${database}`,
    createDatabase: (name, { template = 'template1' } = {}) =>
      run(path.join(programs, 'createdb'), ['-h', '127.0.0.1', '-p', port, '-U', 'postgres', '-T', template, name]),
    start,
    stop,
    async remove() {
      await stop('immediate').catch(() => {});
      await rm(folder, { recursive: true, force: true });
    },
  };
}
