import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import {
  accountReducer,
  preferencesReducer,
  sessionReducer,
} from './account/slices';
import { alertsPersisted, alertsReducers } from './alerts';
import { congressesReducer } from './congresses/slice';
import { userCleared } from './events';
import { outboxReducer } from './outbox';
import { programmeReducer } from './programme/slice';
import type { SliceStorage } from './sliceStorage';
import { socialPersisted, socialReducers } from './social';
import { starsReducer } from './stars/slice';
import { syncReducer } from './sync/slice';

const reducers = {
  session: sessionReducer,
  preferences: preferencesReducer,
  account: accountReducer,
  congresses: congressesReducer,
  programme: programmeReducer,
  stars: starsReducer,
  outbox: outboxReducer,
  sync: syncReducer,
  ...alertsReducers,
  ...socialReducers,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

const PERSISTED: string[] = [
  'preferences',
  'account',
  'congresses',
  ...alertsPersisted,
  ...socialPersisted,
];
const OUTLIVE_THE_USER = ['session', 'preferences'];
const STATE_VERSION = 1;

export function createRootReducer(
  storage: SliceStorage,
  writeFailHandler: () => void,
) {
  const config = {
    storage,
    version: STATE_VERSION,
    timeout: 0,
    writeFailHandler,
  };
  const slices = Object.entries(reducers).map(([key, typed]) => {
    const slice = typed as Reducer;
    const reducer: Reducer = OUTLIVE_THE_USER.includes(key)
      ? slice
      : (state, action) =>
          slice(userCleared.match(action) ? undefined : state, action);
    return [
      key,
      PERSISTED.includes(key)
        ? persistReducer({ ...config, key }, reducer)
        : reducer,
    ];
  });
  return combineReducers(Object.fromEntries(slices) as typeof reducers);
}
