import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RealtimeProvider } from '../api/RealtimeProvider';
import { useAppSelector } from '../store/hooks';
import { AuthNavigator } from './AuthNavigator';
import { authLinking, createRoleLinking } from './linking';
import { navigationTheme } from './navigationTheme';
import { RoleNavigator } from './RoleNavigator';
import { SessionEffects } from './SessionEffects';

export function PhoneNavigation(): ReactElement {
  const { token, user } = useAppSelector(state => state.session);

  if (!token || !user || user.role === 'staff') {
    return (
      <NavigationContainer theme={navigationTheme} linking={authLinking}>
        <AuthNavigator />
      </NavigationContainer>
    );
  }
  return (
    <RealtimeProvider key={user.id} token={token}>
      <NavigationContainer theme={navigationTheme} linking={createRoleLinking(user.role)}>
        <RoleNavigator role={user.role} />
        <SessionEffects />
      </NavigationContainer>
    </RealtimeProvider>
  );
}
