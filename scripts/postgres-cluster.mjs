// A throw-away PostgreSQL cluster on a free loopback port, for tests and benchmarks.
import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The path of one of PostgreSQL's programs, which Debian keeps off PATH. */
export function postgresProgram(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    process.env.PG_BIN ?? '',
    ...versions.sort((a, b) => b - a).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((each) => each && existsSync(join(each, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL 15 or later, or set PG_BIN to its bin folder');
  return join(folder, name);
}

export async function freePort() {
  const server = createServer();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = async (option) => Number((await run('id', [option, 'nobody'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

export async function startCluster() {
  const [folder, port, owner] = await Promise.all([
    mkdtemp(join(tmpdir(), 'field-notices-postgres-')),
    freePort(),
    unprivilegedOwner(),
  ]);
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const call = (name, ...args) =>
    run(postgresProgram(name), ['-D', folder, ...args], { ...owner, cwd: folder });
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200`;
  const control = (...args) =>
    call('pg_ctl', '--wait', '--log', join(folder, 'log'), '-o', settings, ...args);

  await call('initdb', '--username=postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '-N');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash, after which PostgreSQL recovers from its log. */
    restart: (mode) => control('restart', '--mode', mode),
    async stop() {
      await control('stop', '--mode', 'immediate');
      await rm(folder, { recursive: true });
    },
  };
}
