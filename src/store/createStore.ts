import {
  combineReducers,
  configureStore,
  Tuple,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, purgeStoredState, type PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '@/platform/types';

import { fillMissingKeys } from './fillMissingKeys';
import { cacheReducer, restoreCache } from './slices/cache';
import { deviceStatusReducer } from './slices/deviceStatus';
import { hazardsReducer } from './slices/hazards';
import { layersReducer } from './slices/layers';
import { liveContactsReducer } from './slices/liveContacts';
import { livePositionsReducer } from './slices/livePositions';
import { messagingReducer } from './slices/messaging';
import { outboxReducer } from './slices/outbox';
import { preferencesReducer } from './slices/preferences';
import { pushesReducer } from './slices/pushes';
import { reportDraftReducer } from './slices/reportDraft';
import { sessionReducer } from './slices/session';
import { sosReducer } from './slices/sos';

/** Raise this, with a migration, when a released shape of a persisted slice changes. */
const STORED_STATE_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 1000;

const reducers = {
  cache: cacheReducer,
  deviceStatus: deviceStatusReducer,
  hazards: hazardsReducer,
  layers: layersReducer,
  liveContacts: liveContactsReducer,
  livePositions: livePositionsReducer,
  messaging: messagingReducer,
  outbox: outboxReducer,
  preferences: preferencesReducer,
  pushes: pushesReducer,
  reportDraft: reportDraftReducer,
  session: sessionReducer,
  sos: sosReducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export interface AppStore extends Store<RootState> {
  /** Frees the cache's space on the device. The next change stores it again. Never rejects. */
  deleteStoredCache: () => Promise<void>;
  /** Writes the persisted slices now instead of on their timer. */
  flushState: () => Promise<unknown>;
  rehydrated: Promise<void>;
}

export function createStore(storage: KeyValueStorage): AppStore {
  const persistSlice = <State>(
    key: string,
    reducer: Reducer<State>,
    options?: Partial<PersistConfig<State>>,
  ): Reducer<State> =>
    persistReducer(
      // With a timeout, a slow read counts as empty and the next write overwrites the saved state.
      {
        key,
        stateReconciler: fillMissingKeys,
        storage,
        timeout: 0,
        version: STORED_STATE_VERSION,
        ...options,
      },
      reducer,
    ) as Reducer<State>;

  const deleteStoredCache = async (): Promise<void> => {
    await Promise.allSettled([purgeStoredState({ key: 'cache', storage })]);
  };

  const persistedReducers = {
    cache: persistSlice('cache', cacheReducer, {
      stateReconciler: restoreCache,
      throttle: CACHE_WRITE_INTERVAL_MS,
      // After a restart, an outdated copy would resume tracking for an engagement that has ended.
      writeFailHandler: () => void deleteStoredCache(),
    }),
    hazards: persistSlice('hazards', hazardsReducer),
    layers: persistSlice('layers', layersReducer),
    messaging: persistSlice('messaging', messagingReducer),
    preferences: persistSlice('preferences', preferencesReducer),
    session: persistSlice('session', sessionReducer, { blacklist: ['phase'] }),
    sos: persistSlice('sos', sosReducer, { blacklist: ['isConfirmationOpen'] }),
  };
  const store = configureStore({
    middleware: () => new Tuple(),
    reducer: combineReducers({ ...reducers, ...persistedReducers }),
  });

  const persistor = persistStore(store);
  const rehydrated = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        resolve();
      }
    });
  });
  return { ...store, deleteStoredCache, flushState: () => persistor.flush(), rehydrated };
}
