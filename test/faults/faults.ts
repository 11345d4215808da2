import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { freePort } from '@/scripts/ports';
import { retry } from '@/scripts/retry';
import { runCli } from '../built-process';
import { upTo } from '../records';
import { expectLiveChat, inviteCoach, startLoad } from './load';
import { newFolder, startService, withStores } from './service';
import { expectNothingLostOrDoubled, expectRestored, promised } from './verify';

const KILLS = 30;
const OUTAGE_MS = 3000;
const DISK_MB = 64;

const report = (...parts) => console.log(`    ${parts.join('; ')}`);
const isServerFault = (failure) => / 5\d\d |serverError/.test(failure);

async function busyService(settings) {
  const service = await startService(settings);
  const load = await startLoad(service);
  await load.flows();
  return { service, load };
}

describe.each([
  ['one server on SQLite', (work) => work({})],
  ['two servers on PostgreSQL and S3', (work) => withStores(async ({ shared }) => work(await shared()))],
])('%s', (_, withSettings) => {
  test(`kill -9 during writes, ${KILLS} times`, () =>
    withSettings(async (settings) => {
      const { service, load } = await busyService(settings);
      for (const round of upTo(KILLS)) {
        const server = service.servers[round % service.servers.length];
        await load.flows(['meals']);
        await sleep((round * 37) % 200);
        await server.process.stop('SIGKILL');
        await server.start();
      }
      report(await expectNothingLostOrDoubled(service, load));
    }));

  test('a stop signal with requests in flight, 6 times', () =>
    withSettings(async (settings) => {
      const { service, load } = await busyService(settings);
      const headers = {
        Authorization: `Bearer ${load.coach.accessToken}`,
        'Content-Type': 'application/json',
      };
      let slowestMs = 0;
      for (const round of upTo(6)) {
        const server = service.servers[round % service.servers.length];
        const slow = request(`${server.url}/sync`, {
          method: 'POST',
          headers: { ...headers, Expect: '100-continue' },
        });
        await once(slow, 'continue');
        const [signalled, exit] = [Date.now(), server.process.stop(round < 3 ? 'SIGTERM' : 'SIGINT')];
        await sleep(300);
        const [reply] = await once(slow.end('{"version":1}'), 'response');
        expect([reply.resume().statusCode, await exit], server.process.output()).toEqual([200, 0]);
        expect(server.process.output()).not.toMatch(/"level":[56]0/);
        slowestMs = Math.max(slowestMs, Date.now() - signalled);
        await server.start();
        await load.flows();
      }
      expect(load.failures.filter(isServerFault)).toEqual([]);
      report(await expectNothingLostOrDoubled(service, load), `slowest stop ${slowestMs} ms`);
    }));
});

test('PostgreSQL restarts, then crashes', () =>
  withStores(async ({ postgres, shared }) => {
    const { service, load } = await busyService(await shared());
    const waits = [];
    for (const mode of ['fast', 'immediate']) {
      await postgres.stop(mode);
      await sleep(OUTAGE_MS);
      expect((await fetch(`${service.url}/health`)).status).toBe(500);
      await postgres.start();
      waits.push(await load.flows());
    }
    await load.stop();
    await expectLiveChat(service, load);
    report(await expectNothingLostOrDoubled(service, load), `flowing again after ${waits.join(' and ')} s`);
  }));

test('S3 is down', () =>
  withStores(async ({ seaweed, shared }) => {
    const { service, load } = await busyService(await shared());
    await seaweed.kill();
    await sleep(OUTAGE_MS);
    await load.flows(['meals', 'messages']);
    expect(new Set(load.failures)).toEqual(new Set(['POST /media: 500 serverError']));
    await seaweed.start();
    const wait = await load.flows();
    report(await expectNothingLostOrDoubled(service, load), `photos flowing again after ${wait} s`);
    for (const { env } of service.servers) expect(readdirSync(join(env.DATA_DIR, 'incoming'))).toEqual([]);
  }));

