import { createHash } from 'node:crypto';
import { groupBy } from '@congress/core/collections';
import { LIMITS } from '@congress/core/limits';
import {
  bucketOf,
  bucketRange,
  partName,
  readPartName,
  type PartInfo,
  type PartKind,
} from '@congress/core/programme/parts';
import type { Db } from '../database/connection';
import {
  readSessions,
  readSpeakers,
  readTalks,
  readTexts,
  readVenue,
  type IdRange,
} from './readContent';

/** A part of the manifest, with its bytes if it was just built. */
export type BuiltPart = PartInfo & { bytes?: Buffer };

interface Item {
  id: string;
  json: string;
}

const asItems = (rows: { id: string }[]) =>
  rows.map(row => ({ id: row.id, json: JSON.stringify(row) }));

interface Bucketed {
  /** Small enough that one change is a small download, large enough that parts stay few. */
  averageLength: number;
  brackets: '[]' | '{}';
  read(db: Db, congressId: string, range?: IdRange): Promise<Item[]>;
}

const BUCKETED: Record<Exclude<PartKind, 'venue'>, Bucketed> = {
  sessions: {
    averageLength: 32_000,
    brackets: '[]',
    read: async (...source) => asItems(await readSessions(...source)),
  },
  talks: {
    averageLength: 160_000,
    brackets: '[]',
    read: async (...source) => asItems(await readTalks(...source)),
  },
  speakers: {
    averageLength: 160_000,
    brackets: '[]',
    read: async (...source) => asItems(await readSpeakers(...source)),
  },
  texts: {
    averageLength: 350_000,
    brackets: '{}',
    read: async (...source) =>
      (await readTexts(...source)).map(({ id, text }) => ({
        id,
        json: `"${id}":${JSON.stringify(text)}`,
      })),
  },
};
const MOST_BUCKETS = 4096;

function partFrom(name: string, json: string) {
  const bytes = Buffer.from(json);
  return {
    name,
    length: json.length,
    hash: createHash('sha256').update(bytes).digest('base64url').slice(0, 16),
    bytes,
  };
}

const joined = (items: Item[], { brackets }: Bucketed) =>
  brackets[0] + items.map(item => item.json).join(',') + brackets[1];

export const buildVenuePart = async (db: Db, congressId: string) =>
  partFrom(
    partName('venue', 0, 1),
    JSON.stringify(await readVenue(db, congressId)),
  );

/** The count never falls, so devices keep the parts they have. */
async function buildAll(
  db: Db,
  congressId: string,
  kind: keyof typeof BUCKETED,
  leastCount: number,
) {
  const layout = BUCKETED[kind];
  const items = await layout.read(db, congressId);
  const totalLength = items.reduce((sum, item) => sum + item.json.length, 0);
  let count = leastCount;
  while (totalLength / count > layout.averageLength && count < MOST_BUCKETS) {
    count *= 2;
  }
  for (; ; count *= 2) {
    const buckets = groupBy(items, item => bucketOf(item.id, count));
    const parts = Array.from({ length: count }, (_, bucket) =>
      partFrom(
        partName(kind, bucket, count),
        joined(buckets.get(bucket) ?? [], layout),
      ),
    );
    if (
      count >= MOST_BUCKETS ||
      parts.every(part => part.bytes.length <= LIMITS.partBytes)
    ) {
      return parts;
    }
  }
}

/** All parts of a kind, rebuilding only the buckets of `changedIds`. */
export async function buildParts(
  db: Db,
  congressId: string,
  kind: keyof typeof BUCKETED,
  manifest: PartInfo[],
  changedIds: readonly string[] | 'all',
): Promise<BuiltPart[]> {
  const parts: BuiltPart[] = manifest.filter(
    part => readPartName(part.name).kind === kind,
  );
  const count = parts.length;
  if (changedIds === 'all' || count === 0) {
    return buildAll(db, congressId, kind, count || 1);
  }
  const layout = BUCKETED[kind];
  for (const bucket of new Set(changedIds.map(id => bucketOf(id, count)))) {
    const items = await layout.read(db, congressId, bucketRange(bucket, count));
    const part = partFrom(partName(kind, bucket, count), joined(items, layout));
    if (
      part.bytes.length > Math.min(LIMITS.partBytes, 2 * layout.averageLength)
    ) {
      return buildAll(db, congressId, kind, count);
    }
    parts[bucket] = part;
  }
  return parts;
}
