import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  NoSpace,
  STALL_AFTER,
  type ByteRange,
  type Download,
  type Files,
} from './types';

const { fs } = BlobUtil;
const PARTIAL = '.partial';
const PROBE_BYTES = 64 * 1024;

// Not the cache folder, which the system empties. iOS moves this one at each update.
const folder = () => `${fs.dirs.DocumentDir}/files`;
const pathOf = (name: string) => `${folder()}/${name}`;

async function prepareFolder() {
  if (await fs.exists(folder())) {
    const cut = (await fs.ls(folder())).filter(name => name.endsWith(PARTIAL));
    await Promise.all(cut.map(name => fs.unlink(pathOf(name))));
    return;
  }
  await fs.mkdir(folder());
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(folder());
  }
}

let prepared: Promise<void> | null = null;
const folderIsReady = () =>
  (prepared ??= prepareFolder().catch(error => {
    prepared = null;
    throw error;
  }));

/** blob-util has no read timeout on Android, so a stalled download is cancelled here. */
async function fetchTo(path: string, { url, headers }: Download) {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  const watch = () => setTimeout(() => task.cancel(), STALL_AFTER);
  let stall = watch();
  task.progress(() => {
    clearTimeout(stall);
    stall = watch();
  });
  try {
    const info = (await task).info();
    return { status: info.status, headers: new Headers(info.headers) };
  } finally {
    clearTimeout(stall);
  }
}

/** On Android blob-util reports a full disk as it does a lost connection. */
const canGrow = async (path: string) =>
  !(await fs.exists(path)) ||
  fs.appendFile(path, ' '.repeat(PROBE_BYTES), 'utf8').then(
    () => true,
    () => false,
  );

let slices = 0;

/** blob-util reads a range only by copying it to a file of its own. */
async function readRange(name: string, [start, end]: ByteRange) {
  const slice = pathOf(`slice-${slices++}${PARTIAL}`);
  await folderIsReady();
  await fs.slice(pathOf(name), slice, start, end);
  return fs.readFile(slice, 'base64').finally(() => fs.unlink(slice));
}

export const files: Files = {
  async list() {
    await folderIsReady();
    return Object.fromEntries(
      (await fs.lstat(folder()))
        .filter(file => !file.filename.endsWith(PARTIAL))
        .map(file => [file.filename, Number(file.size)]),
    );
  },
  size: async name =>
    (await fs.exists(pathOf(name))) ? (await fs.stat(pathOf(name))).size : null,
  async download(name, request) {
    await folderIsReady();
    // blob-util saves any reply's body, and leaves what it got of a cut one.
    const partial = pathOf(name + PARTIAL);
    try {
      const { status, headers } = await fetchTo(partial, request).catch(
        async (error: unknown) => {
          throw (await canGrow(partial)) ? error : new NoSpace();
        },
      );
      if (!headers.has(SERVER_TIME_HEADER)) {
        throw new Error("The reply isn't the server's.");
      }
      if (status === 200) {
        // The transfer ended well, so a short file means that writing it failed.
        const { size } = await fs.stat(partial);
        if (size < Number(headers.get('content-length'))) {
          throw new NoSpace();
        }
        await fs.mv(partial, pathOf(name));
      }
      return status;
    } finally {
      if (await fs.exists(partial)) {
        await fs.unlink(partial);
      }
    }
  },
  uri: async name => `file://${pathOf(name)}`,
  base64: (name, range) =>
    range ? readRange(name, range) : fs.readFile(pathOf(name), 'base64'),
  remove: name => fs.unlink(pathOf(name)),
};
