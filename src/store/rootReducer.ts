import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, type PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '../services';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { readCacheReducer, selectReadsToStore, type Reads } from './readCache';
import { reportDraftsSlice, type ReportDraftsState } from './reportDraftsSlice';
import { serverClockSlice } from './serverClockSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

/** Increase this when a screen cannot show a response of the previous release, to discard them. */
export const READ_CACHE_VERSION = 1;
export const READ_CACHE_KEY = 'phone.reads';
export const REPORT_DRAFTS_KEY = 'phone.reportDrafts';

const READ_CACHE_THROTTLE_MS = 300;

export interface RootState {
  config: Pick<RootReducerOptions, 'appName' | 'apiUrl'>;
  session: SessionState;
  preferences: PreferencesState;
  serverClock: ReturnType<typeof serverClockSlice.reducer>;
  reportDrafts: ReportDraftsState;
  api: ReturnType<typeof readCacheReducer>;
}

export interface RootReducerOptions {
  /** Prefixes the storage keys. */
  appName: 'phone' | 'console';
  apiUrl: string;
  secureStorage: KeyValueStorage;
  /** Where reads and drafts are stored. Without it they are kept in memory only. */
  readStorage?: KeyValueStorage;
}

function persist<State>(reducer: Reducer<State>, config: PersistConfig<State>): Reducer<State> {
  // Secure store refuses the colon in the default prefix. The default timeout would overwrite the
  // stored state with the initial one on a slow device.
  const persistedReducer = persistReducer({ keyPrefix: '', timeout: 0, ...config }, reducer);
  return (state, action) =>
    persistedReducer(state as Parameters<typeof persistedReducer>[0], action);
}

function persistReads(storage: KeyValueStorage): Reducer<RootState['api']> {
  return persist(readCacheReducer, {
    key: READ_CACHE_KEY,
    storage,
    version: READ_CACHE_VERSION,
    migrate: async state => (state?._persist.version === READ_CACHE_VERSION ? state : undefined),
    whitelist: ['queries'],
    transforms: [
      createTransform<Reads, Reads>(selectReadsToStore, null, { whitelist: ['queries'] }),
    ],
    throttle: READ_CACHE_THROTTLE_MS,
  });
}

export function createRootReducer({
  appName,
  apiUrl,
  secureStorage,
  readStorage,
}: RootReducerOptions): Reducer<RootState> {
  const config = { appName, apiUrl };
  return combineReducers({
    config: () => config,
    session: persist(sessionSlice.reducer, {
      key: `${appName}.session`,
      storage: secureStorage,
      whitelist: ['token', 'user'],
    }),
    preferences: persist(preferencesSlice.reducer, {
      key: `${appName}.preferences`,
      storage: AsyncStorage,
    }),
    serverClock: persist(serverClockSlice.reducer, {
      key: `${appName}.serverClock`,
      storage: AsyncStorage,
    }),
    reportDrafts: readStorage
      ? persist(reportDraftsSlice.reducer, { key: REPORT_DRAFTS_KEY, storage: readStorage })
      : reportDraftsSlice.reducer,
    api: readStorage ? persistReads(readStorage) : readCacheReducer,
  });
}
