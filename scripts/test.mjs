// Runs every check and test, or with arguments those whose name holds one of them.
import './build.mjs';
import {
  checkJob,
  conclude,
  jestJob,
  nodeTestJob,
  runJobs,
  testFilesIn,
} from './lib/jobs.mjs';
import { NPM, tool } from './lib/project.mjs';

const asked = process.argv.slice(2);
const isAsked = ({ name }) =>
  asked.length === 0 || asked.some(part => name.includes(part));

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const onSqlite = path => nodeTestJob(path, { env: { TEST_DATABASE_URL: '' } });
const serverTests = testFilesIn('server/test');
/** These read files or words, and ask nothing of the database that other tests don't. */
const ONE_ENGINE = /(questions|refusals|spreadsheets|startsOnly)\.test/;
const postgresJobs = serverTests
  .filter(path => !ONE_ENGINE.test(path))
  .map(path => nodeTestJob(path, { name: `${path} on PostgreSQL` }))
  .filter(isAsked);

// The longest come first, so that no core idles at the end and browsers don't run beside compilers.
const jobs = [
  ...testFilesIn('scripts/test').map(onSqlite),
  checkJob('lint', [...NPM, 'run', '-s', 'lint']),
  checkJob('types', [...NPM, 'run', '-s', 'types']),
  jestJob('app/test'),
  checkJob('format', [...tool('prettier'), '--check', '.']),
  ...(hasPostgres ? postgresJobs : []),
  ...[...serverTests, ...testFilesIn('e2e'), ...testFilesIn('core/test')].map(
    onSqlite,
  ),
];

conclude([
  ...(await runJobs(jobs.filter(isAsked))),
  ...(hasPostgres ? [] : postgresJobs).map(({ name }) => ({
    name,
    status: 'skipped',
    reason: 'needs TEST_DATABASE_URL',
  })),
]);
