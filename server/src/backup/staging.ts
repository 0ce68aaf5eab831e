import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@congress/core/time/zone';
import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

const PREFIX = '.staging-';

/** A killed backup leaves a copy of the database behind, and with it accounts that are deleted later. */
async function dropAbandoned({ settings, now }: Context) {
  const names = await readdir(settings.dataDir);
  for (const name of names.filter(each => each.startsWith(PREFIX))) {
    const folder = join(settings.dataDir, name);
    const stats = await stat(folder).catch(() => null);
    if (stats && now() - stats.mtimeMs > DAY) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}

/** A scratch folder on the data folder's disk, where uploads can be linked instead of copied. */
export async function withStaging<Result>(
  context: Context,
  work: (folder: string) => Promise<Result>,
) {
  await dropAbandoned(context);
  const folder = await mkdtemp(join(context.settings.dataDir, PREFIX));
  return work(folder).finally(() =>
    rm(folder, { recursive: true, force: true }),
  );
}

/** Opens a folder as a SQLite data folder, whatever the environment says. */
export async function withSqliteIn<Result>(
  folder: string,
  work: (context: Context) => Promise<Result>,
) {
  const context = await openContext(readSettings(folder, {}));
  return work(context).finally(context.close);
}
