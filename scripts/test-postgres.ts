import { tmpdir } from 'node:os';
import { openServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { databaseName, withPostgres } from './postgres';
import { exitWith, runNode, VITEST_CLI } from './run';
import { findSeaweed, NO_SEAWEED, withSeaweed } from './seaweed';

const given = process.argv.slice(2);
// By default, every test that imports the helper that makes a database, however indirectly.
const tests = given.length > 0 ? ['run', ...given] : ['related', '--run', 'test/database.ts'];

const runTests = (settings: Record<string, string>): Promise<void> =>
  withPostgres(async ({ url, newDatabase }) => {
    const DATABASE_URL = await newDatabase();
    await (await openServices(readSettings({ DATABASE_URL, DATA_DIR: tmpdir() }))).close();
    const database = { TEST_DATABASE_URL: url, TEST_TEMPLATE: databaseName(DATABASE_URL) };
    await runNode([VITEST_CLI, ...tests], { ...settings, ...database });
  });

async function main(): Promise<void> {
  console.log('Running the tests that use a database on a throwaway PostgreSQL cluster…');
  if (await findSeaweed())
    return withSeaweed(({ settings }) => runTests({ TEST_S3: JSON.stringify(settings) }));
  console.log(`Skipping the S3 tests. ${NO_SEAWEED}`);
  return runTests({});
}

main().catch(exitWith);
