import { expect, onTestFinished, test, vi } from 'vitest';
import { SOCKET_UNAUTHORIZED } from '@/domain/sync';
import { onPostgres } from '@/test/database';
import { SAMPLES } from '@/test/samples';
import { startServer } from '@/test/server';
import { listenAs, openSocket } from '@/test/socket';
import { HEARTBEAT_MS } from './socket';

test.each([
  ['an unknown token', { type: 'auth', token: 'unknown' }, SOCKET_UNAUTHORIZED],
  ['another kind of frame', { type: 'typing' }, 1008],
  ['text that is not JSON', 'hello', 1008],
  ['an oversized frame', 'x'.repeat(70_000), 1009],
])('a socket that opens with %s is closed', async (_, frame, code) => {
  const socket = await openSocket(await startServer(), frame);
  expect([await socket.closed, socket.frames]).toEqual([code, []]);
});

test('a sign-in whose end was never announced loses its socket at the next heartbeat', async () => {
  const intervals = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => intervals.mockRestore());
  const server = await startServer();
  const [heartbeat] = intervals.mock.calls.find(([, ms]) => ms === HEARTBEAT_MS);
  const [ann, bea] = [await server.member(), await server.member()];
  const [anns, beas] = [await listenAs(server, ann), await listenAs(server, bea)];
  await server.db.deleteFrom('signIn').where('userId', '=', ann.id).execute();
  heartbeat();
  expect(await anns.closed).toBe(SOCKET_UNAUTHORIZED);
  await beas.receives({ type: 'sync', cursor: (await bea.save('habit', SAMPLES.habit())).seq });
});

test('a write says "sync now" to its owner and "stale" to her coach, and nothing to anyone else', async () => {
  const server = await startServer();
  const [coach, ann] = [await server.coach(), await server.member()];
  const people = [ann, coach, await server.member(), await server.coach(), await server.admin()];
  const [own, coachs, ...others] = await Promise.all(people.map((person) => listenAs(server, person)));

  const { seq } = await ann.save('habit', SAMPLES.habit());
  await own.receives({ type: 'sync', cursor: seq });
  await coachs.receives({ type: 'stale', memberId: ann.id });
  // Frames keep their order, so anything sent to the others would come before this one.
  server.services.events.publish({ type: 'frame', frame: { type: 'stale' } });
  for (const other of others) {
    await other.receives({ type: 'stale' });
    expect(other.frames).toEqual([{ type: 'ready' }, { type: 'stale' }]);
  }
});

test.runIf(onPostgres)(
  'events reach a socket on another server, even from one that is stopping',
  async () => {
    const first = await startServer();
    const second = await startServer({ env: { DATABASE_URL: first.environment.DATABASE_URL } });
    const ann = await first.member();
    const socket = await listenAs(second, ann);
    await socket.receives({ type: 'sync', cursor: (await ann.save('habit', SAMPLES.habit())).seq });

    for (let cursor = 100; cursor <= 200; cursor++) {
      first.services.events.publish({ type: 'frame', userId: ann.id, frame: { type: 'sync', cursor } });
    }
    await first.stop();
    await socket.receives({ type: 'sync', cursor: 200 });
    await (await second.signIn(ann)).put('/me/password', { password: 'a new password' });
    expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
  },
);
