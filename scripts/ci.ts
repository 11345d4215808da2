import { findPostgres } from './postgres';
import { aptInstall, findChromium } from './programs';
import { exitWith, EXPO_CLI, EXPO_ENV, run, runNode } from './run';

/** The phone bundles catch imports that only the web accepts. */
async function exportForPhones(): Promise<void> {
  console.log('Exporting the iOS and Android bundles…');
  // The Hermes compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runNode([EXPO_CLI, 'export', ...platforms, ...bytecode, '--output-dir', 'dist/phones'], EXPO_ENV);
}

async function main(): Promise<void> {
  await aptInstall([...(findChromium() ? [] : ['chromium']), ...(findPostgres() ? [] : ['postgresql'])]);
  await run('npm', ['test']);
  await run('npm', ['run', 'test:postgres']);
  await exportForPhones();
}

main().catch(exitWith);
