import {
  outlineFromParts,
  readPartName,
  textsFromParts,
  type Manifest,
  type Part,
  type PartInfo,
} from '@congress/core/programme/parts';
import { indexProgramme } from '@congress/core/programme/programme';
import type { AppThunk } from '../types';
import { parseStored, userStorage, type UserStorage } from '../userStorage';
import { programmeLoaded } from './slice';

/** Raise it when parts change shape: programmes are then downloaded again, and all else stays. */
export const PROGRAMME_FORMAT = 1;

export interface StoredManifest extends Manifest {
  format: number;
}

const MANIFESTS = 'manifest/';
export const manifestKey = (congressId: string) => MANIFESTS + congressId;
export const partKey = (congressId: string, hash = '') =>
  `part/${congressId}/${hash}`;

export const storedCongressIds = async (disk: UserStorage) =>
  (await disk.keys(MANIFESTS)).map(key => key.slice(MANIFESTS.length));

const isText = (part: PartInfo) => readPartName(part.name).kind === 'texts';
export const textPartsOf = ({ parts }: Manifest) => parts.filter(isText);
export const outlinePartsOf = ({ parts }: Manifest) =>
  parts.filter(part => !isText(part));

export function checkedPart(info: PartInfo, text: string | null): Part | null {
  const content = text?.length === info.length && parseStored(text);
  return content ? { name: info.name, content } : null;
}

/** Null when the part is missing, unreadable or damaged. */
export const readPart = (
  disk: UserStorage,
  congressId: string,
  info: PartInfo,
) =>
  disk.readText(partKey(congressId, info.hash)).then(
    text => checkedPart(info, text),
    () => null,
  );

async function readParts(disk: UserStorage, id: string, infos: PartInfo[]) {
  const parts = await Promise.all(infos.map(info => readPart(disk, id, info)));
  return parts.filter(part => part !== null);
}

/** Brings a stored programme into memory, if it is whole. Otherwise the next sync repairs it. */
export const loadOutline =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const disk = userStorage(services);
    const isWanted = () =>
      disk.isCurrent() && !getState().programme[congressId];
    const manifest =
      isWanted() &&
      (await disk
        .read<StoredManifest>(manifestKey(congressId))
        .catch(() => null));
    if (!manifest || manifest.format !== PROGRAMME_FORMAT) {
      return;
    }
    const infos = outlinePartsOf(manifest);
    const parts = await readParts(disk, congressId, infos);
    if (parts.length === infos.length && isWanted()) {
      const programme = indexProgramme(outlineFromParts(parts));
      const loaded = { manifest, programme, texts: null, needsRepair: false };
      dispatch(programmeLoaded({ congressId, loaded }));
    }
  };

export const loadTexts =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const outline = getState().programme[congressId];
    if (!outline || outline.texts) {
      return;
    }
    const infos = textPartsOf(outline.manifest);
    const parts = await readParts(userStorage(services), congressId, infos);
    if (getState().programme[congressId] === outline) {
      const texts = textsFromParts(parts);
      const needsRepair = parts.length < infos.length;
      const loaded = { ...outline, texts, needsRepair };
      dispatch(programmeLoaded({ congressId, loaded }));
    }
  };
