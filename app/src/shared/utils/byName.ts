import { compareText } from '@congress/core/collections';
import { naturalKey } from '@congress/core/text/naturalKey';

/** A copy in the order of the labels, with Hall 2 before Hall 10. */
export const byName = <Item extends { label: string }>(items: Item[]) =>
  items
    .map(item => ({ item, key: naturalKey(item.label) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
