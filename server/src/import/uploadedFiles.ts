import { randomUUID } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { ImportState } from '@congress/core/contract/imports';
import { LIMITS } from '@congress/core/limits';
import { DAY, SECOND } from '@congress/core/time/zone';
import type { Context } from '../context';
import { receiveFile } from '../files/uploads';
import { found } from '../refusal';
import { interrupted } from './refusals';
import { refusedWith } from './runInChild';

// An upload's state is a file beside it: every server process can read that, and an import that holds
// SQLite's write lock can still report its progress.

const HEARTBEAT = 5 * SECOND;
/** A run that has been silent for this long died with its server. */
const LONGEST_SILENCE = 6 * HEARTBEAT;

interface UploadKey {
  congressId: string;
  importId: string;
}

const rootOf = ({ settings }: Context) => join(settings.dataDir, 'imports');
const folderOf = (context: Context, { congressId, importId }: UploadKey) =>
  join(rootOf(context), `${congressId}.${importId}`);

export const programmePath = (context: Context, key: UploadKey) =>
  join(folderOf(context, key), 'programme');

/** Synchronous, so that states are saved in the order in which they arise. */
function saveState(context: Context, key: UploadKey, state: ImportState) {
  const path = join(folderOf(context, key), 'state.json');
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, JSON.stringify({ state, savedAt: context.now() }));
  renameSync(draft, path);
}

/** Saves a run's states, and saves the latest again and again until the run ends. */
export function progressSaver(context: Context, key: UploadKey) {
  let heartbeat: NodeJS.Timeout | undefined;
  return function save(state: ImportState) {
    clearTimeout(heartbeat);
    saveState(context, key, state);
    if (state.status === 'running') {
      // On a full disk the run falls silent, which is better than ending the server.
      heartbeat = setTimeout(
        () =>
          Promise.resolve(state)
            .then(save)
            .catch(() => {}),
        HEARTBEAT,
      ).unref();
    }
  };
}

export async function readState(context: Context, key: UploadKey) {
  const json = await readFile(
    join(folderOf(context, key), 'state.json'),
    'utf8',
  ).catch(() => null);
  const { state, savedAt } = JSON.parse(found(json, 'uploaded file')) as {
    state: ImportState;
    savedAt: number;
  };
  const abandoned =
    state.status === 'running' && context.now() - savedAt > LONGEST_SILENCE;
  return abandoned ? refusedWith(interrupted()) : state;
}

export async function receiveProgramme(
  context: Context,
  congressId: string,
  upload: Readable,
) {
  const key = { congressId, importId: randomUUID() };
  try {
    await receiveFile(upload, programmePath(context, key), LIMITS.csvBytes);
    saveState(context, key, { status: 'uploaded' });
  } catch (error) {
    await rm(folderOf(context, key), { recursive: true, force: true });
    throw error;
  }
  return key.importId;
}

export async function dropOldUploads(context: Context) {
  for (const name of await readdir(rootOf(context)).catch(() => [])) {
    const folder = join(rootOf(context), name);
    if (context.now() - (await stat(folder)).mtimeMs > DAY) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
