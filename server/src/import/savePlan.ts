import type { Insertable, UpdateObject } from 'kysely';
import { byId, inChunks } from '@congress/core/collections';
import type { Touched } from '../bundle/publish';
import type { Db, Tables } from '../database/connection';
import { insertAll, ROWS_A_STATEMENT } from '../database/insertAll';
import { differs } from './plan/merge';
import type { Plan } from './plan/planImport';
import type { ImportedTable, Rows } from './plan/stored';

type Row = Rows[ImportedTable][number];

async function replaceAll(db: Db, table: ImportedTable, rows: Row[]) {
  for (const chunk of inChunks(rows, ROWS_A_STATEMENT)) {
    await db
      .insertInto(table)
      .values(chunk as Insertable<Tables['rooms']>[])
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(
          ({ ref }) =>
            Object.fromEntries(
              Object.keys(chunk[0] ?? {})
                .filter(column => column !== 'id')
                .map(column => [column, ref(`excluded.${column as 'id'}`)]),
            ) as UpdateObject<Tables, 'rooms'>,
        ),
      )
      .execute();
  }
}

/** Writes the rows that differ, and answers the ids of those whose parts need rebuilding. */
async function saveTable(db: Db, table: ImportedTable, plan: Plan) {
  const left = byId<Row>(plan.before[table]);
  const added: Row[] = [];
  const updated: Row[] = [];
  const touched: string[] = [];
  for (const row of plan.after[table]) {
    const old = left.get(row.id);
    left.delete(row.id);
    const edited = !old || differs(old, row);
    const reordered =
      old &&
      'position' in old &&
      'position' in row &&
      old.position !== row.position;
    if (edited || reordered) {
      touched.push(row.id);
    }
    if (edited || reordered || old.imported !== row.imported) {
      (old ? updated : added).push(
        edited && 'revision' in row
          ? { ...row, revision: row.revision + 1 }
          : row,
      );
    }
  }
  await insertAll(db, table, added);
  await replaceAll(db, table, updated);
  for (const ids of inChunks([...left.keys()], ROWS_A_STATEMENT)) {
    await db.deleteFrom(table).where('id', 'in', ids).execute();
  }
  return touched.concat([...left.keys()]);
}

export async function savePlan(db: Db, plan: Plan): Promise<Touched> {
  await saveTable(db, 'rooms', plan);
  return {
    speakers: await saveTable(db, 'speakers', plan),
    sessions: await saveTable(db, 'sessions', plan),
    talks: await saveTable(db, 'talks', plan),
  };
}
