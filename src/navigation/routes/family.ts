import type { LinkCodeKind } from '../../api/generated';
import { ElderHomeScreen } from '../../screens/Elder/Home';
import { AddElderScreen } from '../../screens/Family/AddElder';
import { EditElderScreen } from '../../screens/Family/EditElder';
import type { Section } from '../../screens/Family/ElderForm/formValues';
import { ElderProfileScreen } from '../../screens/Family/ElderProfile';
import { LinkCodeScreen } from '../../screens/Family/LinkCode';
import { LinkedAccountsScreen } from '../../screens/Family/LinkedAccounts';
import { MembersScreen } from '../../screens/Family/Members';
import { ScanLinkScreen } from '../../screens/Family/ScanLink';
import { DeleteAccountScreen } from '../../screens/Privacy/DeleteAccount';
import { PrivacyMenuScreen } from '../../screens/Privacy/PrivacyMenu';
import { PrivacyNoticeScreen } from '../../screens/Privacy/PrivacyNotice';
import { ProfileViewsScreen } from '../../screens/Privacy/ProfileViews';
import { RelativeHomeScreen } from '../../screens/Relative/Home';
import { FAMILY_ROLES, PHONE_ROLES } from '../roles';
import type { Route } from '../types';

export type FamilyParams = {
  AddElder: undefined;
  EditElder: { elderId: string; section: Section };
  ElderProfile: { elderId?: string } | undefined;
  Family: { elderId?: string } | undefined;
  LinkCode: { elderId?: string; kind?: LinkCodeKind } | undefined;
  ScanLink: { code?: string } | undefined;
  LinkedAccounts: undefined;
  Privacy: undefined;
  PrivacyNotice: undefined;
  ProfileViews: { elderId: string };
  DeleteAccount: undefined;
};

export const familyRoutes: Route[] = [
  { tab: 'Home', component: RelativeHomeScreen, roles: ['relative'] },
  { tab: 'Home', component: ElderHomeScreen, roles: ['elder'] },
  { name: 'AddElder', component: AddElderScreen, roles: FAMILY_ROLES, path: 'add-elder' },
  { name: 'EditElder', component: EditElderScreen, roles: FAMILY_ROLES },
  { name: 'ElderProfile', component: ElderProfileScreen, roles: FAMILY_ROLES, path: 'elder' },
  { name: 'Family', component: MembersScreen, roles: FAMILY_ROLES, path: 'family' },
  { name: 'LinkCode', component: LinkCodeScreen, roles: FAMILY_ROLES, path: 'family/code' },
  { name: 'ScanLink', component: ScanLinkScreen, roles: FAMILY_ROLES, path: 'link/:code?' },
  {
    name: 'LinkedAccounts',
    component: LinkedAccountsScreen,
    roles: FAMILY_ROLES,
    path: 'settings/linked-accounts',
  },
  { name: 'Privacy', component: PrivacyMenuScreen, roles: PHONE_ROLES, path: 'privacy' },
  {
    name: 'PrivacyNotice',
    component: PrivacyNoticeScreen,
    roles: PHONE_ROLES,
    path: 'privacy/notice',
  },
  {
    name: 'ProfileViews',
    component: ProfileViewsScreen,
    roles: FAMILY_ROLES,
    path: 'privacy/views/:elderId',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    roles: PHONE_ROLES,
    path: 'settings/delete-account',
  },
];
