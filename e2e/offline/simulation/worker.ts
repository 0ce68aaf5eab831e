// Runs the seeds from the first argument up to the second, and reports each to its parent.
import { simulate } from './run';
import { createWorld } from './world';

const [from, before] = process.argv.slice(2).map(Number) as [number, number];
// Notifications that a killed app fails to show are reported there.
console.warn = () => {};
const world = await createWorld();
for (let seed = from; seed < before; seed++) {
  const failure = await simulate(world, seed).catch(error => error.stack);
  await new Promise(resolve => process.send!({ seed, failure }, resolve));
}
await world.close();
process.disconnect();
