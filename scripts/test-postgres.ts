import { withPostgres } from './postgres';
import { exitWith, runNode, VITEST_CLI } from './run';

const given = process.argv.slice(2);
const tests = given.length > 0 ? given : ['server/', 'store/', 'services/'];

console.log('Running the tests that use a database on a throwaway PostgreSQL cluster…');
withPostgres((url) => runNode([VITEST_CLI, 'run', ...tests], { TEST_DATABASE_URL: url })).catch(exitWith);
