import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeeds } from './simulation/processes';

test('200 simulated bad days lose no star, and leave every programme whole', async () => {
  const outcomes = await runSeeds({ firstSeed: 1, runs: 200, jobs: 1 });
  assert.equal(outcomes.length, 200);
  assert.deepEqual(
    outcomes.filter(outcome => outcome.failure),
    [],
  );
});
