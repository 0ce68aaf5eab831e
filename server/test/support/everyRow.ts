import type { Context } from '../../src/context';

/** The whole database, to compare with itself later or with a copy. */
export async function everyRow({ db }: Pick<Context, 'db'>) {
  const rows: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (!name.includes('migration')) {
      const table = await db
        .selectFrom(name as 'users')
        .selectAll()
        .execute();
      rows[name] = table.map(row => JSON.stringify(row)).sort();
    }
  }
  return rows;
}
