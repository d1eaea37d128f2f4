import type { Route } from '../types';

export type FamilyParams = {
  AddElder: undefined;
  ElderProfile: { elderId?: string } | undefined;
  Family: { elderId?: string } | undefined;
  LinkCode: { elderId?: string } | undefined;
  ScanLink: undefined;
  LinkedAccounts: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const familyRoutes: Route[] = [];
