import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

const database = createAsyncStorage('congress');

export const storage: KeyValueStorage = Object.assign(database, {
  async getAllUnder(prefix: string) {
    const keys = await database.getAllKeys();
    return Object.values(
      await database.getMany(keys.filter(key => key.startsWith(prefix))),
    );
  },
});
