import { setTimeout as sleep } from 'node:timers/promises';
import type { Background } from '../http/background';

/**
 * Runs a task for each receiver, `size` of them at a time with a pause between.
 * A new task replaces the one that a receiver has waiting on the same topic, and keeps its place.
 */
export function inWaves<Receiver>(
  { size, pauseMs }: { size: number; pauseMs: number },
  { inBackground }: Pick<Background, 'inBackground'>,
) {
  type Task = (receiver: Receiver) => void;
  const waiting = new Map<Receiver, Map<string, Task>>();
  let isRunning = false;

  async function runAll(signal: AbortSignal) {
    let count = 0;
    for (const [receiver, tasks] of waiting) {
      if (count > 0 && count % size === 0) {
        await sleep(pauseMs, undefined, { signal }).catch(() => {});
      }
      count++;
      waiting.delete(receiver);
      if (!signal.aborted) {
        tasks.forEach(task => task(receiver));
      }
    }
    isRunning = false;
  }

  return (receivers: Receiver[], topic: string, task: Task) => {
    for (const receiver of receivers) {
      const tasks = waiting.get(receiver) ?? new Map<string, Task>();
      waiting.set(receiver, tasks.set(topic, task));
    }
    if (!isRunning) {
      isRunning = true;
      void inBackground('Sending an event', runAll);
    }
  };
}
