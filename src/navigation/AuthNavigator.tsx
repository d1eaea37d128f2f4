import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '../screens/Auth/CodeEntry';
import { PhoneEntryScreen } from '../screens/Auth/PhoneEntry';
import { RegistrationScreen } from '../screens/Auth/Registration';
import { WelcomeScreen } from '../screens/Auth/Welcome';
import { WrongAppScreen } from '../screens/Auth/WrongApp';
import { PrivacyNoticeScreen } from '../screens/Privacy/PrivacyNotice';
import { useAppSelector } from '../store/hooks';
import type { AuthParams } from './types';

const Stack = createNativeStackNavigator<AuthParams>();

/** Shown until the session has a user whose role belongs in this app. */
export function AuthNavigator(): ReactElement {
  const isConsole = useAppSelector(state => state.config.appName === 'console');
  const { token, user } = useAppSelector(state => state.session);

  function renderScreens(): ReactElement {
    if (!token) {
      return (
        <>
          {!isConsole && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
        </>
      );
    }
    return user || isConsole ? (
      <Stack.Screen name="WrongApp" component={WrongAppScreen} />
    ) : (
      <Stack.Screen name="Registration" component={RegistrationScreen} />
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>{renderScreens()}</Stack.Navigator>
  );
}
