import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import { SOCKET_UNAUTHORIZED } from '@/domain/sync';
import { clientOf, PASSWORD } from '@/test/client';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';

const AS_COOKIE = { 'X-Refresh-Token': 'cookie' };
const refresh = (server, { refreshToken }) =>
  server.anonymous.call('POST', '/auth/refresh', { refreshToken });

test('an access token lasts an hour, and an unused refresh token 90 days', async () => {
  const server = await startServer();
  const ann = await server.member();
  server.advance(HOUR_MS);
  expect((await ann.call('GET', '/me')).status).toBe(401);
  await ann.refresh();
  expect((await ann.call('GET', '/me')).status).toBe(200);
  server.advance(90 * DAY_MS);
  expect((await refresh(server, ann)).status).toBe(401);
});

test('a refresh token outlives a lost reply, and dies when its successor is used', async () => {
  const server = await startServer();
  const first = await server.member();
  await refresh(server, first);
  const { body: second } = await refresh(server, first);
  expect(second.userId).toBe(first.id);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect((await refresh(server, second)).status).toBe(200);
  expect((await refresh(server, first)).status).toBe(401);
});

test('neither kind of token stands in for the other', async () => {
  const server = await startServer();
  const ann = await server.member();
  expect((await refresh(server, { refreshToken: ann.accessToken })).status).toBe(401);
  expect((await clientOf(server, { accessToken: ann.refreshToken }).call('GET', '/me')).status).toBe(401);
});

test('a browser gets its refresh token only in two SameSite cookies, of which one is HttpOnly', async () => {
  const server = await startServer({ env: { PUBLIC_URL: 'https://coaching.example.test' } });
  const { call } = server.anonymous;
  const signedUp = await call(
    'POST',
    '/auth/signup',
    { email: 'a@example.test', password: PASSWORD },
    AS_COOKIE,
  );
  const cookies = signedUp.headers.getSetCookie().map((cookie) => cookie.split('; '));
  expect(cookies.map((parts) => parts.includes('HttpOnly'))).toEqual([true, false]);
  for (const parts of cookies) {
    expect(parts).toEqual(expect.arrayContaining(['SameSite=Strict', 'Secure', 'Path=/auth']));
    expect((await call('POST', '/auth/refresh', {}, { ...AS_COOKIE, Cookie: parts[0] })).status).toBe(401);
  }
  const Cookie = cookies.map(([pair]) => pair).join('; ');

  const refreshed = await call('POST', '/auth/refresh', {}, { ...AS_COOKIE, Cookie });
  for (const { body } of [signedUp, refreshed]) expect(Object.keys(body)).toEqual(['userId', 'accessToken']);
  expect(refreshed.headers.get('Set-Cookie')).not.toContain(cookies[0][0]);
  // A script that leaves the header out must not be handed the token in the body.
  expect((await call('POST', '/auth/refresh', {}, { Cookie })).status).toBe(401);
});

test('signing out ends that sign-in, its socket and its cookie, and no other', async () => {
  const server = await startServer();
  const phone = await server.member();
  const tablet = await server.signIn(phone);
  const [phoneSocket, tabletSocket] = [await listenAs(server, phone), await listenAs(server, tablet)];

  const { headers } = await phone.call('POST', '/auth/logout');
  expect(headers.get('Set-Cookie')).toMatch(/^refresh\d+=;/);
  expect(await phoneSocket.closed).toBe(SOCKET_UNAUTHORIZED);
  expect((await phone.call('GET', '/me')).status).toBe(401);
  expect((await refresh(server, phone)).status).toBe(401);
  const { seq } = await tablet.save('habit', { name: 'Water', targetPerDay: 8 });
  await tabletSocket.receives({ type: 'sync', cursor: seq });
});
