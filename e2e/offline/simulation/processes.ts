import { fork } from 'node:child_process';
import { once } from 'node:events';
import { times } from '../../../server/src/demo/random';

export interface Outcome {
  seed: number;
  failure?: string;
}

/** Shares the seeds among processes, each with a server of its own. */
export async function runSeeds(
  { firstSeed, runs, jobs }: { firstSeed: number; runs: number; jobs: number },
  onOutcome?: (outcome: Outcome, done: number) => void,
) {
  const outcomes: Outcome[] = [];
  const startOf = (job: number) => firstSeed + Math.floor((job * runs) / jobs);
  await Promise.all(
    times(jobs, async job => {
      const child = fork(
        new URL('worker.ts', import.meta.url),
        [startOf(job), startOf(job + 1)].map(String),
        // As in a release, Redux then skips its checks for developers.
        { env: { ...process.env, NODE_ENV: 'production' } },
      );
      child.on('message', (outcome: Outcome) => {
        outcomes.push(outcome);
        onOutcome?.(outcome, outcomes.length);
      });
      const [code, signal] = await once(child, 'close');
      if (code !== 0) {
        throw new Error(`A simulation ended with ${code ?? signal}.`);
      }
    }),
  );
  return outcomes;
}
