import { groupBy } from '@congress/core/collections';

/** Past this many comparisons for one key, entries pair with their neighbours in order. */
const MOST_COMPARISONS = 10_000;
const NEIGHBOURS = 5;

export type KeyOf<View> = (view: View) => string | number | null | undefined;

interface Pass<View> {
  /** Entries pair only if all of these are equal, and the first isn't empty. */
  keys: KeyOf<View>[];
  /** The closest pair first. Null forbids a pair. */
  distance?(given: View, stored: View): number | null;
  /** Pair only where the key is unique on both sides. */
  uniqueOnly?: boolean;
}

/**
 * Pairs a file's entries one to one with stored ones, pass by pass. A stored entry may be offered
 * in several views, such as under its imported title and under its present one; earlier tiers win.
 */
export class Pairing<View extends { id: string }> {
  /** The stored id for each paired view of the file. */
  readonly pairs = new Map<View, string>();
  private readonly taken = new Set<string>();

  constructor(
    private given: View[],
    private readonly tiers: View[][],
  ) {}

  pass({ keys, distance = () => 0, uniqueOnly }: Pass<View>) {
    const keyOf = (view: View) => keys.map(key => key(view)).join('\0');
    const grouped = (views: View[]) =>
      groupBy(
        views.filter(view => keys[0]?.(view)),
        keyOf,
      );
    for (const tier of this.tiers) {
      const stored =
        this.given.length > 0 &&
        grouped(tier.filter(({ id }) => !this.taken.has(id)));
      if (!stored || stored.size === 0) {
        continue;
      }
      for (const [key, given] of grouped(this.given)) {
        const candidates = stored.get(key) ?? [];
        if (!uniqueOnly || (given.length === 1 && candidates.length === 1)) {
          this.pairClosest(given, candidates, distance);
        }
      }
      this.given = this.given.filter(view => !this.pairs.has(view));
    }
  }

  private pairClosest(
    given: View[],
    stored: View[],
    distance: NonNullable<Pass<View>['distance']>,
  ) {
    const reach =
      given.length * stored.length > MOST_COMPARISONS ? NEIGHBOURS : Infinity;
    const options = given.flatMap((view, index) =>
      stored.slice(Math.max(0, index - reach), index + reach).flatMap(other => {
        const apart = distance(view, other);
        return apart === null ? [] : { view, id: other.id, apart };
      }),
    );
    for (const { view, id } of options.sort((a, b) => a.apart - b.apart)) {
      if (!this.pairs.has(view) && !this.taken.has(id)) {
        this.pairs.set(view, id);
        this.taken.add(id);
      }
    }
  }
}

const letterPairs = (text: string) =>
  new Set(
    Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2)),
  );

/** From 0 to 1, for two title keys. A title that gained or lost a subtitle counts as nearly equal. */
export function likeness(a: string, b: string) {
  const [first, second] = [letterPairs(a), letterPairs(b)];
  const shared = [...first].filter(pair => second.has(pair)).length;
  const dice = (2 * shared) / (first.size + second.size || 1);
  const contained =
    Math.min(a.length, b.length) >= 10 && (a.includes(b) || b.includes(a));
  return contained ? Math.max(dice, NEARLY_EQUAL) : dice;
}

export const NEARLY_EQUAL = 0.75;
