import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { PhoneNavigation } from '../navigation/PhoneNavigation';
import { PhoneServicesContext, type PhoneServices } from '../services';
import { createPhoneStore } from '../store/createStore';
import { useAppFonts } from '../theme';
import { AppProviders } from './AppProviders';

interface PhoneAppProps {
  apiUrl: string;
  services: PhoneServices;
}

/** Expo keeps the splash screen up until the first view renders, after fonts and store load. */
export function PhoneApp({ apiUrl, services }: PhoneAppProps): ReactElement | null {
  const [persistedStore] = useState(() => createPhoneStore(apiUrl, services));
  const areFontsLoaded = useAppFonts();

  if (!areFontsLoaded) {
    return null;
  }
  return (
    <PhoneServicesContext value={services}>
      <AppProviders {...persistedStore} services={services}>
        <StatusBar style="dark" />
        <PhoneNavigation />
      </AppProviders>
    </PhoneServicesContext>
  );
}
