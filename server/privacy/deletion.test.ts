import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { RECORD_TYPES } from '@/domain/records/registry';
import { ONBOARDING, PASSWORD, signUp } from '@/test/client';
import { busyMember, storedFiles, tablesHolding } from '@/test/footprint';
import { startServer } from '@/test/server';
import { sendMessage } from '../chat/messages';

test('she is hidden at once, and after a restart nothing of hers is in any table or the media store', async () => {
  const server = await startServer({ onDisk: true });
  const { watch, admin, coach, member, neighbour, communityId, theirs, rows } = await busyMember(server);
  for (const { email } of [member, neighbour]) await server.anonymous.post('/auth/magic', { email });
  await server.settle();
  const hers = [member.id, member.email, ONBOARDING.name, ...Object.values(rows).map(({ id }) => id)];
  const files = await storedFiles(server);
  expect(files).toHaveLength(5);
  expect(await server.mailTo(member.email)).toHaveLength(1);
  expect(await tablesHolding(server, hers)).toEqual(
    expect.arrayContaining([
      ...RECORD_TYPES,
      'message',
      'post',
      'postComment',
      'session',
      'receipt',
      'media',
    ]),
  );

  expect((await member.call('DELETE', '/me')).status).toBe(202);
  expect((await member.call('GET', '/me')).status).toBe(401);
  expect((await watch.call('POST', '/imports', {})).status).toBe(401);
  expect((await coach.call('GET', `/members/${member.id}/records`)).status).toBe(404);
  await server.coach();
  const seen = JSON.stringify([
    await admin.get('/admin/people'),
    await coach.get('/members'),
    await coach.get('/appointments'),
    await neighbour.get(`/communities/${communityId}/posts`),
    await neighbour.get(`/posts/${theirs.id}/comments`),
  ]);
  expect(hers.filter((word) => seen.includes(word))).toEqual([]);

  await server.restart();
  await server.settle();
  expect(await tablesHolding(server, hers)).toEqual([]);
  expect(await storedFiles(server)).toEqual([]);
  expect(await server.mailTo(member.email)).toEqual([]);
  expect(await server.mailTo(neighbour.email)).toHaveLength(1);
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
  expect((await neighbour.get(`/communities/${communityId}/posts`)).items).toMatchObject([
    { body: 'From next door', likes: 0, comments: 0 },
  ]);
  expect(await neighbour.list('measurements')).toHaveLength(1);
});

test('signing in fails at once, and her address can start a new, empty account', async () => {
  const server = await startServer();
  const member = await signUp(server);
  await member.post('/me/onboarding', ONBOARDING);
  await member.ok('DELETE', '/me');
  const logIn = await server.anonymous.call('POST', '/auth/login', {
    email: member.email,
    password: PASSWORD,
  });
  expect(logIn.body.error.code).toBe('wrongCredentials');

  const again = await signUp(server, member.email);
  await server.settle();
  expect(await again.list('measurements')).toEqual([]);
});

test('a device is told of a deletion, but an account that is live or merely unknown is not called deleted', async () => {
  const server = await startServer();
  const [gone, staying] = [await server.member(), await server.member()];
  await gone.ok('DELETE', '/me');
  await server.settle();
  const ask = async (userId) => (await server.anonymous.post('/auth/deleted', { userId })).deleted;
  expect([await ask(gone.id), await ask(staying.id), await ask(randomUUID())]).toEqual([true, false, false]);
});

test('when a coach leaves, her members get another and keep their logs', async () => {
  const server = await startServer();
  const { coach, member } = await busyMember(server);
  const next = await server.coach({ name: 'Nell Next' });
  await coach.ok('DELETE', '/me');
  await server.settle();
  expect(await tablesHolding(server, [coach.id, coach.email])).toEqual([]);
  expect(await member.get('/me')).toMatchObject({ coachId: next.id });
  expect(await member.list('workouts')).toHaveLength(2);
});

test('when a coach leaves, her messages go, and a member keeps her own with their photos', async () => {
  const server = await startServer();
  const { coach, member, neighbour } = await busyMember(server);
  const reply = { threadId: null, clientId: randomUUID(), body: 'Thank you', imageKey: null };
  await server.services.transact((tx) => sendMessage(tx, member.id, reply));
  const { threadId } = await member.get('/me');
  const [, hers] = (await member.get(`/threads/${threadId}/messages`)).items;
  await coach.ok('DELETE', '/me');
  await server.settle();

  const { items: threads } = await member.get('/threads');
  expect(threads).toMatchObject([{ coachId: null, name: null, isCurrent: false, unread: 0 }]);
  const path = `/threads/${threads[0].id}/messages`;
  const { items: kept } = await member.get(path);
  expect(kept).toMatchObject([
    { seq: 2, body: 'Thank you' },
    { seq: 1, body: 'Hello' },
  ]);
  expect((await member.call('GET', `/media/${kept[1].imageKey}`)).status).toBe(200);
  expect((await member.call('GET', `/media/${hers.imageKey}`)).status).toBe(404);
  expect((await neighbour.get('/threads')).items).toEqual([]);
  expect((await (await server.coach()).call('GET', path)).status).toBe(404);
});

test('the last admin cannot leave', async () => {
  const server = await startServer();
  const [first, second] = [await server.admin(), await server.admin()];
  await first.ok('DELETE', '/me');
  expect((await second.call('DELETE', '/me')).body.error.code).toBe('lastAdmin');
});
