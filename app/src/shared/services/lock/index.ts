import { createQueueLock } from './queueLock';

export const lock = createQueueLock();
