import { ElderHomeScreen } from '../../screens/Elder/Home';
import { RelativeHomeScreen } from '../../screens/Relative/Home';
import type { Route } from '../types';

export type FamilyParams = {
  AddElder: undefined;
  EditElder: { elderId: string; section: 'about' | 'address' | 'health' };
  ElderProfile: { elderId?: string } | undefined;
  Family: { elderId?: string } | undefined;
  LinkCode: { elderId?: string } | undefined;
  ScanLink: undefined;
  LinkedAccounts: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const familyRoutes: Route[] = [
  { tab: 'Home', component: RelativeHomeScreen, roles: ['relative'] },
  { tab: 'Home', component: ElderHomeScreen, roles: ['elder'] },
];
