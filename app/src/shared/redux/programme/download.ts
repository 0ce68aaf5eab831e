import { inChunks } from '@congress/core/collections';
import {
  outlineFromParts,
  textsFromParts,
  type Manifest,
  type Part,
  type PartInfo,
} from '@congress/core/programme/parts';
import { indexProgramme } from '@congress/core/programme/programme';
import { BadAnswer, Refused } from '../../../network/errors';
import { commitWithChanges } from '../alerts/noteChanges';
import { downloadProgressed } from '../sync/slice';
import type { AppThunk } from '../types';
import { userStorage, type UserStorage } from '../userStorage';
import {
  checkedPart,
  loadOutline,
  manifestKey,
  outlinePartsOf,
  partKey,
  PROGRAMME_FORMAT,
  readPart,
  textPartsOf,
} from './load';
import { programmeLoaded, type LoadedProgramme } from './slice';

const PARTS_AT_ONCE = 4;

const textHashes = (manifest: Manifest) =>
  textPartsOf(manifest)
    .map(part => part.hash)
    .join();

const partKeysOf = (congressId: string, { parts }: Manifest) =>
  parts.map(part => partKey(congressId, part.hash));

/** A first download that was cut has its manifest before all of its texts. */
async function isWhole(
  disk: UserStorage,
  congressId: string,
  { manifest, needsRepair }: LoadedProgramme,
) {
  const stored = new Set(await disk.keys(partKey(congressId)));
  return (
    !needsRepair &&
    partKeysOf(congressId, manifest).every(key => stored.has(key))
  );
}

/** Parts first, the manifest last, and old parts go only then: a crash leaves one whole version. */
const install =
  (congressId: string, manifest: Manifest): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const disk = userStorage(services);
    const before = getState().programme[congressId];
    const progress = { done: 0, downloaded: 0, total: manifest.parts.length };

    async function download(info: PartInfo) {
      const text = await services.api.text('getPart', {
        params: { congressId, hash: info.hash },
      });
      const part = checkedPart(info, text);
      if (!part) {
        throw new BadAnswer('A part of the programme was cut or malformed.');
      }
      await disk.writeTexts([[partKey(congressId, info.hash), text]]);
      progress.downloaded++;
      return part;
    }

    async function obtain(infos: PartInfo[]) {
      const parts: Part[] = [];
      for (const batch of inChunks(infos, PARTS_AT_ONCE)) {
        // Every download ends before the lock is let go, failed or not.
        const outcomes = await Promise.allSettled(
          batch.map(async info => {
            const part = await readPart(disk, congressId, info);
            return part ?? download(info);
          }),
        );
        for (const outcome of outcomes) {
          if (outcome.status === 'rejected') {
            throw outcome.reason;
          }
          parts.push(outcome.value);
        }
        progress.done += batch.length;
        dispatch(downloadProgressed({ ...progress }));
      }
      return parts;
    }

    async function commit(loaded: LoadedProgramme) {
      const stored = JSON.stringify({ ...manifest, format: PROGRAMME_FORMAT });
      async function saveAndShow(entries: [string, string][] = []) {
        await disk.writeTexts([[manifestKey(congressId), stored], ...entries]);
        if (disk.isCurrent()) {
          dispatch(programmeLoaded({ congressId, loaded }));
        }
      }
      const { version } = manifest;
      await (before && before.manifest.version !== version
        ? dispatch(
            commitWithChanges(
              {
                congressId,
                version,
                before: before.programme,
                after: loaded.programme,
              },
              saveAndShow,
            ),
          )
        : saveAndShow());
    }

    const outline = outlineFromParts(await obtain(outlinePartsOf(manifest)));
    const programme = indexProgramme(outline);
    if (!before) {
      // With no older version to protect, the list shows while the texts follow.
      await commit({ manifest, programme, texts: null, needsRepair: true });
    }
    // Most updates leave the texts alone, which are megabytes to read and to prepare for search.
    const sameTexts =
      before &&
      textHashes(before.manifest) === textHashes(manifest) &&
      (await isWhole(disk, congressId, before)) &&
      before.texts;
    const texts =
      sameTexts || textsFromParts(await obtain(textPartsOf(manifest)));
    await commit({ manifest, programme, texts, needsRepair: false });

    const wanted = new Set(partKeysOf(congressId, manifest));
    const stored = await disk.keys(partKey(congressId));
    await disk.remove(stored.filter(key => !wanted.has(key)));
  };

export const syncProgramme =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) => {
    async function update() {
      const loaded = getState().programme[congressId];
      const isUsable =
        loaded && (await isWhole(userStorage(services), congressId, loaded));
      const reply = await services.api.call('getBundle', {
        params: { congressId },
        query: { since: isUsable ? loaded.manifest.version : undefined },
      });
      if (!reply.unchanged) {
        const { version, parts } = reply;
        await dispatch(install(congressId, { version, parts }));
      }
    }

    return services.lock(`programme/${congressId}`, async () => {
      await dispatch(loadOutline(congressId));
      await update().catch((error: unknown) => {
        // The server has replaced a part since it sent the manifest.
        if (error instanceof Refused && error.code === 'not_found') {
          return update();
        }
        throw error;
      });
    });
  };
