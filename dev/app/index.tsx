import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { listStackRoutes, listTabRoutes } from '../../src/navigation/routes';
import { ConsoleApp } from '../../src/root/ConsoleApp';
import { PhoneApp } from '../../src/root/PhoneApp';
import { CodeEntryAccessoryContext } from '../../src/screens/Auth/CodeEntry/accessory';
import { browserServices } from '../../src/services/browser';
import { createExpoServices } from '../../src/services/expo';
import { createBrowserPhoneServices } from '../fakes/browserPhoneServices';
import { fakePushToken } from '../fakes/pushToken';
import { SignInCodeHint } from '../fakes/SignInCodeHint';

const API_PORT = 4000;

/** The dev server runs on the computer that serves this bundle, unless EXPO_PUBLIC_API_URL is set. */
function getApiUrl(bundleHost: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${API_PORT}`;
}

function createBrowserApp(): ReactElement {
  // Playwright stores the address of the server that it started.
  const apiUrl = localStorage.getItem('dev.apiUrl') ?? getApiUrl(location.hostname);
  // Playwright cannot import screens, so it reads the registered routes from the page.
  Object.assign(window, { devRoutes: { listStackRoutes, listTabRoutes } });
  return location.pathname.startsWith('/staff') ? (
    <ConsoleApp apiUrl={apiUrl} services={browserServices} />
  ) : (
    <PhoneApp apiUrl={apiUrl} services={createBrowserPhoneServices()} />
  );
}

function createDeviceApp(): ReactElement {
  const apiUrl = getApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
  return (
    <PhoneApp
      apiUrl={apiUrl}
      services={{ ...createExpoServices(apiUrl), pushToken: fakePushToken }}
    />
  );
}

const app = Platform.OS === 'web' ? createBrowserApp() : createDeviceApp();

registerRootComponent(() => (
  <CodeEntryAccessoryContext value={SignInCodeHint}>{app}</CodeEntryAccessoryContext>
));
