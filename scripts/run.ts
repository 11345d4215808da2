import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's command line from calling home. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const EXPO_CLI = 'node_modules/expo/bin/cli';

/** Runs a Node script with its output shown, and fails if it does. */
export async function runNode(args: string[], env: Record<string, string> = {}): Promise<void> {
  const child = spawn(process.execPath, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${args.join(' ')} failed.`);
}
