import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { freePort } from './ports';
import { findOnPath, isRoot } from './programs';
import { retry } from './retry';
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

const idOfNobody = (flag: '-u' | '-g'): number => Number(execFileSync('id', [flag, 'nobody']).toString());

export interface Postgres {
  url: string;
  /** Makes an empty database, and gives its URL. */
  newDatabase(): Promise<string>;
  /** An immediate stop is a crash: the next start recovers from the log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
}

export async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const databaseName = (url: string): string => new URL(url).pathname.slice(1);

export async function newDatabase(serverUrl: string, template = 'template1'): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} template ${template}`);
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** Runs `work` beside a throwaway cluster on loopback. */
export async function withPostgres(work: (postgres: Postgres) => Promise<void>): Promise<void> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const folder = mkdtempSync(join(tmpdir(), 'coaching-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = isRoot ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options: SpawnOptions = { ...owner, cwd: folder, stdio: 'ignore' };
  const [port, password] = [await freePort(), randomUUID()];
  const url = `postgres://test:${password}@127.0.0.1:${port}/postgres`;

  const cluster: Postgres = {
    url,
    newDatabase: () => newDatabase(url),
    stop: async () => undefined,
    async start() {
      // A child, and not pg_ctl's daemon, so that Ctrl+C ends it too.
      const flags = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', '', '-c', 'fsync=off'];
      const child = spawn(join(programs, 'postgres'), flags, options);
      const exited = once(child, 'exit');
      cluster.stop = async (mode) => {
        child.kill(mode === 'fast' ? 'SIGINT' : 'SIGQUIT');
        await exited;
      };
      await retry(() => administer(url, 'select 1'));
    },
  };

  try {
    writeFileSync(join(folder, 'password'), password);
    const flags = [
      '-D',
      'data',
      '-U',
      'test',
      '-A',
      'password',
      '--pwfile=password',
      '-E',
      'UTF8',
      '--no-sync',
    ];
    await run(join(programs, 'initdb'), flags, { ...options, stdio: ['ignore', 'ignore', 'inherit'] });
    await cluster.start();
    await work(cluster);
  } finally {
    await cluster.stop('immediate');
    rmSync(folder, { recursive: true, force: true });
  }
}
