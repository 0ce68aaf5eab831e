import { LRUCache } from 'lru-cache';
import { MINUTE } from '@congress/core/time/zone';

/** For what an event clears. It lapses as well, in case this process was cut off until that event had been dropped. */
export const UNTIL_CLEARED = { ttl: 10 * MINUTE };

/** Remembers look-ups, also while they are under way. A failed one is forgotten. */
export function cached<Value>(
  load: (key: string) => Promise<Value>,
  limits: { max: number; ttl?: number },
) {
  const entries = new LRUCache<string, Promise<Value>>(limits);
  return {
    get(key: string) {
      let entry = entries.get(key);
      if (!entry) {
        entry = load(key);
        entries.set(key, entry);
        entry.catch(() => entries.delete(key));
      }
      return entry;
    },
    forget(key: string) {
      entries.delete(key);
    },
  };
}
