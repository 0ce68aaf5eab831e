import { DateTime, IANAZone } from 'luxon';
import { LRUCache } from 'lru-cache';

export const isZone = (name: string) =>
  /^[a-z]/i.test(name) && IANAZone.isValidZone(name);

// Luxon asks Intl each time, which is slow, and a programme repeats few times.
const instants = new LRUCache<string, number>({ max: 20_000 });

/** When a zone's clocks show `wall`, a time to be read in UTC. The zone may also be like `UTC+2`. */
export function instantIn(zone: string, wall: number) {
  const key = `${zone} ${wall}`;
  let instant = instants.get(key);
  if (instant === undefined) {
    instant = DateTime.fromMillis(wall, { zone: 'utc' })
      .setZone(zone, { keepLocalTime: true })
      .toMillis();
    instants.set(key, instant);
  }
  return instant;
}

export const dateIn = (zone: string, instant: number) =>
  DateTime.fromMillis(instant, { zone }).toISODate() ?? '';
