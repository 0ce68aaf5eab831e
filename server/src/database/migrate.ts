import { Migrator } from 'kysely';
import { Refusal } from '../refusal';
import { columnTypes } from './columns';
import type { Connection } from './connection';
import { createAccounts } from './migrations/001-accounts';
import { createProgramme } from './migrations/002-programme';
import { createSocial } from './migrations/003-social';
import { createAssistant } from './migrations/004-assistant';
import { createPasskeys } from './migrations/005-passkeys';

/** A released migration never changes; add the next number instead. */
const MIGRATIONS = {
  '001-accounts': createAccounts,
  '002-programme': createProgramme,
  '003-social': createSocial,
  '004-assistant': createAssistant,
  '005-passkeys': createPasskeys,
};
const LEDGER = 'migrations';

async function appliedNames({ reader }: Connection) {
  const tables = await reader.introspection.getTables();
  if (!tables.some(table => table.name === LEDGER)) {
    return [];
  }
  const rows = await reader
    .withTables<{ [LEDGER]: { name: string } }>()
    .selectFrom(LEDGER)
    .select('name')
    .execute();
  return rows.map(row => row.name);
}

export async function migrate(connection: Connection) {
  const applied = await appliedNames(connection);
  const unknown = applied.find(name => !(name in MIGRATIONS));
  if (unknown) {
    throw new Refusal(
      'invalid',
      `This database is from a newer release (it has migration ${unknown}). Upgrade conference-congress to open it.`,
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) {
    return;
  }
  const types = columnTypes(connection.engine);
  const migrator = new Migrator({
    db: connection.writer,
    migrationTableName: LEDGER,
    provider: {
      getMigrations: async () =>
        Object.fromEntries(
          Object.entries(MIGRATIONS).map(([name, up]) => [
            name,
            { up: db => up(db, types) },
          ]),
        ),
    },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
