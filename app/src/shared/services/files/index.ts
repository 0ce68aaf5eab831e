import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { NoSpace, STALL_AFTER, type Download, type Files } from './types';

const { fs } = BlobUtil;
const PARTIAL = '.partial';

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

export const files: Files = {
  async list() {
    await folderIsReady();
    return Object.fromEntries(
      (await fs.lstat(folder()))
        .filter(file => !file.filename.endsWith(PARTIAL))
        .map(file => [file.filename, Number(file.size)]),
    );
  },
  async download(name, request) {
    await folderIsReady();
    // blob-util saves any reply's body, and leaves what it got of a cut one.
    const partial = pathOf(name + PARTIAL);
    try {
      const { status, headers } = await fetchTo(partial, request);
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
  base64: name => fs.readFile(pathOf(name), 'base64'),
  remove: name => fs.unlink(pathOf(name)),
};
