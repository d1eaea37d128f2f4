import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { api } from '../api/generated';
import { i18n } from '../i18n';
import type { PhoneServices, Services } from '../services';
import { createEncryptedStorage } from './encryptedStorage';
import { cacheEmergencyCards, dropUnlinkedElderReads } from './readCacheThunks';
import {
  createRootReducer,
  READ_CACHE_KEY,
  REPORT_DRAFTS_KEY,
  type RootReducerOptions,
  type RootState,
} from './rootReducer';
import { isAccountChange, userLoaded } from './sessionSlice';

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk = ThunkAction<void, RootState, undefined, UnknownAction>;

export interface PersistedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

interface StoreOptions extends RootReducerOptions {
  /** Deletes what the previous account left outside the store. */
  clearAccountData?: () => Promise<unknown>;
}

function createStore({ clearAccountData, ...reducerOptions }: StoreOptions): PersistedStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    matcher: isAccountChange,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await clearAccountData?.();
    },
  });
  listeners.startListening({
    matcher: api.endpoints.getCurrentUser.matchFulfilled,
    effect: (action, { dispatch }) => {
      dispatch(userLoaded(action.payload));
    },
  });
  listeners.startListening({
    matcher: api.endpoints.getHome.matchFulfilled,
    effect: (action, { dispatch, getOriginalState }) => {
      dispatch(dropUnlinkedElderReads(getOriginalState(), action.payload));
    },
  });
  listeners.startListening({
    matcher: api.endpoints.listEmergencyCards.matchFulfilled,
    effect: (action, { dispatch }) => {
      dispatch(cacheEmergencyCards(action.payload.items));
    },
  });
  listeners.startListening({
    predicate: (_action, state) => state.preferences.language !== i18n.language,
    effect: (_action, { getState }) => void i18n.changeLanguage(getState().preferences.language),
  });

  const store = configureStore({
    reducer: createRootReducer(reducerOptions),
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole read cache on every action.
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export function createPhoneStore(apiUrl: string, services: PhoneServices): PersistedStore {
  const readStorage = createEncryptedStorage(AsyncStorage, services.cipher);
  return createStore({
    appName: 'phone',
    apiUrl,
    secureStorage: services.secureStorage,
    readStorage,
    clearAccountData: () =>
      Promise.all([
        readStorage.removeItem(READ_CACHE_KEY),
        readStorage.removeItem(REPORT_DRAFTS_KEY),
        services.notifications.clearAll(),
        services.device.clearCachedFiles(),
      ]),
  });
}

/** The console stores no reads, because staff see many families' data on shared computers. */
export function createConsoleStore(apiUrl: string, services: Services): PersistedStore {
  return createStore({ appName: 'console', apiUrl, secureStorage: services.secureStorage });
}
