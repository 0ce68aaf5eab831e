import { sql, type Compilable, type CompiledQuery } from 'kysely';
import type { Db } from './connection';

/** Stored text never holds a NUL, so no constant of a query can be mistaken for one of these. */
const placeholder = (_argument: unknown, index: number) => `\0${index}`;

const dialects = new WeakMap<Db, string>();

/** The engines write a parameter differently, which tells them apart inside a transaction too. */
function dialectOf(db: Db) {
  const dialect = dialects.get(db) ?? sql`${0}`.compile(db).sql;
  dialects.set(db, dialect);
  return dialect;
}

const statementNames = new Map<string, string>();

/** The name under which PostgreSQL may keep the plan of a `prepared` query. */
export const statementNameOf = (text: string) => statementNames.get(text);

/**
 * For the queries of every sync and every message, where building the SQL costs more than running it.
 * `build` runs once, on placeholders: it may pass its arguments on as values, but not look at them.
 */
export function prepared<Args extends (string | number)[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
) {
  const compiled = new Map<
    string,
    { query: CompiledQuery<Row>; positions: number[] }
  >();

  function compile(db: Db, args: Args) {
    const placeholders = args.map(placeholder);
    const query = build(db, ...(placeholders as Args)).compile();
    const positions = query.parameters.map(value =>
      placeholders.indexOf(value as string),
    );
    if (!statementNames.has(query.sql)) {
      statementNames.set(query.sql, `prepared_${statementNames.size}`);
    }
    compiled.set(dialectOf(db), { query, positions });
    return { query, positions };
  }

  return async (db: Db, ...args: Args) => {
    const { query, positions } =
      compiled.get(dialectOf(db)) ?? compile(db, args);
    const parameters = positions.map(
      (position, index) => args[position] ?? query.parameters[index],
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
