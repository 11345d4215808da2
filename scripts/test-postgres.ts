import { withPostgres } from './postgres';
import { exitWith, runNode, VITEST_CLI } from './run';
import { findSeaweed, NO_SEAWEED, withSeaweed } from './seaweed';

const given = process.argv.slice(2);
const tests = given.length > 0 ? given : ['server/', 'store/', 'services/'];

const runTests = (settings: Record<string, string>): Promise<void> =>
  withPostgres(({ url }) => runNode([VITEST_CLI, 'run', ...tests], { ...settings, TEST_DATABASE_URL: url }));

async function main(): Promise<void> {
  console.log('Running the tests that use a database on a throwaway PostgreSQL cluster…');
  if (await findSeaweed())
    return withSeaweed(({ settings }) => runTests({ TEST_S3: JSON.stringify(settings) }));
  console.log(`Skipping the S3 tests. ${NO_SEAWEED}`);
  return runTests({});
}

main().catch(exitWith);
