import type { Instant, Zone } from '@congress/core/programme/model';
import { MINUTE, offsetAt } from '@congress/core/time/zone';

/** Whether this device's clock shows another time than the congress's at that instant. */
export const differsFromDevice = (instant: Instant, zone: Zone) =>
  offsetAt(instant, zone) !== -new Date(instant).getTimezoneOffset() * MINUTE;