test('SMTP is down, and the servers restart meanwhile', () =>
  withStores(async ({ shared }) => {
    const port = await freePort();
    // Each member's sign-up asks for a mail.
    const { service, load } = await busyService({
      ...(await shared()),
      SMTP_URL: `smtp://127.0.0.1:${port}`,
    });
    await sleep(OUTAGE_MS);
    await load.stop();
    expect(load.failures).toEqual([]);
    for (const server of service.servers) await server.process.stop().then(server.start);

    const recipients = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disableReverseLookup: true,
      disabledCommands: ['STARTTLS'],
      onData(stream, { envelope }, done) {
        recipients.push(envelope.rcptTo[0].address);
        stream.resume().on('end', done);
      },
    });
    smtp.listen(port, '127.0.0.1');
    onTestFinished(() => smtp.close());
    await retry(() => expect(recipients.length).toBeGreaterThanOrEqual(load.members.length), 120_000);
    await sleep(OUTAGE_MS);
    expect(recipients.sort()).toEqual(load.members.map(({ email }) => email).sort());
    report(
      await expectNothingLostOrDoubled(service, load),
      `${recipients.length} waiting mails sent once each`,
    );
  }));

// The small disk is mounted where only the server sees it, which takes Linux's namespaces.
const canMount = spawnSync('unshare', ['-rm', 'true']).status === 0;

test.runIf(canMount)('the disk that holds the database, the media and the log fills up', async () => {
  const [seed, disk] = [newFolder(), newFolder()];
  const invite = await inviteCoach({ DATA_DIR: seed });
  const script = `mount -t tmpfs -o size=${DISK_MB}m disk ${disk} && cp ${seed}/* ${disk} && exec "$@" >${disk}/log 2>&1`;
  const service = await startService({ DATA_DIR: disk, PATH: process.env.PATH }, [
    'unshare',
    '-rm',
    'sh',
    '-c',
    script,
    'sh',
  ]);
  const load = await startLoad(service, invite);
  await load.flows();

  const ballast = `/proc/${service.servers[0].process.child.pid}/root${disk}/ballast`;
  // Deleted photos keep making a little room.
  const fill = () =>
    expect(() => writeFileSync(ballast, Buffer.alloc(DISK_MB << 20), { flag: 'a' })).toThrow(/ENOSPC/);
  await retry(async () => {
    fill();
    // The load may be stuck saving its photos' records, and upload no more.
    await expect(load.sendPicture(load.members[0])).rejects.toThrow(/^POST \/media: 5\d\d/);
    for (const what of ['/sync', 'message.send'])
      expect(load.failures.filter(isServerFault).join()).toContain(what);
  });
  await sleep(OUTAGE_MS);
  expect((await load.members[0].get('/me')).onboarded, 'reading still works').toBe(true);
  expect(
    load.failures.filter((failure) => !isServerFault(failure)),
    'nothing is blamed on the sender',
  ).toEqual([]);
  rmSync(ballast);
  const wait = await load.flows();
  report(await expectNothingLostOrDoubled(service, load), `flowing again after ${wait} s`);
});

test.each([
  ['SQLite into PostgreSQL and S3', false],
  ['PostgreSQL and S3 into SQLite', true],
])('a backup under load goes from %s', (_, fromShared) =>
  withStores(async ({ shared }) => {
    const [from, to] = fromShared ? [await shared(), {}] : [{}, await shared()];
    const { service, load } = await busyService(from);
    await sleep(OUTAGE_MS);
    const [archive, promises] = [join(newFolder(), 'backup.gz'), load.members.map(promised)];
    await runCli(service.env, 'backup', archive);
    expect(load.failures).toEqual([]);
    const summary = await expectNothingLostOrDoubled(service, load);

    const target = { ...to, DATA_DIR: newFolder() };
    const [restored] = /Restored [^,]+/.exec(await runCli(target, 'restore', archive));
    await expectRestored(await startService(target), load.members, promises);
    report(summary, restored.toLowerCase());
  }),
);
