import type { Tabs } from './types';

const channel = new BroadcastChannel('congress');

export const tabs: Tabs = {
  tell: news => channel.postMessage(news),
  listen: listener =>
    channel.addEventListener('message', ({ data }) => listener(data)),
  // Not the current address, which may name the last user's chat.
  reload: () => window.location.replace('/app/'),
};
