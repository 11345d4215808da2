import { randomUUID } from 'node:crypto';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { DAY_MS } from '@/domain/calendar';
import { keepSocket } from '@/services/socket';
import { openDevice } from '@/test/device';
import { plainPicture } from '@/test/photos';
import { eventually, startServer } from '@/test/server';
import { listenAs } from '@/test/socket';
import { messagesKey } from './cache';
import { openChat } from './chat';
import { queuedMessages } from './queue';

/** The real chat store on a device, with no socket until it is given one. */
function chatOn(device, { id: userId }) {
  const pictures = new Set();
  const files = {
    adopt: async (id) => void pictures.add(id),
    open: async (id) => pictures.has(id) && { file: new Blob([await plainPicture().jpeg().toBuffer()]) },
    removeWhere: async (unwanted) => pictures.forEach((id) => unwanted(id) && pictures.delete(id)),
  };
  const queries = new QueryClient();
  const chat = openChat({ userId, store: device.store, api: device.api, queries, files, newId: randomUUID });
  onTestFinished(chat.close);
  return Object.assign(chat, {
    queries,
    queued: () => queuedMessages(device.state().drafts),
    connect(server) {
      vi.stubGlobal('WebSocket', WebSocket);
      const socket = keepSocket(server.url, device.api, chat.receive);
      chat.attach(socket);
      onTestFinished(socket.close);
    },
    /** A fake socket, which keeps what is sent and answers nothing. */
    fakeSocket() {
      const socket = {
        sent: [],
        isReady: () => true,
        send: (frame) => socket.sent.push(frame),
        restart: vi.fn(),
      };
      chat.attach(socket);
      chat.receive({ type: 'ready' });
      return socket;
    },
  });
}

async function annsChat({ withCoach = true } = {}) {
  const server = await startServer();
  const coach = withCoach && (await server.coach());
  const ann = await server.member();
  const device = await openDevice(server, ann);
  const stored = async () =>
    (await server.db.selectFrom('message').select('body').orderBy('seq').execute()).map(({ body }) => body);
  return { server, coach, ann, device, stored, chat: chatOn(device, ann) };
}

test('messages written offline survive a restart, and arrive once and in order', async () => {
  const { server, ann, device, stored, chat } = await annsChat();
  await Promise.all(['1', '2', '3'].map((text) => chat.send(null, { text })));
  // The first reached the server, but its ack was lost.
  const [{ clientId }] = chat.queued();
  await (await listenAs(server, ann)).say('1', { clientId });

  await device.restart();
  const restarted = chatOn(device, ann);
  restarted.connect(server);
  await eventually(() => expect(restarted.queued()).toEqual([]));
  expect(await stored()).toEqual(['1', '2', '3']);
});

test('with no coach her messages wait, and are delivered when one arrives', async () => {
  const { server, stored, chat } = await annsChat({ withCoach: false });
  const receive = vi.spyOn(chat, 'receive');
  chat.connect(server);
  await chat.send(null, { text: 'Anyone there?' });
  await eventually(() => expect(receive.mock.lastCall?.[0].error?.code).toBe('noCoach'));
  expect(chat.queued().map(({ problem }) => problem)).toEqual([undefined]);

  await server.coach();
  await eventually(() => expect(chat.queued()).toEqual([]));
  expect(await stored()).toEqual(['Anyone there?']);
});

test('a refused message waits apart, and holds up no other', async () => {
  const { server, stored, chat } = await annsChat();
  await chat.send(randomUUID(), { text: 'Lost' });
  await chat.send(null, { text: 'Fine' });
  chat.connect(server);
  await eventually(() =>
    expect(chat.queued()).toMatchObject([{ body: 'Lost', problem: { code: 'notFound' } }]),
  );
  expect(await stored()).toEqual(['Fine']);
  await chat.discard(chat.queued()[0].clientId);
  expect(chat.queued()).toEqual([]);
});

test('a photo whose upload expired before its message was taken is uploaded again', async () => {
  const { server, stored, chat } = await annsChat();
  const socket = chat.fakeSocket();
  await chat.send(null, { text: 'Lunch', imageUri: 'picked' });
  await eventually(() => expect(socket.sent).toMatchObject([{ imageKey: expect.any(String) }]));
  server.advance(DAY_MS);
  await server.settle();

  chat.connect(server);
  await eventually(() => expect(chat.queued()).toEqual([]));
  expect(await stored()).toEqual(['Lunch']);
});

test('a socket that never answers is replaced, and the same message goes again', async () => {
  const { chat } = await annsChat();
  await chat.send(null, { text: 'Hello' });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = chat.fakeSocket();
  await vi.advanceTimersByTimeAsync(17_000);
  expect(socket.restart).toHaveBeenCalledOnce();
  expect(socket.sent).toEqual([expect.objectContaining({ body: 'Hello' }), socket.sent[0]]);
});

test('typing is told sparingly, and is shown until it stops', async () => {
  const { chat } = await annsChat();
  const socket = chat.fakeSocket();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => void vi.useRealTimers());
  for (let keys = 0; keys < 5; keys++) chat.typing.announce('thread');
  expect(socket.sent).toEqual([{ type: 'typing', threadId: 'thread' }]);

  chat.receive({ type: 'typing', threadId: 'thread' });
  expect([chat.typing.isTyping('thread'), chat.typing.isTyping('other')]).toEqual([true, false]);
  vi.advanceTimersByTime(5000);
  expect(chat.typing.isTyping('thread')).toBe(false);
});

test('a frame after a gap fetches what was missed, and paging reaches the first message', async () => {
  const { server, coach, ann, chat } = await annsChat();
  const { threadId } = await ann.get('/me');
  const coachs = await listenAs(server, coach);
  await coachs.say('First', { threadId });
  const queryKey = messagesKey(threadId);
  const seqs = () => chat.queries.getQueryData(queryKey)?.map(({ seq }) => seq);
  const screen = new QueryObserver(chat.queries, { queryKey, queryFn: () => chat.fetchPage(threadId) });
  onTestFinished(screen.subscribe(() => undefined));
  await eventually(() => expect(seqs()).toEqual([1]));

  const missed = await Promise.all(Array.from({ length: 59 }, () => coachs.say('Missed', { threadId })));
  chat.receive({ ...missed.at(-1), type: 'message.new' });
  const newest = (count) => Array.from({ length: count }, (_, index) => 60 - index);
  await eventually(() => expect(seqs()).toEqual(newest(50)));
  await chat.loadOlder(threadId);
  expect(seqs()).toEqual(newest(60));
});

test('what she read while offline is reported on reconnecting', async () => {
  const { server, coach, ann, chat } = await annsChat();
  const coachs = await listenAs(server, coach);
  chat.markRead(await coachs.say('Hello', await ann.get('/me').then(({ threadId }) => ({ threadId }))));
  chat.connect(server);
  await eventually(() => expect(coachs.ofType('read')).toMatchObject([{ readerId: ann.id, seq: 1 }]));
});
