import { groupBy } from '@congress/core/collections';
import type {
  Attachment,
  Session,
  Speaker,
  Talk,
  Venue,
} from '@congress/core/programme/model';
import { bucketRange } from '@congress/core/programme/parts';
import { zoneOf } from '../congresses/zone';
import type { Db } from '../database/connection';

export type IdRange = ReturnType<typeof bucketRange>;
export const EVERY_ID = bucketRange(0, 1);

const rowsOf = (
  db: Db,
  table: 'sessions' | 'talks' | 'speakers',
  congressId: string,
  range: IdRange,
) =>
  db
    .selectFrom(table)
    .where('congressId', '=', congressId)
    .where('id', '>=', range.from)
    .where('id', '<', range.before)
    .orderBy('id');

const idList = (json: string) => JSON.parse(json) as string[];

async function attachmentsByOwner(db: Db, congressId: string, range: IdRange) {
  const rows = await db
    .selectFrom('attachments')
    .innerJoin('files', 'files.id', 'attachments.fileId')
    .select([
      'attachments.id',
      'ownerId',
      'fileId',
      'kind',
      'name',
      'mime',
      'sizeBytes',
    ])
    .where('attachments.congressId', '=', congressId)
    .where('ownerId', '>=', range.from)
    .where('ownerId', '<', range.before)
    .orderBy('files.createdAt')
    .orderBy('attachments.id')
    .execute();
  const groups = groupBy(rows, row => row.ownerId);
  return (id: string): Attachment[] =>
    groups.get(id)?.map(({ ownerId: _owner, ...attachment }) => attachment) ??
    [];
}

export async function readSessions(
  db: Db,
  congressId: string,
  range = EVERY_ID,
): Promise<Session[]> {
  const attachmentsOf = await attachmentsByOwner(db, congressId, range);
  const rows = await rowsOf(db, 'sessions', congressId, range)
    .select([
      'id',
      'code',
      'title',
      'type',
      'typeLabel',
      'track',
      'roomId',
      'startsAt',
      'endsAt',
      'qrCode',
      'chairIds',
      'speakerIds',
      'cancelled',
    ])
    .execute();
  return rows.map(row => ({
    ...row,
    chairIds: idList(row.chairIds),
    speakerIds: idList(row.speakerIds),
    cancelled: row.cancelled === 1,
    attachments: attachmentsOf(row.id),
  }));
}

export async function readTalks(
  db: Db,
  congressId: string,
  range = EVERY_ID,
): Promise<Talk[]> {
  const attachmentsOf = await attachmentsByOwner(db, congressId, range);
  const rows = await rowsOf(db, 'talks', congressId, range)
    .select([
      'id',
      'sessionId',
      'position',
      'title',
      'number',
      'board',
      'speakerIds',
      'startOffset',
      'endOffset',
      'cancelled',
    ])
    .execute();
  return rows.map(row => ({
    ...row,
    speakerIds: idList(row.speakerIds),
    cancelled: row.cancelled === 1,
    attachments: attachmentsOf(row.id),
  }));
}

export const readSpeakers = (
  db: Db,
  congressId: string,
  range = EVERY_ID,
): Promise<Speaker[]> =>
  rowsOf(db, 'speakers', congressId, range)
    .select(['id', 'name', 'affiliation', 'photoId'])
    .execute();

/** Abstracts and biographies. */
export async function readTexts(db: Db, congressId: string, range = EVERY_ID) {
  const texts: { id: string; text: string | null }[][] = [];
  for (const [table, column] of [
    ['sessions', 'abstract'],
    ['talks', 'abstract'],
    ['speakers', 'bio'],
  ] as const) {
    texts.push(
      await rowsOf(db, table, congressId, range)
        .select(['id', `${column} as text`])
        .execute(),
    );
  }
  return texts
    .flat()
    .filter((row): row is { id: string; text: string } => Boolean(row.text));
}

export async function readVenue(db: Db, congressId: string): Promise<Venue> {
  const { timezone, ...congress } = await db
    .selectFrom('congresses')
    .select(['id', 'name', 'startDate', 'endDate', 'timezone'])
    .where('id', '=', congressId)
    .executeTakeFirstOrThrow();
  return {
    congress: { ...congress, zone: zoneOf({ ...congress, timezone }) },
    rooms: await db
      .selectFrom('rooms')
      .select(['id', 'name'])
      .where('congressId', '=', congressId)
      .orderBy('id')
      .execute(),
    levels: await db
      .selectFrom('levels')
      .innerJoin('files', 'files.id', 'levels.fileId')
      .select([
        'levels.id',
        'name',
        'fileId',
        'mime',
        'sizeBytes',
        'width',
        'height',
      ])
      .$narrowType<{ width: number; height: number }>()
      .where('levels.congressId', '=', congressId)
      .orderBy('position')
      .orderBy('levels.id')
      .execute(),
    pins: await db
      .selectFrom('pins')
      .select(['id', 'levelId', 'label', 'kind', 'roomId', 'x', 'y'])
      .where('congressId', '=', congressId)
      .orderBy('id')
      .execute(),
  };
}
