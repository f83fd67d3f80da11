import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import type { Storage } from '../adapters/types';
import { baseApi } from '../services/api/base-api';
import { isSnapshot } from '../services/sync/fetch-snapshot';
import { createPersistConfig } from './persistence';
import { authSlice, type AuthState } from './slices/auth-slice';
import { cacheSlice, type CacheState } from './slices/cache-slice';
import { type Preferences, preferencesSlice } from './slices/preferences-slice';
import { queueSlice, type QueueState } from './slices/queue-slice';
import { syncSlice, type ConnectionState } from './slices/sync-slice';

type Persisted<State> = State & { _persist: PersistState };

export interface StoreState {
  api: ReturnType<typeof baseApi.reducer>;
  auth: AuthState;
  cache: Persisted<CacheState>;
  preferences: Persisted<Preferences>;
  queue: QueueState;
  sync: Persisted<ConnectionState>;
}

function hasValidSnapshot(storedState: object): boolean {
  return (
    'snapshot' in storedState &&
    (storedState.snapshot === null || isSnapshot(storedState.snapshot))
  );
}

/** redux-persist defers its writes, so it never stores the queue, the account or the staff unlock. */
export function createRootReducer(storage: Storage): Reducer<StoreState> {
  const cacheReducer = persistReducer(
    createPersistConfig<CacheState>({
      key: 'cache',
      store: storage.cache,
      fields: ['snapshot', 'etag'],
      isValid: hasValidSnapshot,
    }),
    cacheSlice.reducer,
  );
  const syncReducer = persistReducer(
    createPersistConfig<ConnectionState>({
      key: 'sync',
      store: storage.cache,
      fields: ['snapshotConfirmedAt', 'clockOffsetMs'],
    }),
    syncSlice.reducer,
  );
  const preferencesReducer = persistReducer(
    createPersistConfig<Preferences>({
      key: 'preferences',
      store: storage.device,
      fields: ['theme', 'language', 'deviceName'],
    }),
    preferencesSlice.reducer,
  );
  return combineReducers({
    api: baseApi.reducer,
    auth: authSlice.reducer,
    cache: cacheReducer,
    preferences: preferencesReducer,
    queue: queueSlice.reducer,
    sync: syncReducer,
  });
}
