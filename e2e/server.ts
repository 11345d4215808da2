import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { clientOf, introduce, newEmail, ONBOARDING, PASSWORD, signUp } from '../test/client';
import { linkIn, readOutbox } from '../test/mail';

const CLI = join(__dirname, '../dist/server/cli.mjs');

/** The built server, as a process of its own with an empty data folder. */
export async function launchServer(command = 'start') {
  const folder = mkdtempSync(join(tmpdir(), 'coaching-e2e-'));
  const dataDir = join(folder, 'data');
  // Nothing is inherited, so that a developer's own DATABASE_URL or SMTP_URL is never reached.
  const env = { PORT: '0', DATA_DIR: dataDir };
  const child = spawn(process.execPath, [CLI, command], { env });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function printed(pattern) {
    const ready = () => pattern.test(output) || child.exitCode !== null;
    await expect.poll(ready, { intervals: [20], timeout: 60_000 }).toBe(true);
    expect(output).toMatch(pattern);
    return pattern.exec(output)[1];
  }

  async function staff(role, { email = newEmail(role), ...profile } = {}) {
    const { token } = await server.invite(role, email);
    const invited = clientOf(server, await server.anonymous.post('/auth/magic', { token }));
    const tokens = await invited.put('/me/password', { password: PASSWORD });
    return introduce(clientOf(server, { ...tokens, email, password: PASSWORD }), profile);
  }

  const server = {
    url: await printed(/running at (\S+)\s/),
    now: Date.now,
    loggedErrors: () => output.split('\n').filter((line) => /"level":[56]0/.test(line)),
    firstAdminLink: () => printed(/(http\S+first-admin\S+)\s/),

    /** Runs the invite command, and gives its `{ link, token }`. */
    async invite(role, email) {
      const options = { env: { ...env, PUBLIC_URL: server.url } };
      const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'invite', role, email], options);
      return linkIn(stdout);
    },

    /** Waits for a mail with a matching subject, and gives the latest as `{ subject, text, link, token }`. */
    async mailTo(email, subject = /./) {
      const latest = () => readOutbox(dataDir, email).findLast((mail) => subject.test(mail.subject));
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
      child.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
  server.anonymous = clientOf(server);
  return server;
}
