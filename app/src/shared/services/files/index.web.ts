import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { NoSpace, STALL_AFTER, type Download, type Files } from './types';

const STORE = 'files';
const objectUrls = new Map<string, string>();
let database: Promise<IDBDatabase> | undefined;

// IndexedDB, since the Cache API is missing on plain HTTP.
const open = () =>
  (database ??= new Promise((resolve, reject) => {
    const request = indexedDB.open('congress-files');
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE, { keyPath: 'name' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  }));

interface StoredFile {
  name: string;
  blob: Blob;
}

async function inStore<Result>(
  mode: IDBTransactionMode,
  act: (store: IDBObjectStore) => IDBRequest,
) {
  const transaction = (await open()).transaction(STORE, mode);
  const request = act(transaction.objectStore(STORE));
  return new Promise<Result>((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () =>
      reject(
        transaction.error?.name === 'QuotaExceededError'
          ? new NoSpace()
          : transaction.error,
      );
  });
}

const read = async (name: string) =>
  (await inStore<StoredFile>('readonly', store => store.get(name))).blob;

async function fetchBlob({ url, headers }: Download) {
  const abort = new AbortController();
  const watch = () => setTimeout(() => abort.abort(), STALL_AFTER);
  let stall = watch();
  try {
    const reply = await fetch(url, {
      headers,
      signal: abort.signal,
      cache: 'no-store',
    });
    if (!reply.headers.has(SERVER_TIME_HEADER)) {
      throw new Error("The reply isn't the server's.");
    }
    const body = reply.body?.pipeThrough(
      new TransformStream({
        transform(chunk, output) {
          clearTimeout(stall);
          stall = watch();
          output.enqueue(chunk);
        },
      }),
    );
    const blob = await new Response(body, { headers: reply.headers }).blob();
    return { status: reply.status, blob };
  } finally {
    clearTimeout(stall);
  }
}

export const files: Files = {
  async list() {
    const all = await inStore<StoredFile[]>('readonly', store =>
      store.getAll(),
    );
    return Object.fromEntries(all.map(({ name, blob }) => [name, blob.size]));
  },
  async size(name) {
    const file = await inStore<StoredFile | undefined>('readonly', store =>
      store.get(name),
    );
    return file?.blob.size ?? null;
  },
  async download(name, request) {
    const { status, blob } = await fetchBlob(request);
    if (status === 200) {
      await inStore('readwrite', store => store.put({ name, blob }));
    }
    return status;
  },
  async uri(name) {
    const blob = await read(name);
    const url = objectUrls.get(name) ?? URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
  },
  async base64(name, range) {
    const reader = new FileReader();
    reader.readAsDataURL((await read(name)).slice(...(range ?? [])));
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
      reader.onerror = () => reject(reader.error);
    });
  },
  async remove(name) {
    await inStore('readwrite', store => store.delete(name));
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
};
