import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's command line from calling home. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const EXPO_CLI = 'node_modules/expo/bin/cli';
export const PLAYWRIGHT_CLI = 'node_modules/@playwright/test/cli.js';
export const VITEST_CLI = 'node_modules/vitest/vitest.mjs';

/** Runs a program with its output shown, and fails if it does. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const [code] = await once(spawn(program, args, { stdio: 'inherit', ...options }), 'exit');
  if (code !== 0) throw new Error(`${[program, ...args].join(' ')} failed.`);
}

export function runNode(
  args: string[],
  env: Record<string, string> = {},
  signal?: AbortSignal,
): Promise<void> {
  return run(process.execPath, args, { env: { ...process.env, ...env }, signal });
}

/** Ends a script that has failed with its message, and no stack. */
export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
