import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { retry } from '../scripts/retry';

const CLI = join(__dirname, '../dist/server/cli.mjs');

// These inherit no settings, so a developer's own DATABASE_URL, S3 or SMTP_URL is never reached.

/** Runs a command of the built server to its end, and gives what it printed. */
export const runCli = async (env, ...args) =>
  (await promisify(execFile)(process.execPath, [CLI, ...args], { env })).stdout;

/** The built server as a process. `wrapper` is a command that runs the one after it. */
export function spawnCli(env, args, wrapper = []) {
  const [program, ...rest] = [...wrapper, process.execPath, CLI, ...args];
  const child = spawn(program, rest, { env });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  return {
    child,
    exited,
    output: () => output,
    /** Waits for a line, and gives the pattern's first group. */
    async printed(pattern) {
      const missing = () => new Error(`The server did not print ${pattern}:\n${output}`);
      await retry(() => {
        if (!pattern.test(output) && child.exitCode === null) throw missing();
      });
      if (!pattern.test(output)) throw missing();
      return pattern.exec(output)[1];
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
