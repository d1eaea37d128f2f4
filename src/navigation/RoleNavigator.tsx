import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FloatingTabBar } from './FloatingTabBar';
import { listStackRoutes, listTabRoutes } from './routes';
import type { PhoneRole, StackName, StackParams, StackRoute, TabParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

interface RoleNavigatorProps {
  role: PhoneRole;
}

function RoleTabs({ role }: RoleNavigatorProps): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} />}
    >
      {listTabRoutes(role).map(({ tab, component }) => (
        <Tabs.Screen key={tab} name={tab} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function renderStackScreen<Name extends StackName>(route: StackRoute<Name>): ReactElement {
  return <Stack.Screen key={route.name} name={route.name} component={route.component} />;
}

/** A native stack around bottom tabs, holding only the routes that are registered for `role`. */
export function RoleNavigator({ role }: RoleNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <RoleTabs role={role} />}</Stack.Screen>
      {listStackRoutes(role).map(renderStackScreen)}
    </Stack.Navigator>
  );
}
