import type { Outline, Session, Speaker, Talk, Texts, Venue } from './model';

/** What a part of each kind holds, as JSON. */
export interface PartContent {
  venue: Venue;
  sessions: Session[];
  talks: Talk[];
  speakers: Speaker[];
  texts: Texts;
}
export type PartKind = keyof PartContent;

export interface PartInfo {
  /** `KIND-BUCKET-COUNT`, such as `talks-3-8`. */
  name: string;
  /** The JSON text's length in UTF-16 code units, which a device can check without encoding it. */
  length: number;
  hash: string;
}

export interface Manifest {
  version: number;
  parts: PartInfo[];
}

export const partName = (kind: PartKind, bucket: number, count: number) =>
  `${kind}-${bucket}-${count}`;

export function readPartName(name: string) {
  const [kind, bucket, count] = name.split('-');
  return {
    kind: kind as PartKind,
    bucket: Number(bucket),
    count: Number(count),
  };
}

/** Buckets are ranges of ids, so the database can read one through its index. */
export const bucketOf = (id: string, count: number) =>
  Math.floor((parseInt(id.slice(0, 4), 16) * count) / 0x10000);

/** The ids of a bucket sort from `from` up to, not including, `before`. */
export function bucketRange(bucket: number, count: number) {
  const edge = (index: number) =>
    ((index * 0x10000) / count).toString(16).padStart(4, '0');
  return {
    from: edge(bucket),
    before: bucket + 1 === count ? 'g' : edge(bucket + 1),
  };
}

export interface Part {
  name: string;
  content: unknown;
}

function contentsOf<Kind extends PartKind>(parts: readonly Part[], kind: Kind) {
  return parts
    .filter(part => readPartName(part.name).kind === kind)
    .map(part => part.content as PartContent[Kind]);
}

export function outlineFromParts(parts: readonly Part[]): Outline {
  const [venue] = contentsOf(parts, 'venue');
  if (!venue) {
    throw new Error('The programme has no venue part.');
  }
  return {
    venue,
    sessions: contentsOf(parts, 'sessions').flat(),
    talks: contentsOf(parts, 'talks').flat(),
    speakers: contentsOf(parts, 'speakers').flat(),
  };
}

export const textsFromParts = (parts: readonly Part[]): Texts =>
  Object.assign({}, ...contentsOf(parts, 'texts'));
