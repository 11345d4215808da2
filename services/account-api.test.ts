import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '@/domain/calendar';
import { refuse } from '@/domain/problem';
import { PASSWORD } from '@/test/client';
import { startServer } from '@/test/server';
import { createAccountApi } from './account-api';
import { createHttp } from './http';
import { createMemoryVault } from './token-vault';

async function setUp(through = (send) => send()) {
  const server = await startServer();
  const ann = await server.member();
  const [vault, onExpired, paths] = [createMemoryVault(), vi.fn(), []];
  await vault.save(ann);
  function http(...call) {
    paths.push(call[1]);
    return through(() => createHttp(server.url)(...call), call[1]);
  }
  return {
    server,
    ann,
    vault,
    onExpired,
    paths,
    api: createAccountApi({ userId: ann.id, http, vault, onExpired }),
  };
}

const failure = (code) => ({ problem: { code } });

test('calls that meet a 401 together share one refresh, and are each tried again', async () => {
  const { server, ann, api, paths } = await setUp();
  server.advance(HOUR_MS);
  const replies = await Promise.all([1, 2, 3].map(() => api.request('GET', '/me')));
  expect(replies.map(({ id }) => id)).toEqual([ann.id, ann.id, ann.id]);
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the sign-in', async () => {
  const { ann, api, paths, onExpired } = await setUp();
  await ann.post('/auth/logout');
  await expect(api.request('GET', '/me')).rejects.toMatchObject(failure('unauthorized'));
  expect([paths, onExpired.mock.calls.length]).toEqual([['/me', '/auth/refresh'], 1]);
});

test('a second 401 ends the sign-in, with no second refresh', async () => {
  const { api, paths, onExpired } = await setUp(async (send, path) =>
    path === '/me' ? refuse('unauthorized') : send(),
  );
  await expect(api.request('GET', '/me')).rejects.toMatchObject(failure('unauthorized'));
  expect([paths, onExpired.mock.calls.length]).toEqual([['/me', '/auth/refresh', '/me'], 1]);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  let losses = 1;
  const { server, ann, api, onExpired } = await setUp((send, path) =>
    send().finally(() => path === '/auth/refresh' && losses-- > 0 && refuse('timeout')),
  );
  server.advance(HOUR_MS);
  await expect(api.request('GET', '/me')).rejects.toMatchObject(failure('timeout'));
  expect((await api.request('GET', '/me')).id).toBe(ann.id);
  expect(onExpired).not.toHaveBeenCalled();
});

test('when another tab has put someone else’s cookie in place, nothing is sent as her', async () => {
  const { server, api, vault, paths, onExpired } = await setUp(async (_send, path) =>
    path === '/auth/refresh' ? bea : refuse('serverError'),
  );
  const bea = await server.member();
  await vault.save(undefined);
  await expect(api.request('POST', '/sync', {})).rejects.toMatchObject(failure('unauthorized'));
  expect([paths, await vault.load(), onExpired.mock.calls.length]).toEqual([['/auth/refresh'], undefined, 1]);
});

test.each([
  ['succeeds', PASSWORD, undefined],
  ['is refused', 'not the password', 'wrongPassword'],
])('a call made during a password change that %s goes through', async (_, currentPassword, code) => {
  const { ann, api, onExpired, vault } = await setUp();
  await vault.save(await ann.put('/me/password', { password: PASSWORD }));
  let meanwhile;
  const change = api.replaceTokens((request) => {
    meanwhile = api.request('GET', '/me');
    return request('PUT', '/me/password', { password: 'a new password', currentPassword });
  });
  expect(await change.catch((error) => error.problem.code)).toBe(code);
  expect((await meanwhile).id).toBe(ann.id);
  expect(onExpired).not.toHaveBeenCalled();
});

test('a list is followed to its end', async () => {
  const { api } = await setUp();
  const { items } = await api.request('GET', '/badges');
  expect(await api.list('/badges?limit=3')).toEqual(items);
});
