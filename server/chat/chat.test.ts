import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_MESSAGE_LENGTH } from '@/domain/chat/message';
import { onPostgres } from '@/test/database';
import { plainPicture } from '@/test/photos';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';
import { upload, videoFile } from '@/test/videos';

async function startChat(options) {
  const server = await startServer(options);
  const coach = await server.coach();
  const ann = await server.member();
  const { threadId } = await ann.get('/me');
  const [hers, coachs] = [await listenAs(server, ann), await listenAs(server, coach)];
  return { server, coach, ann, threadId, hers, coachs };
}

const bodiesIn = async (person, threadId, query = '') =>
  (await person.get(`/threads/${threadId}/messages${query}`)).items.map(({ body }) => body);

test('a message is acked, reaches the coach and her other device once, and a repeat changes nothing', async () => {
  const { server, ann, threadId, hers, coachs } = await startChat();
  const tablet = await listenAs(server, await server.signIn(ann));
  const clientId = randomUUID();
  const ack = await hers.say(' Hello <b>there</b> ', { clientId, threadId });
  expect(ack).toMatchObject({ type: 'message.ack', senderId: ann.id, seq: 1, body: 'Hello <b>there</b>' });
  expect(await tablet.say('Changed', { clientId, threadId })).toEqual(ack);

  // Duplicates are judged on the sender too.
  await coachs.say('Hello, Ann', { clientId, threadId });
  expect(coachs.ofType('message.new')).toEqual([{ ...ack, type: 'message.new' }]);
  await tablet.receives({ ...ack, type: 'message.new' });
  expect(await bodiesIn(ann, threadId)).toEqual(['Hello, Ann', 'Hello <b>there</b>']);
});

test('racing senders get one order with no gaps, which pages newest first', async () => {
  const { ann, threadId, hers, coachs } = await startChat();
  const thirty = (socket, name) =>
    Array.from({ length: 30 }, (_, index) => socket.say(`${name} ${index}`, { threadId }));
  const acks = await Promise.all([...thirty(hers, 'Ann'), ...thirty(coachs, 'Cora')]);
  const own = acks.slice(0, 30).map(({ seq }) => seq);
  expect(own).toEqual(own.toSorted((a, b) => a - b));

  const first = await ann.get(`/threads/${threadId}/messages`);
  const second = await ann.get(`/threads/${threadId}/messages?after=${first.next}`);
  expect([first.items.length, second.next]).toEqual([50, undefined]);
  expect([...first.items, ...second.items].map(({ seq }) => seq)).toEqual(acks.map((_, index) => 60 - index));
});

test('reading a message reads those before it, tells the sender, and lowers the unread count', async () => {
  const { server, ann, coach, threadId, hers, coachs } = await startChat();
  const [, second, third] = [await hers.say('1'), await hers.say('2'), await hers.say('3')];
  await hers.refusalsOf({ type: 'read', messageId: third.id });
  expect((await coach.get('/threads')).items).toMatchObject([
    { id: threadId, name: 'Ann Archer', unread: 3, last: { body: '3' } },
  ]);

  coachs.send({ type: 'read', messageId: second.id });
  const readAt = new Date(server.now()).toISOString();
  await hers.receives({ type: 'read', messageId: second.id, threadId, seq: 2, readerId: coach.id, readAt });
  expect((await coach.get('/threads')).items[0].unread).toBe(1);
  expect((await ann.get('/threads')).items).toMatchObject([{ name: 'Cora Coleman', unread: 0 }]);
  const { items } = await ann.get(`/threads/${threadId}/messages`);
  expect(items.map((message) => message.readAt)).toEqual([null, readAt, readAt]);
});

test('typing reaches only the other person', async () => {
  const { threadId, hers, coachs } = await startChat();
  await hers.refusalsOf({ type: 'typing', threadId });
  await coachs.receives({ type: 'typing', threadId });
  expect(hers.ofType('typing')).toEqual([]);
});

test.each([
  ['empty', '  ', {}, 'required'],
  ['too long', 'x'.repeat(MAX_MESSAGE_LENGTH + 1), {}, 'tooLong'],
  ['unstorable', 'a\0b', {}, 'invalid'],
  ['not text', 7, {}, 'invalid'],
  ['for an unknown thread', 'Hi', { threadId: randomUUID() }, 'notFound'],
  ['with an unknown image', 'Hi', { imageKey: randomUUID() }, 'notFound'],
])('a message that is %s is refused, and the socket stays open', async (_, body, rest, code) => {
  const { hers } = await startChat();
  expect(await hers.say(body, rest)).toMatchObject({ type: 'error', error: { code } });
  expect(await hers.say('Hello')).toMatchObject({ type: 'message.ack', seq: 1 });
});

