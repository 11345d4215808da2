import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { addClass, book, CLASS, timing } from '@/test/meetings';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';
import { readMeetingChanges } from './changes';

const IN_TWO_DAYS = 48 * 60;

const toldTo = async (person) => (await person.get('/meeting-changes')).items;

async function pair() {
  const server = await startServer();
  return { server, coach: await server.coach(), member: await server.member() };
}

test('a member is told at once that her coach has cancelled, until she dismisses it', async () => {
  const { server, coach, member } = await pair();
  const { id, start, end } = await book(server, member, coach);
  const socket = await listenAs(server, member);
  await coach.post(`/sessions/${id}/cancel`);
  await socket.receives({ type: 'stale', topic: 'meeting-changes' });
  await coach.ok('DELETE', `/meeting-changes/${id}`);
  expect(await toldTo(member)).toEqual([
    { id, start, end, change: 'cancelled', kind: 'session', title: 'Cora Coleman' },
  ]);
  expect(await toldTo(coach)).toEqual([]);

  await member.ok('DELETE', `/meeting-changes/${id}`);
  expect(await toldTo(member)).toEqual([]);
});

test('a coach is told that a member has cancelled, unless she books the same time again', async () => {
  const { server, coach, member } = await pair();
  const { id, slotId } = await book(server, member, coach, IN_TWO_DAYS);
  await member.post(`/sessions/${id}/cancel`);
  expect([await toldTo(coach), await toldTo(member)]).toMatchObject([[{ id, title: 'Ann Archer' }], []]);
  await member.post('/sessions', { slotId });
  expect(await toldTo(coach)).toEqual([]);
});

test('only those who registered are told that a class has moved, and then that it is off', async () => {
  const { server, coach, member } = await pair();
  const bystander = await server.member();
  const { id } = await addClass(server, coach, { inMinutes: 60 });
  const path = `/classes/${id}`;
  await member.put(`${path}/registration`, { registered: true });
  await coach.put(path, { ...CLASS, ...timing(server, 60), capacity: 3 });
  expect(await toldTo(member)).toEqual([]);

  const { start } = await coach.put(path, { ...CLASS, ...timing(server, 120) });
  expect(await toldTo(member)).toMatchObject([{ change: 'moved', title: CLASS.title, start }]);
  await coach.post(`${path}/cancel`);
  expect(await toldTo(member)).toMatchObject([{ change: 'cancelled' }]);
  expect([await toldTo(bystander), await toldTo(coach)]).toEqual([[], []]);
});

test('the news outlives a coach’s account, without her name, for a week after its time', async () => {
  const { server, coach, member } = await pair();
  await book(server, member, coach);
  const { id } = await addClass(server, coach, { inMinutes: 60 });
  await member.put(`/classes/${id}/registration`, { registered: true });
  await coach.ok('DELETE', '/me');
  const news = [
    { kind: 'session', title: null },
    { kind: 'class', title: CLASS.title },
  ];
  expect(await toldTo(member)).toMatchObject(news);
  await server.settle();
  expect(await toldTo(member)).toMatchObject(news);
  expect(await readMeetingChanges(server.db, member.id, server.now() + 8 * DAY_MS)).toEqual([]);
});
