import type { KeyValueStorage } from '../services/storage/types';
import { failToStore } from './userStorage';

export type SliceStorage = ReturnType<typeof createSliceStorage>;

/** The storage that redux-persist gets, which makes up for its habits after a failure. */
export function createSliceStorage(storage: KeyValueStorage) {
  const unread = new Set<string>();
  const unsaved = new Map<string, string>();

  async function setItem(key: string, value: string) {
    // After a failed read it would save the initial state over what is stored.
    if (unread.has(key)) {
      return;
    }
    unsaved.set(key, value);
    await storage.setItem(key, value).catch(failToStore);
    if (unsaved.get(key) === value) {
      unsaved.delete(key);
    }
  }

  return {
    getItem: (key: string) =>
      storage.getItem(key).catch(() => {
        unread.add(key);
        return null;
      }),
    setItem,
    removeItem: (key: string) => storage.removeMany([key]),
    /** It never repeats a failed write by itself. */
    saveAgain: () =>
      Promise.all([...unsaved].map(([key, value]) => setItem(key, value))),
  };
}
