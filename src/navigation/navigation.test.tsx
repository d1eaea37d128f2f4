import { getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { renderScreen } from '../../dev/testing';
import openApi from '../../server/openapi.json';
import { createRoleLinking } from './linking';
import { FAMILY_ROLES } from './roles';
import { listStackRoutes, listTabRoutes } from './routes';
import { getDestination } from './screenTargets';

jest.mock('expo-linking', () => ({ createURL: () => 'klaijai://' }));

const IDS = { bookingId: 'booking-1', elderId: 'elder-1' };

describe('tabs', () => {
  it.each([
    ['relative', ['Home', 'Bookings', 'Medicines', 'Assistant', 'Settings']],
    ['elder', ['Home', 'Bookings', 'Medicines', 'Settings']],
    ['carer', ['Jobs', 'Week', 'Profile', 'Settings']],
  ])('lists the tabs of the %s in order', (role, expectedTabs) => {
    expect(listTabRoutes(role).map(route => route.tab)).toEqual(expectedTabs);
  });

  it.each([
    ['en', 'Medicines'],
    ['th', 'หน้าหลัก'],
  ])("keeps an elder's %s labels at 18 points in a window 320 wide", async (language, label) => {
    const initialWindow = Dimensions.get('window');
    Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 1 } });

    await renderScreen('Settings', { role: 'elder', language });

    expect(screen.getByText(label)).toHaveStyle({ fontSize: 18 });
    act(() => Dimensions.set({ window: initialWindow }));
  });

  it('hides the bar while the keyboard is open', async () => {
    await renderScreen('Settings');
    const keyboardEvent = { endCoordinates: { height: 300, screenY: 500 } };

    await act(async () => {
      DeviceEventEmitter.emit(
        Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
        keyboardEvent,
      );
    });

    expect(screen.queryByRole('tab')).toBeNull();
  });
});

describe('screen targets', () => {
  it.each([...FAMILY_ROLES, 'carer'])('leads every target to a screen of the %s', role => {
    const routeNames = [
      ...listTabRoutes(role).map(route => route.tab),
      ...listStackRoutes(role).map(route => route.name),
    ];

    for (const screenName of openApi.components.schemas.ScreenName.enum) {
      const { name, params } = getDestination({ screen: screenName, ...IDS }, role);
      expect(routeNames).toContain(name === 'Tabs' ? params.screen : name);
    }
  });

  it("opens a booking as the carer's job", () => {
    expect(getDestination({ screen: 'booking', ...IDS }, 'carer').name).toBe('Job');
  });

  it.each(['payment', 'fromNewerServer', 'constructor'])('opens home for %s alone', screenName => {
    expect(getDestination({ screen: screenName }, 'relative').params).toEqual({ screen: 'Home' });
  });
});

describe('deep links', () => {
  it('opens a screen above the tabs', () => {
    const state = getStateFromPath('notifications', createRoleLinking('relative').config);

    expect(state.routes.map(route => route.name)).toEqual(['Tabs', 'Notifications']);
  });

  it("opens an elder's assistant above the tabs", () => {
    const state = getStateFromPath('assistant', createRoleLinking('elder').config);

    expect(state.routes.map(route => route.name)).toEqual(['Tabs', 'ElderAssistant']);
  });

  it("ignores a link to another role's screen", () => {
    expect(getStateFromPath('medicines', createRoleLinking('carer').config)).toBeUndefined();
  });
});
