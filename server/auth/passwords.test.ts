import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { SOCKET_UNAUTHORIZED } from '@/domain/sync';
import { clientOf, PASSWORD, signUp } from '@/test/client';
import { startServer } from '@/test/server';
import { listenAs } from '@/test/socket';

const logIn = (server, email, password) => server.anonymous.call('POST', '/auth/login', { email, password });

test('sign-up makes a member, whatever role it asks for, and she can then log in', async () => {
  const server = await startServer();
  const body = { email: ' Ann@Example.test ', password: PASSWORD, role: 'admin' };
  const tokens = await server.anonymous.post('/auth/signup', body);
  expect(await clientOf(server, tokens).get('/me')).toMatchObject({
    role: 'member',
    email: 'ann@example.test',
    onboarded: false,
  });
  expect((await logIn(server, 'ANN@example.test', PASSWORD)).body).toEqual({
    userId: tokens.userId,
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
  expect((await server.anonymous.call('POST', '/auth/signup', body)).status).toBe(409);
});

test('a bad address or password is refused with its field and limit', async () => {
  const server = await startServer();
  for (const [change, field, message] of [
    [{ email: 'ann' }, 'email', /name@example.com/],
    [{ password: 'short' }, 'password', /at least 8/],
    [{ password: 'é'.repeat(37) }, 'password', /at most 72/],
    [{ password: undefined }, 'password', /needed/],
  ]) {
    const reply = await server.anonymous.call('POST', '/auth/signup', {
      email: 'a@example.test',
      password: PASSWORD,
      ...change,
    });
    expect(reply).toMatchObject({
      status: 400,
      body: { error: { field, message: expect.stringMatching(message) } },
    });
  }
});

test('a wrong password, an unknown address and an account with no password get the same answer', async () => {
  const server = await startServer();
  for (const email of [(await signUp(server)).email, 'nobody@example.test', (await server.member()).email]) {
    expect(await logIn(server, email, 'not the password')).toMatchObject({
      status: 401,
      body: { error: { code: 'wrongCredentials' } },
    });
  }
});

test('a login fails if the password changes while it is being checked', async () => {
  const server = await startServer();
  const ann = await signUp(server);
  const { verify } = server.services.passwords;
  server.services.passwords.verify = async (...attempt) => {
    await server.db.updateTable('account').set({ passwordHash: null }).execute();
    return verify(...attempt);
  };
  expect((await logIn(server, ann.email, PASSWORD)).status).toBe(401);
});

test('no password, token or link is stored as it is', async () => {
  const server = await startServer();
  const ann = await signUp(server);
  const [{ token }] = await server.mailTo(ann.email);
  const tables = ['account', 'signIn', 'token', 'link', 'job'];
  const dump = JSON.stringify(
    await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
  );
  expect(dump).toContain(ann.email);
  for (const secret of [PASSWORD, ann.accessToken, ann.refreshToken, token])
    expect(dump).not.toContain(secret);
});

test('changing the password needs the old one, and ends every earlier sign-in and socket', async () => {
  const server = await startServer();
  const ann = await signUp(server);
  const tablet = await server.signIn(ann);
  const socket = await listenAs(server, tablet);
  const password = 'a new password';
  for (const currentPassword of [undefined, 'wrong password']) {
    const { body } = await ann.call('PUT', '/me/password', { password, currentPassword });
    expect(body.error.field).toBe('currentPassword');
  }

  const renewed = clientOf(server, await ann.put('/me/password', { password, currentPassword: PASSWORD }));
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
  for (const old of [ann, tablet]) expect((await old.call('GET', '/me')).status).toBe(401);
  await expect(tablet.refresh()).rejects.toThrow('401');
  expect((await renewed.get('/me')).id).toBe(ann.id);
  expect((await logIn(server, ann.email, PASSWORD)).status).toBe(401);
  expect((await logIn(server, ann.email, password)).status).toBe(200);
});

test.each([
  [14, 200],
  [15, 400],
])(
  '%i minutes after opening a reset link, a new password without the old one gets a %i',
  async (minutes, status) => {
    const server = await startServer();
    const ann = await server.member();
    await ann.put('/me/password', { password: PASSWORD });
    await server.anonymous.post('/auth/magic', { email: ann.email, resetPassword: true });
    const [{ token, subject }] = await server.mailTo(ann.email);
    const byLink = clientOf(server, await server.anonymous.post('/auth/magic', { token }));
    server.advance(minutes * MINUTE_MS);
    expect(subject).toBe('Choose a new password');
    expect((await byLink.call('PUT', '/me/password', { password: 'a new password' })).status).toBe(status);
  },
);
