import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import type { Context } from '../context';
import { Refusal } from '../refusal';

const DEMO_MARK = 'DEMO.txt';

export interface DataOptions {
  data: string;
}

export const dataOption = (folder = 'congress-data') =>
  new Option('--data <dir>', 'the folder for the database and uploads').default(
    folder,
  );

export const isDemoFolder = (folder: string) =>
  existsSync(join(folder, DEMO_MARK));

/** Marks a new or empty folder as the demo's, and refuses one that holds anything else. */
export async function claimDemoFolder(folder: string) {
  if (isDemoFolder(folder)) {
    return;
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new Refusal(
      'invalid',
      `The demo didn't create ${resolve(folder)}, so it won't write there. Choose a new folder with --data, or use "serve" for real data.`,
    );
  }
  await writeFile(
    join(folder, DEMO_MARK),
    'This folder belongs to "conference-congress demo". Its congresses and people are generated.\n',
  );
}

/** A demo folder never reaches a real database or real mailboxes. */
async function settingsFor(folder: string) {
  const { readSettings } = await import('../settings');
  return readSettings(
    folder,
    isDemoFolder(folder)
      ? { ...process.env, DATABASE_URL: '', SMTP_URL: '' }
      : process.env,
  );
}

async function hasDatabase(folder: string) {
  const { DATABASE_URL, dataDir } = await settingsFor(folder);
  const { SQLITE_FILE } = await import('../database/sqlite');
  return DATABASE_URL !== undefined || existsSync(join(dataDir, SQLITE_FILE));
}

/**
 * Opens the data folder for one command. Where it holds no database, `whenMissing` decides:
 * `pretend` works on an empty one that is thrown away, for a dry run.
 */
export async function withContext<Result>(
  { data }: DataOptions,
  work: (context: Context) => Promise<Result>,
  whenMissing: 'refuse' | 'create' | 'pretend' = 'refuse',
): Promise<Result> {
  if (whenMissing !== 'create' && !(await hasDatabase(data))) {
    if (whenMissing === 'refuse') {
      throw new Refusal(
        'not_found',
        `There is no database in ${resolve(data)}. Name the data folder with --data.`,
      );
    }
    const scratch = await mkdtemp(join(tmpdir(), 'congress-'));
    return withContext({ data: scratch }, work, 'create').finally(() =>
      rm(scratch, { recursive: true }),
    );
  }
  const { openContext } = await import('../context');
  const context = await openContext(await settingsFor(data));
  return work(context).finally(context.close);
}
