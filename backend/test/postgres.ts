import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Debian keeps PostgreSQL's programs off the PATH, in a folder for each version. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function program(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const paths = versions
    .sort((a, b) => Number(b) - Number(a))
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin', name));
  return paths.find((path) => existsSync(path)) ?? name;
}

/** Runs one of PostgreSQL's client programs, and gives what it prints. */
export async function postgresTool(name: string, ...args: string[]): Promise<string> {
  return (await run(program(name), args, { maxBuffer: 2 ** 26 })).stdout;
}

/** The server refuses to run as root. */
async function serverUser(): Promise<{ uid?: number; gid?: number }> {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = await Promise.all(
    ['-u', '-g'].map(async (flag) => Number((await run('id', [flag, 'postgres'])).stdout)),
  );
  return { uid, gid };
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A PostgreSQL server of its own, with default settings, in a temporary folder. */
export async function startPostgres() {
  const [folder, user, port] = await Promise.all([
    mkdtemp(join(tmpdir(), 'postgres-')),
    serverUser(),
    freePort(),
  ]);
  if (user.uid) await chown(folder, user.uid, user.gid);
  const asServer = (name: string, ...args: string[]) =>
    run(program(name), ['-D', folder, ...args], { ...user, cwd: folder });

  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200`;
  const start = () => asServer('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  /** Without a checkpoint, as in a crash. */
  const crash = () => asServer('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await asServer('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    start,
    remove: () => crash().finally(() => rm(folder, { recursive: true, force: true })),
  };
}
