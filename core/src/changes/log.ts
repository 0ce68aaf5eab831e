import { byId } from '../collections';
import type { Instant } from '../programme/model';
import { kindsOf, type Change } from './changes';

/** Keeps a congress's log far below the 2 MB that Android can read back. */
export const LOG_LENGTH = 500;

export interface LoggedChange extends Change {
  /** The entry was on the user's agenda when it changed. */
  own: boolean;
  seen: boolean;
  noticedAt: Instant;
}

const startOf = ({ after, before }: Change) => (after ?? before)?.startsAt ?? 0;

/**
 * The log with one sync's changes: one row an entry, the user's own first, then the newest.
 * An unseen row keeps its old values, the last that the user knew, and goes if they come back.
 */
export function addToLog(
  log: readonly LoggedChange[],
  changes: readonly Change[],
  ownIds: ReadonlySet<string>,
  noticedAt: Instant,
) {
  const rows = byId(log);
  for (const change of changes) {
    const earlier = rows.get(change.id);
    const own = ownIds.has(change.id);
    const known = earlier && !earlier.seen && earlier.own === own;
    rows.set(change.id, {
      ...change,
      before: known ? earlier.before : change.before,
      own,
      seen: false,
      noticedAt,
    });
  }
  return [...rows.values()]
    .filter(row => kindsOf(row).length > 0)
    .sort(
      (a, b) =>
        Number(b.own) - Number(a.own) ||
        b.noticedAt - a.noticedAt ||
        startOf(a) - startOf(b),
    )
    .slice(0, LOG_LENGTH);
}
