import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeInstallable } from './installable';
import { exitWith, EXPO_CLI, EXPO_ENV, runNode } from './run';

interface Target {
  name: string;
  sources: string[];
  build(folder: string): Promise<unknown>;
}

const SHARED = ['package.json', 'package-lock.json', 'scripts/build.ts', 'domain', 'locales'];
const APP = ['app', 'assets', 'components', 'constants', 'context', 'hooks', 'public', 'services', 'store'];

const TARGETS: Target[] = [
  {
    name: 'server',
    sources: [...SHARED, 'server'],
    build: async (outdir) =>
      (await import('esbuild')).build({
        entryPoints: { cli: 'server/cli.ts', 'password-worker': 'server/auth/password-worker.mjs' },
        outdir,
        outExtension: { '.js': '.mjs' },
        bundle: true,
        // Keeps what is imported on demand, such as the S3 client, out of the start.
        splitting: true,
        packages: 'external',
        platform: 'node',
        format: 'esm',
        target: 'node20',
      }),
  },
  {
    name: 'web',
    sources: [
      ...SHARED,
      ...APP,
      'index.ts',
      'app.config.ts',
      'babel.config.js',
      'metro.config.js',
      'scripts/installable.ts',
    ],
    build: (folder) =>
      runNode([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
        ...EXPO_ENV,
        WEB_BASE_URL: '/app',
      }).then(() => makeInstallable(folder)),
  },
];

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  const inside = (folder: string): string[] =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));
  const paths = sources
    .filter(existsSync)
    .flatMap((source) => (statSync(source).isDirectory() ? inside(source) : source));
  for (const path of paths.sort()) {
    if (statSync(path).isFile() && !path.includes('.test.')) hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Builds the named targets, or all of them, skipping whatever is fresh. */
async function main(names: string[]): Promise<void> {
  for (const { name, sources, build } of TARGETS) {
    if (names.length > 0 && !names.includes(name)) continue;
    const folder = join('dist', name);
    const stamp = join(folder, '.built-from');
    const wanted = fingerprint(sources);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) continue;
    console.error(
      name === 'web' ? 'Building the web app. The first time takes a minute or two…' : 'Building the server…',
    );
    rmSync(folder, { recursive: true, force: true });
    await build(folder);
    writeFileSync(stamp, wanted);
  }
}

main(process.argv.slice(2)).catch(exitWith);
