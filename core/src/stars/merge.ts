import type { Instant } from '../programme/model';

/** An unstar is a record too, so a missing record never removes a star. */
export interface Star {
  starred: boolean;
  changedAt: Instant;
}

/** The later change wins, and starred wins a tie. */
export const beats = (star: Star, other: Star | undefined) =>
  !other ||
  star.changedAt > other.changedAt ||
  (star.changedAt === other.changedAt && star.starred && !other.starred);

export interface DeviceStar extends Star {
  /** A `tapped` record's stamp may still be mended. From `stamped` on it never changes. */
  status: 'tapped' | 'stamped' | 'sent' | 'refused';
  /** The earliest that a `tapped` record can have been made. */
  notBefore?: Instant;
  /** What the device's own clock showed at a `tapped` record's tap. */
  shownTime?: Instant;
}

export const isWaiting = ({ status }: DeviceStar) =>
  status === 'tapped' || status === 'stamped';

export const isSameRecord = (a: DeviceStar | undefined, b: DeviceStar) =>
  a?.status === b.status &&
  a.changedAt === b.changedAt &&
  a.starred === b.starred;

/** What the device last learnt of the server's clock. */
export interface ClockReading {
  serverTime: Instant;
  /** The server's clock minus the device's. */
  offset: number;
}

/** Stamps a tap with the device's clock, corrected, and always after the record that it replaces. */
export function tap(
  starred: boolean,
  replaced: DeviceStar | undefined,
  shownTime: Instant,
  { serverTime, offset }: ClockReading,
): DeviceStar {
  const afterReplaced = replaced ? replaced.changedAt + 1 : 0;
  return {
    starred,
    changedAt: Math.max(shownTime + offset, afterReplaced),
    status: 'tapped',
    notBefore: Math.max(serverTime, replaced?.notBefore ?? afterReplaced),
    shownTime,
  };
}

/**
 * Settles a tap's stamp by a fresh reading. An impossible stamp means that the clock was reset
 * while offline. If it is still as wrong as it was at the tap, the new offset dates the tap.
 */
export function mend(
  { starred, changedAt, notBefore = 0, shownTime = NaN }: DeviceStar,
  { serverTime, offset }: ClockReading,
): DeviceStar {
  const nearest = (time: Instant) =>
    Math.max(notBefore, Math.min(time, serverTime));
  const possible = [changedAt, shownTime + offset].find(
    time => time === nearest(time),
  );
  return {
    starred,
    changedAt: possible ?? nearest(changedAt),
    status: 'stamped',
  };
}

/** What a device keeps on seeing the server's record. Answers `own` itself when nothing changes. */
export function reconcile(own: DeviceStar | undefined, remote?: Star) {
  if (own?.status === 'tapped') {
    return own;
  }
  if (own && beats(own, remote)) {
    return isWaiting(own) ? own : { ...own, status: 'stamped' as const };
  }
  return !remote || (own?.status === 'sent' && !beats(remote, own))
    ? own
    : { ...remote, status: 'sent' as const };
}
