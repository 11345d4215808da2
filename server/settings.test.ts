import { expect, test } from 'vitest';
import { createPasswords } from './auth/passwords';
import { publicUrlOf, readSettings } from './settings';

test('with nothing set, or blanks, the server is on loopback at port 3000', () => {
  expect(publicUrlOf(readSettings({ PORT: '', HOST: ' ' }))).toBe('http://127.0.0.1:3000');
});

test('passwords are hashed at cost 11 unless told otherwise', async () => {
  const passwords = createPasswords(readSettings({}).PASSWORD_COST);
  expect(await passwords.hash('correct horse').finally(passwords.close)).toMatch(/^\$2b\$11\$/);
});

test.each([
  [{ HOST: '0.0.0.0', PORT: '80' }, 'http://localhost:80'],
  [{ HOST: '::1' }, 'http://[::1]:3000'],
  [{ PUBLIC_URL: 'https://coaching.example.test/' }, 'https://coaching.example.test'],
])('with %o links start with %s', (environment, url) => {
  expect(publicUrlOf(readSettings(environment))).toBe(url);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['DATABASE_URL', 'mysql://localhost/coaching'],
  ['PUBLIC_URL', 'coaching.example.test'],
  ['PUBLIC_URL', 'https://example.test/coaching'],
  ['SMTP_URL', 'https://example.test'],
  ['RATE_LIMIT_SCALE', '0'],
  ['PASSWORD_COST', '31'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['S3_ENDPOINT', 's3.example.test'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test('S3 needs its address and both keys', () => {
  expect(() => readSettings({ S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'key' })).toThrow(
    /^S3_ENDPOINT must be set.*\nS3_SECRET_ACCESS_KEY must be set/,
  );
});
