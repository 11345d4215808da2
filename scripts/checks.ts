import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';

export interface Check {
  name: string;
  /** A Node script and its arguments. */
  command: string;
  /** Picks the runner's own summary lines out of its output. */
  summary?: RegExp;
}

export interface Outcome {
  passed: boolean;
  report: string;
}

/** Output is held until the check ends, so that checks which run side by side do not interleave. */
export async function runCheck({ name, command, summary }: Check, { live = false } = {}): Promise<Outcome> {
  console.log(`Running ${name}…`);
  const started = Date.now();
  const child = spawn(process.execPath, command.split(' '), { stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      output += chunk;
      if (live) process.stdout.write(chunk);
    });
  }
  const [code] = await once(child, 'close');
  const passed = code === 0;
  const verdict = `${name} ${passed ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`;
  console.log(passed || live ? verdict : `${output}\n${verdict}`);

  const lines = stripVTControlCharacters(output).split('\n');
  return { passed, report: [verdict, ...lines.filter((line) => summary?.test(line))].join('\n') };
}

/** One check to a core, started in the order given. */
export async function runSideBySide(checks: readonly Check[]): Promise<Outcome[]> {
  const waiting = [...checks.entries()];
  const outcomes: Outcome[] = [];
  async function lane(): Promise<void> {
    for (let next = waiting.shift(); next; next = waiting.shift())
      outcomes[next[0]] = await runCheck(next[1]);
  }
  await Promise.all(Array.from({ length: availableParallelism() }, lane));
  return outcomes;
}
