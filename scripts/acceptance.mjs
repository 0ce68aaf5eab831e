// Runs the browser tests named "acceptance N: …", for every check or for the numbers given.
import { readFileSync } from 'node:fs';
import './build.mjs';
import {
  conclude,
  having,
  nodeTestJob,
  runJobs,
  testFilesIn,
} from './lib/jobs.mjs';
import { inRoot } from './lib/project.mjs';

const CHECKS = Array.from({ length: 12 }, (_, index) => String(index + 1));

const asked = process.argv.length > 2 ? process.argv.slice(2) : CHECKS;
const unknown = asked.find(number => !CHECKS.includes(number));
if (unknown !== undefined) {
  console.error(
    `There is no check "${unknown}". They run from 1 to ${CHECKS.length}.`,
  );
  process.exit(1);
}

const pattern = `acceptance (${asked.join('|')}): `;
const outcomes = await runJobs(
  testFilesIn('e2e')
    .filter(path => RegExp(pattern).test(readFileSync(inRoot(path), 'utf8')))
    .map(path =>
      nodeTestJob(path, { flags: [`--test-name-pattern=^${pattern}`] }),
    ),
);

const passed = asked.flatMap(number => {
  const tests = having('passed', outcomes).filter(({ name }) =>
    name.startsWith(`acceptance ${number}: `),
  );
  tests.forEach(({ name }) => console.log(`passed: ${name}`));
  return tests.length > 0
    ? tests
    : {
        name: `acceptance ${number}`,
        status: 'failed',
        reason: 'no test of it passed',
      };
});
conclude([...passed, ...having('failed', outcomes)]);
