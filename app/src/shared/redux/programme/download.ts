import { inChunks } from '@congress/core/collections';
import {
  outlineFromParts,
  textsFromParts,
  type Manifest,
  type Part,
  type PartInfo,
} from '@congress/core/programme/parts';
import { indexProgramme } from '@congress/core/programme/programme';
import { Refused, Unreachable } from '../../../network/errors';
import { programmeUpdated } from '../events';
import { downloadProgressed } from '../sync/slice';
import type { AppThunk } from '../types';
import { userStorage } from '../userStorage';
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
        throw new Unreachable('A part of the programme was cut or malformed.');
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
      await disk.write(manifestKey(congressId), {
        ...manifest,
        format: PROGRAMME_FORMAT,
      });
      if (!disk.isCurrent()) {
        return;
      }
      const shown = getState().programme[congressId];
      dispatch(programmeLoaded({ congressId, loaded }));
      if (shown?.manifest.version !== manifest.version) {
        dispatch(
          programmeUpdated({
            congressId,
            before: shown?.programme ?? null,
            after: loaded.programme,
          }),
        );
      }
    }

    const outline = outlineFromParts(await obtain(outlinePartsOf(manifest)));
    const programme = indexProgramme(outline);
    if (!before) {
      // With no older version to protect, the list shows while the texts follow.
      await commit({ manifest, programme, texts: null, needsRepair: true });
    }
    const textParts = await obtain(textPartsOf(manifest));
    // The same object spares the search from preparing the texts again.
    const sameTexts =
      before &&
      !before.needsRepair &&
      textHashes(before.manifest) === textHashes(manifest) &&
      before.texts;
    const texts = sameTexts || textsFromParts(textParts);
    await commit({ manifest, programme, texts, needsRepair: false });

    const wanted = new Set(
      manifest.parts.map(part => partKey(congressId, part.hash)),
    );
    const stored = await disk.keys(partKey(congressId));
    await disk.remove(stored.filter(key => !wanted.has(key)));
  };

export const syncProgramme =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { api, lock }) => {
    async function update() {
      const loaded = getState().programme[congressId];
      const reply = await api.call('getBundle', {
        params: { congressId },
        query: {
          since: loaded?.needsRepair ? undefined : loaded?.manifest.version,
        },
      });
      if (!reply.unchanged) {
        const { version, parts } = reply;
        await dispatch(install(congressId, { version, parts }));
      }
    }

    return lock(`programme/${congressId}`, async () => {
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
