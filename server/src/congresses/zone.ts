import { IANAZone } from 'luxon';
import { LRUCache } from 'lru-cache';
import type { Zone } from '@congress/core/programme/model';
import { DAY, midnightUtc, MINUTE } from '@congress/core/time/zone';
import type { CongressFields } from './congresses';

const MARGIN = 370 * DAY;
const STEP = 7 * DAY;

type Stay = Omit<CongressFields, 'name'>;

function readOffsets({ timezone, startDate, endDate }: Stay): Zone {
  const rules = IANAZone.create(timezone);
  const offsetAt = (instant: number) => rules.offset(instant) * MINUTE;
  const from = midnightUtc(startDate) - MARGIN;
  const zone: Zone = {
    name: timezone,
    offset: offsetAt(from),
    transitions: [],
  };
  let current = zone.offset;
  for (let week = from; week < midnightUtc(endDate) + MARGIN; week += STEP) {
    if (offsetAt(week + STEP) !== current) {
      let [before, after] = [week, week + STEP];
      while (after - before > MINUTE) {
        const middle =
          before + Math.floor((after - before) / 2 / MINUTE) * MINUTE;
        [before, after] =
          offsetAt(middle) === current ? [middle, after] : [before, middle];
      }
      current = offsetAt(after);
      zone.transitions.push({ at: after, offset: current });
    }
  }
  return zone;
}

const known = new LRUCache<string, Zone, Stay>({
  max: 100,
  memoMethod: (_key, _stale, { context }) => readOffsets(context),
});

/** The zone's offsets from a year before the congress to a year after it. Callers share the answer. */
export const zoneOf = (stay: Stay) =>
  known.memo(`${stay.timezone} ${stay.startDate} ${stay.endDate}`, {
    context: stay,
  });
