import { withPostgres } from './postgres';
import { exitWith, PLAYWRIGHT_CLI, runNode } from './run';
import { withSeaweed } from './seaweed';

const given = process.argv.slice(2);
const tests = given.length > 0 ? given : ['e2e/acceptance'];

console.log('Running browser tests against two servers on PostgreSQL and S3, behind a round-robin proxy…');
withSeaweed(({ settings }) =>
  withPostgres(({ url }) =>
    runNode([PLAYWRIGHT_CLI, 'test', ...tests], {
      TEST_CLUSTER: JSON.stringify({ postgres: url, s3: settings }),
    }),
  ),
).catch(exitWith);
