import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SecureStore } from './types';

const database = createAsyncStorage('congress-sign-in');
const KEY = 'signIn';

export const secureStore: SecureStore = {
  read: async () => JSON.parse((await database.getItem(KEY)) ?? 'null'),
  write: signIn => database.setItem(KEY, JSON.stringify(signIn)),
  clear: () => database.removeItem(KEY),
};
