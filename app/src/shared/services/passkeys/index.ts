import { Passkey } from 'react-native-passkey';
import type { Passkeys } from './types';

const unlessCancelled = (failure: { error?: string }) =>
  failure.error === 'UserCancelled' ? null : Promise.reject(failure);

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => Passkey.create(options).catch(unlessCancelled),
  get: options => Passkey.get(options).catch(unlessCancelled),
};
