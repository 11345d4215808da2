import { availableParallelism } from 'node:os';
import { findPostgres } from './postgres';
import { aptInstall, findOnPath } from './programs';
import { exitWith, EXPO_CLI, EXPO_ENV, run, runNode } from './run';
import { findSeaweed } from './seaweed';

// Chromium without its windows, which takes a sixth less CPU.
const BROWSER = 'chromium-headless-shell';

/** The phone bundles catch imports that only the web accepts. */
async function exportForPhones(): Promise<void> {
  console.log('Exporting the iOS and Android bundles…');
  // The Hermes compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const speed = ['--no-minify', '--max-workers', String(availableParallelism())];
  await runNode(
    [EXPO_CLI, 'export', ...platforms, ...bytecode, ...speed, '--output-dir', 'dist/phones'],
    EXPO_ENV,
  );
}

async function installPrograms(): Promise<void> {
  await aptInstall([...(findOnPath(BROWSER) ? [] : [BROWSER]), ...(findPostgres() ? [] : ['postgresql'])]);
  await findSeaweed();
}

async function main(): Promise<void> {
  await Promise.all([installPrograms(), exportForPhones()]);
  await run('npm', ['test'], { env: { CHROMIUM_PATH: findOnPath(BROWSER), ...process.env } });
  await run('npm', ['run', 'test:postgres']);
}

main().catch(exitWith);
