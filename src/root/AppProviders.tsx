import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ToastProvider } from '../components';
import { ServicesContext, type Services } from '../services';
import type { PersistedStore } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { TEXT_SCALES } from '../store/preferencesSlice';
import { ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';

interface AppProvidersProps extends PersistedStore {
  services: Services;
  children: ReactNode;
}

function UserThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isElder = useAppSelector(state => state.session.user?.role === 'elder');
  const textScale = useAppSelector(state => TEXT_SCALES[state.preferences.textSize]);
  return (
    <ThemeProvider isElder={isElder} textScale={textScale}>
      {children}
    </ThemeProvider>
  );
}

/** The providers that the phone app and the console share. Renders once the store is restored. */
export function AppProviders({
  store,
  persistor,
  services,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <UserThemeProvider>
              <ToastProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
              </ToastProvider>
            </UserThemeProvider>
          </SafeAreaProvider>
        </ServicesContext>
      </PersistGate>
    </Provider>
  );
}
