import type { Listing } from '@congress/core/changes/changes';
import type { Zone } from '@congress/core/programme/model';
import type { Format } from './format';

/** "Tue 6 Apr, 09:00–10:30, Hall B". */
export const timeAndPlace = (
  { startsAt, endsAt, room }: Listing,
  zone: Zone,
  format: Format,
) =>
  `${format.dayAndTime(startsAt, zone)}–${format.time(endsAt, zone)}${room ? `, ${room}` : ''}`;
