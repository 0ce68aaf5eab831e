import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

/** A scratch folder on the data folder's disk, where uploads can be linked instead of copied. */
export async function withStaging<Result>(
  { settings }: Context,
  work: (folder: string) => Promise<Result>,
) {
  const folder = await mkdtemp(join(settings.dataDir, '.staging-'));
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
