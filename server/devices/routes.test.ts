import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { clientOf, signUp } from '@/test/client';
import { NOW, startServer, TODAY } from '@/test/server';
import { ROUTES } from '../routes';

const STEPS = { provider: 'watch', externalId: 's', type: 'stepCount', value: { date: TODAY, steps: 10 } };

async function linkWatch(server, member) {
  const { key } = await member.post('/me/devices/watch');
  const watch = clientOf(server, { accessToken: key });
  return { key, watch, send: (changes) => watch.call('POST', '/imports', { ...STEPS, ...changes }) };
}

async function start() {
  const server = await startServer();
  const member = await server.member();
  const links = async () => (await member.get('/me/devices')).items;
  return { server, member, links, ...(await linkWatch(server, member)) };
}

test('the manual’s curl example imports a workout, once', async () => {
  const { server, member, key } = await start();
  const [, example] = /```sh\n(curl[^`]+)```/.exec(readFileSync('docs/imports.md', 'utf8'));
  const env = { PATH: process.env.PATH, SERVER: server.url, KEY: key };
  const run = async () => JSON.parse((await promisify(exec)(example, { env })).stdout);
  expect([await run(), await run()]).toEqual([{ status: 'added' }, { status: 'ignored' }]);
  expect(await member.list('workouts')).toMatchObject([{ source: 'watch' }]);
});

test('a key can only import, and only as its own provider', async () => {
  const { watch, send } = await start();
  for (const { method, path } of ROUTES.filter(
    ({ access, path }) => access !== 'anyone' && path !== '/imports',
  ))
    expect((await watch.call(method, path.replace(/:\w+/g, 'me'))).status, path).toBe(401);
  expect((await send({ provider: 'file' })).status).toBe(403);
});

test('a link shows its last sync, and any error until something gets through', async () => {
  const { links, send } = await start();
  expect(await links()).toMatchObject([{ provider: 'watch', status: 'linked', lastSyncAt: null }]);
  await send({ value: { date: '2030-01-01', steps: 1 } });
  expect(await links()).toMatchObject([{ status: 'error', error: 'Date cannot be in the future.' }]);
  await send();
  expect(await links()).toMatchObject([
    { status: 'linked', error: null, lastSyncAt: new Date(NOW).toISOString() },
  ]);
});

test('linking again or unlinking revokes a key', async () => {
  const { server, member, links, send } = await start();
  const second = await linkWatch(server, member);
  expect([(await send()).status, (await second.send()).status]).toEqual([401, 200]);
  await member.ok('DELETE', '/me/devices/watch');
  expect((await second.send()).status).toBe(401);
  expect(await links()).toMatchObject([{ status: 'revoked' }]);
});

test('someone who signed up with her address loses his keys when she opens her first link', async () => {
  const server = await startServer();
  const squatter = await signUp(server);
  const { send } = await linkWatch(server, squatter);
  const [{ token }] = await server.mailTo(squatter.email);
  await server.anonymous.post('/auth/magic', { token });
  expect((await send()).status).toBe(401);
});
