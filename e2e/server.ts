import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { freePorts } from '../scripts/ports';
import { newDatabase } from '../scripts/postgres';
import { newBucket } from '../scripts/seaweed';
import { runCli, spawnCli } from '../test/built-process';
import { clientOf, introduce, newEmail, ONBOARDING, PASSWORD, QUICK_HASHES, signUp } from '../test/client';
import { linkIn, readOutbox } from '../test/mail';
import { startProxy } from './round-robin';

/** Set by `npm run test:cluster`. */
const CLUSTER = JSON.parse(process.env.TEST_CLUSTER ?? 'null');
const RUNNING = /running at (\S+)\s/;

async function launchOne(folder, command) {
  const env = { ...QUICK_HASHES, PORT: '0', DATA_DIR: join(folder, 'data') };
  const only = spawnCli(env, [command]);
  return { envs: [env], processes: [only], url: await only.printed(RUNNING) };
}

/** They share a database and a bucket, and no folder. */
async function launchTwo(folder) {
  const ports = await freePorts(2);
  const proxy = await startProxy(ports.map((port) => `http://127.0.0.1:${port}`));
  const shared = {
    DATABASE_URL: await newDatabase(CLUSTER.postgres),
    ...(await newBucket(CLUSTER.s3)),
    PUBLIC_URL: proxy.url,
    TRUST_PROXY: '1',
  };
  const envs = ports.map(String).map((PORT) => ({ ...shared, PORT, DATA_DIR: join(folder, PORT) }));
  const processes = envs.map((env) => spawnCli(env, ['start']));
  await Promise.all(processes.map(({ printed }) => printed(RUNNING)));
  return { envs, processes, url: proxy.url, proxy };
}

/** The built server, as a process of its own with an empty data folder. */
export async function launchServer(command = 'start') {
  const folder = mkdtempSync(join(tmpdir(), 'coaching-e2e-'));
  const launch = CLUSTER && command === 'start' ? launchTwo : launchOne;
  const { envs, processes, url, proxy } = await launch(folder, command);

  async function staff(role, { email = newEmail(role), ...profile } = {}) {
    const { token } = await server.invite(role, email);
    const invited = clientOf(server, await server.anonymous.post('/auth/magic', { token }));
    const tokens = await invited.put('/me/password', { password: PASSWORD });
    return introduce(clientOf(server, { ...tokens, email, password: PASSWORD }), profile);
  }

  const server = {
    url,
    now: Date.now,
    loggedErrors: () =>
      processes.flatMap(({ output }) => output().split('\n')).filter((line) => /"level":[56]0/.test(line)),
    firstAdminLink: () => processes[0].printed(/(http\S+first-admin\S+)\s/),

    /** Runs the invite command, and gives its `{ link, token }`. */
    async invite(role, email) {
      return linkIn(await runCli({ ...envs[0], PUBLIC_URL: url }, 'invite', role, email));
    },

    /** Waits for a mail with a matching subject, and gives the latest as `{ subject, text, link, token }`. */
    async mailTo(email, subject = /./) {
      const latest = () =>
        envs
          .flatMap(({ DATA_DIR }) => readOutbox(DATA_DIR, email))
          .sort((a, b) => a.name.localeCompare(b.name))
          .findLast((mail) => subject.test(mail.subject));
      await expect.poll(latest).toBeDefined();
      return latest();
    },

    /** Signed up, but not onboarded. */
    newcomer: (email) => signUp(server, email),
    async member({ email, ...answers } = {}) {
      const member = await signUp(server, email);
      await member.post('/me/onboarding', { ...ONBOARDING, ...answers });
      return member;
    },
    coach: (profile) => staff('coach', profile),
    admin: (profile) => staff('admin', profile),

    async stop() {
      proxy?.stop();
      await Promise.all(processes.map(({ stop }) => stop()));
      rmSync(folder, { recursive: true, force: true });
    },
  };
  server.anonymous = clientOf(server);
  return server;
}
