import { existsSync } from 'node:fs';
import { runCheck, runSideBySide, type Check } from './checks';
import { aptInstall, findChromium, isDebian, isRoot } from './programs';
import { exitWith, PLAYWRIGHT_CLI, runNode, VITEST_CLI } from './run';

const build: Check = { name: 'build', command: '--import tsx scripts/build.ts' };
// TypeScript 7, which is much faster. ESLint and knip still need 6.
const types: Check = { name: 'tsc', command: 'node_modules/@typescript/native/bin/tsc --noEmit' };
const lint: Check = { name: 'eslint', command: 'node_modules/eslint/bin/eslint.js --max-warnings 0 .' };
const format: Check = { name: 'prettier', command: 'node_modules/prettier/bin/prettier.cjs --check .' };
const unused: Check = { name: 'knip', command: 'node_modules/knip/bin/knip.js' };
const vitest: Check = {
  name: 'vitest',
  command: `${VITEST_CLI} run`,
  summary: /^\s*(Test Files|Tests|Errors) {2}/,
};
const jest: Check = {
  name: 'jest',
  command: 'node_modules/jest/bin/jest.js',
  summary: /^(Test Suites|Tests):/,
};
const playwright: Check = {
  name: 'playwright',
  command: `${PLAYWRIGHT_CLI} test`,
  summary: /^\s+\d+ (passed|failed|skipped|did not run)/,
};

async function ensureBrowser(): Promise<void> {
  if (findChromium()) return;
  const { chromium } = await import('@playwright/test');
  if (existsSync(chromium.executablePath())) return;
  if (isRoot && isDebian()) return aptInstall(['chromium']);
  console.log("Installing Playwright's Chromium. To use a browser that you have, set CHROMIUM_PATH…");
  await runNode([PLAYWRIGHT_CLI, 'install', 'chromium', ...(isRoot ? ['--with-deps'] : [])]);
}

async function main(quick: boolean): Promise<void> {
  if (!quick) await ensureBrowser();
  // The longest go first, so that no core is left waiting at the end.
  const outcomes = await runSideBySide(
    quick ? [vitest, types] : [build, jest, lint, vitest, types, format, unused],
  );
  // Browsers get the cores to themselves, and need the build.
  if (!quick && outcomes[0]?.passed) outcomes.push(await runCheck(playwright, { live: true }));
  console.log(`\n${outcomes.map(({ report }) => report).join('\n')}`);
  process.exitCode = outcomes.every(({ passed }) => passed) ? 0 : 1;
}

main(process.argv.includes('--quick')).catch(exitWith);
