import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { atLatestOnExit, makeScratch } from '../../../scripts/support/scratch.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or null. */
export function findPostgres() {
  const onPath = (process.env.PATH ?? '').split(path.delimiter);
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .sort((a, b) => b - a)
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
  const hasServer = (folder) =>
    ['initdb', 'pg_ctl', 'postgres'].every((name) => existsSync(path.join(folder, name)));
  return [...onPath, ...debian].find(hasServer) ?? null;
}

/** A throwaway cluster on a free loopback port. `restart(whileDown)` runs the callback in between. */
export async function startPostgres() {
  const programs = findPostgres();
  const { folder, remove } = makeScratch('postgres');
  const account = unprivilegedAccount();
  if (account) await chown(folder, account.uid, account.gid);

  const command = (program, ...args) => [
    path.join(programs, program),
    ['-D', folder, ...args],
    { cwd: folder, ...account },
  ];
  const run = (...words) => promisify(execFile)(...command(...words));
  // The server leaves our process group, so a Ctrl-C does not reach it.
  const halt = atLatestOnExit(() => spawnSync(...command('pg_ctl', 'stop', '--mode=immediate')));
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () =>
    run('pg_ctl', 'start', '--wait', '-l', path.join(folder, 'log'), '-o', options);

  await run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await run('pg_ctl', 'stop', '--wait', '--mode=fast');
      try {
        await whileDown?.();
      } finally {
        await start();
      }
    },
    async stop() {
      halt();
      remove();
    },
  };
}

// PostgreSQL refuses to run as root.
function unprivilegedAccount() {
  if (process.getuid?.() !== 0) return null;
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
