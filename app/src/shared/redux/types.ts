import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import type { ApiClient } from '../../network/apiClient';
import type { LiveSocket } from '../../network/liveSocket';
import type { ServerClock } from '../../network/serverClock';
import type { Session } from '../../network/session';
import type { Lock } from '../services/lock/types';
import type { SecureStore } from '../services/secureStore/types';
import type { OpenSocket } from '../services/socket/types';
import type { KeyValueStorage } from '../services/storage/types';
import type { Tabs } from '../services/tabs/types';
import type { AlertsServices } from './alerts';
import type { OutboxEntry } from './outbox';
import type { RootState } from './rootReducer';
import type { SliceStorage } from './sliceStorage';
import type { SocialServices } from './social';

export type { RootState };

/** All that the store needs of a phone, a browser or a test. */
export interface Device extends AlertsServices, SocialServices {
  storage: KeyValueStorage;
  secureStore: SecureStore;
  lock: Lock;
  tabs: Tabs;
  openSocket: OpenSocket;
  now(): number;
  locale: string;
  defaultServerUrl: string;
  httpAdapter?: AxiosAdapter;
}

/** A thunk's third argument. */
export interface Services extends Device {
  api: ApiClient;
  socket: LiveSocket;
  session: Session;
  serverClock: ServerClock;
  sliceStorage: SliceStorage;
  /** Has redux-persist write now, since its timer stands still while Android is in the background. */
  saveSlices(): Promise<unknown>;
  extensions: Extension[];
  /** Runs `work` alone. Calls that arrive meanwhile share one further run. */
  coalesce(name: string, work: () => Promise<void>): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** How a feature joins the data layer. */
export interface Extension {
  /** Run on every sync, for each stored congress, after its programme and stars. */
  syncSteps?: ((congressId: string) => AppThunk<Promise<unknown>>)[];
  /** Ends every sync, also one that failed halfway. It must not reject. */
  afterSync?(): AppThunk<Promise<unknown>>;
  listen?(on: Listen): void;
  /** By an entry's kind. `Refused` marks the entry as failed; any other error keeps it queued. */
  senders?: Record<string, (entry: OutboxEntry) => AppThunk<Promise<unknown>>>;
  /** Clears what the feature keeps outside Redux, when the user changes. */
  cleanUp?(): AppThunk<Promise<unknown>>;
}
