import { useState, type ReactElement } from 'react';

import { ConsoleNavigation } from '../navigation/ConsoleNavigation';
import { ConsoleServicesContext, type ConsoleServices } from '../services';
import { createConsoleStore } from '../store/createStore';
import { useAppFonts } from '../theme';
import { AppProviders } from './AppProviders';

interface ConsoleAppProps {
  apiUrl: string;
  services: ConsoleServices;
}

export function ConsoleApp({ apiUrl, services }: ConsoleAppProps): ReactElement | null {
  const [persistedStore] = useState(() => createConsoleStore(apiUrl, services));
  const areFontsLoaded = useAppFonts();

  if (!areFontsLoaded) {
    return null;
  }
  return (
    <AppProviders {...persistedStore} services={services}>
      <ConsoleServicesContext value={services}>
        <ConsoleNavigation />
      </ConsoleServicesContext>
    </AppProviders>
  );
}
