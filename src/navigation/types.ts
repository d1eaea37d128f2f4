import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { User } from '../api/generated';
import type { AccountParams } from './routes/account';
import type { AssistantParams } from './routes/assistant';
import type { BookingParams } from './routes/booking';
import type { CareParams } from './routes/care';
import type { FamilyParams } from './routes/family';
import type { MedicationParams } from './routes/medication';
import type { PaymentParams } from './routes/payment';
import type { TabName } from './tabs';

export type PhoneRole = Exclude<User['role'], 'staff'>;

export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  AssistantParams &
  BookingParams &
  CareParams &
  FamilyParams &
  MedicationParams &
  PaymentParams;

export type StackName = keyof StackParams;

export type ScreenProps<Name extends StackName> = NativeStackScreenProps<StackParams, Name>;

export interface TabRoute {
  tab: TabName;
  component: ComponentType;
  roles: readonly PhoneRole[];
}

export type StackRoute<Names extends StackName = StackName> = {
  [Name in Names]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    roles: readonly PhoneRole[];
    /** Makes the screen a deep link, such as `bookings/:bookingId`. */
    path?: string;
  };
}[Names];

export type Route = TabRoute | StackRoute;

export type AuthParams = {
  Welcome: undefined;
  PhoneEntry: undefined;
  CodeEntry: { phone: string; expiresAt: string; resendAt: string };
  Registration: undefined;
  WrongApp: undefined;
  PrivacyNotice: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
