import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from './types';

const service = 'org.conferencecongress.sign-in';

export const secureStore: SecureStore = {
  async read() {
    const saved = await getGenericPassword({ service });
    return saved
      ? { userId: saved.username, refreshToken: saved.password }
      : null;
  },
  async write({ userId, refreshToken }) {
    const isSaved = await setGenericPassword(userId, refreshToken, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!isSaved) {
      throw new Error('The keystore refused the sign-in.');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
