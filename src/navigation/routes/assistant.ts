import { ChatScreen } from '../../screens/Assistant/Chat';
import { FAMILY_ROLES } from '../roles';
import type { Route } from '../types';

export const assistantRoutes: Route[] = [
  { tab: 'Assistant', component: ChatScreen, roles: FAMILY_ROLES },
];
