import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { createApiClient, type ApiClient } from '../../network/apiClient';
import { createLiveSocket } from '../../network/liveSocket';
import { createServerClock } from '../../network/serverClock';
import { createSession } from '../../network/session';
import { createTransport } from '../../network/transport';
import { selectServerUrl, sessionEnded } from './account/slices';
import { alertsExtension } from './alerts';
import { createCoalescer } from './coalesce';
import { socketEventReceived } from './events';
import { createRootReducer } from './rootReducer';
import { createSliceStorage } from './sliceStorage';
import { socialExtension } from './social';
import { restore } from './startUp';
import { followOtherTabs, listenForSync } from './sync/listeners';
import {
  reachabilityChanged,
  selectOffline,
  storageFailed,
} from './sync/slice';
import type { AppDispatch, Device, RootState, Services } from './types';

function createServices(
  device: Device,
  dispatch: AppDispatch,
  getState: () => RootState,
): Omit<Services, keyof Device | 'sliceStorage' | 'saveSlices'> {
  const serverUrl = () => selectServerUrl(getState());
  const clock = createServerClock(device.now);
  const transport = createTransport({
    serverUrl,
    clock,
    adapter: device.httpAdapter,
    onReachable(isReachable) {
      if (selectOffline(getState()) === isReachable) {
        dispatch(reachabilityChanged(isReachable));
      }
    },
  });
  const session = createSession({
    ...device,
    clock,
    trade: refreshToken =>
      api.call('refreshTokens', { body: { refreshToken } }),
    onEnded() {
      socket.stop();
      dispatch(sessionEnded());
    },
  });
  const api: ApiClient = createApiClient(transport, session, serverUrl);
  const socket = createLiveSocket({
    openSocket: device.openSocket,
    session,
    serverUrl,
    onEvent: event => dispatch(socketEventReceived(event)),
  });
  return {
    api,
    socket,
    session,
    serverClock: clock,
    extensions: [alertsExtension, socialExtension],
    coalesce: createCoalescer(),
  };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];

/** Builds the store and reads what the first screen needs. `goOnline` does the rest. */
export function createAppStore(device: Device) {
  const sliceStorage = createSliceStorage(device.storage, (): string | null =>
    services.session.userId(),
  );
  // The store and its services need each other, so these are completed below.
  const services = { ...device, sliceStorage } as Services;
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const store = configureStore({
    reducer: createRootReducer(sliceStorage, (): void => {
      store.dispatch(storageFailed());
    }),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both would walk the whole programme on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  Object.assign(
    services,
    createServices(device, store.dispatch, store.getState),
  );
  listenForSync(listeners.startListening);
  store.dispatch(followOtherTabs());
  services.extensions.forEach(({ listen }) =>
    listen?.(listeners.startListening),
  );

  let persistor!: Persistor;
  const ready = new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  }).then(() => store.dispatch(restore()));
  services.saveSlices = () => persistor.flush().then(sliceStorage.saveAgain);

  return {
    store,
    persistor,
    api: services.api,
    ready,
    stop() {
      services.socket.stop();
      listeners.clearListeners();
    },
  };
}
