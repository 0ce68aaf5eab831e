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
}

export const isWaiting = ({ status }: DeviceStar) =>
  status === 'tapped' || status === 'stamped';

export const isSameRecord = (a: DeviceStar | undefined, b: DeviceStar) =>
  a?.status === b.status &&
  a.changedAt === b.changedAt &&
  a.starred === b.starred;

/** `now` is the device's estimate of the server's time, and `lastKnown` the last it was told. */
export function tap(
  starred: boolean,
  replaced: DeviceStar | undefined,
  now: Instant,
  lastKnown: Instant,
): DeviceStar {
  const afterReplaced = replaced ? replaced.changedAt + 1 : 0;
  return {
    starred,
    changedAt: Math.max(now, afterReplaced),
    status: 'tapped',
    notBefore: Math.max(lastKnown, replaced?.notBefore ?? afterReplaced),
  };
}

/** Settles a tap's stamp, which a clock reset while offline may have put anywhere. */
export const mend = (
  { starred, changedAt, notBefore = 0 }: DeviceStar,
  serverNow: Instant,
): DeviceStar => ({
  starred,
  changedAt: Math.max(notBefore, Math.min(changedAt, serverNow)),
  status: 'stamped',
});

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
