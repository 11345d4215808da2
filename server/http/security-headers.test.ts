import { expect, test } from 'vitest';
import { startServer } from '@/test/server';

const policyOf = (headers) =>
  Object.fromEntries(
    headers
      .get('Content-Security-Policy')
      .split(';')
      .map((directive) => directive.split(' '))
      .map(([name, ...sources]) => [name, sources]),
  );

test('every reply allows only our own scripts, no other host and no framing', async () => {
  const { anonymous } = await startServer();
  for (const path of ['/', '/app/today', '/health', '/me', '/nothing']) {
    const { headers } = await anonymous.call('GET', path, undefined, {
      Origin: 'https://other.example.test',
    });
    const { 'style-src': styles, ...policy } = policyOf(headers);
    expect(policy).toMatchObject({
      'default-src': ["'none'"],
      'script-src': ["'self'"],
      'base-uri': ["'none'"],
      'frame-ancestors': ["'none'"],
    });
    expect(styles).toEqual(["'self'", "'unsafe-inline'"]);
    expect(new Set(Object.values(policy).flat())).toEqual(new Set(["'none'", "'self'", 'data:', 'blob:']));
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
      'permissions-policy': expect.stringContaining('geolocation=()'),
    });
    for (const name of ['X-Powered-By', 'Access-Control-Allow-Origin', 'Strict-Transport-Security'])
      expect(headers.get(name), name).toBeNull();
  }
});

test('an https address is kept to https, and her data is never cached', async () => {
  const ann = await (await startServer({ env: { PUBLIC_URL: 'https://coaching.example.test' } })).member();
  const { headers } = await ann.call('GET', '/me');
  expect(headers.get('Strict-Transport-Security')).toContain('max-age=31536000');
  expect(policyOf(headers)).toHaveProperty('upgrade-insecure-requests');
  expect(headers.get('Cache-Control')).toBe('no-store');
});
