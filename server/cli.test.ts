import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, PASSWORD } from '@/test/client';
import { emptyStorage } from '@/test/database';
import { linkIn } from '@/test/mail';
import { eventually, startServer } from '@/test/server';

const CLI = ['--import', 'tsx', 'server/cli.ts'];

const cli = (env, ...args) =>
  new Promise((resolve) =>
    execFile(process.execPath, [...CLI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );

test('start prints its address and a link that makes the first admin, keeps its files private, and stops cleanly', async () => {
  const env = { PORT: '0', ...(await emptyStorage()) };
  const child = spawn(process.execPath, [...CLI, 'start'], { env });
  onTestFinished(() => void child.kill());
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await eventually(() => expect(output).toMatch(/#token=\S+\n/));

  const server = { url: /running at (\S+)/.exec(output)[1] };
  const claim = { token: linkIn(output).token, email: 'al@example.test', password: PASSWORD };
  const admin = clientOf(server, await clientOf(server).post('/auth/first-admin', claim));
  expect((await admin.get('/me')).role).toBe('admin');
  const isShared = (name) => process.platform !== 'win32' && statSync(join(env.DATA_DIR, name)).mode & 0o077;
  expect(readdirSync(env.DATA_DIR).filter(isShared)).toEqual([]);
  child.kill();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('invite works beside a running server, but not for a member’s address', async () => {
  const server = await startServer({ onDisk: true });
  // The command reads the real clock.
  server.setTime(new Date().toISOString());
  const ann = await server.member();
  const { stdout } = await cli(server.environment, 'invite', 'coach', 'cora@example.test');
  expect(stdout).toMatch(/#token=[\w-]+\n$/);
  const { userId } = await server.anonymous.post('/auth/magic', { token: linkIn(stdout).token });
  expect((await ann.get('/me')).coachId).toBe(userId);

  const refused = await cli(server.environment, 'invite', 'coach', ann.email);
  expect(refused).toEqual({ code: 1, stdout: '', stderr: 'There is already an account with that e-mail.\n' });
});

test('a bad setting, folder, port or command stops the start with a message and no stack', async () => {
  const { url, environment } = await startServer();
  for (const [env, command, message] of [
    [{ PORT: 'eighty' }, 'start', /^PORT must be/],
    [{ DATA_DIR: 'package.json' }, 'start', /^Cannot open the database. Check DATA_DIR/],
    [{ ...environment, PORT: new URL(url).port }, 'start', /^Cannot listen on/],
    [{}, 'stat', /^Usage/],
    [{}, 'backup', /^Usage/],
  ]) {
    const { code, stderr } = await cli(env, command);
    expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
    expect(stderr).not.toMatch(/^\s+at /m);
  }
});
