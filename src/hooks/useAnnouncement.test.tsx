import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../dev/testing';
import { useAnnouncement } from './useAnnouncement';

const Stack = createNativeStackNavigator();
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function RouteAnnouncement({ route }) {
  useAnnouncement(route.name);
  return null;
}

beforeEach(() => announce.mockClear());

it('announces each new message once', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'On the way' });

  rerender('On the way');
  rerender('Arrived');

  expect(announce.mock.calls).toEqual([['On the way'], ['Arrived']]);
});

it('announces only from the focused screen', async () => {
  await renderComponent(
    <Stack.Navigator>
      <Stack.Screen name="Covered" component={RouteAnnouncement} />
      <Stack.Screen name="Focused" component={RouteAnnouncement} />
    </Stack.Navigator>,
    {},
    { routes: [{ name: 'Covered' }, { name: 'Focused' }] },
  );

  expect(announce.mock.calls).toEqual([['Focused']]);
});
