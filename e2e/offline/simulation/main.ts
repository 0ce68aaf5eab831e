// npm run simulate -- [--runs N] [--seed FIRST] [--jobs N]
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSeeds } from './processes';

const REPORT_EVERY = 500;

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    jobs: { type: 'string', default: String(availableParallelism()) },
  },
});
const [runs, firstSeed, jobs] = (['runs', 'seed', 'jobs'] as const).map(
  name => {
    if (!/^[1-9]\d*$/.test(values[name])) {
      console.error(`--${name} takes a whole number from 1.`);
      process.exit(1);
    }
    return Number(values[name]);
  },
) as [number, number, number];

const outcomes = await runSeeds(
  { firstSeed, runs, jobs: Math.min(jobs, runs) },
  ({ seed, failure }, done) => {
    if (failure) {
      console.log(`Seed ${seed}: ${failure}`);
    }
    if (done % REPORT_EVERY === 0) {
      console.log(`${done} of ${runs}`);
    }
  },
);
const failed = outcomes.filter(outcome => outcome.failure).length;
console.log(`${outcomes.length - failed} runs clean, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
