import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const FOLDERS = 'domain locales server services store scripts constants context hooks components app';

// `*.test.ts` runs here, on Node. `*.test.tsx` needs React Native, and runs under jest-expo.
const files = FOLDERS.split(' ').flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => `${folder}/${name.replaceAll('\\', '/')}`),
);

const REPLACES_THINGS = /\bvi\.(mock|spyOn|stub|useFakeTimers)|fake-indexeddb\/auto/;
const replacing = files.filter((file) => REPLACES_THINGS.test(readFileSync(file, 'utf8')));

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // Loading the server takes longer than most files' tests, so only a file that replaces a module or a global loads its own.
    projects: [
      { extends: true, test: { name: 'isolated', include: replacing } },
      { extends: true, test: { name: 'shared', include: files, exclude: replacing, isolate: false } },
    ],
    // The default leaves a core idle, which on two cores is half of them.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
