import { existsSync } from 'node:fs';
import { cp, mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { SECOND } from '@congress/core/time/zone';
import type { Context, Transaction } from '../context';
import type { Db } from '../database/connection';
import { SQLITE_FILE } from '../database/sqlite';
import { UPLOADS_FOLDER } from '../files/uploads';
import { Refusal } from '../refusal';
import { copyTables, tablesInOrder } from './copyTables';
import { withSqliteIn, withStaging } from './staging';

const LEAST_SKIP = 1000;

async function refuseUnlessEmpty(db: Db) {
  for (const table of ['congresses', 'users'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Refusal(
        'invalid',
        `This database holds ${table} already, and a restore overwrites nothing. Use a new folder with --data, or an empty database in DATABASE_URL.`,
      );
    }
  }
}

async function unpack(file: string, folder: string) {
  const unusable = (cause: string) =>
    new Refusal('invalid', `${file} isn't a whole backup: ${cause}.`);
  await mkdir(join(folder, UPLOADS_FOLDER));
  try {
    extract({
      file,
      cwd: folder,
      // Otherwise it goes on writing after it has failed, while the folder is being removed.
      sync: true,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
  } catch (error) {
    throw error instanceof Error && !('syscall' in error)
      ? unusable(error.message)
      : error;
  }
  if (!existsSync(join(folder, SQLITE_FILE))) {
    throw unusable('it holds no database');
  }
}

/**
 * Devices may hold programme versions from after the backup, and would take a number that is given out
 * again for their own. So versions skip one number for each second that has passed.
 */
const skipLostVersions = ({ db, now }: Transaction, takenAt: number) =>
  db
    .updateTable('congresses')
    .set(row => ({
      programmeVersion: row(
        'programmeVersion',
        '+',
        LEAST_SKIP + Math.max(0, Math.round((now - takenAt) / SECOND)),
      ),
    }))
    .execute();

/** Fills an empty database, on either engine, from a backup. Its tables arrive all or not at all. */
export const restore = (context: Context, file: string) =>
  withStaging(context, async folder => {
    await unpack(file, folder);
    const { mtimeMs: takenAt } = await stat(join(folder, SQLITE_FILE));
    await withSqliteIn(folder, backup =>
      context.write(async transaction => {
        const { db } = transaction;
        await refuseUnlessEmpty(db);
        await cp(
          join(folder, UPLOADS_FOLDER),
          join(context.settings.dataDir, UPLOADS_FOLDER),
          { recursive: true },
        );
        await copyTables(backup.connection, db, await tablesInOrder(backup.db));
        await skipLostVersions(transaction, takenAt);
      }),
    );
  });
