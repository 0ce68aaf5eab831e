import { compareText } from '../collections';
import type { Announcement } from '../contract/announcements';

/** Pinned first, then the newest. */
export const inReadingOrder = <Item extends Announcement>(
  announcements: readonly Item[],
) =>
  [...announcements].sort(
    (a, b) =>
      Number(b.pinned) - Number(a.pinned) ||
      compareText(b.publishedAt, a.publishedAt) ||
      compareText(a.id, b.id),
  );
