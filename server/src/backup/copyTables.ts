import { sql, type Kysely } from 'kysely';
import type { Connection, Db } from '../database/connection';

type Row = Record<string, unknown>;
type AnyTables = Record<string, Row>;

/** Few enough for a batch of programme parts to fit in memory. */
const BATCH = 200;

const untyped = (db: Db) => db as unknown as Kysely<AnyTables>;

/** The tables of a SQLite database, each after those it refers to. The migrations' own are left out. */
export async function tablesInOrder(sqlite: Db) {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select own.name, link."table" as parent
    from sqlite_schema as own left join pragma_foreign_key_list(own.name) as link
    where own.type = 'table' and own.name not like 'sqlite%' and own.name not like '%migration%'
  `.execute(sqlite);
  const seen = new Set<string>();
  const visit = (name: string | null): string[] => {
    if (name === null || seen.has(name)) {
      return [];
    }
    seen.add(name);
    const links = rows.filter(row => row.name === name);
    return [...links.flatMap(link => visit(link.parent)), name];
  };
  return rows.flatMap(row => visit(row.name));
}

async function* sqliteBatches(db: Db, table: string) {
  let batch: Row[] = [];
  for await (const row of untyped(db).selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === BATCH) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function* postgresBatches(db: Db, table: string) {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(
    db,
  );
  for (let more = true; more;) {
    const { rows } =
      await sql<Row>`fetch ${sql.lit(BATCH)} from copying`.execute(db);
    more = rows.length === BATCH;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

/** Replaces the rows of `tables` in the transaction `target` with one moment's state of `source`. */
export async function copyTables(
  source: Connection,
  target: Db,
  tables: string[],
) {
  async function copyFrom(db: Db, batches: typeof sqliteBatches) {
    for (const table of tables) {
      await untyped(target).deleteFrom(table).execute();
      for await (const rows of batches(db, table)) {
        if (rows.length > 0) {
          await untyped(target).insertInto(table).values(rows).execute();
        }
      }
    }
  }
  await (source.engine === 'postgres'
    ? source.reader
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(db => copyFrom(db, postgresBatches))
    : copyFrom(source.reader, sqliteBatches));
}
