import { test } from 'node:test';
import { simulate } from './simulation/run';
import { createWorld } from './simulation/world';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(`${RUNS} simulated bad days lose no star, and leave every programme whole`, async t => {
  // redux-persist reports each failed write.
  const { error } = console;
  console.error = () => {};
  const world = await createWorld();
  t.after(() => {
    console.error = error;
    return world.close();
  });
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
    await simulate(world, seed).catch(cause => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
});
