import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The built server on a free port. It inherits no settings, so it can never reach a real database or mail server. */
export async function launchBuiltServer(
  command: 'start' | 'demo',
  settings: Record<string, string>,
): Promise<{ url: string; pid?: number; stop(): Promise<void> }> {
  const server = spawn(process.execPath, ['dist/server/cli.mjs', command], {
    env: { ...settings, PORT: '0', NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const url = /http\S+/.exec(String(await Promise.race([once(server.stdout, 'data'), exited])))?.[0];
  if (!url) throw new Error('The server did not start.');
  return {
    url,
    pid: server.pid,
    async stop() {
      server.kill();
      await exited;
    },
  };
}
