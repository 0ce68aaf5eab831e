import type { NoticeTarget } from './types';

/** Keeps the latest tap until someone listens: on a cold start it comes before the screens. */
export function createTapRelay() {
  let listener: ((target: NoticeTarget) => void) | null = null;
  let waiting: NoticeTarget | null = null;
  return {
    report(target: NoticeTarget) {
      if (listener) {
        listener(target);
      } else {
        waiting = target;
      }
    },
    listen(next: (target: NoticeTarget) => void) {
      listener = next;
      if (waiting) {
        next(waiting);
        waiting = null;
      }
      return () => {
        listener = null;
      };
    },
  };
}
