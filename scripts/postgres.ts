import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findOnPath, isRoot } from './programs';
import { run } from './run';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const initdb =
    findOnPath('initdb') ??
    versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin/initdb')).findLast(existsSync);
  return initdb && dirname(initdb);
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const idOfNobody = (flag: '-u' | '-g'): number => Number(execFileSync('id', [flag, 'nobody']).toString());

/** Runs `work` beside a throwaway cluster on loopback. */
export async function withPostgres(work: (url: string) => Promise<void>): Promise<void> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const folder = mkdtempSync(join(tmpdir(), 'coaching-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const postgres = (program: string, ...args: string[]): Promise<void> =>
    run(join(programs, program), ['--pgdata=data', ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  try {
    const [port, password] = [await freePort(), randomUUID()];
    writeFileSync(join(folder, 'password'), password);
    await postgres('initdb', '-U', 'test', '-A', 'password', '--pwfile=password', '-E', 'UTF8', '--no-sync');
    await postgres('pg_ctl', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k "" -c fsync=off`, 'start');
    await work(`postgres://test:${password}@127.0.0.1:${port}/postgres`).finally(() =>
      postgres('pg_ctl', '--mode=immediate', 'stop'),
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
