import { createQueueLock } from '../services/lock/queueLock';

export function createCoalescer() {
  const inTurn = createQueueLock();
  const waiting = new Map<string, Promise<void>>();
  return (name: string, work: () => Promise<void>) => {
    const run =
      waiting.get(name) ??
      inTurn(name, () => {
        waiting.delete(name);
        return work();
      });
    waiting.set(name, run);
    return run;
  };
}
