import { useSyncExternalStore } from 'react';
import { MINUTE, SECOND } from '@congress/core/time/zone';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer serves every row. It looks often, so the time is right soon after the app wakes. */
function subscribe(listener: () => void) {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(tell => tell()), 2 * SECOND);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The start of the current minute. */
export const useMinute = () => useSyncExternalStore(subscribe, thisMinute);
