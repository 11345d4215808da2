import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttp } from './http';

async function serverThat(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createHttp(`http://127.0.0.1:${server.address().port}`);
}

test.each([
  ['our own refusal', 403, '{"error":{"code":"forbidden"}}', 'forbidden'],
  ['a proxy’s error page', 502, '<h1>Bad gateway</h1>', 'serverError'],
  ['a proxy’s JSON error', 503, '{"error":"Unavailable"}', 'serverError'],
  ['a Wi-Fi sign-in page', 200, '<h1>Welcome to the gym</h1>', 'offline'],
  ['an empty 200', 200, '', 'offline'],
])('%s fails with a problem that the app can word', async (_, status, body, code) => {
  const http = await serverThat((response) => response.writeHead(status).end(body));
  await expect(http('POST', '/sync')).rejects.toMatchObject({ problem: { code } });
});

test('a 204 succeeds, and a dropped connection reads as offline', async () => {
  await expect(
    (await serverThat((response) => response.writeHead(204).end()))('GET', '/'),
  ).resolves.toBeFalsy();
  await expect((await serverThat((response) => response.destroy()))('GET', '/')).rejects.toMatchObject({
    problem: { code: 'offline' },
  });
});

test('a call is given 15 seconds, and then reads as a timeout', async () => {
  const http = await serverThat(() => undefined);
  const adapter = async ({ timeout }) => ({ status: 200, data: { timeout } });
  expect(await http('GET', '/', undefined, { adapter })).toEqual({ timeout: 15_000 });
  await expect(http('GET', '/', undefined, { timeout: 1 })).rejects.toMatchObject({
    problem: { code: 'timeout' },
  });
});
