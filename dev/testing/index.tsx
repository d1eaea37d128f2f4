import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { InitialState } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { api, type Role, type User } from '../../src/api/generated';
import type { CacheTag } from '../../src/api/tags';
import type { Language } from '../../src/i18n';
import type { StaffScreenName } from '../../src/navigation/staffRoutes/types';
import { TAB_NAMES, type TabName } from '../../src/navigation/tabs';
import type { PhoneRole, StackName } from '../../src/navigation/types';
import { AppProviders } from '../../src/root/AppProviders';
import { ConsoleServicesContext, PhoneServicesContext } from '../../src/services';
import { createConsoleStore, createPhoneStore } from '../../src/store/createStore';
import type { PersistedStore } from '../../src/store/createStore';
import { elderSelected, languageSelected } from '../../src/store/preferencesSlice';
import { serverOffsetMeasured } from '../../src/store/serverClockSlice';
import { signedIn } from '../../src/store/sessionSlice';
import { FakeApi } from '../fake-api/FakeApi';
import { createUser } from '../fake-api/handlers/account';
import { createMockServices } from './services';

/** Monday 11 January 2027, 09:00 in Thailand. Assign `fakeApi.now` before rendering to change it. */
const DEFAULT_NOW = '2027-01-11T02:00:00.000Z';

export const fakeApi = new FakeApi();
/** The mocks that the next render receives. They are replaced before each test. */
export const services = createMockServices();

const openStores: PersistedStore[] = [];

beforeEach(async () => {
  fakeApi.reset(new Date(DEFAULT_NOW));
  // Each test gets a new port, so that no request or socket of an earlier test reaches it.
  await fakeApi.start();
  Object.assign(services, createMockServices());
  await AsyncStorage.clear();
});
afterEach(async () => {
  const runningQueries = openStores.flatMap(({ store }) =>
    store.dispatch(api.util.getRunningQueriesThunk()),
  );
  for (const { store, persistor } of openStores.splice(0)) {
    store.dispatch(api.util.resetApiState());
    persistor.pause();
    await persistor.flush();
  }
  await fakeApi.stop();
  // A query that fails now notifies the store on the next frame, which must precede Jest's teardown.
  await Promise.all(runningQueries);
  await new Promise(requestAnimationFrame);
});

interface RenderOptions {
  /** Defaults to `relative`. Null renders signed out. */
  role?: Role | null;
  user?: Partial<User>;
  language?: Language;
  selectedElderId?: string;
  isOnline?: boolean;
  appName?: 'phone' | 'console';
}

interface ScreenOptions extends RenderOptions {
  params?: object;
}

/** Creates a store and waits until it has restored what earlier stores of this test persisted. */
export async function openStore(appName: 'phone' | 'console' = 'phone') {
  const createStore = appName === 'phone' ? createPhoneStore : createConsoleStore;
  const persistedStore = createStore(fakeApi.url, services);
  const { persistor } = persistedStore;
  openStores.push(persistedStore);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return persistedStore;
}

/** Renders `element` inside the app's providers and a navigation container, without a socket. */
export async function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
  initialState?: InitialState,
) {
  const { role = 'relative', language = 'en', isOnline = true } = options;
  const { store, persistor } = await openStore(options.appName);
  const navigationRef = createNavigationContainerRef();
  if (role && !store.getState().session.token) {
    fakeApi.tables.user = createUser({ role, language, ...options.user });
    store.dispatch(signedIn({ token: 'token', user: fakeApi.tables.user }));
    services.notifications.clearAll.mockClear();
  }
  store.dispatch(languageSelected(language));
  store.dispatch(elderSelected(options.selectedElderId ?? null));
  store.dispatch(serverOffsetMeasured(fakeApi.now.getTime() - Date.now()));
  services.network.setOnline(isOnline);

  render(
    <PhoneServicesContext value={services}>
      <AppProviders store={store} persistor={persistor} services={services}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <ConsoleServicesContext value={services}>{element}</ConsoleServicesContext>
        </NavigationContainer>
      </AppProviders>
    </PhoneServicesContext>,
  );
  await act(async () => undefined);

  return {
    store,
    persistor,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    goBack: () => act(() => navigationRef.goBack()),
    setOnline: (value: boolean) => act(() => services.network.setOnline(value)),
    /** Does what the socket's `changed` event does. */
    emitChange: (tags: CacheTag[]) => act(() => void store.dispatch(api.util.invalidateTags(tags))),
  };
}

/** Renders a tab or a stack screen in the role's real navigator. */
export async function renderScreen(name: StackName | TabName, options: ScreenOptions = {}) {
  // The navigators import every screen, so only the tests that need one load it.
  const { RoleNavigator } = jest.requireActual('../../src/navigation/RoleNavigator');
  const isTab = TAB_NAMES.some(tabName => tabName === name);
  const routes = isTab
    ? [{ name: 'Tabs', state: { routes: [{ name }] } }]
    : [{ name: 'Tabs' }, { name, params: options.params }];
  const role = (options.role ?? 'relative') as PhoneRole;
  return renderComponent(<RoleNavigator role={role} />, options, { routes });
}

export async function renderStaffScreen(name: StaffScreenName, options: ScreenOptions = {}) {
  const { StaffNavigator } = jest.requireActual('../../src/navigation/StaffNavigator');
  return renderComponent(
    <StaffNavigator />,
    { role: 'staff', appName: 'console', ...options },
    { routes: [{ name, params: options.params }] },
  );
}

/** Presses a button once it is shown. Its handler's mocked services settle inside act(). */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
