import { randomUUID } from 'node:crypto';
import type { Db, Tables } from '../database/connection';
import { found } from '../refusal';

type Table =
  | 'sessions'
  | 'talks'
  | 'rooms'
  | 'speakers'
  | 'attachments'
  | 'levels'
  | 'pins'
  | 'tickets';

export interface Item {
  congressId: string;
  id: string;
}

/** A row of this congress. Another congress's is not found. */
export async function rowOf<Name extends Table>(
  db: Db,
  table: Name,
  { congressId, id }: Item,
) {
  const row = await db
    .selectFrom(table as Table)
    .selectAll()
    .where('congressId', '=', congressId)
    .where('id', '=', id)
    .executeTakeFirst();
  return found<unknown>(row, table.slice(0, -1)) as Tables[Name];
}

/** The row that a save changes, if it names one, and the id to save under. */
export async function targetOf<Name extends Table>(
  db: Db,
  table: Name,
  congressId: string,
  id: string | undefined,
) {
  return id
    ? { id, old: await rowOf(db, table, { congressId, id }) }
    : { id: randomUUID(), old: null };
}

export async function entryTableOf(db: Db, { congressId, id }: Item) {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('congressId', '=', congressId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!session) {
    await rowOf(db, 'talks', { congressId, id });
  }
  return session ? 'sessions' : 'talks';
}

export const orNull = (text: string) => (text.trim() === '' ? null : text);
