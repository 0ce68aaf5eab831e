import { connectivity } from '../services/connectivity';
import { files } from '../services/files';
import { lock } from '../services/lock';
import { notifications } from '../services/notifications';
import { secureStore } from '../services/secureStore';
import { openSocket } from '../services/socket';
import { storage } from '../services/storage';
import { tabs } from '../services/tabs';
import { socialDevice } from './social/device';
import { createAppStore } from './store';

export const { store, persistor, api, stop } = createAppStore({
  storage,
  secureStore,
  lock,
  tabs,
  openSocket,
  now: () => Date.now(),
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
  defaultServerUrl: connectivity.defaultServerUrl,
  notifications,
  files,
  ...socialDevice,
});
