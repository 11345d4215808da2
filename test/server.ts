import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { signIn } from '@/server/auth/sign-ins';
import { IN_MEMORY } from '@/server/db/connect';
import { createAccount } from '@/server/people/accounts';
import { withRecords } from '@/server/records/write';
import { serve } from '@/server/serve';
import { openServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { clientOf, introduce, newEmail, ONBOARDING, QUICK_HASHES } from './client';
import { emptyStorage } from './database';
import { readOutbox } from './mail';

/** A Tuesday, and ten in the morning in London. */
export const TODAY = '2027-06-15';
export const NOW = Date.parse(`${TODAY}T09:00:00Z`);

/** Retries an assertion until it holds. The limit only keeps a failure from hanging. */
export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 5 });

/**
 * The real server, in this process, until the test ends. Its clock stands still until it is moved.
 * `onDisk` keeps SQLite in a file, for a restart or a second process. An error that it logs fails the
 * test, unless the test takes it out of `errors`.
 */
export async function startServer({ env = {}, onDisk = false } = {}) {
  const environment = {
    PORT: '0',
    LOG_LEVEL: 'error',
    ...QUICK_HASHES,
    ...(await emptyStorage({ prepared: true })),
    ...env,
  };
  let time = NOW;
  let running;

  const server = {
    environment,
    errors: [],
    now: () => time,
    advance: (ms) => void (time += ms),
    setTime: (instant) => void (time = Date.parse(instant)),

    async start() {
      const sqliteFile = onDisk ? undefined : IN_MEMORY;
      server.services = await openServices(readSettings(environment), { now: server.now, sqliteFile });
      server.services.log.error = (error) => server.errors.push(error);
      server.db = server.services.db;
      running = await serve(server.services, join(environment.DATA_DIR, 'web'));
      server.url = `http://127.0.0.1:${running.port}`;
    },
    async stop() {
      await running?.stop();
      running = undefined;
    },
    restart: () => server.stop().then(server.start),

    /** Moves the clock on by a second, and waits for every job that is then due. */
    async settle() {
      server.advance(1000);
      await eventually(async () => {
        server.services.events.publish({ type: 'jobQueued', runAt: time });
        const due = () =>
          server.db
            .selectFrom('job')
            .select('key')
            .where('runAt', '<=', time + 1);
        // A job that was asked for again while it ran comes back a millisecond later.
        if (await due().where('runAt', '>', time).executeTakeFirst()) server.advance(1);
        expect(await due().execute()).toEqual([]);
      });
    },
    mailTo: (email) => server.settle().then(() => readOutbox(environment.DATA_DIR, email)),

    /** A confirmed account with no profile and, since hashing is slow, no password. */
    async account(role, email = newEmail(role)) {
      const account = { email, role, emailConfirmedAt: time };
      return server.signIn({ email, id: await server.services.transact((tx) => createAccount(tx, account)) });
    },
    /** The same person on another device. */
    signIn: async ({ id, email }) =>
      clientOf(server, { email, ...(await server.services.transact((tx) => signIn(tx, id))) }),
    async member(answers) {
      const member = await server.account('member');
      await member.post('/me/onboarding', { ...ONBOARDING, ...answers });
      return member;
    },
    coach: async (profile) => introduce(await server.account('coach'), profile),
    admin: async (profile) => introduce(await server.account('admin'), profile),

    /** Writes a member's records as the server does, unchecked: a plan, for instance. */
    put: ({ id }, changes) =>
      server.services.transact((tx) => withRecords(tx, id, (records) => records.put(changes))),
  };
  server.anonymous = clientOf(server);

  await server.start();
  onTestFinished(async () => {
    await server.stop();
    expect(server.errors).toEqual([]);
  });
  return server;
}
