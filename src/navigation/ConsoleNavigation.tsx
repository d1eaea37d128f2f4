import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RealtimeProvider } from '../api/RealtimeProvider';
import { useConsoleServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { AuthNavigator } from './AuthNavigator';
import { navigationTheme } from './navigationTheme';
import { StaffNavigator } from './StaffNavigator';
import { staffRoutes } from './staffRoutes';
import type { StaffParams } from './staffRoutes/types';

const linking: LinkingOptions<StaffParams> = {
  prefixes: [],
  config: {
    path: 'staff',
    screens: Object.fromEntries(staffRoutes.map(({ name, path }) => [name, path])),
  },
};

export function ConsoleNavigation(): ReactElement {
  const { t } = useTranslation();
  const { token, user } = useAppSelector(state => state.session);
  const documentTitle = { formatter: () => t('navigation.consoleTitle') };
  const { keyboard } = useConsoleServices();
  useEffect(() => keyboard.enableSpaceOnChoices(), [keyboard]);

  // Sign-in leaves the URL unchanged, so the requested page opens afterwards.
  if (!token || user?.role !== 'staff') {
    return (
      <NavigationContainer theme={navigationTheme} documentTitle={documentTitle}>
        <AuthNavigator />
      </NavigationContainer>
    );
  }
  return (
    <RealtimeProvider key={user.id} token={token}>
      <NavigationContainer theme={navigationTheme} documentTitle={documentTitle} linking={linking}>
        <StaffNavigator />
      </NavigationContainer>
    </RealtimeProvider>
  );
}
