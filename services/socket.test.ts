import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { eventually, startServer } from '@/test/server';
import { keepSocket } from './socket';

test('a socket whose token is refused comes back with a new one, and passes frames on', async () => {
  vi.stubGlobal('WebSocket', WebSocket);
  const server = await startServer();
  const ann = await server.member();
  const accessToken = async (refused) => (refused === 'lapsed' ? ann.accessToken : 'lapsed');
  const frames = [];
  onTestFinished(keepSocket(server.url, { accessToken }, (frame) => frames.push(frame)).close);

  await eventually(() => expect(frames).toEqual([{ type: 'ready' }]));
  const { seq } = await ann.save('habit', { name: 'Water', targetPerDay: 8 });
  await eventually(() => expect(frames.at(-1)).toEqual({ type: 'sync', cursor: seq }));
});
