import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { withPostgres } from '@/scripts/postgres';
import { freePorts } from '@/scripts/ports';
import { retry } from '@/scripts/retry';
import { newBucket, withSeaweed } from '@/scripts/seaweed';
import { spawnCli } from '../built-process';

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'coaching-faults-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs `work` beside a PostgreSQL and an S3 store of its own. `shared` gives settings for an empty service on them. */
export const withStores = (work) =>
  withSeaweed((seaweed) =>
    withPostgres((postgres) => {
      const shared = async () => ({
        DATABASE_URL: await postgres.newDatabase(),
        ...(await newBucket(seaweed.settings)),
      });
      return work({ seaweed, postgres, shared });
    }),
  );

/** One server on SQLite, or two on a shared database, started together. Each keeps its port across restarts. */
export async function startService(settings = {}, wrapper = []) {
  const servers = (await freePorts(settings.DATABASE_URL ? 2 : 1)).map((port) => {
    const server = {
      url: `http://127.0.0.1:${port}`,
      env: { PORT: String(port), DATA_DIR: newFolder(), RATE_LIMIT_SCALE: '10000', ...settings },
      async start() {
        server.process = spawnCli(server.env, ['start'], wrapper);
        const isUp = async () => expect((await fetch(`${server.url}/health`)).status).toBe(200);
        await retry(isUp).catch(() => expect.fail(`The server did not start:\n${server.process.output()}`));
      },
    };
    onTestFinished(() => server.process?.stop('SIGKILL'));
    return server;
  });
  await Promise.all(servers.map((server) => server.start()));

  let turn = 0;
  return {
    servers,
    env: servers[0].env,
    now: Date.now,
    /** Another server each time it is read. */
    get url() {
      return servers[turn++ % servers.length].url;
    },
  };
}
