import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { LAPSE_MS } from '@/domain/meetings/room';
import { addClass, CLASS, hangUp, join, leave, namesIn, outcome, timing, uploadFor } from '@/test/meetings';
import { startServer } from '@/test/server';
import { videoFile } from '@/test/videos';

async function classOfTwo(fields, names = ['Ann', 'Bea', 'Cat']) {
  const server = await startServer();
  const host = await server.coach({ name: 'Dr Host', specialty: 'doctor' });
  const members = await Promise.all(names.map((name) => server.member({ name })));
  return { server, host, members, liveClass: await addClass(server, host, fields) };
}

test('50 members racing to join a class of 2 admit exactly 2', async () => {
  const { host, members, liveClass } = await classOfTwo({}, Array(50).fill('Ann'));
  const outcomes = await Promise.all(members.map((member) => join(member, liveClass)));
  expect(outcomes.sort()).toEqual([...Array(48).fill('classFull'), 'ok', 'ok']);
  expect(await host.get(`/rooms/${liveClass.roomId}`)).toMatchObject({ headcount: 2 });
});

test('the host takes no seat, rejoining takes no second one, and leaving frees it', async () => {
  const { host, members, liveClass } = await classOfTwo();
  const [ann, bea, cat] = members;
  for (const person of [ann, ann, bea, host, bea]) expect(await join(person, liveClass)).toBe('ok');
  const { status, body } = await cat.call('PUT', `/rooms/${liveClass.roomId}/presence`);
  expect([status, body.error.message]).toEqual([409, 'Class full']);
  expect(await namesIn(cat, liveClass)).toEqual([]);
  await leave(ann, liveClass);
  expect(await join(cat, liveClass)).toBe('ok');
  expect(await namesIn(cat, liveClass)).toEqual(['Dr Host', 'Cat', 'Bea']);
});

test('a seat lapses when its heartbeat stops, and the room is emptied at the end', async () => {
  const { server, members, liveClass } = await classOfTwo();
  const [ann, bea, cat] = members;
  await join(ann, liveClass);
  await join(bea, liveClass);
  server.advance(LAPSE_MS - 1);
  await join(bea, liveClass);
  expect(await join(cat, liveClass)).toBe('classFull');
  server.advance(1);
  expect(await join(cat, liveClass)).toBe('ok');
  // As on a server whose clock is behind.
  server.advance(-1);
  expect(await join(ann, liveClass)).toBe('classFull');
  server.advance(35 * MINUTE_MS);
  await server.settle();
  expect(await join(bea, liveClass)).toBe('roomClosed');
  expect(await server.db.selectFrom('presence').selectAll().execute()).toEqual([]);
});

test('a masterclass is started, and ended, only by its host', async () => {
  const { server, host, members, liveClass } = await classOfTwo({ kind: 'masterclass' });
  const [ann] = members;
  expect(await join(ann, liveClass)).toBe('notStarted');
  expect(await join(await server.coach(), liveClass)).toBe('notFound');
  await join(host, liveClass);
  expect(await join(ann, liveClass)).toBe('ok');
  expect(await hangUp(ann, liveClass)).toBe('forbidden');
  expect(await hangUp(host, liveClass)).toBe('ok');
  expect(await ann.get(`/rooms/${liveClass.roomId}`)).toMatchObject({ isClosed: true, people: [] });
});

test('registering holds no seat, and only those who registered see a cancelled class', async () => {
  const { server, host, members, liveClass } = await classOfTwo({ inMinutes: 11 });
  const path = `/classes/${liveClass.id}`;
  for (const member of members) await member.put(`${path}/registration`, { registered: true });
  await members[2].put(`${path}/registration`, { registered: false });
  expect(await join(members[0], liveClass)).toBe('roomNotOpen');
  expect((await members[0].get('/classes')).items).toMatchObject([
    { host: { name: 'Dr Host', specialty: 'doctor' }, registered: true, registrations: 2 },
  ]);
  await host.put(path, { ...CLASS, ...timing(server, 20), title: 'Moved' });
  expect((await members[0].get('/appointments')).items).toMatchObject([{ title: 'Moved' }]);
  await host.post(`${path}/cancel`);
  expect((await members[0].get('/classes')).items).toMatchObject([{ status: 'cancelled' }]);
  expect((await members[2].get('/classes')).items).toEqual([]);
  expect(await outcome(host.call('PUT', path, { ...CLASS, ...timing(server) }))).toBe('alreadyStarted');
});

test('a replay, longer than an exercise’s video may be, is added after the class, plays by a signed link, and goes when it is removed', async () => {
  const { server, host, members, liveClass } = await classOfTwo();
  const path = `/classes/${liveClass.id}/replay`;
  const key = await uploadFor('replay', server, host, videoFile('long.mp4'));
  expect(await outcome(host.call('PUT', path, { key }))).toBe('notEnded');
  expect((await members[0].call('GET', `/media/${key}/link`)).status).toBe(404);
  server.advance(35 * MINUTE_MS);
  await host.put(path, { key });
  const [{ replayUrl }] = (await members[0].get('/classes?when=past')).items;
  const { url } = await members[0].get(`${replayUrl}/link`);
  expect((await server.anonymous.call('GET', url)).status).toBe(200);
  await host.put(path, { key: null });
  await server.settle();
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
});
