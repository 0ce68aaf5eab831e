import axios, { type AxiosAdapter } from 'axios';
import { WebSocket } from 'ws';
import type { Tokens } from '@congress/core/contract/accounts';
import { signIn } from '../../app/src/shared/redux/account';
import { openCongress } from '../../app/src/shared/redux/congresses';
import { goOnline } from '../../app/src/shared/redux/startUp';
import { createAppStore } from '../../app/src/shared/redux/store';
import { reconnect, syncNow } from '../../app/src/shared/redux/sync';
import type { AppDispatch } from '../../app/src/shared/redux/types';
import { createQueueLock } from '../../app/src/shared/services/lock/queueLock';
import type { OpenSocket } from '../../app/src/shared/services/socket/types';
import { tabs } from '../../app/src/shared/services/tabs';
import { memoryFiles } from '../../app/test/support/memoryFiles';
import { memoryNotifications } from '../../app/test/support/memoryNotifications';
import {
  memorySecureStore,
  memoryStorage,
} from '../../app/test/support/memoryStorage';
import { createSocialDevice } from '../../app/test/support/socialDevice';
import type { TestServer } from '../../server/test/support/testServer';

export type HeadlessDevice = Awaited<ReturnType<typeof headlessDevice>>;

interface Options {
  /** Signs this user in. */
  user?: Tokens;
  /** Opens and syncs this congress. */
  congressId?: string;
  /** The storage of another tab of the same browser. */
  disk?: Map<string, string>;
  /** False leaves the socket out, so that only the test starts syncs. */
  live?: boolean;
}

interface Faults {
  /** Stands between the app and the network. */
  request?(
    config: Parameters<AxiosAdapter>[0],
    send: AxiosAdapter,
  ): ReturnType<AxiosAdapter>;
  /** Runs before each write to storage or the keystore, and may throw. */
  write?(keys: string[]): void;
  /** Runs before each read from storage, and may throw. */
  read?(key: string): void;
}

const http = axios.getAdapter('http');
const send: AxiosAdapter = config => http({ ...config, proxy: false });

/** The app's real store in Node, with in-memory services. Its clock starts as the server's. */
export async function headlessDevice(
  server: TestServer,
  { user, congressId, disk = new Map(), live = true }: Options = {},
) {
  const secureStore = memorySecureStore();
  const faults: Faults = {};
  const sockets = new Set<WebSocket>();
  let skew = 0;
  let isOnline = true;
  const now = () => server.context.now() + skew;
  const services = {
    notifications: memoryNotifications(),
    files: memoryFiles(),
    ...createSocialDevice(now),
  };

  const openSocket: OpenSocket = (url, protocols, { onFrame, onClose }) => {
    if (!live || !isOnline) {
      throw new Error('No network.');
    }
    const socket = new WebSocket(url, protocols)
      .on('message', frame => onFrame(String(frame)))
      .on('error', () => {})
      .on('close', code => sockets.delete(socket) && onClose(code));
    sockets.add(socket);
    return socket;
  };

  function launch() {
    let isAlive = true;
    function check(condition: boolean) {
      if (!isAlive || !condition) {
        throw new Error('No network, or the app was killed.');
      }
    }
    function beforeWrite(keys: string[]) {
      check(true);
      faults.write?.(keys);
    }
    const storage = memoryStorage(disk, beforeWrite, key => faults.read?.(key));
    const launched = createAppStore({
      ...services,
      notifications: new Proxy(services.notifications, {
        get(system, name) {
          check(true);
          return Reflect.get(system, name);
        },
      }),
      storage: {
        ...storage,
        // redux-persist's timers outlive a kill, and it would report each failure.
        setItem: async (key, value) =>
          isAlive ? storage.setItem(key, value) : undefined,
      },
      secureStore: {
        ...secureStore,
        async write(saved) {
          beforeWrite(['keystore']);
          await secureStore.write(saved);
        },
      },
      lock: createQueueLock(),
      tabs,
      openSocket,
      now,
      locale: 'en-GB',
      defaultServerUrl: server.url,
      async httpAdapter(config) {
        check(isOnline);
        const reply = await (faults.request?.(config, send) ?? send(config));
        check(isOnline);
        return reply;
      },
    });
    return {
      ...launched,
      kill() {
        isAlive = false;
        launched.stop();
      },
    };
  }

  let app = launch();
  await app.ready;
  const dispatch = ((action: never) =>
    app.store.dispatch(action)) as AppDispatch;

  const device = {
    services,
    disk,
    secureStore,
    faults,
    now,
    dispatch,
    state: () => app.store.getState(),
    get api() {
      return app.api;
    },
    sync: () => dispatch(syncNow()),
    /** Waits for redux-persist's writes. */
    flush: () => app.persistor.flush(),
    setClock(time: number | string) {
      skew = new Date(time).getTime() - server.context.now();
    },
    async signIn(tokens: Tokens) {
      await dispatch(signIn(tokens));
      await dispatch(goOnline());
    },
    async open(id: string) {
      await dispatch(openCongress(id));
      await dispatch(syncNow());
    },
    goOffline() {
      isOnline = false;
      sockets.forEach(socket => socket.terminate());
    },
    goOnline() {
      isOnline = true;
      return dispatch(reconnect());
    },
    /** Ends the app at once. What it was doing reaches neither storage nor the network. */
    kill: () => app.kill(),
    /** Starts the app again on the same storage. */
    async restart() {
      await app.persistor.flush();
      app.kill();
      app = launch();
      await app.ready;
      await dispatch(goOnline());
    },
    close: () => app.kill(),
  };

  if (user) {
    await device.signIn(user);
  }
  if (congressId) {
    await device.open(congressId);
    await app.persistor.flush();
  }
  return device;
}
