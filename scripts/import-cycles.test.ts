import { build } from 'esbuild';
import { expect, test } from 'vitest';

function cyclesIn(imports) {
  const cycles = [];
  const cleared = new Set();
  function visit(file, path) {
    if (path.includes(file)) return void cycles.push([...path.slice(path.indexOf(file)), file].join(' → '));
    if (cleared.has(file)) return;
    for (const next of imports[file]) visit(next, [...path, file]);
    cleared.add(file);
  }
  for (const file of Object.keys(imports)) visit(file, []);
  return cycles;
}

test('a cycle is found, and two paths to one file are not a cycle', () => {
  expect(cyclesIn({ a: ['b', 'c'], b: ['c'], c: [] })).toEqual([]);
  expect(cyclesIn({ a: ['b'], b: ['c'], c: ['b'] })).toEqual(['b → c → b']);
});

test.each([
  ['the server', 'server/cli.ts', []],
  ['the phone app', 'index.ts', []],
  ['the web app', 'index.ts', ['.web.tsx', '.web.ts']],
])('%s has no import cycle', async (_, entry, twins) => {
  const { metafile } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    metafile: true,
    format: 'esm',
    packages: 'external',
    external: ['*.png'],
    resolveExtensions: [...twins, '.tsx', '.ts', '.json'],
  });
  const imports = Object.entries(metafile.inputs).map(([file, input]) => [
    file,
    input.imports.filter(({ external }) => !external).map(({ path }) => path),
  ]);
  expect(imports.length).toBeGreaterThan(100);
  expect(cyclesIn(Object.fromEntries(imports))).toEqual([]);
});
