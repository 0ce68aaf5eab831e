import type {
  SavedSignIn,
  SecureStore,
} from '../../src/shared/services/secureStore/types';
import type { KeyValueStorage } from '../../src/shared/services/storage/types';

const LARGEST_READABLE = 2 * 1024 * 1024;

/** Like Android's, it writes a value over 2 MB and then can't read it. The hooks may throw. */
export function memoryStorage(
  values = new Map<string, string>(),
  beforeWrite: (keys: string[]) => void = () => {},
  beforeRead: (key: string) => void = () => {},
): KeyValueStorage {
  function read(key: string) {
    beforeRead(key);
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > LARGEST_READABLE) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }
  async function setMany(entries: Record<string, string>) {
    beforeWrite(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }
  return {
    getItem: async key => read(key),
    getAllUnder: async prefix =>
      [...values.keys()].filter(key => key.startsWith(prefix)).map(read),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    async removeMany(keys) {
      beforeWrite(keys);
      keys.forEach(key => values.delete(key));
    },
  };
}

export function memorySecureStore(): SecureStore {
  let saved: SavedSignIn | null = null;
  return {
    read: async () => saved,
    async write(signIn) {
      saved = signIn;
    },
    async clear() {
      saved = null;
    },
  };
}
