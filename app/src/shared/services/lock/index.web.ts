import { createQueueLock } from './queueLock';
import type { Lock } from './types';

// Web Locks need HTTPS or localhost.
export const lock: Lock = window.isSecureContext
  ? async (name, work) => await navigator.locks.request(name, work)
  : createQueueLock();
