import { NotificationListScreen } from '../../screens/Notifications/NotificationList';
import { NotificationSettingsScreen } from '../../screens/Settings/NotificationSettings';
import { SettingsMenuScreen } from '../../screens/Settings/SettingsMenu';
import { PHONE_ROLES } from '../roles';
import type { Route } from '../types';

export type AccountParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const accountRoutes: Route[] = [
  { tab: 'Settings', component: SettingsMenuScreen, roles: PHONE_ROLES },
  {
    name: 'Notifications',
    component: NotificationListScreen,
    roles: PHONE_ROLES,
    path: 'notifications',
  },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    roles: PHONE_ROLES,
    path: 'settings/notifications',
  },
];
