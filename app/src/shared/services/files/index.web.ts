import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { objectStore } from '../indexedDb.web';
import { NoSpace, STALL_AFTER, type Download, type Files } from './types';

// IndexedDB, since the Cache API is missing on plain HTTP.
const inStore = objectStore('congress-files', 'files', { keyPath: 'name' });
const objectUrls = new Map<string, string>();

interface StoredFile {
  name: string;
  blob: Blob;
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
      await inStore('readwrite', store => store.put({ name, blob })).catch(
        (error: DOMException | null) => {
          throw error?.name === 'QuotaExceededError' ? new NoSpace() : error;
        },
      );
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
