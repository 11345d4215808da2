import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startServer } from '@/test/server';

test('a stop answers the request under way, takes no new one, and does not wait for a silent connection', async () => {
  const server = await startServer();
  const { accessToken } = await server.member();
  const silent = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  const call = request(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(call, 'continue');

  const stopped = Promise.all([server.stop(), once(silent, 'close')]);
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  const [reply] = await once(call.end('{"version":1}'), 'response');
  expect([reply.resume().statusCode, reply.headers.connection]).toEqual([200, 'close']);
  await stopped;
});
