import { createQueueLock } from '../services/lock/queueLock';
import type { KeyValueStorage } from '../services/storage/types';
import { failToStore, isUserKey, OWNER_KEY } from './userStorage';

export type SliceStorage = ReturnType<typeof createSliceStorage>;

/** The storage that redux-persist gets, which makes up for its habits. */
export function createSliceStorage(
  storage: KeyValueStorage,
  signedInUser: () => string | null,
) {
  const unread = new Set<string>();
  const firstRead = new Map<string, string | null>();
  const unsaved = new Map<string, string>();
  // redux-persist awaits no write, and a phone may finish two in either order.
  const inTurn = createQueueLock();

  /** A tab whose user has signed out in another must not put that user's data back. */
  async function mayWrite(key: string) {
    const userId = signedInUser();
    return (
      !isUserKey(key) ||
      (userId !== null && userId === (await storage.getItem(OWNER_KEY)))
    );
  }

  const save = (key: string) =>
    inTurn(key, async () => {
      const value = unsaved.get(key);
      if (value !== undefined && (await mayWrite(key))) {
        await storage.setItem(key, value);
        if (unsaved.get(key) === value) {
          unsaved.delete(key);
        }
      }
    }).catch(failToStore);

  return {
    async getItem(key: string) {
      const value = await storage.getItem(key).catch(() => {
        unread.add(key);
        return null;
      });
      firstRead.set(key, value);
      return value;
    },
    async setItem(key: string, value: string) {
      // At each start it saves what it has just read, or the initial state if that read failed.
      const isUnchanged = firstRead.get(key) === value;
      firstRead.delete(key);
      if (!isUnchanged && !unread.has(key)) {
        unsaved.set(key, value);
        await save(key);
      }
    },
    removeItem: (key: string) => storage.removeMany([key]),
    /** It never repeats a failed write by itself. */
    saveAgain: () => Promise.all([...unsaved.keys()].map(save)),
    forgetUser() {
      firstRead.clear();
      for (const key of [...unread, ...unsaved.keys()].filter(isUserKey)) {
        unread.delete(key);
        unsaved.delete(key);
      }
    },
  };
}
