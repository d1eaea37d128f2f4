import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { staffRoutes } from './staffRoutes';
import type { StaffParams, StaffRoute, StaffScreenName } from './staffRoutes/types';

const Stack = createNativeStackNavigator<StaffParams>();

function renderPage<Name extends StaffScreenName>(route: StaffRoute<Name>): ReactElement {
  return <Stack.Screen key={route.name} name={route.name} component={route.component} />;
}

export function StaffNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {staffRoutes.map(renderPage)}
    </Stack.Navigator>
  );
}
