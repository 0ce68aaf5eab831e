import { randomUUID } from 'node:crypto';
import { EVERY_ID } from '../../bundle/readContent';
import type { Db, Tables } from '../../database/connection';
import { derivedId } from '../../derivedId';

export const IMPORTED_TABLES = [
  'rooms',
  'speakers',
  'sessions',
  'talks',
] as const;
export type ImportedTable = (typeof IMPORTED_TABLES)[number];

export type RoomRow = Tables['rooms'];
export type SpeakerRow = Tables['speakers'];
export type SessionRow = Tables['sessions'];
export type TalkRow = Tables['talks'];

/** A congress's programme, cancelled entries included. */
export type Rows = { [Table in ImportedTable]: Tables[Table][] };

export const NO_ROWS: Rows = {
  rooms: [],
  speakers: [],
  sessions: [],
  talks: [],
};

export async function readRows(db: Db, congressId: string, range = EVERY_ID) {
  const read = async <Table extends ImportedTable>(table: Table) =>
    (await db
      .selectFrom(table as ImportedTable)
      .selectAll()
      .where('congressId', '=', congressId)
      .where('id', '>=', range.from)
      .where('id', '<', range.before)
      .orderBy('id')
      .execute()) as Rows[Table];
  return {
    rooms: await read('rooms'),
    speakers: await read('speakers'),
    sessions: await read('sessions'),
    talks: await read('talks'),
  };
}

export const idList = (json: string | null | undefined) =>
  JSON.parse(json ?? '[]') as string[];

/**
 * The same name gives the same id. So a room or speaker deleted in the console doesn't look like a
 * change in tomorrow's file.
 */
export function idFor(
  congressId: string,
  name: string,
  taken: { has(id: string): boolean },
) {
  const id = derivedId(`${congressId} ${name}`);
  return taken.has(id) ? randomUUID() : id;
}
