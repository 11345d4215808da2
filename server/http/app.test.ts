import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MAX_REQUEST_BYTES } from '@/domain/sync';
import { PASSWORD } from '@/test/client';
import { startServer } from '@/test/server';
import { ROUTES } from '../routes';

const refusal = (status, code) => ({ status, body: { error: { code, message: expect.any(String) } } });

test('a malformed or oversized request gets a 4xx in the standard shape', async () => {
  const ann = await (await startServer()).member();
  const malformed = refusal(400, 'malformedRequest');
  for (const body of ['{"version":', '[]', 'null', '7'])
    expect(await ann.call('POST', '/sync', body), body).toMatchObject(malformed);
  for (const headers of [
    { 'Content-Type': 'text/plain' },
    { 'Content-Encoding': 'gzip' },
    { 'Content-Type': 'application/json; charset=x' },
  ]) {
    expect(await ann.call('POST', '/sync', { version: 1 }, headers)).toMatchObject(malformed);
  }
  expect(await ann.call('GET', '/members/%E0/goals')).toMatchObject(malformed);
  expect(await ann.call('POST', '/sync', { pad: 'x'.repeat(MAX_REQUEST_BYTES) })).toMatchObject(
    refusal(413, 'requestTooLarge'),
  );
  for (const path of ['/nothing', '/members/%00/goals', '/members/7/goals', '/app/_expo/gone.js']) {
    expect(await ann.call('GET', path), path).toMatchObject(refusal(404, 'notFound'));
  }
});

test('a fault of ours is logged, and the caller learns nothing of it', async () => {
  const server = await startServer();
  const ann = await server.member();
  await server.db.schema.dropTable('mealEntry').execute();
  const reply = await ann.call('GET', '/members/me/meals');
  expect(reply).toMatchObject(refusal(500, 'serverError'));
  expect(JSON.stringify(reply.body)).not.toContain('mealEntry');
  expect(server.errors.splice(0)).toEqual([expect.stringContaining('mealEntry')]);
});

test('the root leads to the web app, whose screens all get its page', async () => {
  const { anonymous, environment } = await startServer();
  mkdirSync(join(environment.DATA_DIR, 'web'));
  writeFileSync(join(environment.DATA_DIR, 'web/index.html'), '<p>App</p>');
  expect((await anonymous.call('GET', '/')).headers.get('Location')).toBe('/app/');
  for (const path of ['/app', '/app/', '/app/plans/1']) expect(await anonymous.get(path)).toBe('<p>App</p>');
});

test('OpenAPI describes every route, and its references resolve', async () => {
  const document = await (await startServer()).anonymous.get('/openapi.json');
  const described = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)}/g, ':$1')}`),
  );
  expect(described.sort()).toEqual(ROUTES.map(({ method, path }) => `${method} ${path}`).sort());
  const { schema } = document.paths['/me/onboarding'].post.requestBody.content['application/json'];
  expect(schema.properties.startWeightKg).toMatchObject({ minimum: 25, maximum: 350 });
  const names = [...JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g)].map(
    ([, name]) => name,
  );
  expect(new Set(names)).toEqual(new Set(Object.keys(document.components.schemas)));
});

test.each([
  ['/auth/login', 2, 401],
  ['/auth/magic', 1, 202],
])('%s is limited for each address, and says when to try again', async (path, allowed, status) => {
  const { anonymous } = await startServer({ env: { RATE_LIMIT_SCALE: '0.1' } });
  const attempt = (email) => anonymous.call('POST', path, { email, password: PASSWORD });
  for (let tries = 0; tries < allowed; tries++) expect((await attempt('a@example.test')).status).toBe(status);
  const limited = await attempt('a@example.test');
  expect(limited).toMatchObject(refusal(429, 'rateLimited'));
  expect(Number(limited.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await attempt('b@example.test')).status).toBe(status);
});

test('one busy user does not use up another’s allowance', async () => {
  const server = await startServer({ env: { RATE_LIMIT_SCALE: '0.0001' } });
  const [ann, bea] = [await server.account('member'), await server.account('member')];
  const statuses = [];
  for (const person of [ann, ann, bea]) statuses.push((await person.call('GET', '/me')).status);
  expect(statuses).toEqual([200, 429, 200]);
});

test.each([
  ['0', 429],
  ['1', 200],
  ['10.0.0.0/8, loopback', 200],
  ['10.0.0.0/8', 429],
])('with TRUST_PROXY=%s, a second forwarded visitor gets a %i', async (TRUST_PROXY, status) => {
  const { anonymous } = await startServer({ env: { TRUST_PROXY, RATE_LIMIT_SCALE: '0.0001' } });
  const visit = (address) => anonymous.call('GET', '/service', undefined, { 'X-Forwarded-For': address });
  await visit('192.0.2.1');
  expect((await visit('192.0.2.2')).status).toBe(status);
});
