import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

/** SQLite on a phone and IndexedDB in a browser, where the default export would be localStorage. */
export const storage: KeyValueStorage = createAsyncStorage('congress');
