import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { findPostgres } from './postgres';
import { aptInstall, findOnPath } from './programs';
import { exitWith, EXPO_CLI, EXPO_ENV, run, runNode } from './run';
import { findSeaweed } from './seaweed';

// Chromium without its windows, which is lighter.
const BROWSER = 'chromium-headless-shell';
const PHONES = ['ios', 'android'];
const BUNDLES = 'dist/phones';
const HERMES = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

/** The phone bundles catch imports that only the web accepts, and syntax that Hermes lacks. */
async function exportForPhones(): Promise<void> {
  console.log('Exporting the iOS and Android bundles…');
  const platforms = PHONES.flatMap((phone) => ['--platform', phone]);
  const speed = ['--no-minify', '--no-bytecode', '--max-workers', String(availableParallelism())];
  // Leaves the React Compiler to Jest and the web build, and transforms most files once for both phones.
  const env = { ...EXPO_ENV, CHECKING_PHONES: '1' };
  await runNode([EXPO_CLI, 'export', ...platforms, ...speed, '--output-dir', BUNDLES], env);

  // The Hermes compiler is not published for Linux on Arm. Expo would have it optimise, which is slow.
  if (process.arch !== 'x64') return;
  for (const phone of PHONES) {
    const folder = join(BUNDLES, '_expo/static/js', phone);
    const sources = readdirSync(folder).map((name) => join(folder, name));
    await run(HERMES, ['-w', '-O0', '-emit-binary', '-out', join(BUNDLES, `${phone}.hbc`), ...sources]);
  }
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
