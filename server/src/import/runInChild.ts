import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import type { ImportState } from '@congress/core/contract/imports';
import { MINUTE } from '@congress/core/time/zone';
import type { Refusal } from '../refusal';
import type { ImportOrder } from './importWorker';
import { interrupted, tooHeavy } from './refusals';

const LONGEST_RUN = 10 * MINUTE;
const HEAP_MEGABYTES = 1024;

/** `.ts` in a checkout, `.js` in the package. */
const EXTENSION = extname(import.meta.url);
const WORKER = new URL(`./importWorker${EXTENSION}`, import.meta.url);

export const refusedWith = ({
  code,
  message,
  details,
}: Refusal): ImportState => ({
  status: 'refused',
  code,
  message,
  details,
});

/** Answers the outcome. If the process dies, its transaction is rolled back and that is a refusal. */
export async function runInChild(
  order: ImportOrder,
  {
    stopping,
    onProgress,
    heapMegabytes = HEAP_MEGABYTES,
  }: {
    stopping: AbortSignal;
    onProgress(state: ImportState): void;
    heapMegabytes?: number;
  },
) {
  const worker = fork(WORKER, {
    execArgv: [
      `--max-old-space-size=${heapMegabytes}`,
      ...(EXTENSION === '.ts' ? ['--import', import.meta.resolve('tsx')] : []),
    ],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: LONGEST_RUN,
  });
  const stop = () => worker.kill();
  stopping.addEventListener('abort', stop);
  let outcome: ImportState | undefined;
  let complaints = '';
  worker.stderr?.on('data', (text: Buffer) => (complaints += text));
  worker.on('message', (state: ImportState) => {
    if (state.status === 'running') {
      onProgress(state);
    } else {
      outcome = state;
    }
  });
  worker.send(order);
  const [, signal] = await once(worker, 'close').finally(() =>
    stopping.removeEventListener('abort', stop),
  );
  if (!outcome && !signal && !complaints.includes('heap out of memory')) {
    throw new Error(complaints);
  }
  return outcome ?? refusedWith(stopping.aborted ? interrupted() : tooHeavy());
}
