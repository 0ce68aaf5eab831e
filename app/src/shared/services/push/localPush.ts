import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../storage/types';
import type { LocalPushChannel } from './types';

const TOKEN_KEY = 'pushToken';

export function createLocalPush(
  platform: LocalPushChannel['platform'],
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
): LocalPushChannel {
  const listeners: LocalPushChannel['deliver'][] = [];
  return {
    platform,
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? nanoid();
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage: listener => void listeners.push(listener),
    deliver: event => listeners.forEach(listener => listener(event)),
  };
}
