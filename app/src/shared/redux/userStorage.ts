import type { Services } from './types';

const USERS = 'user/';
const SLICES = 'persist:';

/** What goes when the user changes: all but the device's language and server. */
export const isUserKey = (key: string) =>
  key.startsWith(USERS) ||
  (key.startsWith(SLICES) && key !== `${SLICES}preferences`);

/** Whose data the device holds. It goes with the app, unlike the iOS keychain. */
export const OWNER_KEY = 'owner';

/** The device couldn't save, most likely because it is full. */
export class StorageFailed extends Error {}

export function failToStore(cause: unknown): never {
  throw new StorageFailed(String(cause));
}

/** Null for a value that is missing or damaged. */
export function parseStored<Value>(text: string | null | undefined) {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export type UserStorage = ReturnType<typeof userStorage>;

/** Confirmed writes under the signed-in user's id, so that a late one never reaches the next user. */
export function userStorage({ storage, session }: Services) {
  const userId = session.userId();
  const root = `${USERS}${userId}/`;
  const keys = async (prefix: string) =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(root + prefix))
      .map(key => key.slice(root.length));
  const isCurrent = () => userId !== null && session.userId() === userId;

  async function writeTexts(entries: [key: string, text: string][]) {
    if (!isCurrent()) {
      throw new Error('The user changed.');
    }
    await storage
      .setMany(
        Object.fromEntries(entries.map(([key, text]) => [root + key, text])),
      )
      .catch(failToStore);
  }

  return {
    isCurrent,
    keys,
    writeTexts,
    readText: (key: string) => storage.getItem(root + key),
    read: async <Value>(key: string) =>
      parseStored<Value>(await storage.getItem(root + key)),
    readAll: async <Value>(prefix: string) =>
      (await storage.getAllUnder(root + prefix)).flatMap(
        text => parseStored<Value>(text) ?? [],
      ),
    write: (key: string, value: unknown) =>
      writeTexts([[key, JSON.stringify(value)]]),
    remove: (gone: string[]) =>
      storage.removeMany(gone.map(key => root + key)).catch(failToStore),
  };
}
