export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function byId<Item extends { id: string }>(items: Iterable<Item>) {
  const map = new Map<string, Item>();
  for (const item of items) {
    map.set(item.id, item);
  }
  return map;
}

export function inChunks<Item>(items: readonly Item[], size: number) {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/** Code-unit order: `localeCompare` is very slow on Hermes. Fold both sides first for names. */
export const compareText = (a: string, b: string) =>
  a < b ? -1 : a > b ? 1 : 0;
