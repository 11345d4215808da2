// npm runs this to make a package, by `npm pack` or for an install from git. It also runs it after any install in
// a checkout, where nobody has asked for a build.
import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const isForAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.');

/** @param {string[]} args */
function node(...args) {
  // Standard output is npm's, which prints the tarball's name there.
  const { status } = spawnSync(process.execPath, args, { stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

if (isPacking || isForAnotherProject) {
  if (!existsSync('node_modules/tsx')) node('scripts/install.mjs');
  node('--import', 'tsx', 'scripts/build.ts');
}