test.each([
  ['not JSON', '{', 1008],
  ['null', 'null', 1008],
  ['of an unknown type', { type: 'dance' }, 1008],
  ['a message with no clientId', { type: 'message.send', body: 'Hi' }, 1008],
  ['oversized', 'x'.repeat(70_000), 1009],
])('a frame that is %s closes only its own socket', async (_, frame, code) => {
  const { server, ann, hers, coachs } = await startChat();
  const broken = await listenAs(server, ann);
  broken.send(frame);
  broken.send({ type: 'message.send', clientId: randomUUID(), body: 'After the fault' });
  expect(await broken.closed).toBe(code);
  const ack = await hers.say('Still here');
  await coachs.receives({ ...ack, type: 'message.new', seq: 1 });
});

test('an image is used once, by its uploader, and is seen only in its thread', async () => {
  const { server, ann, coach, threadId, hers, coachs } = await startChat();
  const { key: imageKey } = (await upload(server, ann, await plainPicture().png().toBuffer())).body;
  const status = async (person) => (await person.call('GET', `/media/${imageKey}`)).status;
  expect(await status(coach)).toBe(404);
  expect((await coachs.say(null, { threadId, imageKey })).error.code).toBe('notFound');
  expect(await hers.say(null, { imageKey })).toMatchObject({ type: 'message.ack', body: null, imageKey });
  expect((await hers.say(null, { imageKey })).error.code).toBe('notFound');

  const [admin, next] = [await server.admin(), await server.coach()];
  expect(await Promise.all([ann, coach, admin, next].map(status))).toEqual([200, 200, 404, 404]);
  await admin.put(`/admin/members/${ann.id}/coach`, { coachId: next.id });
  expect(await Promise.all([ann, coach, next].map(status))).toEqual([200, 404, 404]);
});

test('a coach’s photo needs no stated purpose, and her video is no image', async () => {
  const { server, coach, threadId, coachs } = await startChat();
  const send = async (bytes) =>
    coachs.say(null, { threadId, imageKey: (await upload(server, coach, bytes)).body.key });
  expect((await send(await plainPicture().png().toBuffer())).type).toBe('message.ack');
  expect((await send(videoFile())).error.code).toBe('notFound');
});

test('after a reassignment her pending messages go to the new thread, and only she can read the old one', async () => {
  const { server, ann, coach, threadId, hers, coachs } = await startChat();
  const before = await hers.say('Before', { threadId });
  const reply = await coachs.say('A reply', { threadId });
  const next = await server.coach();
  await (await server.admin()).put(`/admin/members/${ann.id}/coach`, { coachId: next.id });

  expect(await hers.say('Before', { threadId, clientId: before.clientId })).toEqual(before);
  const moved = await hers.say('Pending', { threadId });
  expect(moved.threadId).toBe((await ann.get('/me')).threadId);
  expect(await bodiesIn(next, moved.threadId)).toEqual(['Pending']);
  expect(await bodiesIn(ann, threadId)).toEqual(['A reply', 'Before']);
  for (const person of [coach, next])
    expect((await person.call('GET', `/threads/${threadId}/messages`)).status).toBe(404);
  expect((await coach.get('/threads')).items).toEqual([]);

  expect(await hers.refusalsOf({ type: 'typing', threadId }, { type: 'read', messageId: reply.id })).toEqual(
    [],
  );
  expect((await coachs.say('Too late', { threadId })).error.code).toBe('notFound');
  expect([coachs.ofType('typing'), coachs.ofType('read'), coachs.ofType('message.new').length]).toEqual([
    [],
    [],
    1,
  ]);
});

test('too many messages are refused for a while', async () => {
  const { hers } = await startChat({ env: { RATE_LIMIT_SCALE: '0.005' } });
  const answers = [await hers.say('1'), await hers.say('2'), await hers.say('3'), await hers.say('4')];
  expect(answers.map(({ error }) => error?.code)).toEqual([undefined, undefined, undefined, 'rateLimited']);
});

test.runIf(onPostgres)('the longest messages reach a socket on another server whole', async () => {
  const { server, coach, hers } = await startChat();
  const other = await startServer({ env: { DATABASE_URL: server.environment.DATABASE_URL } });
  const coachs = await listenAs(other, coach);
  const bodies = ['語', '\u0001', '😀'].map((sign) => sign.repeat(MAX_MESSAGE_LENGTH / sign.length));
  for (const ack of await Promise.all(bodies.map((body) => hers.say(body))))
    await coachs.receives({ ...ack, type: 'message.new' });
});
