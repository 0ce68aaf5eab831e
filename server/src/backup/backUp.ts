import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { create } from 'tar';
import type { Context } from '../context';
import { SQLITE_FILE } from '../database/sqlite';
import { uploadPath, UPLOADS_FOLDER } from '../files/uploads';
import { Refusal } from '../refusal';
import { copyTables, tablesInOrder } from './copyTables';
import { withSqliteIn, withStaging } from './staging';

/** A backup's database is SQLite on either engine, so it needs no pg_dump and restores to both. */
async function snapshot({ connection }: Context, folder: string) {
  if (connection.engine === 'sqlite') {
    await sql`vacuum into ${join(folder, SQLITE_FILE)}`.execute(
      connection.reader,
    );
    return;
  }
  await withSqliteIn(folder, copy =>
    copy.write(async ({ db }) =>
      copyTables(connection, db, await tablesInOrder(db)),
    ),
  );
}

/** Links the uploads at once, so that one deleted while the archive is written is still in it. */
async function holdUploads(context: Context, copy: Context) {
  const files = await copy.db.selectFrom('files').select('id').execute();
  const missing: string[] = [];
  await mkdir(join(copy.settings.dataDir, UPLOADS_FOLDER));
  for (const { id } of files) {
    const [from, to] = [uploadPath(context, id), uploadPath(copy, id)];
    if (existsSync(from)) {
      // Not every file system has links.
      await link(from, to).catch(() => copyFile(from, to));
    } else {
      missing.push(from);
    }
  }
  return { uploads: files.length - missing.length, missing };
}

/** Writes the database and uploads as of now into a gzipped tar file. Writers aren't held up. */
export async function backUp(context: Context, file: string) {
  const path = resolve(file);
  if (existsSync(path)) {
    throw new Refusal('invalid', `${path} exists already. Name a new file.`);
  }
  if (!existsSync(dirname(path))) {
    throw new Refusal('not_found', `There is no folder ${dirname(path)}.`);
  }
  const draft = `${path}.partial`;
  return withStaging(context, async folder => {
    await snapshot(context, folder);
    const held = await withSqliteIn(folder, copy => holdUploads(context, copy));
    await pipeline(
      create(
        { cwd: folder, gzip: { level: 1 }, portable: true, strict: true },
        [SQLITE_FILE, UPLOADS_FOLDER],
      ),
      // It holds the signing key and everyone's messages.
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, path);
    return held;
  }).finally(() => rm(draft, { force: true }));
}
