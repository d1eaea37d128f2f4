import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { OperationsParams } from './operations';
import type { StaffPaymentParams } from './payments';

export type StaffParams = OperationsParams & StaffPaymentParams;

export type StaffScreenName = keyof StaffParams;

export type StaffScreenProps<Name extends StaffScreenName> = NativeStackScreenProps<
  StaffParams,
  Name
>;

export type StaffRoute<Names extends StaffScreenName = StaffScreenName> = {
  [Name in Names]: {
    name: Name;
    component: ComponentType<StaffScreenProps<Name>>;
    /** The page's URL below `/staff`. Params that it does not name go in the query string. */
    path: string;
  };
}[Names];
