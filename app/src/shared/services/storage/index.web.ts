import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { objectStore } from '../indexedDb.web';
import type { KeyValueStorage } from './types';

const NAME = 'congress';
/** Where AsyncStorage keeps its values. It has no way to read many in one request. */
const inStore = objectStore(NAME, 'entries');

// A named storage is IndexedDB. The default export would be localStorage, which loses large values.
export const storage: KeyValueStorage = Object.assign(
  createAsyncStorage(NAME),
  {
    getAllUnder: (prefix: string) =>
      inStore<string[]>('readonly', store =>
        store.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
      ),
  },
);
