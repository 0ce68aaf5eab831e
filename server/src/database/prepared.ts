import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './connection';

/** Stored text never holds a NUL, so no constant of a query can be mistaken for one of these. */
const placeholder = (_argument: string, index: number) => `\0${index}`;

const statementNames = new Map<string, string>();

/** The name under which PostgreSQL may keep the plan of a `prepared` query. */
export const statementNameOf = (sql: string) => statementNames.get(sql);

/**
 * For reads that every device makes on every sync, where building the SQL costs more than running it.
 * `build` runs once, on placeholders: it may pass its arguments on as values, but not look at them.
 */
export function prepared<Args extends string[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
) {
  const compiled = new WeakMap<
    Db,
    { query: CompiledQuery<Row>; positions: number[] }
  >();

  function compile(db: Db, args: Args) {
    const placeholders = args.map(placeholder) as Args;
    const query = build(db, ...placeholders).compile();
    const positions = query.parameters.map(value =>
      placeholders.indexOf(value as string),
    );
    if (!statementNames.has(query.sql)) {
      statementNames.set(query.sql, `prepared_${statementNames.size}`);
    }
    compiled.set(db, { query, positions });
    return { query, positions };
  }

  return async (db: Db, ...args: Args) => {
    const { query, positions } = compiled.get(db) ?? compile(db, args);
    const parameters = positions.map(
      (position, index) => args[position] ?? query.parameters[index],
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
