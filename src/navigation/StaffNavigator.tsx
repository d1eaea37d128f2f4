import { StackActions, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { ConsoleLayout } from '../screens/Staff/ConsoleLayout';
import { staffRoutes } from './staffRoutes';
import type { StaffParams, StaffRoute, StaffScreenName } from './staffRoutes/types';

const Stack = createNativeStackNavigator<StaffParams>();

function renderPage<Name extends StaffScreenName>(route: StaffRoute<Name>): ReactElement {
  return <Stack.Screen key={route.name} name={route.name} component={route.component} />;
}

/** The stack is the browser's history. Earlier pages are unmounted, with their shortcuts and reads. */
function FocusedPage({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

export function StaffNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedPage>{children}</FocusedPage>}
      layout={({ state, navigation, children }) => (
        <ConsoleLayout
          currentPage={state.routes[state.index]?.name}
          onOpenPage={name => navigation.dispatch(StackActions.push(name))}
        >
          {children}
        </ConsoleLayout>
      )}
    >
      {staffRoutes.map(renderPage)}
    </Stack.Navigator>
  );
}
