import type { Insertable, InsertObject } from 'kysely';
import { inChunks } from '@congress/core/collections';
import type { Db, Tables } from './connection';

/** Keeps each statement well under both engines' limits on parameters. */
export const ROWS_A_STATEMENT = 500;

export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
) {
  for (const chunk of inChunks(rows, ROWS_A_STATEMENT)) {
    await db
      .insertInto(table)
      .values(chunk as InsertObject<Tables, Table>[])
      .execute();
  }
}
