import type { FastifyBaseLogger } from 'fastify';

export type Background = ReturnType<typeof createBackground>;

/** Work that no request waits for. Failures are logged, and shutdown waits for what is running. */
export function createBackground(log: FastifyBaseLogger) {
  const running = new Set<Promise<unknown>>();
  const timers: NodeJS.Timeout[] = [];
  const stopping = new AbortController();

  async function inBackground(
    what: string,
    work: (stopping: AbortSignal) => Promise<unknown>,
  ) {
    if (stopping.signal.aborted) {
      return;
    }
    const task = work(stopping.signal).catch((error: Error) =>
      log.error(`${what} failed: ${error.message}`),
    );
    running.add(task);
    await task;
    running.delete(task);
  }

  return {
    inBackground,
    /** Waits `interval` between the end of one run and the start of the next. */
    every(
      interval: number,
      what: string,
      work: (stopping: AbortSignal) => Promise<unknown>,
    ) {
      const timer = setTimeout(async () => {
        await inBackground(what, work);
        if (!stopping.signal.aborted) {
          timer.refresh();
        }
      }, interval);
      timers.push(timer);
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearTimeout);
      await Promise.all(running);
    },
  };
}
