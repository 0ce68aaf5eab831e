import { connectivity } from '../services/connectivity';
import { lock } from '../services/lock';
import { secureStore } from '../services/secureStore';
import { openSocket } from '../services/socket';
import { storage } from '../services/storage';
import { alertsDevice } from './alerts/device';
import { socialDevice } from './social/device';
import { createAppStore } from './store';

export const { store, persistor, api } = createAppStore({
  storage,
  secureStore,
  lock,
  openSocket,
  now: () => Date.now(),
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
  defaultServerUrl: connectivity.defaultServerUrl,
  ...alertsDevice,
  ...socialDevice,
});
